import type { DeviceSpec } from '../types';
import { COMPANIONS } from './companions';
import { SYNTH } from './synth';
import { WAVETABLE } from './wavetable';

export const SYNTHS: DeviceSpec[] = [SYNTH, WAVETABLE, ...COMPANIONS];
