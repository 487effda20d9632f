import type { TimeOfDay } from '../records/perfume';
import {
  clockTimeOf,
  compareStamps,
  dayOf,
  stampAt,
  toStamp,
  type ClockTime,
  type Day,
  type Stamp,
} from '../time/stamp';

const STARTS: [ClockTime, TimeOfDay][] = [
  ['21:00', 'night'],
  ['17:00', 'evening'],
  ['11:00', 'day'],
  ['05:00', 'morning'],
];

export const suggestedTimeOfDay = (time: ClockTime): TimeOfDay =>
  STARTS.find(([start]) => start <= time)?.[1] ?? 'night';

const offsetOf = (stamp: Stamp): string => stamp.replace(/^.*T[\d:.]+/, '');

/** An entry written in another zone keeps its offset while it keeps its day. */
export function movedTo(wornAt: Stamp, day: Day, time: ClockTime): Stamp {
  const offset = offsetOf(wornAt);
  const staysAbroad =
    day === dayOf(wornAt) &&
    offset !== offsetOf(stampAt(day, clockTimeOf(wornAt)));
  return staysAbroad ? `${day}T${time}:00${offset}` : stampAt(day, time);
}

/** Autumn repeats an hour. A time in it means the later one, once that has come. */
export function lastStampAt(day: Day, time: ClockTime, now: Stamp): Stamp {
  const onPresentClock = `${day}T${time}:00${offsetOf(now)}`;
  const hasBeenShown =
    compareStamps(onPresentClock, now) <= 0 &&
    toStamp(new Date(onPresentClock)) === onPresentClock;
  return hasBeenShown ? onPresentClock : stampAt(day, time);
}
