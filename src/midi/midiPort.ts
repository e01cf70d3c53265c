export interface MidiEndpoint {
  /** The same after the device is unplugged and reconnected. */
  id: string;
  name: string;
  /** Which of its device's ports this is, from 0. Given where the system's names do not tell the ports apart. */
  position?: number;
}

export interface MidiEndpoints {
  inputs: MidiEndpoint[];
  outputs: MidiEndpoint[];
}

export interface MidiListener {
  onEndpoints(endpoints: MidiEndpoints): void;
  /** Any part of an input's stream: several messages, or less than one. */
  onBytes(inputId: string, bytes: Iterable<number>): void;
}

export type MidiAccess = 'ready' | 'denied' | 'unsupported';

export interface BluetoothDevice {
  id: string;
  name: string;
}

/** Wired, virtual and Bluetooth MIDI, in and out. */
export interface MidiPort {
  /** Whether `open` would put a question to the user. */
  asksPermission(): Promise<boolean>;
  /** Reports the endpoints at once, and again whenever they change. */
  open(listener: MidiListener): Promise<MidiAccess>;
  /** Sends one whole message. An output that has gone is skipped. */
  send(outputId: string, message: number[], delayMs?: number): void;
  /**
   * Phones only. These inputs' notes, sustain and pitch bend go straight to the engine, each under its source number.
   * Their bytes still reach the listener.
   */
  routeToEngine?(sources: Record<string, number>): void;
  /** Phones only; elsewhere the system pairs devices. */
  bluetooth?: {
    /** The devices to choose from, or nothing where the system has shown a chooser of its own. */
    find(): Promise<BluetoothDevice[] | undefined>;
    connect(id: string): Promise<void>;
  };
}
