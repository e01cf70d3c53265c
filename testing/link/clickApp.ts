import { createApp } from '@/src/actions/createApp';
import type { NativeHostOptions, NativeLink } from '@/src/audio/hosts/nativeHost.node';
import { ticksPerBar } from '@/src/music/time';
import { createPlatform } from '@/src/platform/createPlatform.node';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import type { Project } from '@/src/project/schema';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';

import { nativeTestHost } from '../engineHost';

/** Its first cell is one sharp click a bar. */
export function clickProject(tempo: number): Project {
  const project = { ...bareProject('Clicks'), tempo };
  const track = project.tracks[0]!;
  track.layers = [newLayer('synth', { attack: 0.001, release: 0.003 })];
  const note = { pitch: 96, startTick: 0, lengthTick: ticksPerBar(project.timeSig) / 64, velocity: 127 };
  project.clips = [newClip(track, 0, { lengthBars: 1, notes: [note] })];
  return project;
}

/** The app on the native engine, with the simulated sound card that hears it. */
export async function openClickApp(tempo: number, options: NativeHostOptions) {
  const host = nativeTestHost(options);
  let link!: NativeLink;
  const engineHost = {
    ...host,
    openLive: async (live: { bufferFrames: number }) => (link = await host.openLive(live)),
  };
  const problems: string[] = [];
  const platform = createPlatform('', { files: new MemoryFileStore(), engineHost });
  const app = await createApp(platform, ({ title }) => problems.push(title), { interactive: false });
  app.document.open(clickProject(tempo));
  await app.engine.settled();
  return { app, link, problems };
}
