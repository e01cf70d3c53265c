import { createStore } from 'zustand/vanilla';

import { perApp } from '@/src/actions/app';

import type { Zoom } from './gridLayout';

interface SessionView {
  /** Taps open clips in place of launching them. */
  editing: boolean;
  /** Null lets the window's size decide. */
  zoom: Zoom | null;
}

/** Outlives the screen, so that the grid looks the same after a visit to the mixer. */
export const sessionView = perApp(() => createStore<SessionView>(() => ({ editing: false, zoom: null })));
