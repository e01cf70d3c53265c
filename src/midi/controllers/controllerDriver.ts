import { clicksOf } from '../knobs';
import { MAX_DATA, type MidiMessage } from '../messages';
import { COLOR, DARK, lightMessages, toggleLight } from './lights';
import { mixerMode, trackButton } from './mixerMode';
import { noteMode } from './noteMode';
import type { Control, ControllerProfile, Role } from './profile';
import { sessionMode } from './sessionMode';
import type { Binding, ControllerHost, ControllerWindow, Dial, ModeLayout, SurfaceState } from './surface';

const MODES = { session: sessionMode, note: noteMode, mixer: mixerMode };

const addressOf = (kind: string, channel: number, number: number) => `${kind}/${channel}/${number}`;

/** Plays the app from any controller that has a profile, and keeps its lights true. */
export class ControllerDriver {
  private readonly state: SurfaceState;
  private readonly controls: Map<string, Control>;
  private readonly shown = new Map<Control, string>();
  private readonly releases = new Map<Control, () => void>();

  constructor(
    readonly profile: ControllerProfile,
    private readonly host: ControllerHost,
    private readonly send: (message: number[]) => void,
  ) {
    const { columns, rows, controls } = profile;
    const window = { track: 0, scene: 0, columns, rows };
    this.state = { mode: 'session', window, shifted: false, lowestPitch: 36, mixerPage: 'volume', knobBank: 'pan' };
    this.controls = new Map(controls.map((each) => [addressOf(each.message, each.channel, each.number), each]));
  }

  get window(): ControllerWindow {
    return this.state.window;
  }

  /** Takes the device over, and sets every light. */
  enter(): void {
    this.profile.enter.forEach((message) => this.send(message));
    this.shown.clear();
    this.refresh();
  }

  /** Lets go of held pads, and gives the device back with its lights off. */
  leave(): void {
    for (const control of this.releases.keys()) this.release(control);
    for (const control of this.profile.controls) this.show(control, lightMessages(this.profile, control, DARK));
    this.profile.leave.forEach((message) => this.send(message));
  }

  /** Sends the lights that have changed. */
  refresh(): void {
    const layout = this.layout();
    for (const control of this.profile.controls) {
      this.show(control, lightMessages(this.profile, control, this.bind(control.role, layout).light));
    }
  }

  handle(message: MidiMessage): void {
    if (message.kind === 'bend') return;
    const control = this.controls.get(addressOf(message.kind, message.channel, message.number));
    if (!control) return;
    const { press, release, move } = this.bind(control.role, this.layout());
    this.release(control);
    // A ring follows its own knob. Sending the position back would fight the hand that is turning it.
    if (control.lamp === 'ring') this.shown.set(control, String(this.ringAt(control, message.value)));
    move?.(message.value);
    if (message.value > 0) {
      press?.(message.value);
      if (release) this.releases.set(control, release);
    }
    this.refresh();
  }

  private ringAt(control: Control, value: number): number[][] {
    return lightMessages(this.profile, control, { ...DARK, position: value / MAX_DATA });
  }

  private layout(): ModeLayout {
    return MODES[this.state.mode](this.host, this.state);
  }

  private release(control: Control): void {
    this.releases.get(control)?.();
    this.releases.delete(control);
  }

  private show(control: Control, messages: number[][]): void {
    const look = String(messages);
    if (this.shown.get(control) === look) return;
    this.shown.set(control, look);
    messages.forEach((message) => this.send(message));
  }

  private bind(role: Role, layout: ModeLayout): Binding {
    const { host, state } = this;
    const trackOf = (column: number) => state.window.track + column;
    switch (role.kind) {
      case 'pad':
        return layout.pad(role.column, role.row);
      case 'scene':
        return layout.scene(role.row);
      case 'arrow':
        return layout.arrow(role.across, role.down);
      case 'track':
        return trackButton(host, role.button, trackOf(role.column));
      case 'shift':
        return {
          light: toggleLight(state.shifted, COLOR.white),
          press: () => (state.shifted = true),
          release: () => (state.shifted = false),
        };
      case 'mode':
        return {
          light: toggleLight(state.mode === role.mode, COLOR.sky),
          // It doubles as Shift, which the smaller Launchpads lack.
          press: () => Object.assign(state, { mode: role.mode, shifted: true }),
          release: () => (state.shifted = false),
        };
      case 'knobBank':
        return {
          light: toggleLight(state.knobBank === role.dial, COLOR.white),
          press: () => (state.knobBank = role.dial),
        };
      case 'command':
        return {
          light: toggleLight(host.isCommandOn(role.command), role.command === 'play' ? COLOR.green : COLOR.red),
          press: () => host.pressCommand(role.command),
        };
      case 'fader':
        return this.dial({ kind: 'volume', track: trackOf(role.column) });
      case 'trackKnob':
        return this.dial({ kind: state.knobBank, track: trackOf(role.column) });
      case 'deviceKnob':
        return this.dial({ kind: 'device', index: role.index });
      case 'crossfader':
        return this.dial({ kind: 'crossfader' });
      case 'tempoKnob':
        return { light: DARK, move: (value) => host.nudgeTempo(clicksOf('twosComplement', value)) };
      case 'sustain':
        return { light: DARK, move: (value) => host.setPedal(value > MAX_DATA / 2) };
    }
  }

  private dial(dial: Dial): Binding {
    return {
      light: { ...DARK, position: this.host.positionOf(dial) },
      move: (value) => this.host.turn(dial, value / MAX_DATA),
    };
  }
}
