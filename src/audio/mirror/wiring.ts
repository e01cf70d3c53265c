import { launchQuantumTicks, tickOfBar, ticksPerBar, ticksPerBeat } from '@/src/music/time';
import { keyPitches } from '@/src/music/tuning';
import { memoized } from '@/src/project/lookup';
import type { Project, Tuning } from '@/src/project/schema';
import { eqOwnerId, KILL_EQ_OWNERS, MIX_OWNER } from '@/src/project/targets';

import type { Command } from '../commands';
import type { NodeMirror } from './nodes';

const pitchesOf = memoized((tuning: Tuning) => keyPitches(tuning.cents));

/** The commands that wire nodes into the mixer and set the timing. Each always stands at the same place in the list. */
export function wiringCommands(project: Project, nodes: NodeMirror): Command[] {
  const { tempo, swing, timeSig, songLoop } = project;
  const handleOf = (id: string) => nodes.get(id)?.handle ?? 0;
  const handlesOf = (devices: { id: string }[]) => devices.map(({ id }) => handleOf(id));
  return [
    {
      op: 'setTiming',
      tempo,
      swing,
      beatTicks: ticksPerBeat(timeSig),
      barTicks: ticksPerBar(timeSig),
      quantumTicks: launchQuantumTicks(project.launchQuantize, timeSig),
    },
    {
      op: 'setSongLoop',
      startTick: tickOfBar(songLoop.startBar, timeSig),
      endTick: songLoop.enabled ? tickOfBar(songLoop.startBar + songLoop.lengthBars, timeSig) : 0,
    },
    { op: 'setMaster', controls: handleOf(MIX_OWNER), killEqs: KILL_EQ_OWNERS.map(handleOf) },
    ...project.tracks.flatMap((track): Command[] => {
      const tuning = project.tunings.find(({ id }) => id === track.tuningId);
      return [
        {
          op: 'setStrip',
          track: track.index,
          controls: handleOf(track.id),
          noteEffects: handlesOf(track.noteEffects),
          layers: handlesOf(track.layers),
          effects: [...handlesOf(track.inserts), handleOf(eqOwnerId(track.id))],
        },
        { op: 'setTuning', track: track.index, pitches: tuning ? pitchesOf(tuning) : [] },
      ];
    }),
    ...project.buses.map((bus): Command => ({
      op: 'setBus',
      bus: bus.index,
      controls: handleOf(bus.id),
      effects: handlesOf(bus.slots),
    })),
    ...project.patterns.map(({ scene, mfx }): Command => ({ op: 'setPattern', scene, effects: handlesOf(mfx) })),
  ];
}
