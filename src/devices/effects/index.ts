import type { DeviceSpec } from '../types';

export const EFFECTS: DeviceSpec[] = [];
