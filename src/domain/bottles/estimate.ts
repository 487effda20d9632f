import type { Journal } from '../journal/journal';
import { wearsOf } from '../journal/lookups';
import type { Bottle } from '../records/bottle';
import { daysSpanned } from '../time/relative';
import { dayOf, shiftDay, type Day } from '../time/stamp';
import { wearsFrom } from './figures';
import { perBottle } from './perBottle';
import { sprayRate, spraysIn, usualSprays, wornBetween } from './sprays';

const LOW_LEVEL = 20;
const RECENT_DAYS = 90;
const LONGEST_FORECAST_DAYS = 100 * 365;

export const ENOUGH_FOR_A_PACE = { days: 14, wears: 5 };

export interface Level {
  /** The estimate if there is one, otherwise what the user last set. */
  pct: number;
  isEstimate: boolean;
  /** Wears since the last reading. */
  wearsSince: number;
  spraysLeft?: number;
  wearsLeft?: number;
}

export const levelOf = perBottle((bottle, wears, perfumeWears): Level => {
  const asSet = { pct: bottle.remainingPct, isEstimate: false, wearsSince: 0 };
  const reading = bottle.readings?.at(-1);
  if (!reading || bottle.status !== 'in_use') {
    return asSet;
  }
  const since = wornBetween(wears, reading.at);
  const usual = usualSprays(perfumeWears);
  const rate = sprayRate(bottle, wears, usual);
  if (!rate) {
    return { ...asSet, wearsSince: since.length };
  }
  const left = Math.max(0, reading.pct - rate * spraysIn(since, usual));
  return {
    pct: Math.max(1, Math.round(left)),
    isEstimate: since.length > 0,
    wearsSince: since.length,
    spraysLeft: left / rate,
    wearsLeft: Math.max(1, Math.round(left / rate / usual)),
  };
});

export const isLow = ({ pct }: Level): boolean => pct > 0 && pct <= LOW_LEVEL;

/** The estimate can go no lower, so only the user knows what is left. */
export const hasBottomedOut = ({ pct, isEstimate }: Level): boolean =>
  isEstimate && pct === 1;

/** When it runs out at its recent pace. Only the month is worth showing. */
export function runsOutOn(
  journal: Journal,
  bottle: Bottle,
  today: Day,
): Day | undefined {
  const { spraysLeft } = levelOf(journal, bottle);
  const start = shiftDay(today, 1 - RECENT_DAYS);
  const wears = wearsFrom(journal, bottle);
  const recent = wears.filter(({ wornAt }) => dayOf(wornAt) >= start);
  if (!spraysLeft || !wears[0] || recent.length < ENOUGH_FOR_A_PACE.wears) {
    return undefined;
  }
  // The days before it was in use say nothing of how fast it goes.
  const daysInUse = Math.max(
    daysSpanned(bottle.openedOn ?? today, today),
    daysSpanned(dayOf(wears[0].wornAt), today),
    ENOUGH_FOR_A_PACE.days,
  );
  const usual = usualSprays(wearsOf(journal, bottle.perfumeId));
  const spraysADay = spraysIn(recent, usual) / Math.min(daysInUse, RECENT_DAYS);
  const days = Math.round(spraysLeft / spraysADay);
  return days > LONGEST_FORECAST_DAYS ? undefined : shiftDay(today, days);
}
