import { shiftDay } from '../../src/domain/time/stamp';
import { aBottle, aWear } from './records';

/** Its level was set long ago, so every wear since lowers the estimate. */
export const anOpenBottle = (perfume, pct, fields) =>
  aBottle(perfume, {
    status: 'in_use',
    remainingPct: pct,
    readings: [{ at: '2020-01-01T09:00:00+01:00', pct }],
    ...fields,
  });

export const anEmpty = (perfume, emptiedOn, fields) =>
  aBottle(perfume, { status: 'empty', remainingPct: 0, emptiedOn, ...fields });

/** Three sprays a day, ending on `lastDay`. */
export const dailyWears = (bottle, count, lastDay) =>
  Array.from({ length: count }, (_, daysBefore) =>
    aWear(
      { id: bottle.perfumeId },
      `${shiftDay(lastDay, -daysBefore)}T08:00:00+02:00`,
      { bottleId: bottle.id, sprays: 3 },
    ),
  );
