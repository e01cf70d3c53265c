import { View } from 'react-native';

import { commitParam } from '@/src/actions/params';
import { SwitchRow } from '@/src/components/controls';
import { useAction } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { resolveTarget } from '@/src/project/targets';

import { ParamChoice } from './ParamChoice';
import { ParamSlider } from './ParamSlider';
import { useHeard } from './useParam';

interface ParamControlProps {
  target: string;
  /** In place of the catalog's. */
  label?: string;
  color?: string;
}

/** The control that suits a parameter, as a row without gutters. It follows knobs, XY pads and automation. */
export function ParamControl({ target, label, color }: ParamControlProps) {
  const spec = useProject((project) => resolveTarget(project, target)?.spec);
  if (!spec) return null;
  const shown = { target, label: label ?? spec.label };
  if (spec.kind === 'number') return <ParamSlider {...shown} color={color} />;
  return spec.kind === 'choice' ? <ParamChoice {...shown} spec={spec} /> : <ParamSwitch {...shown} />;
}

function ParamSwitch({ target, label }: { target: string; label: string }) {
  const run = useAction();
  const on = useHeard(target, Boolean);
  return (
    <View className="-mx-4">
      <SwitchRow title={label} value={on} onChange={(value) => run(commitParam, target, value)} />
    </View>
  );
}
