import { builtHost } from '@/scripts/engine/builtHost';
import type { Platform } from '@/src/actions/platform';
import { createNodeFileStore } from '@/src/storage/fileStore.node';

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
    pickFiles: async () => [],
    share: async () => {},
    onLeave: () => () => {},
    onIncomingFiles: () => () => {},
    lock: async () => () => {},
    ...overrides,
  };
}
