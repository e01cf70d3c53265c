// Writes that a closing tab had no time for. They wait in localStorage, the only store that a page can write at once.
import type { FileStore } from './fileStore';
import { writeText } from './wholeFiles';

const KEY_PREFIX = 'groovebox.rescue.v1:';

export type TryLock = (name: string) => Promise<(() => void) | null>;

export function writeOnNextStart(path: string, text: string): (() => void) | undefined {
  const key = KEY_PREFIX + path;
  try {
    localStorage.setItem(key, JSON.stringify({ keptAtMs: Date.now(), text }));
  } catch {
    return undefined;
  }
  return () => localStorage.removeItem(key);
}

/** A file that another tab has open is left to that tab. One that has since been saved or deleted stays so. */
export async function finishRescuedWrites(files: FileStore, tryLock: TryLock): Promise<void> {
  for (const key of Object.keys(localStorage).filter((name) => name.startsWith(KEY_PREFIX))) {
    const path = key.slice(KEY_PREFIX.length);
    const unlock = await tryLock(path);
    if (!unlock) continue;
    try {
      const kept: { keptAtMs: number; text: string } | null = JSON.parse(localStorage.getItem(key) ?? 'null');
      const stored = await files.stat(path);
      if (kept && stored && stored.modifiedAtMs <= kept.keptAtMs) await writeText(files, path, kept.text);
      localStorage.removeItem(key);
    } finally {
      unlock();
    }
  }
}
