import type { EngineHost } from '@/src/audio/engineHost';
import type { MidiPort } from '@/src/midi/midiPort';
import type { KeyValueStorage } from '@/src/settings/settings';
import type { ByteSource, FileStore, IncomingFile } from '@/src/storage/fileStore';

/** All that the app needs from a phone, a browser or Node. Actions reach no platform API in any other way. */
export interface Platform {
  files: FileStore;
  engineHost: EngineHost;
  settingsStorage: KeyValueStorage;
  createMidiPort(): MidiPort;
  /** Android hears multicast only while the app holds a lock on it. */
  holdMulticast?(held: boolean): void;
  /** A read-only file that ships with the app, from generated/sounds. Null when there is none of that name. */
  openBundled(name: string): Promise<ByteSource | null>;
  /** None when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<IncomingFile[]>;
  /** Offers stored files in one share sheet, under their own names. */
  share(paths: string[]): Promise<void>;
  /** Calls back when the app goes to the background or closes. Returns the way to unsubscribe. */
  onLeave(listener: () => void): () => void;
  /** Calls back with files that the system opens with the app. Returns the way to unsubscribe. */
  onIncomingFiles(listener: (files: IncomingFile[]) => void): () => void;
  /** Gives the way to unlock, or null when another tab or process holds the lock. A holder that dies lets go. */
  lock(name: string): Promise<(() => void) | null>;
}
