import { loadAsync } from 'expo-font';

import type { App, Notice } from '@/src/actions/app';
import { createApp } from '@/src/actions/createApp';
import { showToast } from '@/src/components/controls';
import { createPlatform } from '@/src/platform/createPlatform';
import { showTheme } from '@/src/theme/themeStore';
import { BUNDLED_FONTS } from '@/src/theme/typeface';

function notify({ kind, title, detail, action }: Notice): void {
  showToast({ kind, headline: title, cause: detail, action: action && { label: action.label, onPress: action.run } });
}

async function start(): Promise<App> {
  // Text in a fallback face is better than no app.
  const fonts = loadAsync(BUNDLED_FONTS).catch(() => {});
  const app = await createApp(createPlatform(), notify);
  showTheme(app.settings.getState().theme);
  app.settings.subscribe(({ theme }, before) => theme !== before.theme && showTheme(theme));
  await fonts;
  return app;
}

let launch: Promise<App> | undefined;

/** One app for the life of the process, however often the root mounts. A failed start can be tried again. */
export function launchApp(): Promise<App> {
  launch ??= start().catch((error: unknown) => {
    launch = undefined;
    throw error;
  });
  return launch;
}
