import { PAD_ROLES } from '@/src/music/limits';

import { DRUM_STYLES, drumSampleId, ROLE_FACTS } from './drumStyles';
import type { FactoryDrumSet } from './types';

export const FACTORY_DRUM_SETS: FactoryDrumSet[] = DRUM_STYLES.map((style) => ({
  id: `drums-${style.id}`,
  name: `${style.name} Kit`,
  category: style.category,
  tags: style.tags,
  pads: PAD_ROLES.map((role) => {
    const [category, , gainDb, pan] = ROLE_FACTS[role];
    return { sample: drumSampleId(style, role), gainDb, pan, chokeGroup: category === 'Hats' ? 1 : 0 };
  }),
}));
