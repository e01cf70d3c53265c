import { newSlot } from '@/src/project/create';
import type { Project } from '@/src/project/schema';

const RETURN_EFFECTS = ['reverb', 'delay'];

/** A reverb and a delay, wet only, so that the sends do what is expected of them. */
export function furnishBuses(project: Project): void {
  project.buses.forEach((bus, index) => (bus.slots = [newSlot(RETURN_EFFECTS[index]!, { mix: 1 })]));
}
