import type { DeviceSpec } from '../types';
import { SYNTH } from './synth';

export const SYNTHS: DeviceSpec[] = [SYNTH];
