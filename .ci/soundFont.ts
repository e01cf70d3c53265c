// Compares the pitch, level and envelope of the SF2 player with FluidSynth's, on presets of a General MIDI bank.
import { builtHost } from '@/scripts/engine/builtHost';
import { readBankFile } from '@/src/audio/files/bankFiles';
import { HostedEngine } from '@/src/audio/hostedEngine';
import { renderFrames } from '@/src/audio/renderFrames';
import { SAMPLE_RATE } from '@/src/music/time';
import { incomingFileAt } from '@/src/storage/fileStore.node';
import { MemoryFileStore } from '@/src/storage/memoryFileStore';
import { DRUM_CHANNEL, GM_BANK, projectOf, renderInFluidSynth, ticksOf } from '@/testing/fluidSynth';
import { between, centsBetween, db, pitchHz, rms } from '@/testing/measure';

// Strings (48) are left out: their layers beat against each other, and a brief bend shifts the beats in each player.
const PROGRAMS = [0, 4, 11, 16, 19, 24, 27, 33, 40, 56, 61, 65, 71, 73, 81, 89];
const DRUM_KEYS = [36, 38, 46];
/** What the track's equal-power pan takes from each side. */
const CENTRE_PAN_LOSS_DB = 3.01;
const WINDOW_SEC = 0.1;
const LIMITS = { cents: 2, levelDb: 1, envelopeDb: 2 };

const leftOf = (stereo: Float32Array) => stereo.filter((_, index) => index % 2 === 0).subarray(0, 2 * SAMPLE_RATE);
const fromOnset = (audio: Float32Array) => audio.subarray(audio.findIndex((sample) => Math.abs(sample) > 1e-5));
const levels = (audio: Float32Array) =>
  Array.from({ length: 18 }, (_, window) => db(rms(between(audio, window * WINDOW_SEC, (window + 1) * WINDOW_SEC))));

async function main() {
  const files = new MemoryFileStore();
  const engine = await HostedEngine.open(builtHost(), files, 128);
  const bank = await readBankFile({ files, engine }, incomingFileAt(GM_BANK));
  const cases = [
    ...PROGRAMS.map((program) => ({ channel: 0, program, pitch: 62 })),
    ...DRUM_KEYS.map((pitch) => ({ channel: DRUM_CHANNEL, program: 0, pitch })),
  ];
  for (const { channel, program, pitch } of cases) {
    const parts = [{ channel, program, notes: [{ pitch, velocity: 90, startTick: 0, lengthTick: ticksOf(1) }] }];
    engine.load(projectOf(bank, parts, { level: CENTRE_PAN_LOSS_DB }));
    await engine.settled();
    await renderFrames(engine, { frames: 12_800 });
    engine.launchScene(0);
    await engine.settled();
    const chunks = [
      await renderFrames(engine, { frames: SAMPLE_RATE }),
      await renderFrames(engine, { frames: SAMPLE_RATE }),
    ];
    const ours = fromOnset(
      leftOf(new Float32Array(new Uint8Array(Buffer.concat(chunks.map(({ bytes }) => bytes))).buffer)),
    );
    const theirs = fromOnset(leftOf(renderInFluidSynth(GM_BANK, parts, 2).samples));

    const [ourLevels, theirLevels] = [levels(ours), levels(theirs)];
    const audibleDb = Math.max(...theirLevels) - 30;
    const theirHz = pitchHz(between(theirs, 0, 0.9));
    const ourHz = pitchHz(between(ours, 0, 0.9), { minHz: theirHz * 0.9, maxHz: theirHz * 1.1 });
    const gaps = {
      cents: channel === DRUM_CHANNEL ? 0 : centsBetween(ourHz, theirHz),
      levelDb: db(rms(between(ours, 0, 1)) / rms(between(theirs, 0, 1))),
      envelopeDb: Math.max(
        ...theirLevels.map((level, at) => (level > audibleDb ? Math.abs(level - ourLevels[at]!) : 0)),
      ),
    };
    const passed = Object.entries(gaps).every(([name, gap]) => Math.abs(gap) <= LIMITS[name as keyof typeof LIMITS]);
    const figures = Object.entries(gaps).map(([name, gap]) => `${name} ${gap.toFixed(2)}`);
    console.log(`${passed ? 'ok' : 'FAILED'} program ${program} key ${pitch}: ${figures.join(', ')}`);
    if (!passed) process.exitCode = 1;
  }
  engine.close();
}

void main();
