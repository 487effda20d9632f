import type { Bottle, BottleStatus, Reading } from '../records/bottle';
import { revise } from '../records/revise';
import {
  compareStamps,
  dayOf,
  stampAt,
  type Day,
  type Stamp,
} from '../time/stamp';

// Everything that changes a bottle's level, and with it its status and dates.

const readingsOf = (bottle: Bottle): Reading[] => bottle.readings ?? [];

/** The readings of an empty bottle as they were before it was emptied. */
function readingsWhileInUse(bottle: Bottle): Reading[] {
  const readings = readingsOf(bottle);
  const last = readings.map(({ pct }) => pct > 0).lastIndexOf(true);
  return readings.slice(0, last + 1);
}

/** Readings stay in order, whatever the clock or a backdated wear says. */
function followedBy(readings: Reading[], { at, pct }: Reading): Reading[] {
  const latest = readings.at(-1)?.at ?? at;
  return [
    ...readings,
    { at: compareStamps(at, latest) < 0 ? latest : at, pct },
  ];
}

// A flight west can put today before a date that is already written.
const notBeforeItsDates = (
  { acquiredOn = '', openedOn = '' }: Bottle,
  day: Day,
) => [acquiredOn, openedOn, day].sort().at(-1);

/** 0% and empty imply each other, and only a full bottle can stay sealed. */
export function statusAt(pct: number, before: BottleStatus): BottleStatus {
  if (pct === 0) {
    return 'empty';
  }
  return pct === 100 && before === 'unopened' ? before : 'in_use';
}

/** The one rule: the level is the last reading, and the status follows it. */
function withReadings(bottle: Bottle, readings: Reading[], at: Stamp): Bottle {
  const remainingPct = readings.at(-1)?.pct ?? bottle.remainingPct;
  const status = statusAt(remainingPct, bottle.status);
  const emptiedOn = status === 'empty' ? bottle.emptiedOn : undefined;
  return revise(bottle, { readings, remainingPct, status, emptiedOn }, at);
}

/** `seenAt` is earlier than `at` for the last drop of a backdated wear. */
export function withLevel(
  bottle: Bottle,
  pct: number,
  at: Stamp,
  seenAt = at,
): Bottle {
  // A bottle that left unfinished is never counted as emptied.
  if (pct === 0 && (bottle.parted || bottle.status === 'empty')) {
    return bottle;
  }
  return withReadings(
    { ...bottle, emptiedOn: notBeforeItsDates(bottle, dayOf(seenAt)) },
    followedBy(readingsWhileInUse(bottle), { at: seenAt, pct }),
    at,
  );
}

/** A sole reading stays. */
export function withoutReading(
  bottle: Bottle,
  index: number,
  at: Stamp,
): Bottle {
  const rest = readingsOf(bottle).filter((_, position) => position !== index);
  return rest.length > 0 ? withReadings(bottle, rest, at) : bottle;
}

/** Unknown for a bottle that was already empty when it was added. */
export const levelBeforeEmpty = (bottle: Bottle): number | undefined =>
  readingsWhileInUse(bottle).at(-1)?.pct;

export const reopened = (bottle: Bottle, at: Stamp): Bottle =>
  levelBeforeEmpty(bottle)
    ? withReadings(bottle, readingsWhileInUse(bottle), at)
    : bottle;

/** Breaks the seal on `day`, or moves a later opening back to it. */
export function openedBy(bottle: Bottle, day: Day, at: Stamp): Bottle {
  if (bottle.status === 'unopened') {
    const openedOn = notBeforeItsDates(bottle, day);
    return revise(bottle, { status: 'in_use', openedOn }, at);
  }
  return bottle.openedOn && day < bottle.openedOn
    ? revise(bottle, { openedOn: day }, at)
    : bottle;
}

export const firstReading = (
  pct: number,
  acquiredOn: Day | undefined,
  at: Stamp,
): Reading => ({
  at: pct === 100 && acquiredOn ? stampAt(acquiredOn, '00:00') : at,
  pct,
});

/** The readings that stand for arriving and running out follow corrected dates. */
export function withReadingsRedated(
  bottle: Bottle,
  before: Bottle,
  at: Stamp,
): Bottle {
  const { acquiredOn, emptiedOn, readings } = bottle;
  const redate = (reading: Reading): Reading => {
    const isArrival =
      reading === readings?.[0] &&
      reading.pct === 100 &&
      reading.at.startsWith(`${before.acquiredOn}T00:00:00`);
    if (isArrival && acquiredOn && acquiredOn !== before.acquiredOn) {
      const arrival = firstReading(100, acquiredOn, at);
      const next = readings[1] ?? arrival;
      return compareStamps(arrival.at, next.at) > 0 ? reading : arrival;
    }
    const isEnd = reading === readings?.at(-1) && reading.pct === 0;
    if (isEnd && emptiedOn && emptiedOn !== before.emptiedOn) {
      const end = emptiedOn < dayOf(at) ? stampAt(emptiedOn, '23:59') : at;
      return { at: end, pct: 0 };
    }
    return reading;
  };
  return revise(
    bottle,
    { readings: readings?.map(redate).reduce(followedBy, []) },
    at,
  );
}
