// Plays the same notes on a bank in FluidSynth and in the app, for comparisons of sound and of speed.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeMidi, type MidiEvent } from 'midi-file';

import type { NamedFile } from '@/src/audio/files/storedFiles';
import type { ParamValues } from '@/src/devices/params';
import { PERCUSSION_BANK } from '@/src/formats/sf2/bank';
import { TICKS_PER_QUARTER, ticksOfSeconds } from '@/src/music/time';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import { bankRefOf } from '@/src/project/sampledLayers';
import type { Clip, Project } from '@/src/project/schema';

export const GM_BANK = '/usr/share/sounds/sf2/TimGM6mb.sf2';
export const DRUM_CHANNEL = 9;
const TEMPO = 120;
const VOLUME = 7;
const ALL_SOUND_OFF = 120;

export interface Part {
  channel: number;
  program: number;
  notes: Clip['notes'];
}

export const ticksOf = (seconds: number) => Math.round(ticksOfSeconds(seconds, TEMPO));

/** Each part is a clip in the first scene, on the track of its channel. */
export function projectOf(file: NamedFile, parts: Part[], params: ParamValues): Project {
  const project = bareProject('Bank');
  for (const { channel, program, notes } of parts) {
    const track = project.tracks[channel]!;
    const bank = bankRefOf(file, { bank: channel === DRUM_CHANNEL ? PERCUSSION_BANK : 0, program, name: '' });
    track.layers = [newLayer('sf2', params, { bank })];
    project.clips.push(newClip(track, 0, { lengthBars: 64, notes }));
  }
  return project;
}

function midiTrack({ channel, program, notes }: Part, seconds: number): MidiEvent[] {
  const timed = [
    { tick: 0, type: 'programChange', programNumber: program },
    { tick: 0, type: 'controller', controllerType: VOLUME, value: 127 },
    ...notes.flatMap(({ pitch, velocity, startTick, lengthTick }) => [
      { tick: startTick, type: 'noteOn', noteNumber: pitch, velocity },
      { tick: startTick + lengthTick, type: 'noteOff', noteNumber: pitch, velocity: 0 },
    ]),
    { tick: ticksOf(seconds), type: 'controller', controllerType: ALL_SOUND_OFF, value: 0 },
  ].sort((a, b) => a.tick - b.tick);
  const events = timed.map((event, index) => ({
    ...event,
    channel,
    deltaTime: event.tick - (timed[index - 1]?.tick ?? 0),
  }));
  return [...(events as MidiEvent[]), { type: 'endOfTrack', meta: true, deltaTime: 0 }];
}

/** Gives interleaved stereo, and the CPU time of the whole process. */
export function renderInFluidSynth(
  bankPath: string,
  parts: Part[],
  seconds: number,
  { linear = false, keepAudio = true } = {},
) {
  const folder = mkdtempSync(path.join(tmpdir(), 'fluid-'));
  try {
    const [midi, config] = [path.join(folder, 'notes.mid'), path.join(folder, 'config')];
    const audio = keepAudio ? path.join(folder, 'audio.raw') : '/dev/null';
    const tracks = parts.map((part) => midiTrack(part, seconds));
    const header = { format: 1 as const, numTracks: tracks.length, ticksPerBeat: TICKS_PER_QUARTER };
    writeFileSync(midi, Uint8Array.from(writeMidi({ header, tracks })));
    writeFileSync(config, `interp ${linear ? 1 : 4}\n`);
    const options = '-niq -R 0 -C 0 -g 1 -r 48000 -z 128 -T raw -O float'.split(' ');
    const timed = 'TIMEFORMAT="%U %S"; { time fluidsynth "$@" >/dev/null 2>&1; } 2>&1';
    const times = execFileSync('bash', ['-c', timed, 'bash', ...options, '-f', config, '-F', audio, bankPath, midi]);
    const cpuSeconds = String(times)
      .split(' ')
      .reduce((sum, time) => sum + Number(time), 0);
    return { cpuSeconds, samples: new Float32Array(new Uint8Array(readFileSync(audio)).buffer) };
  } finally {
    rmSync(folder, { recursive: true });
  }
}
