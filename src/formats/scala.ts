// Scala scale files: comments start with “!”; then come a description, a count, and that many cents or ratios.
import { strFromU8 } from 'fflate';

import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { centsOfRatio, MAX_CENTS } from '@/src/music/tuning';

interface Line {
  number: number;
  text: string;
}

// A decimal comma can only be a decimal point: read as the format says, 701,955 would be the ratio 701/1.
const CENTS = /^[-+]?(\d+\.\d*|\d*[.,]\d+)(e[-+]?\d+)?(?![\d/]|[.,]\d)/i;
const RATIO = /^\+?(\d+)(?:\s*\/\s*(\d+))?(?=$|[\s!;#(])(?!\s*\/)/;
const COUNT = /^\d+(?=$|[\s!;#(])/;
const BARE_COUNT = /^\d+\s*(notes?)?\s*(!.*)?$/i;

export function unreadableScale(cause: string): Refusal {
  return new Refusal('This scale cannot be imported', cause);
}

const quoted = ({ number, text }: Line) => `Line ${number} (“${text.slice(0, 30)}”)`;

/** All that follows the description, but for comments and blank lines. */
function linesOfValues(bytes: Uint8Array): Line[] {
  const lines = strFromU8(bytes)
    .split(/\r\n?|\n/)
    .map((text, index) => ({ number: index + 1, text: text.trim() }));
  const written = lines.filter(({ text }) => text && !text.startsWith('!'));
  // A description may be blank or left out. It may also be a number, which shows by the true count following it.
  const [first = '', second = ''] = written.map(({ text }) => text);
  const startsWithCount = BARE_COUNT.test(first) && !BARE_COUNT.test(second);
  const startsWithWholeRatio =
    BARE_COUNT.test(first) &&
    Number.parseInt(first, 10) === written.length - 1 &&
    Number.parseInt(second, 10) !== written.length - 2;
  return startsWithCount || startsWithWholeRatio ? written : written.slice(1);
}

function centsOn(line: Line): number {
  const decimal = CENTS.exec(line.text);
  const ratio = RATIO.exec(line.text);
  if (!decimal && !ratio)
    throw unreadableScale(`${quoted(line)} is neither cents, like 701.955, nor a ratio, like 3/2.`);
  const cents = decimal
    ? Number(decimal[0].replace(',', '.'))
    : centsOfRatio(Number(ratio![1]) / Number(ratio![2] ?? 1));
  if (!(Math.abs(cents) <= MAX_CENTS)) throw unreadableScale(`${quoted(line)} is not within ten octaves of the root.`);
  return cents;
}

/** The cents of each note as listed, the last being the period. Throws a `Refusal` that names the cause. */
export function readScala(bytes: Uint8Array): number[] {
  if (bytes.includes(0)) throw unreadableScale('It is not plain text. Save it as UTF-8 or ANSI, not as UTF-16.');
  const [countLine, ...noteLines] = linesOfValues(bytes);
  if (!countLine) throw unreadableScale('It lists no notes.');
  const count = Number(COUNT.exec(countLine.text)?.[0]);
  if (Number.isNaN(count)) throw unreadableScale(`${quoted(countLine)} should be the number of notes.`);
  if (count === 0) throw unreadableScale('It lists no notes.');
  if (count > LIMITS.tuningNotes)
    throw unreadableScale(`It has ${count} notes. A tuning has at most ${LIMITS.tuningNotes}.`);
  const cents = noteLines.slice(0, count).map(centsOn);
  if (cents.length < count) throw unreadableScale(`It promises ${count} notes but lists ${cents.length}.`);
  return cents;
}

/** Whether a file that starts with these bytes is meant as a scale, readable or not. */
export function looksLikeScala(start: Uint8Array): boolean {
  if (start.includes(0)) return false;
  const [count, note] = linesOfValues(start);
  return (
    strFromU8(start).trimStart().startsWith('!') || (COUNT.test(count?.text ?? '') && /^[-+.\d]/.test(note?.text ?? ''))
  );
}
