import type { Buckets } from '../journal/buckets';
import type { Wear } from '../records/wear';
import { addTo } from '../stats/counts';
import { topLabels } from '../stats/topLabels';
import { dayOf, monthOf, type Day } from '../time/stamp';

const REMEMBERED = 120;

/** Newest first. Habits are read from these alone, so a long journal costs no more. */
export function wearsUpTo(wears: Buckets<Wear>, day: Day): Wear[] {
  const months = Object.keys(wears).filter(month => month <= monthOf(day));
  const found: Wear[] = [];
  for (const month of months.sort().reverse()) {
    const earlier = wears[month]?.filter(wear => dayOf(wear.wornAt) <= day);
    found.push(...(earlier ?? []).slice(found.length - REMEMBERED).reverse());
    if (found.length === REMEMBERED) {
      break;
    }
  }
  return found;
}

/** The scenes logged lately, commonest first. */
export function usualScenes(wears: Buckets<Wear>, day: Day): string[] {
  const counts = new Map<string, number>();
  wearsUpTo(wears, day).forEach(
    ({ scene }) => scene && addTo(counts, scene, 1),
  );
  return topLabels(counts).map(({ label }) => label);
}
