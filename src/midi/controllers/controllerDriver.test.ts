import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MidiParser } from '../messages';
import { APC40 } from './apc40';
import { ControllerDriver } from './controllerDriver';
import { LAUNCHPAD_MINI, LAUNCHPAD_PRO, LAUNCHPAD_X } from './launchpads';
import { nearestColor } from './lights';
import { CONTROLLER_PROFILES, findControllers, NO_PROFILE } from './recognition';

function connect(profile) {
  const calls = [];
  const sent = [];
  const clips = new Map([['0,0', 'stopped']]);
  const positions = new Map();
  const record =
    (name) =>
    (...args) =>
      calls.push([name, ...args]);
  const host = {
    clipAt: (track, scene) =>
      (clips.has(`${track},${scene}`) && { state: clips.get(`${track},${scene}`), colorHex: '#FF0000' }) || undefined,
    trackColorHex: () => '#0000FF',
    isTrackButtonOn: () => false,
    isCommandOn: () => false,
    selectedTrack: () => 1,
    hasDrums: () => false,
    positionOf: (dial) => positions.get(JSON.stringify(dial)) ?? 0,
    turn(dial, position) {
      positions.set(JSON.stringify(dial), position);
      calls.push(['turn', dial, position]);
    },
  };
  for (const name of [
    'pressCell',
    'pressScene',
    'pressTrackButton',
    'pressCommand',
    'nudgeTempo',
    'playKey',
    'setPedal',
  ]) {
    host[name] = record(name);
  }
  const driver = new ControllerDriver(profile, host, (message) => sent.push(message));
  driver.enter();
  const play = (...bytes) => new MidiParser().read(bytes).forEach((message) => driver.handle(message));
  const tap = (status, number) => play(status, number, 127, number, 0);
  sent.length = 0;
  return { driver, host, calls, sent, clips, play, tap };
}

test('no two controls of a profile share an address', () => {
  for (const { controls } of CONTROLLER_PROFILES) {
    assert.equal(new Set(controls.map((c) => `${c.message} ${c.channel} ${c.number}`)).size, controls.length);
  }
});

test('only changed lights are sent, and a queued clip blinks', () => {
  const { driver, sent, clips } = connect(APC40);
  driver.refresh();
  assert.deepEqual(sent, []);
  clips.set('0,0', 'queued');
  driver.refresh();
  assert.deepEqual(sent, [
    [0x90, 32, 0],
    [0x9e, 32, 21],
    [0x90, 82, 0],
    [0x9e, 82, 21],
  ]);
});

test('the window stops at the edges of the grid, and moves by pages while Session is held', () => {
  const { driver, play, tap } = connect(LAUNCHPAD_X);
  tap(0xb0, 91);
  tap(0xb0, 94);
  assert.deepEqual([driver.window.track, driver.window.scene], [1, 0]);
  play(0xb0, 95, 127);
  tap(0xb0, 92);
  tap(0xb0, 94);
  assert.deepEqual([driver.window.track, driver.window.scene], [8, 8]);
});

test('an empty pad stops its track', () => {
  const { calls, tap } = connect(LAUNCHPAD_MINI);
  tap(0x90, 81);
  tap(0x90, 82);
  assert.deepEqual(calls, [
    ['pressCell', 0, 0],
    ['pressTrackButton', 'stop', 1],
  ]);
});

test('note mode is a drum set on a drum track, and fourths otherwise', () => {
  const { host, calls, play, tap } = connect(LAUNCHPAD_PRO);
  tap(0xb0, 94);
  play(0x90, 22, 90);
  host.hasDrums = () => true;
  play(0x90, 44, 80, 55, 80);
  assert.deepEqual(calls, [
    ['playKey', 42, 90],
    ['playKey', 51, 80],
  ]);
});

test('mixer mode sets levels, centres the pan and mutes', () => {
  const { calls, tap } = connect(LAUNCHPAD_X);
  tap(0xb0, 97);
  tap(0x90, 83);
  tap(0xb0, 79);
  tap(0x90, 43);
  tap(0xb0, 39);
  tap(0x90, 13);
  assert.deepEqual(calls, [
    ['turn', { kind: 'volume', track: 2 }, 1],
    ['turn', { kind: 'pan', track: 2 }, 0.5],
    ['pressTrackButton', 'mute', 2],
  ]);
});

test("the APC40's faders and knobs follow the window, and a turning knob is not echoed", () => {
  const { calls, sent, play, tap } = connect(APC40);
  tap(0x90, 96);
  tap(0x90, 88);
  sent.length = 0;
  play(0xb2, 7, 127, 0xb0, 48, 127, 15, 0, 13, 126);
  assert.deepEqual(calls, [
    ['turn', { kind: 'volume', track: 3 }, 1],
    ['turn', { kind: 'send1', track: 1 }, 1],
    ['turn', { kind: 'crossfader' }, 0],
    ['nudgeTempo', -2],
  ]);
  assert.deepEqual(sent, []);
});

test('whatever is pressed, in whatever mode, every note has ended once the controller has left', () => {
  const presses = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 100)), { minLength: 30, maxLength: 80 });
  fc.assert(
    fc.property(fc.constantFrom(...CONTROLLER_PROFILES), presses, (profile, moves) => {
      const { driver, calls, sent } = connect(profile);
      const noteMode = profile.controls.findIndex(({ role }) => role.mode === 'note');
      for (const [index, value] of [[noteMode, 127], ...moves]) {
        const { message, channel, number } = profile.controls[index % profile.controls.length];
        driver.handle({ kind: message, channel, number, value });
      }
      driver.leave();
      const lastVelocities = new Map(calls.filter(([name]) => name === 'playKey').map((call) => call.slice(1)));
      assert.ok([...lastVelocities.values()].every((velocity) => velocity === 0));
      assert.deepEqual(sent.at(-1), profile.leave[0]);
    }),
    { seed: 5, numRuns: 25 },
  );
});

test('colours find their nearest hue', () => {
  assert.deepEqual(
    ['#E5372D', '#FF9500', '#00FF00', '#32ADE6', '#0000FF', '#8E8E93'].map(nearestColor),
    [5, 9, 21, 37, 45, 3],
  );
});

test("a Launchpad's MIDI port is chosen over its DAW port, however the system names them", () => {
  const chosen = (inputs, outputs = inputs, choices = {}) => {
    const endpoints = (ports) => ports.map(([name, position]) => ({ id: name, name, position }));
    const found = findControllers({ inputs: endpoints(inputs), outputs: endpoints(outputs) }, choices);
    return found.map(({ profile, inputId, outputId }) => [profile.id, inputId, outputId]);
  };
  assert.deepEqual(chosen([['LPX DAW Out'], ['LPX MIDI Out']], [['LPX DAW In'], ['LPX MIDI In']]), [
    ['launchpadX', 'LPX MIDI Out', 'LPX MIDI In'],
  ]);
  assert.deepEqual(
    chosen(
      [
        ['LPX MIDI', 0],
        ['MIDIIN2 (LPX MIDI)', 1],
      ],
      [
        ['LPX MIDI', 0],
        ['MIDIOUT2 (LPX MIDI)', 1],
      ],
    ),
    [['launchpadX', 'MIDIIN2 (LPX MIDI)', 'MIDIOUT2 (LPX MIDI)']],
  );
  assert.deepEqual(
    chosen([
      ['Launchpad Pro MK3 1', 0],
      ['Launchpad Pro MK3 2', 1],
      ['Keys', 0],
    ]),
    [['launchpadPro', 'Launchpad Pro MK3 1', 'Launchpad Pro MK3 1']],
  );
  assert.deepEqual(chosen([['APC40 mkII'], ['DIN']], undefined, { 'APC40 mkII': NO_PROFILE, DIN: 'launchpadMini' }), [
    ['launchpadMini', 'DIN', 'DIN'],
  ]);
});
