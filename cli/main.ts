// Runs the app's own actions on a folder that stands for the document directory. Each result is one line of JSON.
import path from 'node:path';

import { generateAll } from '@/scripts/generated';
import type { App } from '@/src/actions/app';
import { createApp } from '@/src/actions/createApp';
import { createProject } from '@/src/actions/projects';
import { Refusal } from '@/src/music/refusal';
import { createPlatform } from '@/src/platform/createPlatform.node';

import { exportCommand } from './commands/export';
import { importCommand } from './commands/import';
import { kitCommand } from './commands/kit';
import { listCommand } from './commands/list';
import { playCommand } from './commands/play';
import { presetCommand } from './commands/preset';
import { syncCommand } from './commands/sync';

type Command = (app: App, home: string, args: string[]) => Promise<object | void> | AsyncIterable<object>;

const COMMANDS = new Map<string, Command>([
  ['new', async (app) => ({ id: (await createProject(app)).id })],
  ['list', listCommand],
  ['import', importCommand],
  ['play', playCommand],
  ['export', exportCommand],
  ['kit', kitCommand],
  ['preset', presetCommand],
  ['sync', syncCommand],
]);

function print(line: object): void {
  if ('error' in line) process.exitCode = 1;
  console.log(JSON.stringify(line));
}

async function main([flag, folder, name = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (flag !== '--home' || !folder || !command) {
    throw new Refusal(`Usage: groovebox --home DIR ${[...COMMANDS.keys()].join('|')} …`);
  }
  await generateAll();
  const home = path.resolve(folder);
  const app = await createApp(createPlatform(home), (notice) => console.error(notice.title), { interactive: false });
  try {
    const result = command(app, home, args);
    for await (const line of Symbol.asyncIterator in result ? result : [result]) if (line) print(line);
  } finally {
    app.close();
  }
}

main(process.argv.slice(2)).catch((error: Error) =>
  print({ error: error.message, detail: error instanceof Refusal ? error.detail : undefined }),
);
