import { z } from 'zod';
import { id, labels, LIMITS, line, prose, stamp } from './fields';

export const CONCENTRATIONS = ['parfum', 'edp', 'edt', 'edc', 'other'] as const;
export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export const TIMES_OF_DAY = ['morning', 'day', 'evening', 'night'] as const;
export const OWNERSHIPS = [
  'owned',
  'wishlist',
  'sampled',
  'sold',
  'gifted_away',
] as const;
export const NOTE_LAYERS = ['topNotes', 'middleNotes', 'baseNotes'] as const;

const RATING_RULE = 'Rate from 0.5 to 5, in half steps.';

export const perfumeSchema = z.object({
  id,
  name: line(LIMITS.name).min(1, 'Name is required.'),
  brand: line(LIMITS.line).optional(),
  perfumer: line(LIMITS.line).optional(),
  concentration: z.enum(CONCENTRATIONS).optional(),
  topNotes: labels,
  middleNotes: labels,
  baseNotes: labels,
  scentTypes: labels,
  seasons: z.array(z.enum(SEASONS)),
  timesOfDay: z.array(z.enum(TIMES_OF_DAY)),
  scenes: labels,
  rating: z
    .number()
    .min(0.5, RATING_RULE)
    .max(5, RATING_RULE)
    .multipleOf(0.5, RATING_RULE)
    .optional(),
  ownership: z.enum(OWNERSHIPS),
  memory: prose.optional(),
  createdAt: stamp,
  updatedAt: stamp,
});

export type Perfume = z.infer<typeof perfumeSchema>;
export type Concentration = (typeof CONCENTRATIONS)[number];
export type Season = (typeof SEASONS)[number];
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
export type Ownership = (typeof OWNERSHIPS)[number];
export type NoteLayer = (typeof NOTE_LAYERS)[number];
