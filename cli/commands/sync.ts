import { parseArgs } from 'node:util';

import { buildNative } from '@/scripts/engine/buildEngine';
import type { App } from '@/src/actions/app';
import { createApp } from '@/src/actions/createApp';
import { playInSync } from '@/src/actions/sync/playInSync';
import { createNativeHost } from '@/src/audio/hosts/nativeHost.node';
import { Refusal } from '@/src/music/refusal';

/** Prints its own lines as it goes. It needs sockets and a running clock, so it starts a native engine of its own. */
export async function syncCommand({ platform, notify }: App, _home: string, args: string[]): Promise<void> {
  const seconds = Number(parseArgs({ args, options: { seconds: { type: 'string' } } }).values.seconds);
  if (!(seconds > 0)) throw new Refusal('Usage: sync --seconds N');
  const engineHost = createNativeHost(() => buildNative('native'), { realTime: {} });
  const app = await createApp({ ...platform, engineHost }, notify, { interactive: false });
  try {
    await playInSync(app, seconds, (line) => console.log(JSON.stringify(line)));
  } finally {
    app.close();
  }
}
