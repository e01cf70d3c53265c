import type { DeckIndex } from '@/src/audio/status';
import { useLaunch } from '@/src/hooks/telemetry';
import { useProject } from '@/src/hooks/useProject';
import { sceneOfPattern } from '@/src/project/lookup';
import { swatch } from '@/src/theme/swatches';

export const DECKS = [
  { letter: 'A', color: swatch(3) },
  { letter: 'B', color: swatch(1) },
] as const;

export interface DeckView {
  /** What is queued, or else what plays, or else what Play would start. */
  scene: number | null;
  state: 'empty' | 'stopped' | 'queued' | 'playing';
  /** The scene whose master effects the deck's sound goes through. */
  effectsScene: number | null;
}

export function useDeck(deck: DeckIndex): DeckView {
  const playing = useLaunch((launch) => launch.playing);
  const current = useLaunch(({ decks }) => decks[deck].scene);
  const queued = useLaunch(({ decks }) => decks[deck].queuedScene);
  const stored = useProject((project) => sceneOfPattern(project, deck === 0 ? project.deckA : project.deckB));
  if (playing && queued !== undefined) return { scene: queued, state: 'queued', effectsScene: current };
  if (playing) return { scene: current, state: current === null ? 'empty' : 'playing', effectsScene: current };
  const scene = stored ?? (deck === 0 ? current : null);
  return { scene, state: scene === null ? 'empty' : 'stopped', effectsScene: scene };
}
