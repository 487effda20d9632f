import { kindOf, type Bottle } from '../records/bottle';
import { BOTTLE_KIND_NAMES } from '../records/names';
import { counted, formatNumber } from '../text/wording';
import { formatMonth, monthName } from '../time/format';
import { yearOf, type Day } from '../time/stamp';
import type { Level } from './estimate';

const DAYS_IN_MONTH = 365.25 / 12;

/** An estimate is always worded as one: "About 14%". */
export const describeLevel = ({ pct, isEstimate }: Level): string =>
  isEstimate ? `About ${pct}%` : `${pct}%`;

export const formatMl = (ml: number): string => `${formatNumber(ml)} ml`;

/** "30 ml bottle", or "decant" when the size is unknown. */
export function describeBottle(bottle: Bottle): string {
  const kind = BOTTLE_KIND_NAMES[kindOf(bottle)].toLowerCase();
  return bottle.sizeMl ? `${formatMl(bottle.sizeMl)} ${kind}` : kind;
}

/** "9 days", "6 weeks", "14 months", "2.5 years". */
export function describeSpan(days: number): string {
  const months = Math.round(days / DAYS_IN_MONTH);
  if (days < 14) {
    return counted(Math.max(1, Math.round(days)), 'day');
  }
  if (days < 60) {
    return counted(Math.round(days / 7), 'week');
  }
  return months < 24
    ? counted(months, 'month')
    : counted(Math.round(months / 6) / 2, 'year');
}

export const describeForecast = (day: Day, today: Day): string =>
  `Runs out around ${yearOf(day) === yearOf(today) ? monthName(day) : formatMonth(day)}`;
