import { yearOf, type ClockTime, type Day, type Month } from './stamp';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
] as const;

/** "September". */
export const monthName = (when: Month | Day): string =>
  MONTH_NAMES[Number(when.slice(5, 7)) - 1] ?? '';

/** "Sep". */
export const shortMonthName = (when: Month | Day): string =>
  monthName(when).slice(0, 3);

export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));

/** "September 2026". */
export const formatMonth = (when: Month | Day): string =>
  `${monthName(when)} ${yearOf(when)}`;

/** "2 September 2026". */
export const formatLongDay = (day: Day): string =>
  `${dayOfMonth(day)} ${formatMonth(day)}`;

/** "2 Sep 2026", or "2 Sep" when `today` is in the same year. */
export function formatDay(day: Day, today?: Day): string {
  const date = `${dayOfMonth(day)} ${shortMonthName(day)}`;
  return today && yearOf(today) === yearOf(day)
    ? date
    : `${date} ${yearOf(day)}`;
}

/** "21:15" or "9:15 PM". */
export function formatClockTime(
  time: ClockTime,
  uses24HourClock: boolean,
): string {
  const hour = Number(time.slice(0, 2));
  return uses24HourClock
    ? time
    : `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
