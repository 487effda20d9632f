import { describeSupply } from '../../../src/domain/shelf/supplyWording';
import {
  selectHoldings,
  selectPace,
  selectSupply,
} from '../../../src/state/selectors/supply';
import { dayChanged } from '../../../src/state/slices/todaySlice';
import { aCollector, TODAY } from '../../support/collector';
import { aBottle, aPerfume, aWear } from '../../support/records';
import { anEmpty, anOpenBottle, dailyWears } from '../../support/shelf';

const cedar = aPerfume({ name: 'Cedar Dusk' });
const amber = aPerfume({ name: 'Ámbar' });

const groupsOf = user =>
  selectHoldings(user.state()).map(({ key, items }) => [
    key,
    items.map(({ bottle }) => bottle.id),
  ]);

const totalsOf = user =>
  describeSupply(selectSupply(user.state()), selectPace(user.state()));

describe('what is on hand', () => {
  test('is running low, in use, then sealed, each lowest first and then by name', () => {
    const user = aCollector({
      perfumes: [cedar, amber],
      bottles: [
        aBottle(cedar, { id: 'sealed cedar' }),
        aBottle(amber, { id: 'sealed amber' }),
        ...[100, 20, 21, 5].map(pct =>
          anOpenBottle(cedar, pct, { id: `${pct}%` }),
        ),
      ],
    });

    expect(groupsOf(user)).toEqual([
      ['low', ['5%', '20%']],
      ['inUse', ['21%', '100%']],
      ['sealed', ['sealed amber', 'sealed cedar']],
    ]);
  });

  test('leaves out what is empty, parted with, or of a perfume that is gone', () => {
    const gone = ['sold', 'gifted_away'].map(ownership =>
      aPerfume({ ownership }),
    );
    const user = aCollector({
      perfumes: [cedar, ...gone],
      bottles: [
        anEmpty(cedar),
        anOpenBottle(cedar, 50, { parted: { how: 'lost' } }),
        ...gone.map(perfume => aBottle(perfume, { id: perfume.ownership })),
      ],
    });
    expect(groupsOf(user)).toEqual([]);

    user.savesPerfume(gone[0].id, { ownership: 'owned' });
    expect(groupsOf(user)).toEqual([['sealed', ['sold']]]);
  });

  test('follows the estimate as wears are logged', () => {
    const user = aCollector({
      perfumes: [cedar],
      bottles: [anOpenBottle(cedar, 22, { id: 'decant', sizeMl: 5 })],
    });
    expect(totalsOf(user).volume).toBe('1.1 ml left');

    user.savesWear('today', { perfumeId: cedar.id, sprays: '3' });

    expect(groupsOf(user)).toEqual([['low', ['decant']]]);
    expect(totalsOf(user).volume).toBe('About 0.85 ml left');
  });
});

describe('the totals', () => {
  const sealed = aBottle(cedar, { sizeMl: 100 });
  const finished = anEmpty(cedar, TODAY, { sizeMl: 100 });
  const totalsAfter = (wears, bottles = []) =>
    totalsOf(
      aCollector({
        perfumes: [cedar],
        bottles: [sealed, finished, ...bottles],
        wears,
      }),
    );

  test('go by the last 365 days, bottles emptied since included', () => {
    // At 12 sprays per ml, 200 wears are 50 ml.
    const totals = totalsAfter([
      ...dailyWears(finished, 199, TODAY),
      ...dailyWears(finished, 150, '2025-05-20'),
    ]);

    expect(totals).toEqual({
      volume: '100 ml left',
      lasting: 'Enough for about 2 years at the last year’s pace.',
    });
  });

  test('do not take a young journal for a year of wearing little', () => {
    expect(totalsAfter(dailyWears(finished, 20, TODAY)).lasting).toBe(
      'Enough for about 13 months at your pace since 30 Apr 2026.',
    );
  });

  test.each([
    ['no wears', []],
    ['four wears', dailyWears(finished, 4, '2026-01-10')],
    ['under two weeks of wears', dailyWears(finished, 13, TODAY)],
  ])('make no forecast from %s', (_, wears) => {
    expect(totalsAfter(wears).lasting).toMatch(/^Log a few weeks of wears/);
  });

  test('say how many bottles and wears they left out', () => {
    const unsized = anOpenBottle(cedar, 50);
    const { volume, leftOut } = totalsAfter(
      [
        ...dailyWears(finished, 20, TODAY),
        ...dailyWears(unsized, 2, TODAY),
        aWear(cedar, '2026-05-01T08:00:00+02:00'),
      ],
      [unsized],
    );

    expect(volume).toBe('100 ml left');
    expect(leftOut).toBe(
      'Left out: 1 bottle without a size, and 3 wears without a bottle of known size.',
    );
  });

  test('show no volume, rather than 0 ml, when no bottle has a size', () => {
    const user = aCollector({ perfumes: [cedar], bottles: [aBottle(cedar)] });

    expect(totalsOf(user)).toEqual({
      lasting: 'Give your bottles a size to see how much is left in all.',
    });
  });

  test('move on at midnight', () => {
    const user = aCollector({
      perfumes: [cedar],
      bottles: [sealed, finished],
      wears: dailyWears(finished, 5, '2025-05-24'),
    });
    expect(totalsOf(user).lasting).toMatch('about 80 years');

    user.does(dayChanged('2026-05-20'));
    expect(totalsOf(user).lasting).toMatch(/^Log a few weeks/);
  });
});
