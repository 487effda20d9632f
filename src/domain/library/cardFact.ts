import type { Journal } from '../journal/journal';
import { bottlesOf, wearsOf } from '../journal/lookups';
import { counted } from '../text/wording';
import { formatDay } from '../time/format';
import { howLongAgo } from '../time/relative';
import { dayOf, type Day } from '../time/stamp';
import type { LibrarySort } from './sorting';

/** What a card says beside its rating: when it was last worn, or what it is sorted by. */
export function cardFact(
  journal: Journal,
  perfumeId: string,
  sort: LibrarySort,
  today: Day,
): string {
  if (sort === 'acquired') {
    const day = bottlesOf(journal, perfumeId).at(-1)?.acquiredOn;
    return day ? formatDay(day) : 'No acquired date';
  }
  const wears = wearsOf(journal, perfumeId);
  const last = wears.at(-1);
  if (!last) {
    return 'Never worn';
  }
  return sort === 'wearCount'
    ? counted(wears.length, 'wear')
    : howLongAgo(dayOf(last.wornAt), today);
}
