import { monthName } from './format';
import { yearOf, type Day } from './stamp';

const DAY_MS = 86_400_000;

/** Plain dates both parse as UTC midnight, so no clock change comes between them. */
export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Both days included. */
export const daysSpanned = (from: Day, to: Day): number =>
  daysBetween(from, to) + 1;

export const nameOfRecentDay = (day: Day, today: Day): string | undefined =>
  ['Today', 'Yesterday'][daysBetween(day, today)];

/** "Yesterday", "2 weeks ago", "In March". */
export function howLongAgo(day: Day, today: Day): string {
  const days = daysBetween(day, today);
  if (days < 2) {
    return nameOfRecentDay(day, today) ?? 'Today';
  }
  if (days < 7) {
    return `${days} days ago`;
  }
  if (days < 35) {
    return days < 14 ? 'Last week' : `${Math.floor(days / 7)} weeks ago`;
  }
  return `In ${days < 330 ? monthName(day) : yearOf(day)}`;
}
