import { mkdir, open, readFile, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import type { App } from '@/src/actions/app';
import { commitParam } from '@/src/actions/params';
import { launchClip, launchScene, loadDeck, setTempo, stopTrack } from '@/src/actions/transport';
import { BLOCK_FRAMES, renderFrames } from '@/src/audio/renderFrames';
import { wavHeader } from '@/src/formats/wavHeader';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { SAMPLE_RATE } from '@/src/music/time';
import { projectHeadSchema, sceneSchema } from '@/src/project/schema';
import { CROSSFADER_TARGET } from '@/src/project/targets';
import { parseOrRefuse } from '@/src/project/validate';
import { readProject } from '@/src/storage/projects';

const USAGE = 'play PROJECT SCRIPT --seconds N --out FILE [--block FRAMES]';
const OPTIONS = { seconds: { type: 'string' }, out: { type: 'string' }, block: { type: 'string' } } as const;
const MAX_BLOCK_FRAMES = 4096;

const trackSchema = z
  .int()
  .min(0)
  .max(LIMITS.tracks - 1, `A project has ${LIMITS.tracks} tracks`);

const cueSchema = z
  .strictObject({
    at: z.number().min(0),
    launch: z.tuple([trackSchema, sceneSchema]).optional(),
    scene: sceneSchema.optional(),
    stopTrack: trackSchema.optional(),
    tempo: projectHeadSchema.shape.tempo.optional(),
    deckA: sceneSchema.optional(),
    deckB: sceneSchema.nullable().optional(),
    crossfader: projectHeadSchema.shape.crossfader.optional(),
  })
  .refine((cue) => Object.keys(cue).length > 1, 'A step of the script does nothing');
type Cue = z.infer<typeof cueSchema>;

async function readCues(file: string): Promise<Cue[]> {
  const script: unknown = await readFile(file)
    .then((bytes) => JSON.parse(new TextDecoder().decode(bytes)))
    .catch((error: Error) => Promise.reject(new Refusal('The script cannot be read', error.message)));
  return parseOrRefuse(z.array(cueSchema), script, 'script').sort((a, b) => a.at - b.at);
}

function perform(app: App, cue: Cue): void {
  if (cue.tempo !== undefined) setTempo(app, cue.tempo);
  if (cue.crossfader !== undefined) commitParam(app, CROSSFADER_TARGET, cue.crossfader);
  if (cue.deckB !== undefined) loadDeck(app, 1, cue.deckB);
  if (cue.deckA !== undefined) loadDeck(app, 0, cue.deckA);
  if (cue.scene !== undefined) launchScene(app, cue.scene);
  if (cue.launch) launchClip(app, ...cue.launch);
  if (cue.stopTrack !== undefined) stopTrack(app, cue.stopTrack);
}

/** Gives the speakers' samples, piece by piece. Each cue is sent a little early and held until its own frame. */
async function* performance(app: App, cues: Cue[], frames: number, speakerBufferFrames: number) {
  const { engine } = app;
  // Opening a project silences the engine for one block.
  await renderFrames(engine, { frames: BLOCK_FRAMES });
  let done = 0;
  async function* renderUntil(end: number) {
    while (done < end) {
      const count = Math.min(end - done, SAMPLE_RATE);
      yield (await renderFrames(engine, { frames: count, speakerBufferFrames })).bytes;
      done += count;
    }
  }
  for (const cue of cues) {
    const frame = Math.round(cue.at * SAMPLE_RATE);
    if (frame >= frames) break;
    yield* renderUntil(frame - (frame % BLOCK_FRAMES));
    await engine.poll();
    await engine.request({ op: 'waitUntil', frame: BLOCK_FRAMES + frame });
    perform(app, cue);
  }
  yield* renderUntil(frames);
}

/** The stored project is left as it was. */
export async function playCommand(app: App, _home: string, args: string[]): Promise<{ files: string[] }> {
  const { values, positionals } = parseArgs({ args, options: OPTIONS, allowPositionals: true });
  const [projectId, script, ...extra] = positionals;
  const frames = Math.round(Number(values.seconds) * SAMPLE_RATE);
  const block = Number(values.block ?? BLOCK_FRAMES);
  if (!projectId || !script || extra.length > 0 || !values.out || !(frames > 0)) throw new Refusal(`Usage: ${USAGE}`);
  if (!Number.isInteger(block) || block < 1 || block > MAX_BLOCK_FRAMES) {
    throw new Refusal(`A block has 1 to ${MAX_BLOCK_FRAMES} frames`);
  }
  if (frames > LIMITS.exportMinutes * 60 * SAMPLE_RATE) {
    throw new Refusal(`A render is at most ${LIMITS.exportMinutes} minutes long`);
  }
  const cues = await readCues(script);
  app.document.open(await readProject(app.files, projectId));
  await app.engine.settled();

  const out = path.resolve(values.out);
  const partial = `${out}.${process.pid}.partial`;
  await mkdir(path.dirname(out), { recursive: true });
  const file = await open(partial, 'w');
  try {
    await file.appendFile(wavHeader({ channels: 2, sampleRate: SAMPLE_RATE, bitDepth: 32, frames }));
    for await (const bytes of performance(app, cues, frames, block)) await file.appendFile(bytes);
    await rename(partial, out);
  } finally {
    await file.close();
    await rm(partial, { force: true });
  }
  return { files: [out] };
}
