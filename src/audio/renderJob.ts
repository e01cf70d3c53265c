import { wavDataBytes, wavHeader, type WavShape } from '@/src/formats/wavHeader';
import { LIMITS } from '@/src/music/limits';
import { Cancelled, Refusal } from '@/src/music/refusal';
import { SAMPLE_RATE, secondsOfTicks } from '@/src/music/time';
import type { FileDraft, FileStore } from '@/src/storage/fileStore';

import type { RenderJob, RenderOutput, RenderResult } from './audioEngine';
import { CommandSender } from './commandSender';
import type { EngineLink } from './engineHost';
import { DocumentMirror } from './mirror/documentMirror';
import { doublesOf } from './protocol';
import { BLOCK_FRAMES, renderFrames, type RenderedChunk } from './renderFrames';
import { IDLE_STATUS, readStatus } from './telemetry';

const CHUNK_FRAMES = 32_768;
const TAIL_CHUNK_FRAMES = 8192;

export interface RenderContext {
  link: EngineLink;
  files: FileStore;
  unavailable: readonly string[];
  isCancelled(): boolean;
}

/** Renders a song's range to WAV files on an engine of its own, a pass for each, in bounded memory. */
export class SongRender {
  private readonly problems: Error[] = [];
  private readonly sender: CommandSender;
  private readonly mirror: DocumentMirror;
  private readonly rangeFrames: number;
  private renderedFrames = 0;

  constructor(
    private readonly job: RenderJob,
    private readonly context: RenderContext,
  ) {
    const onProblem = (error: Error) => this.problems.push(error);
    this.sender = new CommandSender(context.link, onProblem);
    this.mirror = new DocumentMirror(this.sender, context.files, onProblem);
    this.rangeFrames = Math.round(secondsOfTicks(job.endTick - job.startTick, job.project.tempo) * SAMPLE_RATE);
  }

  async run(): Promise<RenderResult> {
    const { job, context } = this;
    if (this.rangeFrames <= 0) throw new Refusal('There is nothing to export', 'The range is empty.');
    if (this.rangeFrames > LIMITS.exportMinutes * 60 * SAMPLE_RATE) {
      throw new Refusal('Too long to export', `An export is at most ${LIMITS.exportMinutes} minutes long.`);
    }
    this.mirror.setUnavailable(context.unavailable);
    this.mirror.load({ ...job.project, deckB: undefined });
    await this.mirror.settled();
    if (job.needsAllAudio && this.problems[0]) throw this.problems[0];

    const drafts: FileDraft[] = [];
    try {
      const peaks: number[] = [];
      let frames = this.rangeFrames;
      for (const output of job.outputs) {
        const draft = await context.files.createDraft();
        drafts.push(draft);
        const pass = await this.renderPass(output, draft);
        peaks.push(pass.peak);
        frames = Math.max(frames, pass.frames);
      }
      await this.commit(drafts, frames);
      return { frames, peaks, problems: this.problems };
    } finally {
      await Promise.all(drafts.map((draft) => draft.discard()));
    }
  }

  private shape(frames: number): WavShape {
    return { channels: 2, sampleRate: SAMPLE_RATE, bitDepth: this.job.bitDepth, frames };
  }

  private async render(frames: number): Promise<RenderedChunk> {
    if (this.context.isCancelled()) throw new Cancelled();
    this.renderedFrames += frames;
    return renderFrames(this.sender, { frames, bitDepth: this.job.bitDepth });
  }

  /** Starts the song from silence, and renders past the latency of its effects. */
  private async start({ track }: RenderOutput): Promise<void> {
    const { sender, job } = this;
    const poll = async () => readStatus(doublesOf(await sender.request({ op: 'poll' })), IDLE_STATUS, this.mirror);
    sender.send([{ op: 'stop' }, { op: 'silence' }]);
    await this.render(2 * BLOCK_FRAMES);
    sender.send([{ op: 'isolate', track: track ?? -1, masterEffects: track === undefined }]);
    // Ending on a block's edge puts the start on the very next frame.
    await this.render(2 * BLOCK_FRAMES - (this.renderedFrames % BLOCK_FRAMES));
    const { latencyFrames } = await poll();
    sender.send([{ op: 'start', song: true, fromTick: job.startTick, endTick: job.endTick, countInTicks: 0 }]);
    await this.render(latencyFrames);
  }

  private async renderPass(output: RenderOutput, draft: FileDraft): Promise<{ frames: number; peak: number }> {
    const { job, rangeFrames } = this;
    await draft.append(wavHeader(this.shape(0)));
    await this.start(output);

    const limit = rangeFrames + Math.round(job.tailSec * SAMPLE_RATE);
    const pass = { frames: rangeFrames, peak: 0 };
    let writing = Promise.resolve();
    for (let done = 0, asleep = false; done < rangeFrames || (done < limit && !asleep);) {
      const frames =
        done < rangeFrames ? Math.min(CHUNK_FRAMES, rangeFrames - done) : Math.min(TAIL_CHUNK_FRAMES, limit - done);
      // The next chunk renders while the last is written.
      const [, chunk] = await Promise.all([writing, this.render(frames)]);
      writing = draft.append(chunk.bytes);
      pass.peak = Math.max(pass.peak, chunk.peak);
      if (chunk.audibleFrames > 0) pass.frames = Math.max(pass.frames, done + chunk.audibleFrames);
      asleep = chunk.asleep;
      done += frames;
      job.onProgress?.((job.outputs.indexOf(output) + Math.min(1, done / rangeFrames)) / job.outputs.length);
    }
    await writing;
    return pass;
  }

  private async commit(drafts: FileDraft[], frames: number): Promise<void> {
    const header = wavHeader(this.shape(frames));
    for (const draft of drafts) {
      await draft.resize(header.length + wavDataBytes(this.shape(frames)));
      await draft.writeAt(0, header);
    }
    if (this.context.isCancelled()) throw new Cancelled();
    const committed: string[] = [];
    try {
      for (const [index, { path }] of this.job.outputs.entries()) {
        await drafts[index]?.commit(path);
        committed.push(path);
      }
    } catch (error) {
      await Promise.allSettled(committed.map((path) => this.context.files.remove(path)));
      throw error;
    }
  }
}
