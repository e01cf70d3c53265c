import type { DeviceSpec } from '../types';

export const SYNTHS: DeviceSpec[] = [];
