import { PAD_ROLES } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import { EMPTY_PAD, type Pad, type SampleRef } from '@/src/project/schema';

import { counted } from './entries';
import { folded } from './search';

type Role = (typeof PAD_ROLES)[number];

const HATS: Role[] = ['Closed hat', 'Pedal hat', 'Open hat'];
const HAT_CHOKE_GROUP = 1;

const word = (words: string) => `\\b(?:${words})s?\\b`;
const HAT = word('hat|hihat|hh');
const TOM = word('tom|tomtom');
const both = (a: string, b: string) => `(?=.*${a})(?=.*${b})`;

/** The first rule that fits a name wins, so the particular ones come first. Each lists its pads, best first. */
const RULES: [pattern: string, roles: Role[]][] = [
  [`${both(HAT, word('open|opened|op|opn|o'))}|${word('oh|ohh|hho|ohat|openhat|openhh|hatopen')}`, ['Open hat']],
  [`${both(HAT, word('pedal|foot|pd'))}|${word('ph|phh|pedalhat')}`, ['Pedal hat']],
  [`${HAT}|${word('chh|hhc|clhat|closedhat|closedhh|hatclosed')}`, ['Closed hat', 'Pedal hat']],
  [`${word('rim|rimshot|rs|stick|sidestick')}`, ['Rim']],
  [`kick|${word('kik|kck|bd|bassdrum|bass drum')}`, ['Kick']],
  [`clap|${word('clp|cp|snap')}`, ['Clap']],
  [`snare|${word('snr|sd|sn')}`, ['Snare', 'Snare 2']],
  [`${both(TOM, word('low|lo|floor|l'))}|${word('lt|lowtom|lotom|floortom')}`, ['Low tom', 'Mid tom']],
  [`${both(TOM, word('high|hi|h'))}|${word('ht|hightom|hitom')}`, ['High tom', 'Mid tom']],
  [`${both(TOM, word('mid|middle|med|m'))}|${word('mt|midtom')}`, ['Mid tom']],
  [TOM, ['Low tom', 'Mid tom', 'High tom']],
  [word('ride|rd'), ['Ride']],
  [`crash|${word('cymbal|cym|cy|splash|china')}`, ['Crash', 'Ride']],
  [`cowbell|${word('cow|cb|bell|agogo')}`, ['Cowbell', 'Perc']],
  [`shake|tamb|${word('shk|shkr|maraca|cabasa')}`, ['Shaker', 'Perc']],
  [`perc|${word('conga|bongo|clave|block|woodblock|timbale|triangle')}`, ['Perc', 'Cowbell']],
  [word('ch|closed'), ['Closed hat', 'Pedal hat']],
];
const COMPILED = RULES.map(([pattern, roles]) => ({ pattern: new RegExp(pattern), roles }));

function wordsOf(name: string): string[] {
  const spaced = name.replace(/\.wave?$/i, '').replace(/([a-z])([A-Z])|([A-Z])([A-Z][a-z]{2})/g, '$1$3 $2$4');
  return folded(spaced).match(/[a-z]+/g) ?? [];
}

/** Words in every name, such as the pack's own name in “Kickstart Snare”, say nothing unless nothing else does. */
function padsSuiting(names: string[]): number[][] {
  const words = names.map(wordsOf);
  const ruleFor = (some: string[]) => COMPILED.find(({ pattern }) => pattern.test(some.join(' ')));
  return words.map((own) => {
    const telling = own.filter((each) => !words.every((others) => others.includes(each)));
    return ((ruleFor(telling) ?? ruleFor(own))?.roles ?? []).map((role) => PAD_ROLES.indexOf(role));
  });
}

/** For each name, one of the free pads: that of its role where the name tells it, or else the first that is left. */
export function padsForNames(names: string[], freePads: number[]): number[] {
  if (names.length > freePads.length) {
    const room = `${counted(names.length, 'file')} for ${counted(freePads.length, 'free pad')}.`;
    throw new Refusal(`A drum set has ${PAD_ROLES.length} pads`, room);
  }
  const free = new Set(freePads);
  const suiting = padsSuiting(names);
  const chosen: (number | undefined)[] = names.map(() => undefined);
  const offer = (index: number, pad: number | undefined) => {
    if (chosen[index] === undefined && pad !== undefined && free.delete(pad)) chosen[index] = pad;
  };
  // Names with fewer pads to choose from go first, so that “Tom” leaves “Low tom” its place.
  const order = [...names.keys()].sort((a, b) => suiting[a]!.length - suiting[b]!.length);
  for (const choice of [0, 1, 2]) for (const index of order) offer(index, suiting[index]![choice]);
  for (const index of names.keys()) offer(index, [...free][0]);
  return chosen as number[];
}

/** The pads that new samples may take: the empty ones, or all that are not locked if those are too few. */
export function padsToFill(pads: readonly Pad[], count: number): number[] {
  const unlocked = [...pads.keys()].filter((index) => !pads[index]!.locked);
  const empty = unlocked.filter((index) => !pads[index]!.sample);
  return empty.length >= count ? empty : unlocked;
}

/** Places samples by their file names. Hats that land on the hat pads choke each other. */
export function fillPads(pads: readonly Pad[], files: { name: string; sample: SampleRef }[]): Pad[] {
  const names = files.map((file) => file.name);
  const suiting = padsSuiting(names);
  const isHat = (pad: number) => HATS.includes(PAD_ROLES[pad]!);
  const filled = [...pads];
  padsForNames(names, padsToFill(pads, files.length)).forEach((pad, index) => {
    const chokeGroup = suiting[index]!.some(isHat) ? HAT_CHOKE_GROUP : 0;
    filled[pad] = { ...EMPTY_PAD, sample: files[index]!.sample, chokeGroup };
  });
  return filled;
}

export function emptyPads(): Pad[] {
  return PAD_ROLES.map(() => ({ ...EMPTY_PAD }));
}
