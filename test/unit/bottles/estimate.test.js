import {
  hasBottomedOut,
  levelOf,
  runsOutOn,
} from '../../../src/domain/bottles/estimate';
import {
  costPerWear,
  daysLasted,
  pricePerMl,
} from '../../../src/domain/bottles/figures';
import { stockOf } from '../../../src/domain/bottles/stock';
import { editJournal } from '../../../src/domain/journal/journal';
import { shiftDay } from '../../../src/domain/time/stamp';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const fig = aPerfume();
const set = pct => ({ pct });
const worn = (times, sprays) => Array(times).fill({ sprays });

/** A bottle that has one reading or wear a day, from 1 January 2026. */
function lived(sizeMl, ...story) {
  const events = story.flat().map((event, index) => ({
    ...event,
    at: `${shiftDay('2026-01-01', index)}T09:00:00+01:00`,
  }));
  const readings = events.filter(event => 'pct' in event);
  const bottle = aBottle(fig, {
    sizeMl,
    status: 'in_use',
    remainingPct: readings.at(-1)?.pct ?? 40,
    readings,
  });
  const wears = events
    .filter(event => 'sprays' in event)
    .map(({ at, sprays }) => aWear(fig, at, { sprays, bottleId: bottle.id }));
  const journal = aJournal({ perfumes: [fig], bottles: [bottle], wears });
  return { journal, bottle, wears, level: levelOf(journal, bottle) };
}

test.each([
  ['assumes 12 sprays a ml', 62, [50, set(70), worn(16, 3)]],
  [
    'learns with no size',
    60,
    [undefined, set(100), worn(5, 2), set(90), worn(3, 10)],
  ],
  [
    'learns nothing from 9 points',
    86,
    [50, set(100), worn(5, 3), set(91), worn(10, 3)],
  ],
  [
    'learns nothing from 4 wears',
    45,
    [50, set(100), worn(4, 3), set(50), worn(10, 3)],
  ],
  [
    'keeps to 5 sprays a ml or more',
    38,
    [50, set(100), worn(5, 3), set(50), worn(10, 3)],
  ],
  [
    'keeps to 25 sprays a ml or fewer',
    78,
    [10, set(100), worn(50, 3), set(90), worn(10, 3)],
  ],
  [
    'starts again at a rise',
    75,
    [50, set(100), worn(9, 3), set(20), set(80), worn(10, 3)],
  ],
  ['counts no sprays as 3', 70, [10, set(100), worn(12)]],
  [
    'counts no sprays as the median',
    50,
    [10, set(100), worn(1, 1), worn(1, 4), worn(1, 6), worn(1, 29), worn(4)],
  ],
  ['never goes under 1', 1, [2, set(100), worn(40, 3)]],
])('the estimate %s', (_, pct, story) => {
  expect(lived(...story).level).toMatchObject({ pct, isEstimate: true });
});

test('a learned rate gives the level and the wears left', () => {
  const { level } = lived(30, set(100), worn(79, 3), set(25), worn(12, 3));

  expect(level).toMatchObject({ pct: 14, wearsSince: 12, wearsLeft: 14 });
});

test.each([
  ['no reading', [50, worn(9, 3)]],
  ['no rate', [undefined, set(40), worn(9, 3)]],
  ['no wear since', [50, worn(9, 3), set(40)]],
])('with %s, the level is as it was set', (_, story) => {
  expect(lived(...story).level).toMatchObject({ pct: 40, isEstimate: false });
});

test('only an estimate bottoms out', () => {
  expect(hasBottomedOut(lived(2, set(100), worn(8, 3)).level)).toBe(true);
  expect(hasBottomedOut(lived(2, set(100), worn(7, 3)).level)).toBe(false);
  expect(hasBottomedOut(lived(2, set(1)).level)).toBe(false);
});

test('a forecast needs 5 wears in the last 90 days', () => {
  // Half of its 120 sprays went in 90 days, so the rest takes 90 more.
  const { journal, bottle } = lived(10, set(100), worn(5, 12));

  expect(runsOutOn(journal, bottle, '2026-04-01')).toBe('2026-06-30');
  expect(runsOutOn(journal, bottle, '2026-04-02')).toBeUndefined();
});

test.each([
  ['its first wear', undefined, '2026-01-21', 20],
  ['an earlier opening', '2025-12-23', '2026-01-21', 30],
  ['14 days ago at the latest', undefined, '2026-01-06', 14],
  ['90 days ago at the earliest', '2025-01-01', '2026-01-21', 90],
])('a forecast takes its pace from %s', (_, openedOn, today, days) => {
  // Half is gone, so the rest takes as long again.
  const { journal, bottle } = lived(10, set(100), worn(5, 12));

  expect(runsOutOn(journal, { ...bottle, openedOn }, today)).toBe(
    shiftDay(today, days),
  );
});

test('a deleted wear corrects the estimate, and another perfume’s wear recomputes nothing', () => {
  const { journal, bottle, wears, level } = lived(10, set(100), worn(2, 12));
  const other = aWear(aPerfume(), wears[0].wornAt);

  expect(
    levelOf(editJournal(journal, { wears: { put: [other] } }), bottle),
  ).toBe(level);
  expect(
    levelOf(editJournal(journal, { wears: { remove: [wears[0]] } }), bottle)
      .pct,
  ).toBe(90);
});

test('the Library card follows the bottle in use, until all are gone', () => {
  const { journal, bottle } = lived(10, set(30), worn(1, 12));
  const stockWith = bottles =>
    stockOf(editJournal(journal, { bottles }), fig.id);
  const sold = { ...bottle, parted: { how: 'sold' } };

  expect(stockWith({ put: [aBottle(fig)] })).toEqual({
    text: 'About 20% left',
    low: true,
  });
  expect(stockWith({ put: [sold, aBottle(fig)] }).text).toBe('Sealed');
  expect(stockWith({ put: [sold] }).text).toBe('No bottles left');
  expect(stockWith({ remove: [bottle] })).toBeUndefined();
});

test('a figure that lacks a price, size, date or wear is left out', () => {
  expect(costPerWear({ price: 0 }, 4)).toBe(0);
  expect(pricePerMl({ price: 90, sizeMl: 30 })).toBe(3);
  expect(daysLasted({ openedOn: '2026-03-28', emptiedOn: '2026-03-30' })).toBe(
    3,
  );

  expect(costPerWear({ price: 90 }, 0)).toBeUndefined();
  expect(costPerWear({}, 4)).toBeUndefined();
  expect(pricePerMl({ price: 90 })).toBeUndefined();
  expect(daysLasted({ emptiedOn: '2026-03-30' })).toBeUndefined();
});
