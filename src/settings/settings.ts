import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const BUFFER_SIZES = [64, 128, 256, 512, 1024] as const;

const STORAGE_KEY = 'groovebox.settings';

// Each field falls back by itself, so that one bad value cannot reset the others.
const settingsSchema = z.object({
  version: z.literal(1).catch(1),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  bufferFrames: z.literal(BUFFER_SIZES).catch(256),
  previewVolumeDb: z.number().min(-60).max(0).catch(0),
  metronome: z.boolean().catch(false),
  countInBars: z.int().min(0).max(4).catch(1),
  recordQuantize: z.boolean().catch(true),
  syncEnabled: z.boolean().catch(false),
  syncOffsetMs: z.number().min(-500).max(500).catch(0),
  /** MIDI device id → the controller profile chosen for it. */
  controllerProfiles: z.record(z.string(), z.string()).catch({}),
  /** MIDI devices that the user has switched off. */
  ignoredMidiDevices: z.array(z.string()).catch([]),
  /** Browsers ask before giving access to MIDI, so it stays off there until the user wants it. */
  midiRequested: z.boolean().catch(false),
  lastProjectId: z.string().nullable().catch(null),
});

export type Settings = z.infer<typeof settingsSchema>;

/** `setState` saves. */
export type SettingsStore = StoreApi<Settings>;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export async function loadSettings(
  storage: KeyValueStorage,
  onError: (error: unknown) => void,
): Promise<SettingsStore> {
  const settings = await storage
    .getItem(STORAGE_KEY)
    .then((text) => settingsSchema.parse(JSON.parse(text ?? '{}')))
    .catch(() => settingsSchema.parse({}));
  const store = createStore(() => settings);
  store.subscribe((state) => storage.setItem(STORAGE_KEY, JSON.stringify(state)).catch(onError));
  return store;
}
