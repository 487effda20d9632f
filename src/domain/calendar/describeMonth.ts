import type { CalendarMode } from './mode';
import type { MonthEntries } from './monthEntries';
import { counted, formatNumber, spoken } from '../text/wording';
import { monthName } from '../time/format';
import type { Month } from '../time/stamp';

const NOTHING = { wear: 'No wears', acquisitions: 'No new bottles' };

/** "22 wears in May", "2 acquired, 1 emptied in May". */
export function describeMonth(
  month: Month,
  mode: CalendarMode,
  { wear, acquired, emptied }: MonthEntries['counts'],
): string {
  const tally = spoken(
    wear > 0 && counted(wear, 'wear'),
    acquired > 0 && `${formatNumber(acquired)} acquired`,
    emptied > 0 && `${formatNumber(emptied)} emptied`,
  );
  return `${tally || NOTHING[mode]} in ${monthName(month)}`;
}
