import type { App } from '@/src/actions/app';
import { addLane, clearLane, deleteLane, setPlaysInGrid } from '@/src/actions/automation/lanes';
import { appendScene, placeClip, placeNewClip, placeOnDeckB, setSongScene } from '@/src/actions/song/regions';
import { showMenu, type MenuItem } from '@/src/components/controls';
import { Refusal } from '@/src/music/refusal';
import { barOfTick } from '@/src/music/time';
import { clipsOfScene, sceneBars } from '@/src/project/edits/song';
import { paramOwners, targetOf, type ParamOwner } from '@/src/project/targets';

import { openClip } from '../shell/navigation';
import type { RowContent } from './songRows';

const barCount = (bars: number) => (bars === 1 ? '1 bar' : `${bars} bars`);

function offerScenes(app: App, title: string, choose: (scene: number) => void): void {
  const { project } = app.document;
  const items = project.patterns
    .filter(({ scene, mfx }) => mfx.length > 0 || clipsOfScene(project, scene).length > 0)
    .map(({ scene, name }): MenuItem => ({
      label: name,
      detail: barCount(sceneBars(project, scene)),
      icon: 'scene',
      onPress: () => choose(scene),
    }));
  if (items.length === 0) throw new Refusal('There are no scenes yet', 'Make some clips in the Session first.');
  showMenu({ title, items });
}

export function offerAppending(app: App, onAppended: () => void): void {
  offerScenes(app, 'Add a scene to the end', (scene) => {
    appendScene(app, scene);
    onAppended();
  });
}

/** What could go on an empty stretch of that row. */
export function offerPlacing(app: App, row: RowContent, tick: number): void {
  const { project } = app.document;
  const bar = `bar ${Math.floor(barOfTick(tick, project.timeSig))}`;
  if (row.kind === 'scenes') offerScenes(app, `Master effects from ${bar}`, (scene) => setSongScene(app, scene, tick));
  if (row.kind === 'deckB') offerScenes(app, `Deck B at ${bar}`, (scene) => placeOnDeckB(app, scene, tick));
  if (row.kind !== 'track') return;
  const clips = project.clips.filter((clip) => clip.trackId === row.track.id && clip.scene !== null);
  const items = clips
    .sort((a, b) => (a.scene ?? 0) - (b.scene ?? 0))
    .map((clip): MenuItem => ({
      label: clip.name,
      detail: barCount(clip.lengthBars),
      icon: 'note',
      onPress: () => placeClip(app, clip, tick),
    }));
  const fresh: MenuItem = {
    label: 'New clip',
    icon: 'add',
    onPress: () => openClip(app, placeNewClip(app, row.track.index, tick)),
  };
  showMenu({ title: `${row.track.name} at ${bar}`, items: [...items, fresh] });
}

type OnLaneAdded = (target: string) => void;

function offerParams(app: App, owner: ParamOwner, onAdded: OnLaneAdded): void {
  const items = Object.entries(owner.spec.params)
    .filter(([, spec]) => !spec.fixed)
    .map(([key, spec]): MenuItem => ({
      label: spec.label,
      detail: spec.group,
      onPress() {
        addLane(app, targetOf(owner.id, key));
        onAdded(targetOf(owner.id, key));
      },
    }));
  showMenu({ title: owner.title, items });
}

/** The devices of a track, or with none those of the buses, the decks and the master. */
function offerDevices(app: App, trackId: string | undefined, onAdded: OnLaneAdded): void {
  const owners = [...paramOwners(app.document.project).values()].filter((owner) => owner.trackId === trackId);
  const items = owners.map((owner) => ({
    label: trackId ? owner.spec.name : owner.title,
    onPress: () => offerParams(app, owner, onAdded),
  }));
  showMenu({ title: 'Automate', items });
}

export function offerAutomation(app: App, rows: readonly RowContent[], onAdded: OnLaneAdded): void {
  const tracks = rows.flatMap((row) => (row.kind === 'track' ? [row.track] : []));
  const items = [...tracks, undefined].map((track) => ({
    label: track?.name ?? 'Master, decks and buses',
    onPress: () => offerDevices(app, track?.id, onAdded),
  }));
  showMenu({ title: 'Automate', items });
}

/** For a tap on the row's name. `tick` is where something would be placed. */
export function offerRowMenu(app: App, row: RowContent, tick: number, onAdded: OnLaneAdded): void {
  if (row.kind === 'scenes' || row.kind === 'deckB') return offerPlacing(app, row, tick);
  if (row.kind === 'track') {
    const items: MenuItem[] = [
      { label: 'Place a clip at the playhead', icon: 'add', onPress: () => offerPlacing(app, row, tick) },
      { label: 'Add automation', icon: 'automation', onPress: () => offerDevices(app, row.track.id, onAdded) },
    ];
    return showMenu({ title: row.track.name, items });
  }
  const { target, playsInGrid, points } = row.lane;
  showMenu({
    title: `${row.param.owner.title} · ${row.param.spec.label}`,
    items: [
      {
        label: 'Plays in the Session too',
        icon: 'session',
        checked: playsInGrid,
        onPress: () => setPlaysInGrid(app, target, !playsInGrid),
      },
      { label: 'Clear points', icon: 'erase', disabled: points.length === 0, onPress: () => clearLane(app, target) },
      { label: 'Delete lane', icon: 'delete', destructive: true, onPress: () => deleteLane(app, target) },
    ],
  });
}
