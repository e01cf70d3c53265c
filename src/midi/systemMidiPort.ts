import { PermissionsAndroid, Platform } from 'react-native';

import { loadMidiModule } from '@/modules/midi';
import { Refusal } from '@/src/music/refusal';

import type { MidiPort } from './midiPort';

export function createSystemMidiPort(): MidiPort {
  const midi = loadMidiModule();
  return {
    asksPermission: async () => false,
    async open(listener) {
      if (!midi) return 'unsupported';
      midi.addListener('onEndpoints', (endpoints) => listener.onEndpoints(endpoints));
      midi.addListener('onBytes', ({ id, bytes }) => listener.onBytes(id, bytes));
      return (await midi.open()) ? 'ready' : 'unsupported';
    },
    send: (outputId, message, delayMs = 0) => midi?.send(outputId, message, delayMs),
    routeToEngine: (sources) => midi?.routeToEngine(sources),
    bluetooth: midi && {
      async find() {
        if (Platform.OS === 'android') await askForBluetooth(Platform.Version);
        return (await midi.findBluetooth()) ?? undefined;
      },
      connect: async (id) => midi.connectBluetooth?.(id),
    },
  };
}

async function askForBluetooth(apiLevel: number): Promise<void> {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needed = apiLevel >= 31 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (Object.values(answers).some((answer) => answer !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new Refusal('Bluetooth is not allowed', 'Allow Groovebox to find nearby devices in the system settings.');
  }
}
