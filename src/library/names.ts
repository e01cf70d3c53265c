import { LIMITS } from '@/src/music/limits';
import { asName } from '@/src/project/schema';

import type { LibraryEntry } from './entries';
import { MAX_TAGS } from './records';
import { folded } from './search';

type Named = Pick<LibraryEntry, 'kind' | 'name'>;

const sameName = (name: string) => name.normalize('NFC').toLowerCase();

function rivals(entries: Iterable<LibraryEntry>, kind: LibraryEntry['kind']): LibraryEntry[] {
  return [...entries].filter((entry) => entry.kind === kind && !entry.deletedAt && !entry.problem);
}

/** The user's own item of that kind and name, if there is one. */
export function namesake(entries: Iterable<LibraryEntry>, { kind, name }: Named): LibraryEntry | undefined {
  const wanted = sameName(name);
  return rivals(entries, kind).find((entry) => sameName(entry.name) === wanted);
}

/** The name itself if it is free, or else “Name 2”, “Name 3” and so on. */
export function freeName(entries: Iterable<LibraryEntry>, { kind, name }: Named): string {
  const taken = new Set(rivals(entries, kind).map((entry) => sameName(entry.name)));
  const [, stem = name, digits = '1'] = /^(.+) (\d{1,2})$/.exec(name) ?? [];
  let candidate = name;
  for (let number = Number(digits) + 1; taken.has(sameName(candidate)); number++) {
    candidate = `${asName(stem.slice(0, LIMITS.nameLength - ` ${number}`.length), stem)} ${number}`;
  }
  return candidate;
}

/** From text such as “warm, #analog”. */
export function parseTags(text: string): string[] {
  const tags = text.split(/[,#\n]/).map((tag) => asName(tag, ''));
  return [...new Map(tags.filter(Boolean).map((tag) => [folded(tag), tag])).values()];
}

export function tagsProblem(text: string): string | undefined {
  return parseTags(text).length > MAX_TAGS ? `There can be at most ${MAX_TAGS} tags` : undefined;
}
