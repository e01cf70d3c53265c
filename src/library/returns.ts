import { newSlot } from '@/src/project/create';
import type { Project } from '@/src/project/schema';

const WET_ONLY = { dry: 0, wet: 1 };

/** A reverb and a delay, kept clear of the bass, so that the sends do what is expected of them. */
export function furnishBuses(project: Project): void {
  const effects = [
    newSlot('reverb', { ...WET_ONLY, lowCut: 180 }),
    newSlot('delay', { ...WET_ONLY, feedback: 0.4, lowCut: 200, highCut: 6000 }),
  ];
  project.buses.forEach((bus, index) => (bus.slots = [effects[index]!]));
}
