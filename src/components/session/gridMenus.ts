import type { App } from '@/src/actions/app';
import {
  addClip,
  colorClip,
  copyClip,
  deleteClip,
  duplicateClip,
  pasteClip,
  renameClip,
} from '@/src/actions/grid/clips';
import { gridClipboard } from '@/src/actions/grid/clipboard';
import { copyScene, deleteScene, duplicateScene, pasteScene, renameScene } from '@/src/actions/grid/scenes';
import { recolorTrack, renameTrack } from '@/src/actions/grid/tracks';
import { shareClipMidi } from '@/src/actions/midiFiles/exportMidi';
import { pickMidiClip } from '@/src/actions/midiFiles/importMidi';
import { appendScene } from '@/src/actions/song/regions';
import { askSwatch, showMenu, type MenuItem } from '@/src/components/controls';
import { presetMenu } from '@/src/components/presets/presetMenu';
import { openClip, openPart } from '@/src/components/shell/navigation';
import { renameItem } from '@/src/components/shell/renameItem';
import { isSceneEmpty, patternAt, type Cell } from '@/src/project/edits/grid';
import { clipAt, trackAt } from '@/src/project/lookup';

function colorItem(title: string, selected: number, apply: (color: number) => void): MenuItem {
  const onPress = async () => {
    const color = await askSwatch({ title, selected });
    if (color !== null) apply(color);
  };
  return { label: 'Colour', icon: 'color', onPress };
}

export async function startClip(app: App, cell: Cell): Promise<void> {
  openClip(app, await addClip(app, cell));
}

export function showCellMenu(app: App, cell: Cell): void {
  const { project } = app.document;
  const clip = clipAt(project, cell.track, cell.scene);
  const paste: MenuItem[] = gridClipboard(app).clip
    ? [{ label: 'Paste', icon: 'paste', onPress: () => pasteClip(app, cell) }]
    : [];
  const importMidi: MenuItem = { label: 'Import MIDI', icon: 'import', onPress: () => pickMidiClip(app, cell) };
  if (!clip) {
    return showMenu({
      title: `${trackAt(project, cell.track).name} · ${patternAt(project, cell.scene).name}`,
      items: [{ label: 'New clip', icon: 'add', onPress: () => startClip(app, cell) }, ...paste, importMidi],
    });
  }
  showMenu({
    title: clip.name,
    items: [
      { label: 'Edit', icon: 'edit', onPress: () => openClip(app, clip.id) },
      renameItem('Rename clip', clip.name, (name) => renameClip(app, clip.id, name)),
      colorItem('Clip colour', clip.color, (color) => colorClip(app, clip.id, color)),
      { label: 'Copy', icon: 'copy', onPress: () => copyClip(app, cell) },
      ...paste,
      { label: 'Duplicate', icon: 'duplicate', onPress: () => duplicateClip(app, cell) },
      importMidi,
      { label: 'Export MIDI', icon: 'export', onPress: () => shareClipMidi(app, clip) },
      { label: 'Delete', icon: 'delete', destructive: true, onPress: () => deleteClip(app, cell) },
    ],
  });
}

export function showSceneMenu(app: App, scene: number): void {
  const { project } = app.document;
  const { name } = patternAt(project, scene);
  const disabled = isSceneEmpty(project, scene);
  showMenu({
    title: name,
    items: [
      renameItem('Rename scene', name, (renamed) => renameScene(app, scene, renamed)),
      { label: 'Copy', icon: 'copy', disabled, onPress: () => copyScene(app, scene) },
      { label: 'Paste', icon: 'paste', disabled: !gridClipboard(app).scene, onPress: () => pasteScene(app, scene) },
      { label: 'Duplicate', icon: 'duplicate', disabled, onPress: () => duplicateScene(app, scene) },
      { label: 'Append to song', icon: 'song', disabled, onPress: () => appendScene(app, scene) },
      ...presetMenu(app, { type: 'pattern', scene }),
      { label: 'Delete', icon: 'delete', destructive: true, disabled, onPress: () => deleteScene(app, scene) },
    ],
  });
}

export function showTrackMenu(app: App, track: number): void {
  const { name, color } = trackAt(app.document.project, track);
  showMenu({
    title: name,
    items: [
      { label: 'Edit sound', icon: 'preset', onPress: () => openPart(app, track) },
      renameItem('Rename track', name, (renamed) => renameTrack(app, track, renamed)),
      colorItem('Track colour', color, (chosen) => recolorTrack(app, track, chosen)),
      ...presetMenu(app, { type: 'part', trackIndex: track }),
    ],
  });
}
