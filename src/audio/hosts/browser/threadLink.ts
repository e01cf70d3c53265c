import { PendingReplies } from '../pendingReplies';
import type { EngineSnapshot } from '../wasmEngine';
import type { ThreadMessage, ThreadReply } from './engineThread';

/** The page's side of an `EngineThread`. */
export class ThreadLink {
  private readonly replies = new PendingReplies<ThreadReply>();

  constructor(
    private readonly port: MessagePort | Worker,
    onFailure?: (cause: string) => void,
  ) {
    port.onmessage = ({ data }: MessageEvent<ThreadMessage>) => {
      if (!('failure' in data)) return this.replies.answer(data);
      const failure = new Error(`The audio engine stopped (${data.failure})`);
      this.fail(failure);
      onFailure?.(failure.message);
    };
  }

  call(commands: Uint8Array): Promise<Uint8Array> {
    // Posting the view itself would clone the whole buffer behind it.
    const copy = commands.slice();
    return this.replies.request(() => this.port.postMessage(copy, [copy.buffer])) as Promise<Uint8Array>;
  }

  handOver(): Promise<EngineSnapshot> {
    return this.replies.request(() => this.port.postMessage('handOver', [])) as Promise<EngineSnapshot>;
  }

  fail(cause: Error): void {
    this.replies.fail(cause);
  }
}
