import { positionOf, valueAt, type ParamValue } from '@/src/devices/params';
import { resolveTarget } from '@/src/project/targets';

import { attempt, perApp, type App } from '../app';
import { commitParam, moveParam, paramTouches, releaseParam } from '../params';

/** A knob cannot say that it has been let go, so a move ends after this much stillness. */
const REST_MS = 400;

interface Move {
  /** Finer than the value, so that small turns add up on a parameter that goes in steps. */
  position: number;
  value: ParamValue;
  timer?: ReturnType<typeof setTimeout>;
}

const movesOf = perApp((app) => {
  const moves = new Map<string, Move>();
  app.document.store.subscribe(({ project }, before) => {
    if (project?.id === before.project?.id) return;
    for (const [target, { timer }] of moves) {
      clearTimeout(timer);
      if (timer) releaseParam(app, target);
    }
    moves.clear();
  });
  return moves;
});

/** Nothing for a parameter that is gone, or that is too slow to change for a knob. */
export function knobParam(app: App, target: string) {
  const param = app.document.isOpen ? resolveTarget(app.document.project, target) : undefined;
  return param?.spec.fixed ? undefined : param;
}

export function knobPosition(app: App, target: string): number | undefined {
  const param = knobParam(app, target);
  if (!param) return undefined;
  const value = paramTouches(app).getState().live[target] ?? param.value;
  const move = movesOf(app).get(target);
  return move?.value === value ? move.position : positionOf(param.spec, value);
}

/** Moves a parameter as a finger would: heard at once, recorded when armed, and one undo step when the knob rests. */
export function turnKnob(app: App, target: string, position: number): void {
  const param = knobParam(app, target);
  if (!param) return;
  const moves = movesOf(app);
  clearTimeout(moves.get(target)?.timer);
  const value = valueAt(param.spec, position);
  const rest = () => {
    moves.set(target, { position, value });
    keepingLastTouch(app, () => commitParam(app, target, value));
  };
  moves.set(target, { position, value, timer: setTimeout(() => attempt(app, rest), REST_MS) });
  keepingLastTouch(app, () => moveParam(app, target, value));
}

/** MIDI learn maps what was last touched on the screen, which a knob must not displace. */
function keepingLastTouch(app: App, move: () => void): void {
  const { lastTarget } = paramTouches(app).getState();
  move();
  paramTouches(app).setState({ lastTarget });
}
