import type { ErrorBoundaryProps } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/src/components/controls';

import { Failure } from './Failure';

/** The app and its engine live outside React, so the music and autosave go on behind this. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  return (
    <SafeAreaProvider>
      <Failure error={error}>
        <Button large kind="accent" title="Try again" onPress={retry} />
      </Failure>
    </SafeAreaProvider>
  );
}
