import { spawn } from 'node:child_process';
import type { Socket } from 'node:net';

import { EngineClosedError } from './engineClosed';
import { PendingReplies } from './pendingReplies';

/** What modules/engine/linux/main.cpp can be asked. */
export enum Request {
  Call,
  Process,
  StartClock,
  Simulate,
  Measure,
}

const LENGTH_BYTES = 4;

export interface EngineProcess {
  request(kind: Request, payload?: ArrayBufferView): Promise<Uint8Array<ArrayBuffer>>;
  close(): void;
}

/** The native engine as a child process. It keeps Node alive only while a reply is due, and ends with its parent. */
export function spawnEngine(program: string, threads: number): EngineProcess {
  const child = spawn(program, [String(threads)], {
    stdio: ['pipe', 'pipe', 'inherit'],
    env: { TSAN_OPTIONS: 'halt_on_error=1', UBSAN_OPTIONS: 'print_stacktrace=1', ...process.env },
  });
  const replies = new PendingReplies<Uint8Array<ArrayBuffer>>();
  let isClosed = false;

  function holdNodeWhileBusy() {
    const method = replies.count > 0 || isClosed ? 'ref' : 'unref';
    for (const handle of [child, child.stdin as Socket, child.stdout as Socket]) handle[method]();
  }

  let replySize: number | undefined;
  child.stdout.on('readable', () => {
    for (;;) {
      replySize ??= (child.stdout.read(LENGTH_BYTES) as Buffer | null)?.readUInt32LE();
      if (replySize === undefined) break;
      const reply: Uint8Array | null = replySize === 0 ? new Uint8Array() : child.stdout.read(replySize);
      if (reply?.length !== replySize) break;
      replySize = undefined;
      replies.answer(new Uint8Array(reply));
    }
    holdNodeWhileBusy();
  });
  // A broken pipe means that the child has ended, which 'close' reports with its cause.
  child.stdin.on('error', () => {});
  child.on('error', (error) => replies.fail(error));
  child.on('close', (status, signal) => {
    const crash = new Error(`The audio engine stopped (${signal ?? `status ${status}`})`);
    // Sanitizers report leaks at exit, when no call is left to reject.
    if (status !== 0 && replies.count === 0) process.exitCode = 1;
    replies.fail(crash);
  });
  holdNodeWhileBusy();

  return {
    async request(kind, payload = new Uint8Array()) {
      if (isClosed) throw new EngineClosedError();
      const header = Buffer.from(new Uint32Array([kind, payload.byteLength]).buffer);
      const body = new Uint8Array(payload.buffer, payload.byteOffset, payload.byteLength);
      const reply = replies.request(() => child.stdin.write(Buffer.concat([header, body])));
      holdNodeWhileBusy();
      return reply;
    },
    close() {
      isClosed = true;
      child.stdin.end();
      holdNodeWhileBusy();
    },
  };
}
