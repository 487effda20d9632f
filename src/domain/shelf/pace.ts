import { ENOUGH_FOR_A_PACE } from '../bottles/estimate';
import { wearsFrom } from '../bottles/figures';
import { sprayRate, spraysIn, usualSprays } from '../bottles/sprays';
import { groupBy } from '../groupBy';
import type { Journal } from '../journal/journal';
import { bottlesOf, wearsOf } from '../journal/lookups';
import { perfumeByPerfume } from '../journal/perfumeByPerfume';
import type { Perfume } from '../records/perfume';
import { daysSpanned } from '../time/relative';
import { dayOf, shiftDay, type Day } from '../time/stamp';
import { adjustSums, toMicrolitres } from './sums';

const YEAR = 365;
const NO_USE = { microlitres: 0, counted: 0, leftOut: 0 };

export interface Pace {
  microlitresADay: number;
  /** The first wear of a journal that is not yet a year old. */
  since?: Day;
  /** Wears that came from no bottle, or from one with no size. */
  leftOut: number;
}

function usageOf(journal: Journal, { id }: Perfume, since: Day) {
  const wears = wearsOf(journal, id);
  const recent = wears.filter(({ wornAt }) => wornAt >= since);
  const byBottle = groupBy(recent, wear => wear.bottleId);
  let ml = 0;
  let counted = 0;

  for (const bottle of bottlesOf(journal, id)) {
    const own = byBottle.get(bottle.id);
    if (own && bottle.sizeMl) {
      const usual = usualSprays(wears);
      const rate = sprayRate(bottle, wearsFrom(journal, bottle), usual) ?? 0;
      ml += (spraysIn(own, usual) * rate * bottle.sizeMl) / 100;
      counted += own.length;
    }
  }
  const leftOut = recent.length - counted;
  return [{ microlitres: toMicrolitres(ml), counted, leftOut }];
}

function firstDayWorn({ wears }: Journal): Day {
  const [month = ''] = Object.keys(wears).sort();
  return dayOf(wears[month]?.[0]?.wornAt ?? '');
}

/** How fast perfume went in the year up to `today`, at each bottle's own rate. */
export function paceUpTo(today: Day): (journal: Journal) => Pace | undefined {
  const yearAgo = shiftDay(today, 1 - YEAR);
  const usageIn = perfumeByPerfume(
    (journal, perfume) => usageOf(journal, perfume, yearAgo),
    NO_USE,
    adjustSums,
  );

  return journal => {
    const { microlitres, counted, leftOut } = usageIn(journal);
    // The days before the journal began say nothing of how much is worn.
    const began = firstDayWorn(journal);
    const since = began > yearAgo ? began : undefined;
    const days = daysSpanned(since ?? yearAgo, today);
    return counted < ENOUGH_FOR_A_PACE.wears || days < ENOUGH_FOR_A_PACE.days
      ? undefined
      : { microlitresADay: microlitres / days, since, leftOut };
  };
}
