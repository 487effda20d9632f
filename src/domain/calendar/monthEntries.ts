import { oncePer } from '../cache';
import { groupBy } from '../groupBy';
import type { Buckets } from '../journal/buckets';
import { perfumesById } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import type { Perfume } from '../records/perfume';
import type { Wear } from '../records/wear';
import { compareText } from '../text/fold';
import { dayOf, monthOf, type Day, type Month } from '../time/stamp';

interface Entry {
  /** Unique within a month. */
  key: string;
  day: Day;
  perfume: Perfume;
}

export interface WearEntry extends Entry {
  kind: 'wear';
  wear: Wear;
}

export interface BottleEntry extends Entry {
  kind: 'acquired' | 'emptied';
  bottle: Bottle;
}

export type CalendarEntry = WearEntry | BottleEntry;

export interface MonthEntries {
  /** Holds only the days that have entries. */
  byDay: ReadonlyMap<Day, readonly CalendarEntry[]>;
  counts: Record<CalendarEntry['kind'], number>;
}

function arranged(entries: readonly CalendarEntry[]): MonthEntries {
  const counts = { wear: 0, acquired: 0, emptied: 0 };
  entries.forEach(({ kind }) => counts[kind]++);
  return { byDay: groupBy(entries, entry => entry.day), counts };
}

/** A month's wears, each day's in the order they were worn. */
export function wearEntries(
  perfumes: Buckets<Perfume>,
  wears: readonly Wear[] = [],
): MonthEntries {
  const byId = perfumesById(perfumes);
  const entries: WearEntry[] = [];
  wears.forEach(wear => {
    const perfume = byId.get(wear.perfumeId);
    if (perfume) {
      const day = dayOf(wear.wornAt);
      entries.push({ kind: 'wear', key: wear.id, day, perfume, wear });
    }
  });
  return arranged(entries);
}

type Mark = Omit<BottleEntry, 'perfume'>;

const markOn = (day: Day | undefined, kind: Mark['kind'], bottle: Bottle) =>
  day ? [{ kind, key: `${kind}:${bottle.id}`, day, bottle }] : [];

const marksByMonth = oncePer((bottles: readonly Bottle[]) =>
  groupBy<Mark, Month>(
    bottles.flatMap(bottle => [
      ...markOn(bottle.acquiredOn, 'acquired', bottle),
      ...markOn(bottle.emptiedOn, 'emptied', bottle),
    ]),
    mark => monthOf(mark.day),
  ),
);

/** The bottles acquired and emptied in a month, each day's arrivals first. */
export function bottleEntries(
  perfumes: Buckets<Perfume>,
  bottles: Buckets<Bottle>,
  month: Month,
): MonthEntries {
  const byId = perfumesById(perfumes);
  return arranged(
    Object.values(bottles)
      .flatMap(bucket => marksByMonth(bucket).get(month) ?? [])
      .sort((a, b) => compareText(a.key, b.key))
      .flatMap(mark => {
        const perfume = byId.get(mark.bottle.perfumeId);
        return perfume ? { ...mark, perfume } : [];
      }),
  );
}
