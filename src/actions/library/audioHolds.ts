import { waitForLock } from '@/src/library/exclusive';

import { perApp, type App } from '../app';

// Audio can be in use before anything on disk says so: during an import, or in another tab's undo history.
// So each running app takes a seat, and unused audio is collected only by one that is alone and has no hold.
const SEATS = 16;
const SEATING_LOCK = 'library-seating';
const seatLock = (seat: number) => `library-seat-${seat}`;

interface Holds {
  count: number;
  /** Rises with every hold, so that a collection can tell that one came and went. */
  taken: number;
  /** The removal under way, which a new hold waits for. */
  removal: Promise<unknown>;
  seat?: Promise<Seat | null>;
}

interface Seat {
  number: number;
  leave(): void;
}

const holdsOf = perApp((): Holds => ({ count: 0, taken: 0, removal: Promise.resolve() }));

async function findSeat(app: App): Promise<Seat | null> {
  const unlock = await waitForLock((name) => app.platform.lock(name), SEATING_LOCK);
  try {
    for (let number = 0; number < SEATS; number++) {
      const leave = await app.platform.lock(seatLock(number));
      if (leave) return { number, leave };
    }
    return null;
  } finally {
    unlock();
  }
}

export function takeSeat(app: App): Promise<Seat | null> {
  const holds = holdsOf(app);
  holds.seat ??= findSeat(app).catch((error: unknown) => {
    holds.seat = undefined;
    throw error;
  });
  return holds.seat;
}

export async function leaveSeat(app: App): Promise<void> {
  const holds = holdsOf(app);
  const { seat } = holds;
  holds.seat = undefined;
  (await seat?.catch(() => null))?.leave();
}

/** No stored audio is removed until the returned function is called. For editors and clipboards with unsaved audio. */
export function holdAudio(app: App): () => void {
  const holds = holdsOf(app);
  holds.count++;
  holds.taken++;
  let isHeld = true;
  return () => {
    if (isHeld) holds.count--;
    isHeld = false;
  };
}

/** For work that stores audio, or reads a record, and then writes something that uses that audio. */
export async function keepingAudio<T>(app: App, work: () => Promise<T>): Promise<T> {
  const release = holdAudio(app);
  try {
    await Promise.all([takeSeat(app), holdsOf(app).removal]);
    return await work();
  } finally {
    release();
  }
}

async function isAlone(app: App, ownSeat: number): Promise<boolean> {
  const others = Array.from({ length: SEATS }, (_, seat) => seat).filter((seat) => seat !== ownSeat);
  const unlocks = await Promise.all(others.map((seat) => app.platform.lock(seatLock(seat))));
  for (const unlock of unlocks) unlock?.();
  return unlocks.every(Boolean);
}

/** Removes a file, unless audio has been held since the sweep began. Says whether it did. */
export type RemoveIfUndisturbed = (path: string) => Promise<boolean>;

/** Runs `sweep` only if no other tab is running and no audio is held. Tabs that start meanwhile wait for it. */
export async function whileAlone(app: App, sweep: (remove: RemoveIfUndisturbed) => Promise<void>): Promise<void> {
  const holds = holdsOf(app);
  const seat = await takeSeat(app);
  const unlock = seat && (await app.platform.lock(SEATING_LOCK));
  if (!unlock) return;
  try {
    if (!(await isAlone(app, seat.number)) || holds.count > 0) return;
    const { taken } = holds;
    await sweep(async (path) => {
      if (holds.taken !== taken) return false;
      const removal = app.files.remove(path);
      holds.removal = removal.catch(() => {});
      await removal;
      return true;
    });
  } finally {
    unlock();
  }
}
