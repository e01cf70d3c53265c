import { createStore } from 'zustand/vanilla';

import { readFrames, type WavInfo } from '@/src/formats/wav';
import { clamp } from '@/src/music/units';
import type { ByteSource, FileStore } from '@/src/storage/fileStore';

import type { AudioEngine } from './audioEngine';
import { CHUNK_FRAMES, pcmFields } from './files/pcmChunks';
import { withStoredWav, type NamedFile } from './files/storedFiles';
import { doublesOf } from './protocol';

/** Enough to ride out a busy screen. */
const BUFFER_SEC = 4;
/** Small, so that sound starts at once. */
const FIRST_CHUNK_FRAMES = 8192;
const REFRESH_MS = 30;

export interface PreviewOptions {
  /** Read in place of the app's store, by a caller that has the start of the file in memory. */
  files?: FileStore;
  /** Linear. */
  gain?: number;
  /** The part to play, as shares of the file's length. */
  from?: number;
  to?: number;
}

interface Playback {
  file: NamedFile;
  options: PreviewOptions;
}

/** Streams stored WAV files to the speakers, one at a time, past the mixer and every export. */
export class PreviewPlayer {
  /** `position` is a share of the file's length, and changes about 30 times a second: keep it out of React state. */
  readonly state = createStore<{ filePath: string | null; position: number }>(() => ({ filePath: null, position: 0 }));
  private current: Playback | null = null;

  constructor(
    private readonly engine: Pick<AudioEngine, 'request' | 'resume'>,
    private readonly files: FileStore,
  ) {}

  /** Ends the last preview. Resolves once the new one is buffered or replaced, and rejects if it cannot be read. */
  play(file: NamedFile, options: PreviewOptions = {}): Promise<void> {
    const playback = { file, options: { ...options } };
    this.current = playback;
    this.engine.resume();
    this.state.setState({ filePath: file.filePath, position: options.from ?? 0 });
    return new Promise((onBuffered, onFailure) => {
      withStoredWav(options.files ?? this.files, file, (source, wav) => this.stream(playback, source, wav, onBuffered))
        .finally(() => this.current === playback && this.stop())
        .then(onBuffered, onFailure);
    });
  }

  /** Goes on from a share of the file's length. */
  async seek(position: number): Promise<void> {
    if (this.current) await this.play(this.current.file, { ...this.current.options, from: position });
  }

  setGain(gain: number): void {
    if (!this.current) return;
    this.current.options.gain = gain;
    this.engine.request({ op: 'setPreviewGain', gain }).catch(() => this.stop());
  }

  stop(): void {
    if (!this.current) return;
    this.current = null;
    this.state.setState({ filePath: null, position: 0 });
    // This fails only when the engine has closed, and then nothing sounds.
    this.engine.request({ op: 'stopPreview' }).catch(() => {});
  }

  private async stream(playback: Playback, source: ByteSource, wav: WavInfo, onBuffered: () => void): Promise<void> {
    const isCurrent = () => this.current === playback;
    const frameAt = (share: number) => Math.round(clamp(share, 0, 1) * wav.frames);
    const start = frameAt(playback.options.from ?? 0);
    const frames = frameAt(playback.options.to ?? 1) - start;
    if (frames <= 0) return;

    const { channels, sampleRate } = wav;
    const bufferFrames = Math.min(frames, BUFFER_SEC * sampleRate);
    let fed = Math.min(frames, FIRST_CHUNK_FRAMES);
    const opening = await readFrames(source, wav, start, fed);
    if (!isCurrent()) return;
    const gain = playback.options.gain ?? 1;
    await this.engine.request(
      { op: 'startPreview', channels, sampleRate, frames, bufferFrames, gain, fadeIn: start > 0 },
      { op: 'feedPreview', ...pcmFields(wav, opening) },
    );

    let played = 0;
    while (isCurrent() && played < frames) {
      const count = Math.min(frames - fed, CHUNK_FRAMES, sampleRate);
      if (count > 0 && fed + count - played <= bufferFrames) {
        const pcm = await readFrames(source, wav, start + fed, count);
        if (isCurrent()) await this.engine.request({ op: 'feedPreview', ...pcmFields(wav, pcm) });
        fed += count;
      } else {
        onBuffered();
        await new Promise((resolve) => setTimeout(resolve, REFRESH_MS));
        if (isCurrent()) played = doublesOf(await this.engine.request({ op: 'readPreview' }))[0] ?? frames;
        if (isCurrent()) this.state.setState({ position: (start + played) / wav.frames });
      }
    }
  }
}
