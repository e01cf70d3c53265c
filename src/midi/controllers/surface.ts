import type { ClipState } from '@/src/audio/status';

import type { Light } from './lights';
import type { ControllerMode, StripDial, TrackButton, TransportCommand } from './profile';

/** Something that a knob or fader moves. `device` is a parameter of the selected track's instrument. */
export type Dial = { kind: StripDial; track: number } | { kind: 'device'; index: number } | { kind: 'crossfader' };

/** The app, as a controller sees and plays it. Tracks and scenes are the project's own; positions run 0 to 1. */
export interface ControllerHost {
  clipAt(track: number, scene: number): { state: ClipState; colorHex: string } | undefined;
  trackColorHex(track: number): string;
  /** `stop` is on while the track plays a clip. */
  isTrackButtonOn(button: TrackButton, track: number): boolean;
  isCommandOn(command: TransportCommand): boolean;
  selectedTrack(): number;
  hasDrums(track: number): boolean;
  positionOf(dial: Dial): number | undefined;

  pressCell(track: number, scene: number): void;
  pressScene(scene: number): void;
  pressTrackButton(button: TrackButton, track: number): void;
  pressCommand(command: TransportCommand): void;
  turn(dial: Dial, position: number): void;
  nudgeTempo(bpm: number): void;
  /** On the selected track. Velocity 0 ends the note. */
  playKey(pitch: number, velocity: number): void;
  setPedal(down: boolean): void;
}

/** The part of the 16 × 16 grid that a controller covers. */
export interface ControllerWindow {
  track: number;
  scene: number;
  columns: number;
  rows: number;
}

export interface SurfaceState {
  mode: ControllerMode;
  window: ControllerWindow;
  /** Arrows move a whole window at a time while this is held. */
  shifted: boolean;
  /** Of the keyboard's bottom left pad. */
  lowestPitch: number;
  mixerPage: StripDial | TrackButton;
  knobBank: StripDial;
}

/** What one control shows and does at this moment. */
export interface Binding {
  light: Light;
  /** A button went down, this hard. */
  press?(velocity: number): void;
  /** Runs when that press ends, even if the mode has changed meanwhile. */
  release?(): void;
  /** Every value from a knob, fader or pedal. */
  move?(value: number): void;
}

/** The controls whose meaning depends on the mode. */
export interface ModeLayout {
  pad(column: number, row: number): Binding;
  scene(row: number): Binding;
  arrow(across: number, down: number): Binding;
}
