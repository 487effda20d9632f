import type { z } from 'zod';
import type { Identified } from '../journal/buckets';
import type { Collection, JournalContents } from '../journal/journal';
import { bottleSchema } from '../records/bottle';
import { perfumeSchema, type Perfume } from '../records/perfume';
import type { Settings } from '../records/settings';
import { tagSchema } from '../records/tag';
import { wearSchema } from '../records/wear';
import {
  byId,
  distinctTags,
  levelFault,
  withoutStrayBottles,
} from './consistency';

// Older than any real record, so merging any backup brings the real one back.
const LONG_AGO = '1970-01-01T00:00:00+00:00';

const unnamedPerfume = (id: string, index: number): Perfume => ({
  id,
  name: `Recovered perfume ${index + 1}`,
  topNotes: [],
  middleNotes: [],
  baseNotes: [],
  scentTypes: [],
  seasons: [],
  timesOfDay: [],
  scenes: [],
  ownership: 'owned',
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
});

function validIn<Item extends Identified>(
  records: readonly unknown[],
  schema: z.ZodType<Item>,
): Item[] {
  const valid = records.flatMap(record => schema.safeParse(record).data ?? []);
  return [...byId(valid).values()];
}

/**
 * Makes a journal that imports out of whatever records were found. Bottles and
 * wears whose perfume was lost are kept, under a perfume that stands in for it.
 */
export function salvage(
  found: Record<Collection, readonly unknown[]>,
  settings: Settings,
): JournalContents {
  const perfumes = validIn(found.perfumes, perfumeSchema);
  const bottles = validIn(found.bottles, bottleSchema).filter(
    bottle => !levelFault(bottle),
  );
  const wears = withoutStrayBottles(validIn(found.wears, wearSchema), bottles);

  const lost = new Set([...bottles, ...wears].map(item => item.perfumeId));
  perfumes.forEach(perfume => lost.delete(perfume.id));

  return {
    settings,
    perfumes: perfumes.concat([...lost].map(unnamedPerfume)),
    bottles,
    wears,
    tags: distinctTags(validIn(found.tags, tagSchema)),
  };
}
