import { pcmFields } from '@/src/audio/files/pcmChunks';
import { withStoredWav } from '@/src/audio/files/storedFiles';
import { floatsOf, request } from '@/src/audio/protocol';
import { factoryWavetable } from '@/src/devices/synths/factoryWavetables';
import { outlineOf, WAVE_LAYOUT } from '@/src/devices/synths/waves';
import { readFrames } from '@/src/formats/wav';
import { findLayer } from '@/src/project/sampledLayers';
import type { WavetableRef } from '@/src/project/schema/synths';

import type { App } from '../app';
import { importAndReport } from '../importFiles';
import { readItem } from '../library/items';
import { requireEntry } from '../library/state';

const OUTLINES = 12;
const POINTS = 128;

export function setWavetable(app: App, layerId: string, wavetable: WavetableRef): void {
  app.document.edit('Change wavetable', (draft) => {
    const layer = findLayer(draft, layerId);
    if (layer) layer.wavetable = wavetable;
  });
}

export async function loadWavetable(app: App, layerId: string, entryId: string): Promise<void> {
  const record = await readItem(app, await requireEntry(app, entryId));
  if (record.kind !== 'wavetable') return;
  setWavetable(app, layerId, { name: record.name, filePath: record.filePath, frames: record.frames });
}

export async function pickWavetable(app: App, layerId: string): Promise<void> {
  const [imported] = await importAndReport(app, await app.platform.pickFiles({ multiple: false }), 'wavetable');
  if (imported) await loadWavetable(app, layerId, imported.id);
}

function spreadOver(frames: number): number[] {
  const count = Math.min(OUTLINES, frames);
  return Array.from({ length: count }, (_, index) => index / Math.max(1, count - 1));
}

/** Cycles from evenly spaced places in a table, for its picture. */
export async function wavetableOutlines(app: App, table?: WavetableRef): Promise<number[][]> {
  if (!table || 'factory' in table) {
    const { frames, waveAt } = factoryWavetable(table?.factory);
    return spreadOver(frames).map((position) => outlineOf(waveAt(position), POINTS));
  }
  const cycle = WAVE_LAYOUT.waveCycleFrames;
  return withStoredWav(app.files, table, (source, wav) =>
    app.engine.withTools(async (tools) => {
      const outlines: number[][] = [];
      for (const position of spreadOver(table.frames)) {
        const pcm = await readFrames(source, wav, Math.round(position * (table.frames - 1)) * cycle, cycle);
        const samples = floatsOf(
          await request(tools, { op: 'encodePcm', toBitDepth: 32, gainFrom: 1, gainTo: 1, ...pcmFields(wav, pcm) }),
        );
        outlines.push(Array.from({ length: POINTS }, (_, point) => samples[(point * samples.length) / POINTS]!));
      }
      return outlines;
    }),
  );
}
