import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';

import { BACKGROUND_IDLE_SEC, PhoneOutput } from './phoneOutput';

async function phone() {
  const world = { log: [], refusal: null, unplugged: false, silenceSec: 0, lose: null, events: null };
  const output = new PhoneOutput(
    {
      startOutput: (frames, onLost) => (world.log.push(`start ${frames}`), (world.lose = onLost)),
      stopOutput: () => world.log.push('stop'),
      outputLatencySec: () => 0,
      silenceSec: () => world.silenceSec,
    },
    {
      activate: () => (world.refusal ? Promise.reject(new Error(world.refusal)) : Promise.resolve()),
      requestFocus: () => world.log.push('focus'),
      hasLostAnOutput: async () => world.unplugged,
      listen: (events) => ((world.events = events), () => {}),
    },
    256,
  );
  output.onOutputState((state) => world.log.push(state));
  const after = async (happening) => {
    world.log.length = 0;
    happening();
    await settle();
    return world.log;
  };
  await settle();
  assert.deepEqual(world.log, ['start 256', 'running']);
  return { world, output, after };
}

test('focus is asked for at the first touch, once', async () => {
  const { output, after } = await phone();
  assert.deepEqual(await after(() => (output.resume(), output.resume())), ['focus']);
});

test('a call stops the device, and a touch during it fails until it is over', async () => {
  const { world, output, after } = await phone();
  assert.deepEqual(await after(world.events.interrupted), ['stop', 'interrupted']);
  world.refusal = 'In a call';
  assert.deepEqual(await after(output.resume), ['focus', 'failed']);
  world.refusal = null;
  assert.deepEqual(await after(world.events.interruptionEnded), ['start 256', 'running']);
});

test('a new route restarts the device, and an unplugged one is reported first', async () => {
  const { world, after } = await phone();
  assert.deepEqual(await after(world.lose), ['start 256', 'running']);
  world.unplugged = true;
  assert.deepEqual(await after(world.lose), ['interrupted', 'start 256', 'running']);
});

test('a restart that a call overtakes does not happen', async () => {
  const { world, output, after } = await phone();
  const overtaken = () => (output.setBufferFrames(64), world.lose(), world.events.interrupted());
  assert.deepEqual(await after(overtaken), ['stop', 'interrupted']);
  assert.deepEqual(await after(world.events.interruptionEnded), ['start 64', 'running']);
});

test('in the background it plays on while there is sound, and sleeps when there is none', async (t) => {
  const { world, after } = await phone();
  t.mock.timers.enable({ apis: ['setInterval'] });
  const wait = () => t.mock.timers.tick(BACKGROUND_IDLE_SEC * 1000);
  world.events.foregroundChanged(false);
  assert.deepEqual(await after(wait), []);
  world.silenceSec = BACKGROUND_IDLE_SEC;
  assert.deepEqual(await after(wait), ['stop', 'suspended']);
  assert.deepEqual(await after(() => world.events.foregroundChanged(true)), ['start 256', 'running']);
});
