import { LIMITS } from '@/src/music/limits';
import { Cancelled, Refusal } from '@/src/music/refusal';
import type { FileStore } from '@/src/storage/fileStore';

import type { CommandSender } from '../commandSender';
import type { AssetRequest } from '../deviceData/types';

export interface PooledAsset {
  key: string;
  bytes: number;
  users: number;
  /** Gives the engine's handle. */
  loaded: Promise<number>;
}

/** More at once would only queue up in front of a browser's audio thread. */
const FILLS_AT_ONCE = 4;

function sizeOf({ channels, frames }: AssetRequest): number {
  return channels * frames * Float32Array.BYTES_PER_ELEMENT;
}

/** One engine's audio: loaded once however many devices use it, and dropped with its last user. */
export class AssetPool {
  private readonly assets = new Map<string, PooledAsset>();
  private readonly waiting: (() => void)[] = [];
  private filling = 0;
  private heldBytes = 0;
  private lastHandle = 0;

  constructor(
    private readonly sender: CommandSender,
    private readonly files: FileStore,
  ) {}

  hasRoomFor(requests: AssetRequest[]): boolean {
    const missing = new Map(
      requests.filter(({ key }) => !this.assets.has(key)).map((each) => [each.key, sizeOf(each)]),
    );
    return [...missing.values()].reduce((sum, bytes) => sum + bytes, this.heldBytes) <= LIMITS.decodedAudioBytes;
  }

  acquire(request: AssetRequest): PooledAsset {
    const asset = this.assets.get(request.key) ?? this.add(request);
    asset.users += 1;
    return asset;
  }

  release(asset: PooledAsset): void {
    if (--asset.users > 0) return;
    this.forget(asset);
    asset.loaded.then((handle) => this.sender.send([{ op: 'removeAsset', asset: handle }])).catch(() => {});
  }

  private add(request: AssetRequest): PooledAsset {
    const { key } = request;
    if (!this.hasRoomFor([request])) {
      const refusal = new Refusal('Too much audio in this project', 'A project holds at most 512 MB of decoded audio.');
      return { key, bytes: 0, users: 0, loaded: Promise.reject(refusal) };
    }
    const isWanted = () => asset.users > 0;
    const asset: PooledAsset = { key, bytes: sizeOf(request), users: 0, loaded: this.fill(request, isWanted) };
    this.assets.set(key, asset);
    this.heldBytes += asset.bytes;
    // A file that was missing may be there the next time that it is asked for.
    asset.loaded.catch(() => this.forget(asset));
    return asset;
  }

  private forget(asset: PooledAsset): void {
    if (this.assets.get(asset.key) !== asset) return;
    this.assets.delete(asset.key);
    this.heldBytes -= asset.bytes;
  }

  private async fill(request: AssetRequest, isWanted: () => boolean): Promise<number> {
    const { channels, frames, sampleRate } = request;
    const asset = ++this.lastHandle;
    const send: CommandSender['request'] = (...commands) =>
      isWanted() ? this.sender.request(...commands) : Promise.reject(new Cancelled());
    await (++this.filling > FILLS_AT_ONCE ? new Promise<void>((resolve) => this.waiting.push(resolve)) : undefined);
    try {
      await send({ op: 'createAsset', asset, channels, frames, sampleRate });
      await request.fill({ asset, files: this.files, send });
      return asset;
    } catch (error) {
      this.sender.send([{ op: 'removeAsset', asset }]);
      throw error;
    } finally {
      this.filling -= 1;
      this.waiting.shift()?.();
    }
  }
}
