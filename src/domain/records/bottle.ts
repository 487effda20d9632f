import { z } from 'zod';
import { formatNumber } from '../text/wording';
import { currency, day, id, LIMITS, line, prose, stamp } from './fields';

export const BOTTLE_STATUSES = ['unopened', 'in_use', 'empty'] as const;
export const BOTTLE_KINDS = ['bottle', 'decant', 'sample'] as const;
export const BUY_AGAIN_ANSWERS = ['yes', 'maybe', 'no'] as const;
export const PARTINGS = ['sold', 'swapped', 'gifted', 'lost'] as const;

const LEVEL_RULE = 'Enter a whole number from 0 to 100.';

const level = z.int(LEVEL_RULE).min(0, LEVEL_RULE).max(100, LEVEL_RULE);

const readingSchema = z.object({ at: stamp, pct: level });

export const bottleSchema = z.object({
  id,
  perfumeId: id,
  kind: z.enum(BOTTLE_KINDS).optional(),
  sizeMl: z
    .number()
    .positive('Enter a size above 0 ml.')
    .max(LIMITS.sizeMl, `Enter ${formatNumber(LIMITS.sizeMl)} ml or less.`)
    .optional(),
  remainingPct: level,
  status: z.enum(BOTTLE_STATUSES),
  acquiredOn: day.optional(),
  price: z
    .number()
    .min(0, 'A price cannot be negative.')
    .max(LIMITS.price, `Enter ${formatNumber(LIMITS.price)} or less.`)
    .optional(),
  currency,
  source: line(LIMITS.line).optional(),
  openedOn: day.optional(),
  emptiedOn: day.optional(),
  readings: z.array(readingSchema).optional(),
  buyAgain: z.enum(BUY_AGAIN_ANSWERS).optional(),
  finalNote: prose.optional(),
  parted: z.object({ how: z.enum(PARTINGS), on: day.optional() }).optional(),
  updatedAt: stamp.optional(),
});

export type Bottle = z.infer<typeof bottleSchema>;
export type Reading = z.infer<typeof readingSchema>;
export type BottleStatus = (typeof BOTTLE_STATUSES)[number];
export type BottleKind = (typeof BOTTLE_KINDS)[number];
export type BuyAgain = (typeof BUY_AGAIN_ANSWERS)[number];
export type Parting = (typeof PARTINGS)[number];

export const kindOf = (bottle: Bottle): BottleKind => bottle.kind ?? 'bottle';
