import type { ParamValues } from '../params';
import type { DeviceSpec } from '../types';

/**
 * Settings as they suit a return bus. The dry sound already reaches the mix through its own strip, so an effect with
 * separate wet and dry levels gives only the wet one there.
 */
export function forReturn(spec: DeviceSpec, values: ParamValues = {}): ParamValues {
  return spec.params.dry && spec.params.wet ? { ...values, dry: 0, wet: 1 } : values;
}
