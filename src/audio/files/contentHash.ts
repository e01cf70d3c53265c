import type { ByteSource } from '@/src/storage/fileStore';

import type { EngineLink } from '../engineHost';
import { CHUNK_BYTES, request } from '../protocol';
import type { AudioFileTools } from './storedFiles';

/** SHA-256 of bytes that arrive in pieces. Await each before adding the next. */
export class ContentHash {
  private state: Uint8Array = new Uint8Array();

  constructor(private readonly tools: EngineLink) {}

  async add(bytes: Uint8Array): Promise<void> {
    this.state = await request(this.tools, { op: 'hashBytes', state: this.state, bytes, last: false });
  }

  async hex(): Promise<string> {
    const digest = await request(this.tools, {
      op: 'hashBytes',
      state: this.state,
      bytes: new Uint8Array(),
      last: true,
    });
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
  }
}

/** The SHA-256 in hex. Stored audio is named by it. */
export function hashOfSource({ engine }: Pick<AudioFileTools, 'engine'>, source: ByteSource): Promise<string> {
  return engine.withTools(async (tools) => {
    const hash = new ContentHash(tools);
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES)
      await hash.add(await source.read(offset, CHUNK_BYTES));
    return hash.hex();
  });
}
