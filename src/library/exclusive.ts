import { Refusal } from '@/src/music/refusal';

/** Gives the way to unlock, or null while another tab or process holds the lock. */
export type TryLock = (name: string) => Promise<(() => void) | null>;

export type Exclusive = <T>(work: () => Promise<T>) => Promise<T>;

const RETRY_MS = 20;
const PATIENCE_MS = 60_000;

export async function waitForLock(tryLock: TryLock, name: string): Promise<() => void> {
  for (const started = Date.now(); Date.now() - started < PATIENCE_MS;) {
    const unlock = await tryLock(name);
    if (unlock) return unlock;
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
  throw new Refusal('The library is busy', 'Another Groovebox window is using it.');
}

/** Runs one piece of work at a time, in order, across all tabs. Work must not wait for other work in the same line. */
export function exclusive(tryLock: TryLock, name: string): Exclusive {
  let line: Promise<unknown> = Promise.resolve();
  return (work) => {
    const turn = line.then(async () => {
      const unlock = await waitForLock(tryLock, name);
      return work().finally(unlock);
    });
    line = turn.catch(() => {});
    return turn;
  };
}
