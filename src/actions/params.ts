import { createStore } from 'zustand/vanilla';

import type { ParamValue } from '@/src/devices/params';
import { resolveTarget, writeParam } from '@/src/project/targets';

import { perApp, type App } from './app';

export interface ParamTouches {
  /** What MIDI learn maps. */
  lastTarget: string | null;
  /** Values under a finger or a knob, which the document does not have yet. */
  live: Readonly<Record<string, ParamValue>>;
  /** While set, a move goes into the automation take and leaves the stored value alone. */
  recording: boolean;
}

export const paramTouches = perApp(() =>
  createStore<ParamTouches>(() => ({ lastTarget: null, live: {}, recording: false })),
);

/** Sounds at once, and overrides automation until it is committed. */
export function moveParam(app: App, target: string, value: ParamValue): void {
  app.engine.setParam(target, value);
  paramTouches(app).setState(({ live }) => ({ lastTarget: target, live: { ...live, [target]: value } }));
}

/** Lets go without storing: the parameter returns to its stored or automated value. */
export function releaseParam(app: App, target: string): void {
  app.engine.releaseParam(target);
  paramTouches(app).setState(({ live: { [target]: _released, ...live } }) => ({ live }));
}

/** Ends a move, or makes a whole one, as one undo step. Commits with the same `gesture` share a step. */
export function commitParam(app: App, target: string, value: ParamValue, gesture?: string): void {
  const param = app.document.isOpen ? resolveTarget(app.document.project, target) : undefined;
  try {
    if (!param) return;
    moveParam(app, target, value);
    if (paramTouches(app).getState().recording && !param.spec.fixed) return;
    app.document.edit(param.spec.label, (draft) => writeParam(draft, target, value), { gesture });
  } finally {
    releaseParam(app, target);
  }
}
