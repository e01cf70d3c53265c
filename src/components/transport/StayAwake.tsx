import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useLaunch } from '@/src/hooks/telemetry';

const TAG = 'transport';

// A browser may refuse the lock, as on a low battery. The music plays on regardless.
const ignore = () => {};

/** Keeps the screen on while the transport plays. Mounted once, at the root. */
export function StayAwake() {
  const playing = useLaunch((launch) => launch.playing);
  useEffect(() => {
    if (!playing) return;
    const hold = () => void activateKeepAwakeAsync(TAG).catch(ignore);
    hold();
    // Browsers drop the lock whenever the page is hidden.
    const returning = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      returning.remove();
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, [playing]);
  return null;
}
