import { parseArgs } from 'node:util';

import type { App } from '@/src/actions/app';
import { FILE_FORMATS, importFile } from '@/src/actions/importFiles';
import { Refusal } from '@/src/music/refusal';
import { incomingFileAt } from '@/src/storage/fileStore.node';

const USAGE = 'import FILE… [--as wavetable]';

/** Gives one line for each file, in order. A refusal is a line with `error`, and the files after it still follow. */
export async function* importCommand(app: App, _home: string, args: string[]): AsyncGenerator<object> {
  const { values, positionals } = parseArgs({ args, options: { as: { type: 'string' } }, allowPositionals: true });
  if (positionals.length === 0) throw new Refusal(`Usage: ${USAGE}`);
  const as = FILE_FORMATS.find((format) => format === values.as);
  if (as !== values.as) throw new Refusal(`Files cannot be imported as “${values.as}”`);
  for (const file of positionals) {
    yield await importFile(app, incomingFileAt(file), { as }).then(
      ({ facts, ...imported }) => ({ ...imported, ...facts }),
      (error: Error) => ({ error: error.message, detail: error instanceof Refusal ? error.detail : undefined, file }),
    );
  }
}
