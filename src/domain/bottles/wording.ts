import { formatMoney } from '../money/formatMoney';
import { kindOf, type Bottle } from '../records/bottle';
import {
  BOTTLE_KIND_NAMES,
  BOTTLE_STATUS_NAMES,
  OWNERSHIP_NAMES,
  PARTING_NAMES,
} from '../records/names';
import { counted, formatNumber } from '../text/wording';
import { formatDay, formatMonth, monthName } from '../time/format';
import { dayOf, yearOf, type Day } from '../time/stamp';
import { hasBottomedOut, type Level } from './estimate';
import type { BottleFacts } from './facts';
import { costPerWear, daysLasted } from './figures';

const DAYS_IN_MONTH = 365.25 / 12;

/** An estimate is always worded as one: "About 14%". */
export const describeLevel = ({ pct, isEstimate }: Level): string =>
  isEstimate ? `About ${pct}%` : `${pct}%`;

export const formatMl = (ml: number): string => `${formatNumber(ml)} ml`;

export const describeKind = (bottle: Bottle): string =>
  BOTTLE_KIND_NAMES[kindOf(bottle)].toLowerCase();

/** "30 ml bottle", or "decant" when the size is unknown. */
export function describeBottle(bottle: Bottle): string {
  const kind = describeKind(bottle);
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

const describeForecast = (day: Day, today: Day): string =>
  `Runs out around ${yearOf(day) === yearOf(today) ? monthName(day) : formatMonth(day)}`;

export const FINISHED_QUESTION = 'Finished, or still some left?';

/** When an open bottle ends, as far as is known. */
export const describeEnd = ({ level, runsOutOn, today }: BottleFacts) =>
  hasBottomedOut(level)
    ? { question: FINISHED_QUESTION }
    : {
        forecast: runsOutOn && describeForecast(runsOutOn, today),
        wearsLeft: level.wearsLeft
          ? `About ${counted(level.wearsLeft, 'wear')} left`
          : undefined,
      };

/** "In use", or how it left: "Swapped". */
export function describeStanding({
  bottle,
  perfume,
  onHand,
}: BottleFacts): string {
  if (onHand || bottle.status === 'empty') {
    return BOTTLE_STATUS_NAMES[bottle.status];
  }
  return bottle.parted
    ? PARTING_NAMES[bottle.parted.how]
    : OWNERSHIP_NAMES[perfume.ownership];
}

/** "25% on 3 Apr". */
export function describeLastReading({
  bottle,
  today,
}: BottleFacts): string | undefined {
  const reading = bottle.readings?.at(-1);
  return reading && `${reading.pct}% on ${formatDay(dayOf(reading.at), today)}`;
}

/** "€0.80". */
export function formatCostPerWear({
  bottle,
  wears,
}: Pick<BottleFacts, 'bottle' | 'wears'>): string | undefined {
  const cost = costPerWear(bottle, wears);
  return cost === undefined ? undefined : formatMoney(cost, bottle.currency);
}

/** "11 months". */
export function formatLasted(bottle: Bottle): string | undefined {
  const days = daysLasted(bottle);
  return days === undefined ? undefined : describeSpan(days);
}
