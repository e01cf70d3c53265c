import { colorTrack, setName } from '@/src/project/edits/grid';
import { trackAt } from '@/src/project/lookup';

import type { App } from '../app';

export function renameTrack(app: App, track: number, name: string): void {
  app.document.edit('Rename track', (draft) => setName(trackAt(draft, track), name));
}

export function recolorTrack(app: App, track: number, color: number): void {
  app.document.edit('Track colour', (draft) => colorTrack(draft, track, color));
}
