import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';

import type { Platform } from '@/src/actions/platform';
import { createDeviceHost } from '@/src/audio/hosts/deviceHost';
import { createPhoneFileStore } from '@/src/storage/phoneFileStore';

import { clearExchangeCopies, onIncomingFiles, pickFiles, share } from './phoneExchange';

/** iOS gives no further notice once the app switcher is open, so going inactive counts as leaving. */
function onLeave(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => state !== 'active' && listener());
  return () => subscription.remove();
}

export function createPlatform(): Platform {
  clearExchangeCopies();
  return {
    files: createPhoneFileStore(),
    engineHost: createDeviceHost(),
    settingsStorage: AsyncStorage,
    pickFiles,
    share,
    onLeave,
    onIncomingFiles,
    // A phone runs one copy of the app.
    lock: async () => () => {},
  };
}
