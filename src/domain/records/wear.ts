import { z } from 'zod';
import { id, label, LIMITS, prose, stamp } from './fields';
import { TIMES_OF_DAY } from './perfume';

const SPRAYS_RULE = `Enter 1 to ${LIMITS.sprays} sprays, or leave it blank.`;

export const wearSchema = z.object({
  id,
  perfumeId: id,
  bottleId: id.optional(),
  wornAt: stamp,
  timeOfDay: z.enum(TIMES_OF_DAY),
  scene: label.optional(),
  sprays: z
    .int(SPRAYS_RULE)
    .min(1, SPRAYS_RULE)
    .max(LIMITS.sprays, SPRAYS_RULE)
    .optional(),
  note: prose.optional(),
  updatedAt: stamp.optional(),
});

export type Wear = z.infer<typeof wearSchema>;
