import { runProgram } from './programs';

/** Runs Expo's command-line tool without a network. */
export function runExpo(args: string[]): Promise<void> {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', CI: '1' };
  return runProgram(process.execPath, [require.resolve('expo/bin/cli'), ...args], { env });
}
