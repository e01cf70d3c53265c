import type { MidiEndpoint, MidiListener, MidiPort } from './midiPort';

/** Windows calls a device's ports "X", "MIDIIN2 (X)", "MIDIIN3 (X)", whatever the device calls them. */
const NUMBERED_PORT = /^MIDI(?:IN|OUT)(\d+) \((.*)\)$/;

export function createSystemMidiPort(): MidiPort {
  let outputs = new Map<string, MIDIOutput>();

  function watch(access: MIDIAccess, listener: MidiListener): void {
    const refresh = () => {
      const inputs = connectedById(access.inputs);
      outputs = connectedById(access.outputs);
      for (const [id, input] of inputs) input.onmidimessage = ({ data }) => data && listener.onBytes(id, data);
      listener.onEndpoints({ inputs: describe(inputs), outputs: describe(outputs) });
    };
    access.onstatechange = refresh;
    refresh();
  }

  return {
    async asksPermission() {
      if (!navigator.requestMIDIAccess) return false;
      const permission = await navigator.permissions.query({ name: 'midi', sysex: true } as PermissionDescriptor);
      return permission.state === 'prompt';
    },
    async open(listener) {
      if (!navigator.requestMIDIAccess) return 'unsupported';
      // Grid controllers change mode by system exclusive messages.
      const access = await navigator.requestMIDIAccess({ sysex: true }).catch(() => undefined);
      if (!access) return 'denied';
      watch(access, listener);
      return 'ready';
    },
    send(outputId, message, delayMs = 0) {
      const output = outputs.get(outputId);
      if (output?.state === 'connected') output.send(message, performance.now() + delayMs);
    },
  };
}

/** A browser's own ids can change with the socket or the order of plugging in, so ours are made from names. */
function connectedById<Port extends MIDIPort>(ports: { forEach(visit: (port: Port) => void): void }) {
  const byId = new Map<string, Port>();
  const seen = new Map<string, number>();
  ports.forEach((port) => {
    if (port.state !== 'connected') return;
    const name = port.name ?? port.id;
    const count = (seen.get(name) ?? 0) + 1;
    seen.set(name, count);
    byId.set(count === 1 ? name : `${name} ${count}`, port);
  });
  return byId;
}

function describe(ports: Map<string, MIDIPort>): MidiEndpoint[] {
  const names = [...ports.keys()];
  const numberedDevices = new Set(names.map((name) => NUMBERED_PORT.exec(name)?.[2]));
  return names.map((name) => {
    const number = NUMBERED_PORT.exec(name)?.[1] ?? (numberedDevices.has(name) ? '1' : undefined);
    return { id: name, name, position: number ? Number(number) - 1 : undefined };
  });
}
