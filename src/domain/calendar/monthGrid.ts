import {
  addMonths,
  getDay,
  getDaysInMonth,
  type Day as Weekday,
} from 'date-fns';
import { monthOf, toDate, toDay, type Day, type Month } from '../time/stamp';

const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

const WEEK = WEEKDAY_NAMES.length;

export const weekdayName = (day: Day): string =>
  WEEKDAY_NAMES[getDay(toDate(day))] ?? '';

/** The headings of a month's columns. */
export const weekdayNames = (firstWeekday: Weekday): string[] => [
  ...WEEKDAY_NAMES.slice(firstWeekday),
  ...WEEKDAY_NAMES.slice(0, firstWeekday),
];

const firstOf = (month: Month): Date => toDate(`${month}-01`);

export const shiftMonth = (month: Month, months: number): Month =>
  monthOf(toDay(addMonths(firstOf(month), months)));

/**
 * Weeks of seven cells, blank outside the month. The days are counted out, not
 * stepped through, so no clock change can repeat or skip one.
 */
export function monthGrid(
  month: Month,
  firstWeekday: Weekday,
): (Day | undefined)[][] {
  const first = firstOf(month);
  const length = getDaysInMonth(first);
  const blanks = (getDay(first) - firstWeekday + WEEK) % WEEK;

  return Array.from({ length: Math.ceil((blanks + length) / WEEK) }, (_, row) =>
    WEEKDAY_NAMES.map((_name, column) => {
      const date = row * WEEK + column + 1 - blanks;
      return date >= 1 && date <= length
        ? `${month}-${String(date).padStart(2, '0')}`
        : undefined;
    }),
  );
}
