import type { Page } from '@playwright/test';

/** Runs in the page, in place of the browser's Web MIDI. */
function replaceWebMidi() {
  const access = { inputs: new Map(), outputs: new Map(), onstatechange: null };
  const received = [];
  navigator.requestMIDIAccess = async () => access;
  navigator.permissions.query = async () => ({ state: 'granted' });
  window.scriptedMidi = {
    received,
    setPlugged(name, plugged) {
      const state = plugged ? 'connected' : 'disconnected';
      access.inputs.set(name, { id: `in ${name}`, name, state });
      access.outputs.set(name, { id: `out ${name}`, name, state, send: (bytes) => received.push([name, [...bytes]]) });
      access.onstatechange?.({});
    },
    play: (name, bytes) => access.inputs.get(name).onmidimessage?.({ data: Uint8Array.from(bytes) }),
  };
}

/** Call before the page loads. Gives the way to make devices. */
export async function installWebMidi(page: Page) {
  await page.addInitScript(replaceWebMidi);
  return (name: string) => ({
    plug: () => page.evaluate((name) => scriptedMidi.setPlugged(name, true), name),
    unplug: () => page.evaluate((name) => scriptedMidi.setPlugged(name, false), name),
    play: (...bytes: number[]) => page.evaluate(([name, bytes]) => scriptedMidi.play(name, bytes), [name, bytes]),
    /** Every message that the app has sent to it. */
    received: (): Promise<number[][]> =>
      page.evaluate((name) => scriptedMidi.received.flatMap(([to, bytes]) => (to === name ? [bytes] : [])), name),
  });
}
