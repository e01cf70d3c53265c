import { useEffect, useEffectEvent } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { launchStore } from '@/src/actions/launchStore';
import type { EngineEvent, EngineStatus, LaunchStatus } from '@/src/audio/status';

import { useApp } from './useApp';

/** Renders again only when the selected part changes, so the selector must not build a new object. */
export function useLaunch<T>(select: (launch: LaunchStatus) => T): T {
  return useStore(launchStore(useApp()), select);
}

/** Calls back about once a screen frame while anything sounds, with no render. */
export function useEngineStatus(listener: (status: EngineStatus) => void): void {
  const { engine } = useApp();
  const onStatus = useEffectEvent(listener);
  useEffect(() => engine.listen({ status: (status) => onStatus(status) }), [engine]);
}

/** A playhead or a meter: follows the engine with no render. */
export function useTelemetry(pick: (status: EngineStatus) => number): SharedValue<number> {
  const { engine } = useApp();
  const shared = useSharedValue(pick(engine.status()));
  useEngineStatus((status) => shared.set(pick(status)));
  return shared;
}

export function useEngineEvents(listener: (event: EngineEvent) => void): void {
  const { engine } = useApp();
  const onEvent = useEffectEvent(listener);
  useEffect(() => engine.listen({ event: (event) => onEvent(event) }), [engine]);
}
