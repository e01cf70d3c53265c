// Records what the page sends to the speakers, by listening in on every connection to an AudioContext's destination.
import type { Page } from '@playwright/test';

import type { Audio } from './audio';

function installTap() {
  const recorder = `registerProcessor('tap', class extends AudioWorkletProcessor {
    chunk = new Float32Array(2 * 1024);
    filled = 0;
    process([[left, right]]) {
      if (left) { this.chunk.set(left, this.filled); this.chunk.set(right, 1024 + this.filled); }
      if ((this.filled += 128) === 1024) { this.port.postMessage(this.chunk); this.chunk.fill(0); this.filled = 0; }
      return true;
    }
  })`;
  const chunks: Float32Array[] = ((window as any).tappedChunks = []);
  const taps = new WeakMap<BaseAudioContext, Promise<AudioNode>>();
  const connect = AudioNode.prototype.connect as Function;

  async function createTap(context: BaseAudioContext) {
    await context.audioWorklet.addModule(URL.createObjectURL(new Blob([recorder], { type: 'text/javascript' })));
    const tap = new AudioWorkletNode(context, 'tap', { channelCount: 2, channelCountMode: 'explicit' });
    tap.port.onmessage = ({ data }) => chunks.push(data);
    connect.call(tap, context.destination);
    return tap;
  }

  AudioNode.prototype.connect = function (this: AudioNode, target: unknown, ...rest: unknown[]) {
    // A source with inputs belongs to a recorder that is merely being kept running.
    if (target instanceof AudioDestinationNode && this.numberOfInputs === 0) {
      if (!taps.has(this.context)) taps.set(this.context, createTap(this.context));
      taps.get(this.context)!.then((tap) => connect.call(this, tap));
    }
    return connect.call(this, target, ...rest);
  } as any;
}

const SAMPLE_RATE = 48_000;
const CHUNK_FRAMES = 1024;

export class AudioTap {
  private constructor(private readonly page: Page) {}

  /** Call before the page loads. */
  static async install(page: Page): Promise<AudioTap> {
    await page.addInitScript(installTap);
    return new AudioTap(page);
  }

  /** The frames played since the page loaded: a mark for `since`. It stands still until the first touch. */
  async now(): Promise<number> {
    return CHUNK_FRAMES * (await this.page.evaluate(() => (window as any).tappedChunks.length));
  }

  /** What was played from a mark on: `seconds` of it, which this waits for, or else all so far. */
  async since(mark: number, seconds?: number): Promise<Audio> {
    const frames = seconds === undefined ? (await this.now()) - mark : Math.round(seconds * SAMPLE_RATE);
    const [first, end] = [Math.floor(mark / CHUNK_FRAMES), Math.ceil((mark + frames) / CHUNK_FRAMES)];
    await this.page.waitForFunction((count) => (window as any).tappedChunks.length >= count, end, {
      polling: 50,
      timeout: 15_000 + 3_000 * (seconds ?? 0),
    });
    const dataUrl = await this.page.evaluate(
      ([first, end]) =>
        new Promise<string>((resolve) => {
          const reader = new FileReader();
          reader.onload = () => resolve(reader.result as string);
          reader.readAsDataURL(new Blob((window as any).tappedChunks.slice(first, end)));
        }),
      [first, end],
    );
    const samples = new Float32Array(new Uint8Array(Buffer.from(dataUrl.split(',')[1] ?? '', 'base64')).buffer);
    const channel = (index: number) =>
      Float32Array.from({ length: frames }, (_, offset) => {
        const frame = (mark % CHUNK_FRAMES) + offset;
        return samples[(2 * Math.floor(frame / CHUNK_FRAMES) + index) * CHUNK_FRAMES + (frame % CHUNK_FRAMES)]!;
      });
    return { sampleRate: SAMPLE_RATE, left: channel(0), right: channel(1) };
  }

  /** The next `seconds` of output. */
  async record(seconds: number): Promise<Audio> {
    return this.since(await this.now(), seconds);
  }
}
