import { memoized } from '@/src/project/lookup';

import type { LibraryEntry } from './entries';

export const SORT_ORDERS = { name: 'Name', newest: 'Newest first', category: 'Category' } as const;
export type SortOrder = keyof typeof SORT_ORDERS;

/** Letters that Unicode does not split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = { ß: 'ss', ø: 'o', æ: 'ae', œ: 'oe', đ: 'd', ł: 'l', ı: 'i', ς: 'σ' };

/** Text without case or accents. */
export function folded(text: string): string {
  const lower = text.toLowerCase();
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßøæœđłıς]/g, (letter) => PLAIN_LETTERS[letter]!)
    .replace(/[‘’]/g, "'");
}

const keysOf = memoized(({ name, category, tags }: LibraryEntry) => {
  const foldedName = folded(name);
  return {
    text: `${foldedName}\n${folded([category, ...tags].join('\n'))}`,
    // Padded numbers put “Kick 2” before “Kick 10”, far faster than a collator does on a phone.
    order: foldedName.replace(/\d+/g, (digits) => digits.padStart(8, '0')),
  };
});

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

export function sorted(entries: readonly LibraryEntry[], order: SortOrder): LibraryEntry[] {
  const keyed = entries.map((entry) => ({ entry, name: keysOf(entry).order }));
  const first = {
    name: () => 0,
    newest: (a: LibraryEntry, b: LibraryEntry) => compareText(b.updatedAt, a.updatedAt),
    category: (a: LibraryEntry, b: LibraryEntry) => compareText(a.category, b.category),
  }[order];
  return keyed.sort((a, b) => first(a.entry, b.entry) || compareText(a.name, b.name)).map(({ entry }) => entry);
}

const textsOf = memoized((entries: readonly LibraryEntry[]) => entries.map((entry) => keysOf(entry).text));

/** Those with every word of the query somewhere in their name, category or tags. Names that start with it come first. */
export function searched(entries: readonly LibraryEntry[], query: string): readonly LibraryEntry[] {
  const words = folded(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  const phrase = words.join(' ');
  const texts = textsOf(entries);
  const best: LibraryEntry[] = [];
  const rest: LibraryEntry[] = [];
  for (let index = 0; index < texts.length; index++) {
    const text = texts[index]!;
    let found = 0;
    while (found < words.length && text.includes(words[found]!)) found++;
    if (found === words.length) (text.startsWith(phrase) ? best : rest).push(entries[index]!);
  }
  return best.concat(rest);
}
