import type { Layer } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';

import type { Command } from '../commands';

export interface AssetWriter {
  /** The handle to name in the commands that fill the asset. */
  asset: number;
  files: FileStore;
  /** Await each piece, of at most CHUNK_BYTES, so that the audio thread gets its turn between them. */
  send(...commands: Command[]): Promise<unknown>;
}

/** Immutable audio in the engine's memory. Requests with equal keys share one copy. */
export interface AssetRequest {
  key: string;
  channels: number;
  frames: number;
  sampleRate: number;
  /** A `Refusal` from here is shown to the user, and the device gets an empty place instead. */
  fill(writer: AssetWriter): Promise<void>;
}

/** What a device gets besides its parameters, as `DeviceData` in C++. */
export interface DeviceData {
  table: ArrayLike<number>;
  assets: AssetRequest[];
}

export interface DataRecipe {
  /** Changes exactly when the data would. The old data plays until the new is complete. */
  key: string;
  prepare(files: FileStore): Promise<DeviceData>;
}

/** By catalog type. */
export type DataRecipes = Record<string, (layer: Layer) => DataRecipe>;
