import { editJournal } from '../../../src/domain/journal/journal';
import {
  selectBestValues,
  selectCollectionSummary,
  selectEmptiesByYear,
  selectMostRebought,
  selectTopList,
} from '../../../src/state/selectors/collectionStats';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const cedar = aPerfume({ name: 'Cedar Dusk', rating: 4.5 });
const fig = aPerfume({ name: 'Fig & Salt', rating: 4, ownership: 'sold' });
const iris = aPerfume({ name: 'Iris Papier' });

const stateWith = contents => ({
  journal: aJournal({ perfumes: [cedar, fig, iris], ...contents }),
});

const anEmpty = (perfume, fields) =>
  aBottle(perfume, { status: 'empty', remainingPct: 0, ...fields });

describe('the summary', () => {
  it('totals each currency apart, and counts the bottles with no price', () => {
    const bottles = [
      aBottle(cedar, { price: 0.1 }),
      anEmpty(cedar, { price: 0.2 }),
      aBottle(fig, { price: 12000, currency: 'JPY', parted: { how: 'sold' } }),
      aBottle(iris, { price: 0, currency: 'CHF' }),
      anEmpty(iris, { currency: 'USD' }),
    ];

    expect(selectCollectionSummary(stateWith({ bottles }))).toEqual({
      owned: 2,
      emptied: 2,
      spent: [
        { currency: 'EUR', amount: 0.3 },
        { currency: 'CHF', amount: 0 },
        { currency: 'JPY', amount: 12000 },
      ],
      unpriced: 1,
      averageRating: 4.3,
    });
  });

  it('has no average until something is rated', () => {
    const summary = selectCollectionSummary(stateWith({ perfumes: [iris] }));

    expect(summary.averageRating).toBeUndefined();
  });
});

describe('a top-10 list', () => {
  const top = (list, ...perfumes) =>
    selectTopList(stateWith({ perfumes: perfumes.map(aPerfume) }), list).map(
      ({ label, count }) => [label, count],
    );

  it('counts a value once per perfume, and leaves out the wishlist', () => {
    expect(
      top(
        'notes',
        { topNotes: ['rose'], baseNotes: ['Rose'] },
        { middleNotes: ['Rose'] },
        { baseNotes: ['Rose'] },
        { topNotes: ['Rose', 'Oud'], ownership: 'wishlist' },
      ),
    ).toEqual([['Rose', 3]]);
  });

  it('tells apart perfumers who worked together', () => {
    expect(
      top(
        'perfumers',
        { perfumer: 'Studio Lys & Aubier Lab' },
        { perfumer: 'Selva Works; Studio Lys, ' },
      ),
    ).toEqual([
      ['Studio Lys', 2],
      ['Aubier Lab', 1],
      ['Selva Works', 1],
    ]);
  });

  it('stops at ten, and settles ties alphabetically', () => {
    const brands = top(
      'brands',
      ...[...'KJIHGFÉDcBA'].map(brand => ({ brand })),
    );

    expect(brands.map(([label]) => label).join('')).toBe('ABcDÉFGHIJ');
  });
});

describe('the empties', () => {
  it('are split by year and kind, with the undated last', () => {
    const bottles = [
      anEmpty(cedar),
      anEmpty(cedar, { emptiedOn: '2025-12-31', kind: 'decant' }),
      anEmpty(fig, { emptiedOn: '2026-01-01' }),
      anEmpty(iris, { emptiedOn: '2026-03-01', kind: 'sample' }),
      aBottle(iris, { parted: { how: 'lost', on: '2026-03-01' } }),
    ];

    expect(selectEmptiesByYear(stateWith({ bottles }))).toEqual([
      { year: 2026, total: 2, byKind: { bottle: 1, decant: 0, sample: 1 } },
      { year: 2025, total: 1, byKind: { bottle: 0, decant: 1, sample: 0 } },
      { total: 1, byKind: { bottle: 1, decant: 0, sample: 0 } },
    ]);
  });

  it('count as rebought after a bottle, but not after a sample', () => {
    const bottles = [
      ...[anEmpty(cedar), anEmpty(cedar, { kind: 'decant' }), aBottle(cedar)],
      ...[anEmpty(fig, { kind: 'sample' }), aBottle(fig)],
      ...[aBottle(iris), aBottle(iris)],
    ];

    expect(selectMostRebought(stateWith({ bottles }))).toEqual([
      { perfume: cedar, bought: 3, emptied: 2 },
    ]);
  });

  it('tie in the Library’s order of names', () => {
    const perfumes = ['No. 19', 'No. 5'].map(name => aPerfume({ name }));
    const bottles = perfumes.flatMap(one => [anEmpty(one), aBottle(one)]);
    const rebought = selectMostRebought(stateWith({ perfumes, bottles }));

    expect(rebought.map(({ perfume }) => perfume.name)).toEqual([
      'No. 5',
      'No. 19',
    ]);
  });

  it('give the best cost per wear in each currency, and say what is left out', () => {
    const lives = [
      [anEmpty(cedar, { price: 90 }), 3],
      [anEmpty(fig, { price: 40 }), 2],
      [anEmpty(iris, { price: 5, currency: 'CHF' }), 1],
      [aBottle(iris, { price: 1, status: 'in_use' }), 4],
      [anEmpty(iris, { price: 0 }), 2],
      [anEmpty(iris, { price: 2 }), 0],
      [anEmpty(iris), 2],
    ];
    const { best, leftOut } = selectBestValues(
      stateWith({
        bottles: lives.map(([bottle]) => bottle),
        wears: lives.flatMap(([{ id: bottleId, perfumeId }, length]) =>
          Array.from({ length }, () =>
            aWear({ id: perfumeId }, '2026-05-12T09:00:00+02:00', { bottleId }),
          ),
        ),
      }),
    );

    expect(best).toMatchObject([
      { currency: 'EUR', perfume: fig, costPerWear: 20, wears: 2 },
      { currency: 'CHF', perfume: iris, costPerWear: 5, wears: 1 },
    ]);
    expect(leftOut).toBe(3);
  });

  it('cost less per wear once a forgotten wear is added', () => {
    const bottle = anEmpty(cedar, { price: 90 });
    const [logged, forgotten] = ['04', '05'].map(month =>
      aWear(cedar, `2026-${month}-12T09:00:00+02:00`, { bottleId: bottle.id }),
    );
    const costIn = journal => selectBestValues({ journal }).best[0].costPerWear;
    const { journal } = stateWith({ bottles: [bottle], wears: [logged] });

    expect(costIn(journal)).toBe(90);
    expect(costIn(editJournal(journal, { wears: { put: [forgotten] } }))).toBe(
      45,
    );
  });
});
