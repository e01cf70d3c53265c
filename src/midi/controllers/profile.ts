export type ControllerMode = 'session' | 'note' | 'mixer';

/** The keys of a track's mixer strip. */
export type StripDial = 'volume' | 'pan' | 'send1' | 'send2';
export type TrackButton = 'stop' | 'mute' | 'solo' | 'select';

/** What a control is for. Columns and rows count from the top left of the controller's window. */
export type Role =
  | { kind: 'pad'; column: number; row: number }
  | { kind: 'scene'; row: number }
  | { kind: 'track'; button: TrackButton; column: number }
  | { kind: 'arrow'; across: number; down: number }
  | { kind: 'mode'; mode: ControllerMode }
  | { kind: 'fader' | 'trackKnob'; column: number }
  | { kind: 'knobBank'; dial: StripDial }
  | { kind: 'deviceKnob'; index: number }
  | { kind: 'shift' | 'crossfader' | 'tempoKnob' | 'sustain' }
  | { kind: 'command'; command: TransportCommand };

export type TransportCommand = 'play' | 'stopAll' | 'record' | 'metronome' | 'tap';

export interface Control {
  message: 'note' | 'cc';
  channel: number;
  number: number;
  /** `ring` shows a knob's position. */
  lamp: 'palette' | 'onOff' | 'ring' | 'none';
  role: Role;
}

/** All that differs between grid controllers. */
export interface ControllerProfile {
  id: string;
  name: string;
  /** Matches the port to use, where the system names ports. */
  portName: RegExp;
  /** Where it only numbers them: matches the device, and says which port. */
  productName: RegExp;
  portPosition: number;
  columns: number;
  rows: number;
  enter: number[][];
  leave: number[][];
  /** Sent on these channels, a second colour animates against the steady one. */
  animationChannels: { blink: number; pulse: number };
  controls: Control[];
}

export function sequence<T>(length: number, make: (index: number) => T): T[] {
  return Array.from({ length }, (_, index) => make(index));
}
