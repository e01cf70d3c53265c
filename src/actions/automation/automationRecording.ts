import { createStore } from 'zustand/vanilla';

import type { EngineEvent } from '@/src/audio/status';
import { withTouchRecorded } from '@/src/project/edits/automation';
import { newId } from '@/src/project/ids';
import type { AutomationPoint } from '@/src/project/schema';

import { attempt, perApp, type App } from '../app';
import { paramTouches } from '../params';
import { editSong } from '../song/editSong';

export const automationArm = perApp(() => createStore(() => ({ armed: false })));

/** While armed and playing, every control that moves is recorded. */
export function armAutomation(app: App, armed: boolean): void {
  automationArm(app).setState({ armed });
}

/** Writes each touch to its lane as the finger lifts. All the touches of one take are one undo step. */
export function startAutomationRecording(app: App): () => void {
  const { engine, document } = app;
  /** The moves of the controls that are being held, at song positions. */
  const held = new Map<string, AutomationPoint[]>();
  let gesture = newId();
  let clockToSong = 0;
  let inGrid = false;

  function write(target: string, endTick: number): void {
    const moves = held.get(target);
    held.delete(target);
    if (!moves || !document.isOpen) return;
    const touch = { target, moves, endTick, inGrid };
    void attempt(app, () =>
      editSong(app, 'Record automation', (project) => withTouchRecorded(project, touch), { gesture }),
    );
  }

  const writeAll = (endTick: number) => [...held.keys()].forEach((target) => write(target, endTick));

  function onEvent(event: EngineEvent): void {
    // Moves during a count-in belong to the first tick.
    const tick = Math.round(event.positionTick - Math.min(0, event.clockTick));
    if (event.type === 'started') inGrid = !event.song;
    if (event.type === 'stopped') writeAll(tick);
    if (event.type === 'jumped') {
      const stillHeld = [...held].map(([target, moves]) => [target, moves.at(-1)!.value] as const);
      writeAll(Math.round(event.clockTick + clockToSong));
      for (const [target, value] of stillHeld) held.set(target, [{ tick, value }]);
    }
    clockToSong = event.positionTick - event.clockTick;
    if (event.type !== 'paramMoved' || !automationArm(app).getState().armed) return;
    const moves = held.get(event.target) ?? [];
    if (event.released && moves.length === 0) return;
    moves.push({ tick, value: event.position });
    held.set(event.target, moves);
    if (event.released) write(event.target, tick);
  }

  function followTransport(): void {
    const { launch, positionTick } = engine.status();
    const recording = launch.playing && automationArm(app).getState().armed;
    if (launch.playing) inGrid = !launch.song;
    if (recording === paramTouches(app).getState().recording) return;
    paramTouches(app).setState({ recording });
    if (recording) return;
    writeAll(Math.round(positionTick));
    gesture = newId();
  }

  const stops = [
    engine.listen({ event: onEvent, status: followTransport }),
    automationArm(app).subscribe(followTransport),
    document.store.subscribe(({ project }, before) => project?.id !== before.project?.id && armAutomation(app, false)),
  ];
  return () => stops.forEach((stop) => stop());
}
