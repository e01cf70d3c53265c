import type { ClipState } from '@/src/audio/status';
import { LIMITS } from '@/src/music/limits';
import { clamp } from '@/src/music/units';

import { COLOR, DARK, dim, nearestColor, toggleLight, type Light } from './lights';
import { sequence } from './profile';
import type { ControllerHost, ModeLayout, SurfaceState } from './surface';

function clipLight(state: ClipState, color: number): Light {
  switch (state) {
    case 'empty':
      return DARK;
    case 'stopped':
      return { color };
    case 'queued':
      return { color: COLOR.off, animation: { kind: 'blink', color: COLOR.green } };
    case 'playing':
      return { color: dim(COLOR.green), animation: { kind: 'pulse', color: COLOR.green } };
    case 'stopping':
      return { color: COLOR.off, animation: { kind: 'blink', color: COLOR.red } };
  }
}

/** Pads are clips, and the side buttons are scenes. */
export function sessionMode(host: ControllerHost, state: SurfaceState): ModeLayout {
  const { window } = state;
  return {
    pad(column, row) {
      const track = window.track + column;
      const scene = window.scene + row;
      const clip = host.clipAt(track, scene);
      if (!clip) return { light: DARK, press: () => host.pressTrackButton('stop', track) };
      return { light: clipLight(clip.state, nearestColor(clip.colorHex)), press: () => host.pressCell(track, scene) };
    },
    scene(row) {
      const scene = window.scene + row;
      const states = sequence(LIMITS.tracks, (track) => host.clipAt(track, scene)?.state);
      const shown = (['queued', 'playing', 'stopped'] as const).find((each) => states.includes(each)) ?? 'empty';
      return { light: clipLight(shown, COLOR.grey), press: () => host.pressScene(scene) };
    },
    arrow(across, down) {
      const track = clamp(
        window.track + across * (state.shifted ? window.columns : 1),
        0,
        LIMITS.tracks - window.columns,
      );
      const scene = clamp(window.scene + down * (state.shifted ? window.rows : 1), 0, LIMITS.scenes - window.rows);
      return {
        light: toggleLight(track !== window.track || scene !== window.scene, COLOR.white),
        press() {
          state.window = { ...window, track, scene };
        },
      };
    },
  };
}
