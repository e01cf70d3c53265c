import type { DeviceSpec } from '../types';
import { EQ, KILL_EQ } from './filters';
import { DELAY, REVERB } from './space';

export const EFFECTS: DeviceSpec[] = [DELAY, REVERB, EQ, KILL_EQ];
