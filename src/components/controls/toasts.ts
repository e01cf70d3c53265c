import Toast from 'react-native-toast-message';

import { Cancelled, Refusal } from '@/src/music/refusal';

export interface ToastContent {
  headline: string;
  cause?: string;
  kind?: 'info' | 'success' | 'error';
  action?: { label: string; onPress: () => unknown };
}

export function showToast(content: ToastContent): void {
  const needsReading = content.kind === 'error' || content.action || content.cause;
  Toast.show({ type: 'notice', props: content, visibilityTime: needsReading ? 6000 : 2500 });
}

export function showError(error: unknown): void {
  if (error instanceof Cancelled) return;
  if (error instanceof Refusal) showToast({ kind: 'error', headline: error.message, cause: error.detail });
  else
    showToast({
      kind: 'error',
      headline: 'Something went wrong',
      cause: error instanceof Error ? error.message : String(error),
    });
}

/** Runs what a control asked for, at once. If that fails, a toast says why and the result is undefined. */
export async function attempt<Result>(work: () => Result | Promise<Result>): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    showError(error);
    return undefined;
  }
}
