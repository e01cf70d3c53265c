import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ScriptedMidiPort } from '@/src/midi/scriptedMidiPort';
import { bareProject, newClip, newLayer } from '@/src/project/create';
import { targetOf } from '@/src/project/targets';
import { between, centsBetween, peak, pitchHz } from '@/testing/measure';
import { openTestApp } from '@/testing/rig';

import { commitParam, paramTouches } from '../params';
import { selectTrack } from '../selectedTrack';
import { launchClip, stop } from '../transport';
import { changeMapping, setLearning } from './mappings';
import { setMidiOut } from './midiOut';
import { midiState } from './midiState';
import { setInputUsed, startMidi } from './startMidi';

async function open(t, ...devices) {
  const project = bareProject('MIDI');
  for (const track of project.tracks.slice(0, 2)) track.layers = [newLayer('synth', { release: 0.003 })];
  const notes = [{ pitch: 48, startTick: 0, lengthTick: 3000, velocity: 90 }];
  project.clips = [newClip(project.tracks[0], 0, { notes }), newClip(project.tracks[15], 15, { notes })];
  const port = new ScriptedMidiPort();
  let leave;
  const onLeave = (listener) => ((leave = listener), () => {});
  const rig = await openTestApp({ project, platform: { createMidiPort: () => port, onLeave } });
  t.after(startMidi(rig.app));
  devices.forEach((name) => port.plug(name));
  await rig.play(0.01);
  const liveNotes = () =>
    rig.events.filter(({ type }) => type === 'liveNote').map(({ track, pitch, velocity }) => [track, pitch, velocity]);
  const isSounding = async () => peak(between((await rig.play(0.3)).left, 0.2, 0.3)) > 1e-3;
  return { ...rig, port, leave: () => leave(), liveNotes, isSounding, track: () => rig.app.document.project.tracks[0] };
}

test('a keyboard plays the selected track, and a held note ends where it began', async (t) => {
  const { app, port, play, liveNotes } = await open(t, 'Keys');
  port.play('Keys', 0x93, 60, 0xf8);
  port.play('Keys', 100);
  selectTrack(app, 1);
  port.play('Keys', 64, 90, 60, 0);
  await play(0.02);
  assert.deepEqual(liveNotes(), [
    [0, 60, 100],
    [1, 64, 90],
    [0, 60, 0],
  ]);
});

test('the wheel bends by two semitones, and the pedal holds a note until it is lifted', async (t) => {
  const { port, play, isSounding } = await open(t, 'Keys');
  port.play('Keys', 0xe0, 0, 0, 0xb0, 64, 127, 0x90, 71, 100, 71, 0);
  assert.ok(Math.abs(centsBetween(pitchHz(between((await play(0.5)).left, 0.1, 0.5)), 440)) < 15);
  assert.equal(await isSounding(), true);
  port.play('Keys', 0xb0, 64, 0);
  assert.equal(await isSounding(), false);
});

test("unplugging a keyboard, or switching it off, ends its notes and nobody else's", async (t) => {
  const { app, port, liveNotes, isSounding } = await open(t, 'Keys', 'Pads');
  port.play('Keys', 0xb0, 64, 127, 0x90, 60, 100);
  port.play('Pads', 0x90, 67, 100);
  port.unplug('Keys');
  assert.equal(await isSounding(), true);
  assert.deepEqual(liveNotes().at(-1), [0, 60, 0]);
  setInputUsed(app, 'Pads', false);
  port.play('Pads', 0x90, 72, 100);
  assert.equal(await isSounding(), false);
});

test('a learned relative knob steps its parameter as one undo step, and survives being unplugged', async (t) => {
  const { app, port, track } = await open(t, 'Knobs');
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const target = targetOf(track().id, 'send1');
  setLearning(app, true);
  commitParam(app, target, 0.5);
  port.play('Knobs', 0xb2, 21, 65);
  changeMapping(app, app.document.project.midiMappings[0].id, { mode: 'relative', encoding: 'binaryOffset' });
  port.unplug('Knobs');
  port.play('Knobs', 0xb2, 21, 70);
  port.plug('Knobs');
  port.play('Knobs', 0xb2, 21, 65, 21, 67, 21, 63, 22, 70, 0xb3, 21, 70);
  assert.ok(Math.abs(paramTouches(app).getState().live[target] - (0.5 + 3 / 127)) < 1e-5);
  t.mock.timers.tick(400);
  assert.ok(Math.abs(track().sends[0] - (0.5 + 3 / 127)) < 1e-5);
  app.document.undo();
  assert.equal(track().sends[0], 0.5);
});

test("a track's notes go to its output, and end there even after it has been rerouted", async (t) => {
  const { app, port, play } = await open(t, 'Synth');
  setMidiOut(app, 0, { deviceId: 'Synth', channel: 4 });
  launchClip(app, 0, 0);
  await play(0.1);
  setMidiOut(app, 0, undefined);
  stop(app);
  await play(0.1);
  assert.deepEqual(
    port.sent.map(({ message }) => message),
    [
      [0x94, 48, 90],
      [0x84, 48, 0],
    ],
  );
});

test('a controller launches the last cell, plays no notes by doing so, and is given back on leaving', async (t) => {
  const name = 'LPX MIDI';
  const { app, port, play, liveNotes, leave } = await open(t, name);
  port.play(name, 0xb0, 95, 127, 92, 127, 94, 127, 95, 0, 0x90, 18, 127, 18, 0);
  await play(0.05);
  assert.deepEqual(midiState(app).getState().controllers[name].window, { track: 8, scene: 8, columns: 8, rows: 8 });
  assert.equal(app.engine.status().launch.decks[0].tracks[15].playingClipId, app.document.project.clips[1].id);
  assert.ok(port.sent.some(({ message }) => String(message) === String([0x92, 18, 21])));
  assert.deepEqual(liveNotes(), []);
  leave();
  assert.deepEqual(port.sent.at(-1).message, [0xf0, 0, 0x20, 0x29, 2, 0x0c, 0x0e, 0, 0xf7]);
});
