import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { App } from '@/src/actions/app';
import { automatedPosition } from '@/src/actions/automation/automatedPosition';
import { commitParam, moveParam, paramTouches, releaseParam } from '@/src/actions/params';
import { positionOf, valueAt, type ParamSpec, type ParamValue } from '@/src/devices/params';
import { useAction, useApp } from '@/src/hooks/useApp';
import { useProject } from '@/src/hooks/useProject';
import { resolveTarget } from '@/src/project/targets';

export interface Param {
  /** Undefined once the device has been removed. */
  spec: ParamSpec | undefined;
  /** As stored in the project. */
  value: ParamValue | undefined;
  /** The position that is being heard, 0 to 1: a finger's, a knob's, automation's or the stored one. */
  heard: Readonly<SharedValue<number>>;
  /** Sounds at once and causes no render. End it with `commit` or `release`. */
  move(position: number): void;
  /** Commits with the same `gesture` are one undo step. */
  commit(position: number, gesture?: string): void;
  /** Goes back to the stored or automated value. */
  release(): void;
}

function heardPosition(app: App, target: string): number {
  const param = app.document.isOpen ? resolveTarget(app.document.project, target) : undefined;
  if (!param) return 0;
  const live = paramTouches(app).getState().live[target];
  if (live !== undefined) return positionOf(param.spec, live);
  return automatedPosition(app, target) ?? positionOf(param.spec, param.value);
}

/** Calls back whenever what is heard may have changed. */
function watchParams(app: App, listener: () => void): () => void {
  const stops = [
    app.document.store.subscribe(listener),
    paramTouches(app).subscribe(listener),
    app.engine.listen({
      status: () => app.document.isOpen && app.document.project.automation.length > 0 && listener(),
    }),
  ];
  return () => stops.forEach((stop) => stop());
}

export function useParam(target: string): Param {
  const app = useApp();
  const run = useAction();
  const spec = useProject((project) => resolveTarget(project, target)?.spec);
  const value = useProject((project) => resolveTarget(project, target)?.value);
  const heard = useSharedValue(heardPosition(app, target));

  useEffect(() => {
    let last: number | undefined;
    const update = () => {
      const position = heardPosition(app, target);
      if (position !== last) heard.set((last = position));
    };
    update();
    const stop = watchParams(app, update);
    return () => {
      stop();
      // A control that goes away under a finger would otherwise override its parameter for good.
      if (target in paramTouches(app).getState().live) releaseParam(app, target);
    };
  }, [app, heard, target]);

  return {
    spec,
    value,
    heard,
    move: (position) => spec && moveParam(app, target, valueAt(spec, position)),
    commit: (position, gesture) => spec && void run(commitParam, target, valueAt(spec, position), gesture),
    release: () => releaseParam(app, target),
  };
}

/** For switches and choices, which change seldom: renders again whenever `select` of the heard value does. */
export function useHeard<T>(target: string, select: (value: ParamValue | undefined) => T): T {
  const app = useApp();
  const spec = useProject((project) => resolveTarget(project, target)?.spec);
  const subscribe = useCallback((listener: () => void) => watchParams(app, listener), [app]);
  return useSyncExternalStore(subscribe, () => select(spec && valueAt(spec, heardPosition(app, target))));
}
