import { cachedIn } from '../../src/domain/cache';
import {
  shiftDay,
  stampAt,
  type ClockTime,
  type Day,
  type Stamp,
} from '../../src/domain/time/stamp';
import { seededChance, type Chance } from './chance';

/** The dice and the calendar that one simulation runs on. */
export interface World extends Chance {
  stamp(daysAgo: number, time: ClockTime): Stamp;
}

export function createWorld(seed: number, today: Day): World {
  const noons = new Map<number, Stamp>();
  const noonOf = (daysAgo: number) =>
    stampAt(shiftDay(today, -daysAgo), '12:00');

  return {
    ...seededChance(seed),
    stamp: (daysAgo, time) =>
      cachedIn(noons, daysAgo, noonOf).replace('T12:00', `T${time}`),
  };
}
