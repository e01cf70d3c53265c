import type { DeviceSpec } from '../types';

export const PLUGINS: DeviceSpec[] = [];
