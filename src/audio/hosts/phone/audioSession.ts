import { AppState, Platform } from 'react-native';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

import type { AudioSession } from './phoneOutput';

// Mixing lets other music apps play along, which is the point of tempo sync.
const PLAYING: SessionOptions = { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] };
const RECORDING: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'default',
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

/** iOS opens the microphone only in a session made for it. Playback follows the change by itself. */
export async function setSessionRecording(isRecording: boolean): Promise<void> {
  AudioManager.setAudioSessionOptions(isRecording ? RECORDING : PLAYING);
  await AudioManager.setAudioSessionActivity(true);
}

async function outputIds(): Promise<string[]> {
  return (await AudioManager.getDevicesInfo()).availableOutputs.map((output) => output.id);
}

export function createAudioSession(): AudioSession {
  const isAndroid = Platform.OS === 'android';
  // iOS says why a route changed. Android does not, so there the outputs are compared.
  let wasUnplugged = false;
  let knownOutputs: string[] = [];

  AudioManager.setAudioSessionOptions(PLAYING);
  // On Android this call also takes the audio focus, so it waits for the first touch.
  if (!isAndroid) AudioManager.observeAudioInterruptions(true);

  return {
    async activate() {
      wasUnplugged = false;
      await AudioManager.setAudioSessionActivity(true);
      if (isAndroid) knownOutputs = await outputIds();
    },
    requestFocus: () => AudioManager.observeAudioInterruptions(true),
    async hasLostAnOutput() {
      // The device stops before the system announces why. Android runs no timers in the background.
      if (AppState.currentState === 'active' || !isAndroid) await new Promise((resolve) => setTimeout(resolve, 200));
      if (!isAndroid) return wasUnplugged;
      const outputs = await outputIds();
      return knownOutputs.some((id) => !outputs.includes(id));
    },
    listen(events) {
      const subscriptions = [
        AudioManager.addSystemEventListener('interruption', ({ type }) =>
          type === 'began' ? events.interrupted() : events.interruptionEnded(),
        ),
        AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
          wasUnplugged ||= reason === 'OldDeviceUnavailable';
        }),
        AppState.addEventListener('change', (state) => events.foregroundChanged(state !== 'background')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
