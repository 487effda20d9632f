import type { TimeOfDay } from '../records/perfume';
import {
  clockTimeOf,
  dayOf,
  stampAt,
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
