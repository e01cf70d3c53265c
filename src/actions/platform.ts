import type { EngineHost } from '@/src/audio/engineHost';
import type { KeyValueStorage } from '@/src/settings/settings';
import type { FileStore, IncomingFile } from '@/src/storage/fileStore';

/** All that the app needs from a phone, a browser or Node. Actions reach no platform API in any other way. */
export interface Platform {
  files: FileStore;
  engineHost: EngineHost;
  settingsStorage: KeyValueStorage;
  /** None when the user cancels. */
  pickFiles(options: { multiple: boolean }): Promise<IncomingFile[]>;
  /** Offers stored files in one share sheet, under their own names. */
  share(paths: string[]): Promise<void>;
  /** Calls back when the app goes to the background or closes. Returns the way to unsubscribe. */
  onLeave(listener: () => void): () => void;
  /** Calls back with files that the system opens with the app. Returns the way to unsubscribe. */
  onIncomingFiles(listener: (files: IncomingFile[]) => void): () => void;
  /** Gives the way to unlock, or null when another tab holds the lock. */
  lock(name: string): Promise<(() => void) | null>;
}
