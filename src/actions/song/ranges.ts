import { passageOf, withPassage, withRangeCleared, withRangeRemoved, type Passage } from '@/src/project/edits/range';
import { copyAt } from '@/src/project/edits/song';
import { barsOfRange, lengthOf, rangeFrom, type TickRange } from '@/src/project/edits/spans';

import type { App } from '../app';
import { editSong } from './editSong';
import { putRegion } from './regions';
import { selectInSong, songEditor } from './songEditor';

/** Selects what it wrote, so that duplicating again carries on from there. */
function putPassage(app: App, label: string, passage: Passage, startTick: number): void {
  editSong(app, label, (project) => withPassage(project, passage, startTick));
  const fitsTheBars = passage.timeSig === app.document.project.timeSig;
  selectInSong(app, fitsTheBars ? { range: rangeFrom(startTick, lengthOf(passage.range)) } : {});
}

export function copyRange(app: App, range: TickRange): void {
  songEditor(app).setState({ clipboard: { passage: passageOf(app.document.project, range) } });
}

/** Pastes the range or the clip that was copied last. */
export function pasteInSong(app: App, startTick: number): void {
  const { clipboard } = songEditor(app).getState();
  if (!clipboard) return;
  if ('passage' in clipboard) return putPassage(app, 'Paste range', clipboard.passage, startTick);
  putRegion(app, 'Paste clip', copyAt(clipboard.region, startTick, app.document.project.timeSig), clipboard.clips);
}

export function duplicateRange(app: App, range: TickRange): void {
  putPassage(app, 'Duplicate range', passageOf(app.document.project, range), range.endTick);
}

export function clearRange(app: App, range: TickRange): void {
  editSong(app, 'Clear range', (project) => withRangeCleared(project, range));
}

export function removeRange(app: App, range: TickRange): void {
  editSong(app, 'Remove bars', (project) => withRangeRemoved(project, range));
  selectInSong(app);
}

/** Loops the range, or with null stops looping and remembers where it was. */
export function loopSong(app: App, range: TickRange | null): void {
  app.document.edit('Loop', (draft) => {
    Object.assign(draft.songLoop, range ? { enabled: true, ...barsOfRange(range, draft.timeSig) } : { enabled: false });
  });
}
