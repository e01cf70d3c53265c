import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { lexer } from 'marked';

import type { ManualPage } from '@/src/components/manual/manualPages';

import { whenStale } from '../buildCache';
import { filesUnder, ROOT } from '../paths';

const OUTPUT = 'src/components/manual/generated/pages.json';

/** Every other page of docs/ is in the manual. */
const FOR_DEVELOPERS = ['architecture.md', 'platforms.md', 'performance.md', 'command-line.md'];
const FIRST_PAGES = ['playing.md'];

function readPage(file: string): ManualPage {
  const [heading, ...tokens] = lexer(readFileSync(path.join(ROOT, 'docs', file), 'utf8'));
  if (heading?.type !== 'heading') throw new Error(`docs/${file} must start with its title`);
  return { file, title: heading.text, tokens };
}

/** Parses the users' pages of docs/ ahead of time, so that the app carries no Markdown parser. */
export async function generate(): Promise<void> {
  const present = filesUnder('docs').flatMap((file) => /^docs\/([\w-]+\.md)$/.exec(file)?.[1] ?? []);
  const files = [...new Set([...FIRST_PAGES, ...present])].filter(
    (file) => present.includes(file) && !FOR_DEVELOPERS.includes(file),
  );
  await whenStale(OUTPUT, ['scripts/generate/manual.ts', ...files.map((file) => `docs/${file}`)], () => {
    const output = path.join(ROOT, OUTPUT);
    mkdirSync(path.dirname(output), { recursive: true });
    writeFileSync(
      output,
      JSON.stringify(files.map(readPage), (key, value) => (key === 'raw' ? undefined : value)),
    );
  });
}
