import type { App } from '@/src/actions/app';
import { openProject, refreshProjectList } from '@/src/actions/projects';
import { askChoice } from '@/src/components/controls';
import { deviceOf } from '@/src/devices/catalog';
import { counted, type LibraryEntry } from '@/src/library/entries';
import { trackOfDestination, type Destination } from '@/src/library/placing';
import { LIMITS } from '@/src/music/limits';
import { Refusal } from '@/src/music/refusal';
import type { EffectSlot, Project, Track } from '@/src/project/schema';

const ANOTHER_PROJECT = 'another project';

/** Says what loading will do, such as “Add a layer to Bass”. */
export function purposeOf(project: Project, to: Destination): string {
  const track = trackOfDestination(project, to)?.name;
  const onTrack = track ? ` on ${track}` : '';
  if (to.type === 'pattern') return `Load a pattern into ${project.patterns[to.scene]?.name}`;
  if (to.type === 'pad') return `Choose the sample for pad ${to.pad + 1}`;
  return {
    part: `Choose the sound of ${track}`,
    layer: `Replace a layer${onTrack}`,
    newLayer: `Add a layer to ${track}`,
    sample: `Choose the sample${onTrack}`,
    slot: `Replace an effect${onTrack}`,
    newSlot: `Add an effect${onTrack}`,
    chain: `Replace the effects${onTrack}`,
  }[to.type];
}

function soundName({ presetStamp, layers }: Track): string {
  const names = layers.map((layer) => layer.presetStamp?.name ?? deviceOf(layer.device).name);
  return presetStamp?.name ?? (names.join(' + ') || 'Empty');
}

function chainChoice(label: string, ownerId: string, slots: EffectSlot[], { form }: LibraryEntry) {
  const adds = form === 'slot';
  const isFull = adds && slots.length >= LIMITS.effectSlots;
  const held = slots.map((slot) => deviceOf(slot.type).name).join(' + ');
  const detail = isFull ? 'All 3 slots are in use' : held && `${adds ? 'After' : 'Replaces'} ${held}`;
  return { label, detail, disabled: isFull, value: { type: adds ? 'newSlot' : 'chain', ownerId } as Destination };
}

function placesFor(project: Project, entry: LibraryEntry): { label: string; detail?: string; value: Destination }[] {
  const { tracks, buses, patterns, clips } = project;
  if (entry.kind === 'pattern') {
    return patterns.map(({ name, scene }) => {
      const count = clips.filter((clip) => clip.scene === scene).length;
      const detail = count > 0 ? `Replaces ${counted(count, 'clip')}` : 'Empty';
      return { label: name, detail, value: { type: 'pattern', scene } };
    });
  }
  if (entry.kind !== 'effect') {
    return tracks.map((track) => ({
      label: track.name,
      detail: soundName(track),
      value: { type: 'part', trackIndex: track.index },
    }));
  }
  const isInUse = (scene: number) => scene === 0 || clips.some((clip) => clip.scene === scene);
  return [
    ...tracks
      .filter((track) => track.layers[0])
      .map((track) => chainChoice(track.name, track.id, track.inserts, entry)),
    ...buses.map((bus) => chainChoice(`Bus ${bus.index + 1}`, bus.id, bus.slots, entry)),
    ...patterns
      .filter(({ scene }) => isInUse(scene))
      .map((pattern) => chainChoice(`Master of ${pattern.name}`, pattern.id, pattern.mfx, entry)),
  ];
}

async function chooseProject(app: App): Promise<boolean> {
  const projects = (await refreshProjectList(app)).filter((project) => !project.problem);
  if (projects.length === 0) throw new Refusal('There is no project to load it into', 'Make a new project first.');
  const options = projects.map(({ id, name }) => ({ label: name, icon: 'project' as const, value: id }));
  const id = await askChoice({ title: 'Which project?', options });
  if (id) await openProject(app, id);
  return id !== null;
}

/** Asks where an item goes, and first in which project if none is open. Null if the user cancels. */
export async function chooseDestination(app: App, entry: LibraryEntry): Promise<Destination | null> {
  if (!app.document.isOpen && !(await chooseProject(app))) return null;
  const { project } = app.document;
  const options = [...placesFor(project, entry), { label: 'Another project…', value: ANOTHER_PROJECT } as const];
  const question = { title: `Where should “${entry.name}” go?`, message: project.name };
  const choice = await askChoice<Destination | typeof ANOTHER_PROJECT>({ ...question, options });
  if (choice !== ANOTHER_PROJECT) return choice;
  return (await chooseProject(app)) ? chooseDestination(app, entry) : null;
}

/** A pattern brings its own sounds, unless the project has music already and the user would rather keep those. */
export async function choosePatternSounds(project: Project, to: Destination): Promise<Destination | null> {
  if (to.type !== 'pattern' || project.clips.length === 0) return to;
  return askChoice<Destination>({
    title: 'Load the pattern',
    options: [
      { label: 'With its sounds', detail: 'On tracks that are free', value: to },
      { label: 'Notes only', detail: 'Played by this project’s sounds', value: { ...to, notesOnly: true } },
    ],
  });
}
