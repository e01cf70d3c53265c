import type { DeviceSpec } from '../types';

export const SAMPLERS: DeviceSpec[] = [];
