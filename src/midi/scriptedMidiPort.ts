import type { MidiAccess, MidiEndpoint, MidiListener, MidiPort } from './midiPort';

/** Devices that a test plugs in, plays and unplugs. With none, it also stands for a platform without MIDI. */
export class ScriptedMidiPort implements MidiPort {
  sent: { outputId: string; message: number[]; delayMs: number }[] = [];
  private devices: MidiEndpoint[] = [];
  private listener: MidiListener | undefined;

  async asksPermission(): Promise<boolean> {
    return false;
  }

  async open(listener: MidiListener): Promise<MidiAccess> {
    this.listener = listener;
    this.report();
    return 'ready';
  }

  send(outputId: string, message: number[], delayMs = 0): void {
    if (this.devices.some(({ id }) => id === outputId)) this.sent.push({ outputId, message, delayMs });
  }

  /** Adds an input and an output, whose id is their name. */
  plug(name: string): void {
    this.devices = [...this.devices, { id: name, name }];
    this.report();
  }

  unplug(name: string): void {
    this.devices = this.devices.filter(({ id }) => id !== name);
    this.report();
  }

  play(name: string, ...bytes: number[]): void {
    this.listener?.onBytes(name, bytes);
  }

  private report(): void {
    this.listener?.onEndpoints({ inputs: this.devices, outputs: this.devices });
  }
}
