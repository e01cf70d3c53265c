import { tmpdir } from 'node:os';
import { after } from 'node:test';

import type { Notice } from '@/src/actions/app';
import { createApp } from '@/src/actions/createApp';
import type { Platform } from '@/src/actions/platform';
import { addProject, openProject } from '@/src/actions/projects';
import type { AudioEngine, RenderJob } from '@/src/audio/audioEngine';
import { HostedEngine } from '@/src/audio/hostedEngine';
import { renderFrames } from '@/src/audio/renderFrames';
import type { EngineEvent } from '@/src/audio/status';
import { wavHeader } from '@/src/formats/wavHeader';
import { SAMPLE_RATE, tickOfBar } from '@/src/music/time';
import { createPlatform } from '@/src/platform/createPlatform.node';
import { songEndBar } from '@/src/project/lookup';
import type { Project } from '@/src/project/schema';
import type { FileStore } from '@/src/storage/fileStore';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { readBytes } from '@/src/storage/wholeFiles';

import { testHost } from './engineHost';

export interface Audio {
  left: Float32Array;
  right: Float32Array;
}

const opened: { close(): void }[] = [];
after(() => opened.forEach((each) => each.close()));

export function splitStereo(bytes: Uint8Array): Audio {
  const samples = new Float32Array(new Uint8Array(bytes).buffer);
  const side = (offset: number) => {
    const channel = new Float32Array(samples.length / 2);
    for (let frame = 0; frame < channel.length; frame++) channel[frame] = samples[2 * frame + offset]!;
    return channel;
  };
  return { left: side(0), right: side(1) };
}

/** Clocks an engine by hand. */
function rigOf(engine: AudioEngine, files: FileStore) {
  const events: EngineEvent[] = [];
  const problems: Error[] = [];
  engine.listen({ event: (event) => events.push(event), problem: (error) => problems.push(error) });

  /**
   * Renders what the speakers would play, then polls. `mix` gives what an export would get instead: no metronome,
   * no previews, no soft clip. Commands take effect at the next multiple of 128 frames.
   */
  async function play(length: number | { frames: number }, { bufferFrames = 128, mix = false } = {}): Promise<Audio> {
    const frames = typeof length === 'number' ? Math.round(length * SAMPLE_RATE) : length.frames;
    const chunks: Uint8Array[] = [];
    await engine.settled();
    for (let done = 0; done < frames; done += SAMPLE_RATE) {
      const options = {
        frames: Math.min(SAMPLE_RATE, frames - done),
        speakerBufferFrames: mix ? undefined : bufferFrames,
      };
      chunks.push((await renderFrames(engine, options)).bytes);
      await engine.poll();
    }
    return splitStereo(Buffer.concat(chunks));
  }

  return { engine, files, events, problems, play };
}

export async function openRig(
  project: Project,
  { files = new MemoryFileStore() as FileStore, host = testHost() } = {},
) {
  const engine = await HostedEngine.open(host, files, 128);
  opened.push(engine);
  const rig = rigOf(engine, files);
  engine.load(project);
  // Opening a project silences the engine during the next block.
  await rig.play({ frames: 128 });
  return { ...rig, load: (next: Project) => engine.load(next), close: () => engine.close() };
}

/** A whole app with no timers. A given project is stored, under a new id, and opened. */
export async function openTestApp(
  options: { files?: FileStore; project?: Project; platform?: Partial<Platform> } = {},
) {
  const { files = new MemoryFileStore(), project } = options;
  const notices: Notice[] = [];
  const shared: string[][] = [];
  const share = async (paths: string[]) => void shared.push(paths);
  const platform = createPlatform(tmpdir(), { files, engineHost: testHost(), share, ...options.platform });
  const app = await createApp(platform, (notice) => notices.push(notice), { interactive: false });
  opened.push(app);
  const rig = rigOf(app.engine, files);
  if (project) {
    await openProject(app, (await addProject(app, project)).id);
    await rig.play({ frames: 128 });
  }
  return { ...rig, app, notices, shared };
}

/** Exports the song, or with `track` one stem, as floats. There is no tail unless `tailSec` asks for one. */
export async function renderSong(
  project: Project,
  { files = new MemoryFileStore(), track, ...job }: { files?: FileStore; track?: number } & Partial<RenderJob> = {},
): Promise<Audio> {
  const engine = await HostedEngine.open(testHost(), files, 128);
  const path = 'test-render.wav';
  try {
    const endTick = tickOfBar(songEndBar(project), project.timeSig);
    const defaults = { id: 'test', project, startTick: 0, endTick, tailSec: 0, needsAllAudio: true };
    await engine.render({ ...defaults, ...job, bitDepth: 32, outputs: [{ path, track }] });
    const header = wavHeader({ channels: 2, sampleRate: SAMPLE_RATE, bitDepth: 32, frames: 0 });
    return splitStereo((await readBytes(files, path))!.subarray(header.length));
  } finally {
    await files.remove(path);
    engine.close();
  }
}
