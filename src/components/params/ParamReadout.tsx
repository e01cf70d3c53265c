import type { TextStyle } from 'react-native';

import { LiveText } from '@/src/components/controls';
import { useLiveLabel } from '@/src/components/controls/useLiveLabel';
import { formatValue, positionOf, valueAt } from '@/src/devices/params';

import type { Param } from './useParam';

interface ParamReadoutProps {
  param: Param;
  caption?: (value: string) => string;
  /** Give it a width. */
  style: TextStyle;
}

/** The value that is being heard, in small type, with no render as it moves. */
export function ParamReadout({ param: { spec, value, heard }, caption = String, style }: ParamReadoutProps) {
  const stored = spec && value !== undefined ? positionOf(spec, value) : 0;
  const text = useLiveLabel(heard, stored, (position) =>
    spec ? caption(formatValue(spec, valueAt(spec, position))) : '',
  );
  return <LiveText text={text} variant="tool" tone="muted" style={style} />;
}
