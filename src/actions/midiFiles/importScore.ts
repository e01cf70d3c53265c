import { barsOfScore, type DecodedScore, type Score, type ScorePart } from '@/src/formats/score';
import { furnishBuses } from '@/src/library/returns';
import { LIMITS } from '@/src/music/limits';
import { ticksOfBars } from '@/src/music/time';
import { bareProject, newClip } from '@/src/project/create';
import { applyRecipe } from '@/src/project/document';
import { newId } from '@/src/project/ids';
import { trackAt } from '@/src/project/lookup';
import { asName, type Project } from '@/src/project/schema';

import type { App } from '../app';
import { defaultSoundFor, type SoundRole } from '../library/starter';
import { addProject } from '../projects';

const SCENE_BARS = [8, 16, 32];
const PROGRAMS_PER_FAMILY = 8;
/** General MIDI's sixteen families, from pianos to sound effects. */
// prettier-ignore
const FAMILY_ROLES: SoundRole[] = [
  'Keys', 'Bell', 'Keys', 'Pluck', 'Bass', 'Keys', 'Pad', 'Keys',
  'Keys', 'Keys', 'Lead', 'Pad', 'Texture', 'Pluck', 'Bell', 'Texture',
];
const HIGHEST_BASS_NOTE = 55;

/** Bass and lead sounds may play one note at a time, which would lose the notes of chords. */
function roleOf({ isDrums, program, notes }: ScorePart): SoundRole {
  if (isDrums) return 'Drums';
  const byRange = notes.every(({ pitch }) => pitch <= HIGHEST_BASS_NOTE) ? 'Bass' : 'Keys';
  const role = (program !== undefined && FAMILY_ROLES[Math.floor(program / PROGRAMS_PER_FAMILY)]) || byRange;
  const hasChords = new Set(notes.map(({ startTick }) => startTick)).size < notes.length;
  return hasChords && (role === 'Bass' || role === 'Lead') ? 'Keys' : role;
}

/** Scenes of equal length, in order on the timeline. A note stays whole in the scene where it starts. */
function laidOut(score: Score): Project {
  const { tempo, timeSig, swing } = score;
  const project = { ...bareProject(asName(score.name, 'Imported')), tempo, timeSig, swing };
  const bars = barsOfScore(score, timeSig);
  const sceneBars = SCENE_BARS.find((each) => each * LIMITS.scenes >= bars) ?? LIMITS.clipBars;
  const sceneTicks = ticksOfBars(sceneBars, timeSig);
  score.parts.forEach((part, index) => {
    const track = trackAt(project, index);
    track.name = asName(part.name, roleOf(part));
    for (let scene = 0; scene * sceneBars < bars; scene++) {
      const notes = part.notes
        .filter(({ startTick }) => Math.floor(startTick / sceneTicks) === scene)
        .map((note) => ({ ...note, startTick: note.startTick % sceneTicks }));
      if (notes.length === 0) continue;
      const lengthBars = Math.min(sceneBars, bars - scene * sceneBars);
      const clip = newClip(track, scene, { lengthBars, notes });
      project.clips.push(clip);
      const startBar = scene * sceneBars + 1;
      project.arrangement.push({
        id: newId(),
        trackId: track.id,
        clipId: clip.id,
        startBar,
        lengthBars,
        offsetTick: 0,
      });
    }
  });
  return project;
}

/** Stores a score as a new project with factory sounds. */
export async function importScore(app: App, score: DecodedScore) {
  const sounds = await Promise.all(score.parts.map((part, index) => defaultSoundFor(app, index, roleOf(part))));
  const project = applyRecipe(laidOut(score), (draft) => {
    for (const giveSound of sounds) giveSound(draft);
    furnishBuses(draft);
  });
  const { id, name } = await addProject(app, project);
  return { kind: 'project' as const, id, name, isNew: true, notice: score.notices.join(' ') || undefined };
}
