import { PAD_ROLES } from '@/src/music/limits';

import { DRUM_STYLES, drumSampleId, drumSeconds, ROLE_FACTS } from './drumStyles';
import type { FactorySample } from './types';

export const FACTORY_SAMPLES: FactorySample[] = DRUM_STYLES.flatMap((style) =>
  PAD_ROLES.map((role) => ({
    id: drumSampleId(style, role),
    name: `${style.name} ${role.toLowerCase()}`,
    tags: style.tags,
    category: ROLE_FACTS[role][0],
    durationSec: drumSeconds(style, role),
  })),
);
