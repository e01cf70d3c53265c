import { router } from 'expo-router';
import { z } from 'zod';

import type { Destination } from '@/src/library/placing';

const destinationSchema: z.ZodType<Destination> = z.union([
  z.object({ type: z.enum(['part', 'newLayer']), trackIndex: z.coerce.number().int() }),
  z.object({ type: z.enum(['layer', 'sample']), layerId: z.string() }),
  z.object({ type: z.literal('pad'), layerId: z.string(), pad: z.coerce.number().int() }),
  z.object({ type: z.literal('slot'), slotId: z.string() }),
  z.object({ type: z.enum(['chain', 'newSlot']), ownerId: z.string() }),
  z.object({ type: z.literal('pattern'), scene: z.coerce.number().int() }),
]);

/** With a destination, the Browser shows only what fits there, and closes once something has been loaded. */
export function openBrowser(to?: Destination): void {
  router.navigate({ pathname: '/browser', params: to as Record<string, string | number> | undefined });
}

export function destinationOfQuery(query: unknown): Destination | undefined {
  return destinationSchema.safeParse(query).data;
}
