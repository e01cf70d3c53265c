import path from 'node:path';

import { builtHost } from '@/scripts/engine/builtHost';
import { ROOT, SOUNDS_FOLDER } from '@/scripts/paths';
import type { Platform } from '@/src/actions/platform';
import { ScriptedMidiPort } from '@/src/midi/scriptedMidiPort';
import { createNodeFileStore } from '@/src/storage/fileStore.node';

import { lockForThisProcess } from './processLock.node';

/**
 * The app without a screen, on a folder that stands for the document directory.
 * Settings last for one run, so that a render never depends on an earlier one.
 */
export function createPlatform(home: string, overrides: Partial<Platform> = {}): Platform {
  const settings = new Map<string, string>();
  return {
    files: createNodeFileStore(home),
    engineHost: builtHost(),
    settingsStorage: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => void settings.set(key, value),
    },
    createMidiPort: () => new ScriptedMidiPort(),
    openBundled: createNodeFileStore(path.join(ROOT, SOUNDS_FOLDER)).open,
    pickFiles: async () => [],
    share: async () => {},
    onLeave: () => () => {},
    onIncomingFiles: () => () => {},
    // A store that the caller brings is not shared through `home`.
    lock: overrides.files ? async () => () => {} : (name) => lockForThisProcess(home, name),
    ...overrides,
  };
}
