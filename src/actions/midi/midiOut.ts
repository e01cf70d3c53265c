import { encodeMidi } from '@/src/midi/messages';
import { SAMPLE_RATE } from '@/src/music/time';
import { trackAt } from '@/src/project/lookup';
import type { MidiOut } from '@/src/project/schema/midi';

import type { App } from '../app';
import { midiPort } from './midiState';

/** Events are read once a screen frame. Sending each at least this long after its render keeps them evenly spaced. */
const MIN_DELAY_MS = 20;

export function setMidiOut(app: App, track: number, midiOut: MidiOut | undefined): void {
  app.document.edit('MIDI output', (draft) => void (trackAt(draft, track).midiOut = midiOut));
}

/** Sends the notes of tracks that have an output. Returns the way to stop. */
export function sendTrackNotes(app: App): () => void {
  // A note ends where it began, even if its track has been routed elsewhere since.
  const sounding = new Map<string, MidiOut[]>();
  let lastDueMs = 0;

  function delayOf(frame: number): number {
    const ageMs = ((app.engine.status().frame - frame) / SAMPLE_RATE) * 1000;
    const delayMs = Math.max(app.engine.latencySec() * 1000, MIN_DELAY_MS) - ageMs;
    const nowMs = performance.now();
    lastDueMs = Math.max(lastDueMs, nowMs, nowMs + delayMs);
    return lastDueMs - nowMs;
  }

  return app.engine.listen({
    event(event) {
      if (event.type !== 'note' && event.type !== 'liveNote') return;
      const { track, pitch, velocity, frame } = event;
      const key = `${track}/${pitch}`;
      const out =
        velocity > 0 ? app.document.store.getState().project?.tracks[track]?.midiOut : sounding.get(key)?.shift();
      if (!out) return;
      if (velocity > 0) sounding.set(key, [...(sounding.get(key) ?? []), out]);
      const message = encodeMidi(velocity > 0 ? 'note' : 'noteOff', out.channel, pitch, velocity);
      midiPort(app).send(out.deviceId, message, event.type === 'note' ? delayOf(frame) : 0);
    },
  });
}
