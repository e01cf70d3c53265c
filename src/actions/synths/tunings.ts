import { placeTuning } from '@/src/library/placeDevices';
import { newRecordFields } from '@/src/library/records';
import type { Scale } from '@/src/music/factoryScales';
import { newId } from '@/src/project/ids';
import { trackAt } from '@/src/project/lookup';

import type { App } from '../app';
import { importAndReport } from '../importFiles';
import { addRecord } from '../library/addRecords';
import { readItem } from '../library/items';
import { requireEntry } from '../library/state';

/** Without a scale the track returns to equal temperament. Other tracks that share its tuning are not changed. */
export function setTuning(app: App, trackIndex: number, scale?: Scale): void {
  app.document.edit('Change tuning', (draft) => {
    placeTuning(draft, trackAt(draft, trackIndex), scale && { name: scale.name, cents: [...scale.cents] }, newId);
    const isUsed = ({ id }: { id: string }) => draft.tracks.some(({ tuningId }) => tuningId === id);
    if (!draft.tunings.every(isUsed)) draft.tunings = draft.tunings.filter(isUsed);
  });
}

export async function loadTuning(app: App, trackIndex: number, entryId: string): Promise<void> {
  const record = await readItem(app, await requireEntry(app, entryId));
  if (record.kind === 'tuning') setTuning(app, trackIndex, record);
}

export async function pickTuning(app: App, trackIndex: number): Promise<void> {
  const [imported] = await importAndReport(app, await app.platform.pickFiles({ multiple: false }), 'tuning');
  if (imported) await loadTuning(app, trackIndex, imported.id);
}

export async function saveTuning(app: App, { name, cents }: Scale): Promise<void> {
  await addRecord(app, { ...newRecordFields(name), kind: 'tuning', cents });
  app.notify({ kind: 'success', title: `Saved “${name}”` });
}
