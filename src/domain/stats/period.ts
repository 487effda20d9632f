import type { Buckets } from '../journal/buckets';
import type { Names } from '../records/names';
import type { Wear } from '../records/wear';
import { dayOf, monthOf, shiftDay, type Day } from '../time/stamp';

export type Period = 'month' | 'quarter' | 'year' | 'all';

export const PERIOD_NAMES: Names<Period> = {
  month: '30 days',
  quarter: '90 days',
  year: '1 year',
  all: 'All',
};

/** Ends a sentence such as "311 wears in the last year". */
export const PERIOD_PHRASES: Names<Period> = {
  month: 'in the last 30 days',
  quarter: 'in the last 90 days',
  year: 'in the last year',
  all: 'in all',
};

const DAYS = { month: 30, quarter: 90, year: 365 };

/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

export const rangeOf = (period: Period, today: Day): DayRange | undefined =>
  period === 'all'
    ? undefined
    : { first: shiftDay(today, 1 - DAYS[period]), last: today };

/** Only the two months at its ends are looked into. */
export function wearsWithin(
  wears: Buckets<Wear>,
  { first, last }: DayRange,
): Buckets<Wear> {
  const [firstMonth, lastMonth] = [monthOf(first), monthOf(last)];
  const within: Record<string, readonly Wear[]> = {};

  Object.entries(wears).forEach(([month, bucket]) => {
    if (month > firstMonth && month < lastMonth) {
      within[month] = bucket;
    } else if (month === firstMonth || month === lastMonth) {
      within[month] = bucket.filter(
        ({ wornAt }) => wornAt >= first && dayOf(wornAt) <= last,
      );
    }
  });
  return within;
}
