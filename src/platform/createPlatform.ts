import AsyncStorage from '@react-native-async-storage/async-storage';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { holdMulticastLock } from '@/modules/multicast';
import type { Platform } from '@/src/actions/platform';
import { createDeviceHost } from '@/src/audio/hosts/deviceHost';
import { createSystemMidiPort } from '@/src/midi/systemMidiPort';
import type { ByteSource } from '@/src/storage/fileStore';
import { createPhoneFileStore, sourceOfFile } from '@/src/storage/phoneFileStore';

import { clearExchangeCopies, onIncomingFiles, pickFiles, share } from './phoneExchange';

/** iOS gives no further notice once the app switcher is open, so going inactive counts as leaving. */
function onLeave(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  return () => subscription.remove();
}

async function openBundled(name: string): Promise<ByteSource | null> {
  const sounds = require.context('../../generated/sounds', false, /\.wav$/);
  if (!sounds.keys().includes(`./${name}`)) return null;
  // Despite its name, this only copies out of the app's package where the platform needs that.
  const { localUri } = await Asset.fromModule(sounds<number>(`./${name}`)).downloadAsync();
  return sourceOfFile(new File(localUri!));
}

export function createPlatform(): Platform {
  clearExchangeCopies();
  return {
    files: createPhoneFileStore(),
    engineHost: createDeviceHost(),
    settingsStorage: AsyncStorage,
    createMidiPort: createSystemMidiPort,
    holdMulticast: holdMulticastLock,
    openBundled,
    pickFiles,
    share,
    onLeave,
    onIncomingFiles,
    // A phone runs one copy of the app.
    lock: async () => () => {},
  };
}
