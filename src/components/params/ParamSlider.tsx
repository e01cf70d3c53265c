import { Slider, type SliderProps } from '@/src/components/controls';
import { formatValue, positionOf, valueAt } from '@/src/devices/params';

import { useParam } from './useParam';

type Look = Partial<
  Pick<
    SliderProps,
    | 'label'
    | 'accessibilityLabel'
    | 'layout'
    | 'vertical'
    | 'color'
    | 'disabled'
    | 'origin'
    | 'resetTo'
    | 'format'
    | 'testID'
  >
>;

/** A slider on a numeric parameter. A double tap puts it back to its default. */
export function ParamSlider({ target, label, testID, ...look }: { target: string } & Look) {
  const { spec, value, heard, move, commit } = useParam(target);
  if (spec?.kind !== 'number' || value === undefined) return null;
  const isCentred = spec.min < 0 && spec.max > 0 && spec.curve !== 'fader';
  return (
    <Slider
      label={label ?? spec.label}
      testID={testID ?? `param-${target.slice(target.indexOf('/') + 1)}`}
      value={positionOf(spec, value)}
      follow={heard}
      format={(position) => formatValue(spec, valueAt(spec, position))}
      detents={spec.detent === undefined ? undefined : [positionOf(spec, spec.detent)]}
      origin={isCentred ? positionOf(spec, 0) : 0}
      step={spec.step && !spec.curve ? spec.step / (spec.max - spec.min) : undefined}
      resetTo={positionOf(spec, spec.default)}
      onMove={spec.fixed ? undefined : move}
      onCommit={commit}
      {...look}
    />
  );
}
