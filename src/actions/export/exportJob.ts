import { createStore } from 'zustand/vanilla';

import type { BitDepth } from '@/src/audio/audioEngine';

import { perApp } from '../app';
import type { ExportMode } from './exportPlan';

export interface ExportJob {
  id: string;
  projectId: string;
  mode: ExportMode;
  bitDepth: BitDepth;
  /** Bars count from 1, and the end is the bar after the last. */
  rangeStartBar: number;
  rangeEndBar: number;
  state: 'pending' | 'rendering' | 'done' | 'failed' | 'cancelled';
  progress: number;
  outputPaths: string[];
  /** What users should know about the finished files. */
  warnings: string[];
  failure?: Error;
}

/** The running export, or else the last one. */
export const exportState = perApp(() => createStore<{ job?: ExportJob }>(() => ({})));

export function isRunning(job: ExportJob | undefined): boolean {
  return job?.state === 'pending' || job?.state === 'rendering';
}
