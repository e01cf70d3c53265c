import { trackAt } from '@/src/project/lookup';

import type { App } from './app';

export function removeLayer(app: App, trackIndex: number, layerId: string): void {
  app.document.edit('Remove layer', (draft) => {
    const track = trackAt(draft, trackIndex);
    track.layers = track.layers.filter((layer) => layer.id !== layerId);
  });
}
