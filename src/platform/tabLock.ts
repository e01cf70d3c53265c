/** A page that has just been reloaded may still hold its locks for a moment. */
const PATIENCE_MS = 500;

type Unlock = () => void;

const held = new Map<string, { holders: number; unlock: Promise<Unlock | null> }>();

function acquire(name: string): Promise<Unlock | null> {
  return new Promise((resolve) => {
    const hold = () => new Promise<void>((unlock) => resolve(unlock));
    const wait = () => navigator.locks.request(name, { signal: AbortSignal.timeout(PATIENCE_MS) }, hold);
    navigator.locks.request(name, { ifAvailable: true }, (lock) => (lock ? hold() : wait())).catch(() => resolve(null));
  });
}

/** Keeps other tabs out, but never this one: it is released when all of this tab's holders have let go. */
export async function lockForThisTab(name: string): Promise<Unlock | null> {
  const entry = held.get(name) ?? { holders: 0, unlock: acquire(`groovebox.lock.${name}`) };
  held.set(name, entry);
  entry.holders++;
  const unlock = await entry.unlock;
  let hasLetGo = false;
  const letGo = () => {
    if (hasLetGo) return;
    hasLetGo = true;
    if (--entry.holders > 0) return;
    held.delete(name);
    unlock?.();
  };
  if (unlock) return letGo;
  letGo();
  return null;
}
