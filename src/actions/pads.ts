import { createStore } from 'zustand/vanilla';

import type { Recipe } from '@/src/project/document';
import * as edits from '@/src/project/edits/pads';
import { findLayer } from '@/src/project/sampledLayers';
import type { Pad } from '@/src/project/schema';

import { perApp, type App } from './app';
import { holdAudio } from './library/audioHolds';
import { fillPadsFromFiles } from './library/drumFiles';

export interface PadPlace {
  layerId: string;
  pad: number;
}

function onPads(layerId: string, edit: (pads: Pad[]) => void): Recipe {
  return (draft) => {
    const pads = findLayer(draft, layerId)?.pads;
    if (pads) edit(pads);
  };
}

const changing = ({ layerId, pad }: PadPlace, settings: edits.PadSettings) =>
  onPads(layerId, (pads) => edits.changePad(pads, pad, settings));

/** Heard during a drag, which `changePad` ends. */
export function auditionPad(app: App, place: PadPlace, settings: edits.PadSettings): void {
  app.document.setAudition(changing(place, settings));
}

export function changePad(app: App, place: PadPlace, settings: edits.PadSettings): void {
  app.document.setAudition(null);
  app.document.edit('Change pad', changing(place, settings));
}

export function swapPads(app: App, { layerId, pad }: PadPlace, other: number): void {
  const swap = onPads(layerId, (pads) => edits.swapPads(pads, pad, other));
  app.document.edit('Swap pads', swap);
}

export function clearPad(app: App, { layerId, pad }: PadPlace): void {
  const clear = onPads(layerId, (pads) => edits.clearPad(pads, pad));
  app.document.edit('Clear pad', clear);
}

export const padClipboard = perApp(() => createStore<{ copied?: Pad }>(() => ({})));

/** The copy lasts until the project closes, and stored audio is kept for as long. */
export function copyPad(app: App, { layerId, pad }: PadPlace): void {
  const { project, store } = app.document;
  const copied = findLayer(project, layerId)?.pads?.[pad];
  if (!copied) return;
  const clipboard = padClipboard(app);
  if (!clipboard.getState().copied) {
    const releaseAudio = holdAudio(app);
    const stopWatching = store.subscribe((state) => {
      if (state.project?.id === project.id) return;
      stopWatching();
      clipboard.setState({ copied: undefined });
      releaseAudio();
    });
  }
  clipboard.setState({ copied });
}

export function pastePad(app: App, { layerId, pad }: PadPlace): void {
  const { copied } = padClipboard(app).getState();
  if (!copied) return;
  const paste = onPads(layerId, (pads) => edits.pastePad(pads, pad, copied));
  app.document.edit('Paste pad', paste);
}

export async function pickFilesForPads(app: App, layerId: string): Promise<void> {
  const files = await app.platform.pickFiles({ multiple: true });
  if (files.length > 0) await fillPadsFromFiles(app, layerId, files);
}
