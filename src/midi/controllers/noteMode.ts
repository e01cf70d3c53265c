import { FIRST_PAD_NOTE, LIMITS } from '@/src/music/limits';
import { clamp } from '@/src/music/units';

import { COLOR, DARK, nearestColor, toggleLight } from './lights';
import { sessionMode } from './sessionMode';
import type { Binding, ControllerHost, ModeLayout, SurfaceState } from './surface';

const DRUM_SIDE = 4;
const SEMITONES_PER_ROW = 5;
const OCTAVE = 12;
const HIGHEST_OCTAVE_PITCH = 84;
const WHITE_KEYS = [0, 2, 4, 5, 7, 9, 11];

/** Pads play the selected track: a drum set at the bottom left, or semitones across and fourths upward. */
export function noteMode(host: ControllerHost, state: SurfaceState): ModeLayout {
  const track = host.selectedTrack();
  const trackColor = nearestColor(host.trackColorHex(track));
  const hasDrums = host.hasDrums(track);

  const key = (pitch: number, color: number): Binding => ({
    light: { color },
    press: (velocity) => host.playKey(pitch, velocity),
    release: () => host.playKey(pitch, 0),
  });

  return {
    pad(column, row) {
      const height = state.window.rows - 1 - row;
      if (hasDrums) {
        const isPad = column < DRUM_SIDE && height < DRUM_SIDE;
        return isPad ? key(FIRST_PAD_NOTE + height * DRUM_SIDE + column, trackColor) : { light: DARK };
      }
      const pitch = state.lowestPitch + height * SEMITONES_PER_ROW + column;
      const degree = pitch % OCTAVE;
      return key(pitch, degree === 0 ? trackColor : WHITE_KEYS.includes(degree) ? COLOR.grey : COLOR.off);
    },
    scene: sessionMode(host, state).scene,
    arrow(across, down) {
      const nextTrack = clamp(track + across, 0, LIMITS.tracks - 1);
      const lowestPitch = clamp(state.lowestPitch - down * OCTAVE, 0, HIGHEST_OCTAVE_PITCH);
      return {
        light: toggleLight(nextTrack !== track || lowestPitch !== state.lowestPitch, COLOR.white),
        press() {
          state.lowestPitch = lowestPitch;
          if (nextTrack !== track) host.pressTrackButton('select', nextTrack);
        },
      };
    },
  };
}
