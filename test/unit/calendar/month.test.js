import {
  monthGrid,
  shiftMonth,
  weekdayName,
  weekdayNames,
} from '../../../src/domain/calendar/monthGrid';
import { selectMonthEntries } from '../../../src/state/selectors/monthEntries';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

describe('the month grid', () => {
  it.each([0, 1, 6])(
    'has each day once, under its own name, when weeks start on day %i',
    firstWeekday => {
      const names = weekdayNames(firstWeekday);
      const cells = Array.from({ length: 24 }, (_, months) =>
        monthGrid(shiftMonth('2023-01', months), firstWeekday),
      ).flat(2);
      const everyDay = Array.from({ length: 365 + 366 }, (_, days) =>
        new Date(Date.UTC(2023, 0, 1 + days)).toISOString().slice(0, 10),
      );

      expect(cells.filter(Boolean)).toEqual(everyDay);
      expect(
        cells.filter((day, at) => day && weekdayName(day) !== names[at % 7]),
      ).toEqual([]);
    },
  );

  it('has only as many weeks as the month needs', () => {
    expect(weekdayName('2026-02-01')).toBe('Sunday');
    expect(monthGrid('2026-02', 0)).toHaveLength(4);
    expect(monthGrid('2026-03', 1)).toHaveLength(6);
  });
});

describe('a month’s entries', () => {
  const perfume = aPerfume();
  const inMay = (mode, contents) =>
    selectMonthEntries(
      { journal: aJournal({ perfumes: [perfume], ...contents }) },
      '2026-05',
      mode,
    );

  it('keep each wear on its written day, in the order of their instants', () => {
    const berlin = aWear(perfume, '2026-05-01T00:10:00+02:00');
    const auckland = aWear(perfume, '2026-05-01T00:30:00+12:00');
    const april = aWear(perfume, '2026-04-30T23:30:00-10:00');
    const { byDay, counts } = inMay('wear', {
      wears: [berlin, auckland, april],
    });

    expect(counts.wear).toBe(2);
    expect(byDay.get('2026-05-01')).toMatchObject([
      { wear: auckland, perfume },
      { wear: berlin, perfume },
    ]);
  });

  it('mark the day a bottle came and the day it was emptied', () => {
    const empty = { status: 'empty', remainingPct: 0, emptiedOn: '2026-05-12' };
    const { byDay, counts } = inMay('acquisitions', {
      bottles: [
        aBottle(perfume, { ...empty, acquiredOn: '2025-05-03' }),
        aBottle(perfume, { ...empty, acquiredOn: '2026-05-12' }),
        aBottle(perfume),
      ],
    });

    expect(counts).toEqual({ wear: 0, acquired: 1, emptied: 2 });
    expect(byDay.get('2026-05-12').map(({ kind }) => kind)).toEqual([
      'acquired',
      'emptied',
      'emptied',
    ]);
  });
});
