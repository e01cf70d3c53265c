import { EFFECTS } from './effects';
import { BUS, MIX, STRIP } from './mixer';
import { PLUGINS } from './plugins';
import { SAMPLERS } from './samplers';
import { SYNTHS } from './synths';
import type { DeviceSpec } from './types';

/** A device's place in this list is its number in the engine. Files never hold that number. */
export const DEVICES: readonly DeviceSpec[] = [STRIP, BUS, MIX, ...SYNTHS, ...SAMPLERS, ...EFFECTS, ...PLUGINS];

const BY_TYPE = new Map(DEVICES.map((spec) => [spec.type, spec]));

export function findDevice(type: string): DeviceSpec | undefined {
  return BY_TYPE.get(type);
}

/** For types that validation has already vouched for. */
export function deviceOf(type: string): DeviceSpec {
  const spec = findDevice(type);
  if (!spec) throw new Error(`There is no device called ${type}`);
  return spec;
}

export function devicesToOffer(role: DeviceSpec['role']): DeviceSpec[] {
  return DEVICES.filter((spec) => spec.role === role && !spec.hidden);
}
