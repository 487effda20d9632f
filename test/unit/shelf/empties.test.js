import { UNDATED } from '../../../src/domain/shelf/movements';
import {
  describeAmount,
  describeUndated,
} from '../../../src/domain/shelf/wording';
import {
  selectActiveYears,
  selectAmountEmptied,
  selectInAndOut,
  selectShoppingList,
  selectShownShelves,
  selectShownYear,
} from '../../../src/state/selectors/empties';
import {
  emptiesFiltered,
  yearChosen,
} from '../../../src/state/slices/shelfSlice';
import { takeBack, updateLevel } from '../../../src/state/thunks/bottles';
import { aCollector } from '../../support/collector';
import { aBottle, aPerfume } from '../../support/records';
import { anEmpty, anOpenBottle } from '../../support/shelf';

const [amber, cedar, fig, iris] = ['Amber', 'Cedar', 'Fig', 'Iris'].map(name =>
  aPerfume({ name }),
);

const owning = (...bottles) =>
  aCollector({ perfumes: [amber, cedar, fig, iris], bottles });

describe('the shelves', () => {
  const empties = [
    anEmpty(cedar, undefined, { id: 'long ago' }),
    anEmpty(cedar, '2026-01-01', { id: 'January', kind: 'decant' }),
    anEmpty(fig, '2025-12-31', { id: 'December', kind: 'sample' }),
    anEmpty(fig, '2026-04-02', { id: 'April' }),
  ];
  const shelvesOf = user =>
    selectShownShelves(user.state()).map(({ key, items }) => [
      key,
      ...items.map(({ id }) => id),
    ]);

  test('go newest first, with the undated together at the end', () => {
    expect(shelvesOf(owning(...empties, aBottle(fig)))).toEqual([
      [2026, 'April', 'January'],
      [2025, 'December'],
      [UNDATED, 'long ago'],
    ]);
  });

  test('keep the chosen kind, and drop a year with none', () => {
    const user = owning(...empties);
    user.does(emptiesFiltered({ kind: 'bottle' }));

    expect(shelvesOf(user)).toEqual([
      [2026, 'April'],
      [UNDATED, 'long ago'],
    ]);
    expect(selectAmountEmptied(user.state()).count).toBe(4);
  });

  test('lose a reopened bottle, and its year if nothing else happened in it', () => {
    const user = owning(...empties);
    user.does(yearChosen(2025));
    expect(selectShownYear(user.state())).toBe(2025);

    user.does(updateLevel('December', 10));

    expect(shelvesOf(user).flat()).not.toContain('December');
    expect(selectShownYear(user.state())).toBe(2026);
  });
});

describe('a year’s figures', () => {
  const bottles = [
    aBottle(cedar, { acquiredOn: '2024-03-01', sizeMl: 0.1 }),
    aBottle(cedar, { acquiredOn: '2024-03-02', sizeMl: 0.2 }),
    anEmpty(fig, '2024-12-31', { acquiredOn: '2024-01-01' }),
    anOpenBottle(iris, 40, {
      id: 'swapped',
      sizeMl: 50,
      parted: { how: 'swapped', on: '2024-06-01' },
    }),
    anOpenBottle(iris, 40, { parted: { how: 'lost' } }),
  ];

  test('give counts and ml, and how many had no size', () => {
    const figures = selectInAndOut(owning(...bottles).state(), 2024);

    expect(figures).toEqual({
      acquired: { count: 3, ml: 0.3, unsized: 1 },
      emptied: { count: 1, ml: undefined, unsized: 1 },
      parted: { count: 1, ml: 50, unsized: 0 },
    });
    expect(describeAmount(figures.emptied)).toBe('1');
  });

  test('say what has no date, which gets a page of its own', () => {
    const state = owning(...bottles).state();

    expect(describeUndated(selectInAndOut(state, UNDATED))).toBe(
      'Undated, so not counted: 2 acquired, 1 parted with.',
    );
    expect(selectActiveYears(state)).toEqual([2026, 2024, UNDATED]);
  });

  test('forget a parting that is taken back', () => {
    const user = owning(...bottles);
    user.does(takeBack('swapped'));

    expect(selectInAndOut(user.state(), 2024).parted.count).toBe(0);
  });
});

describe('the shopping list', () => {
  const said = (buyAgain, perfume, on = '2026-01-01', fields = {}) =>
    anEmpty(perfume, on, { buyAgain, ...fields });
  const listOf = user =>
    selectShoppingList(user.state()).map(({ key, items }) => [
      key,
      ...items.map(({ perfume }) => perfume.name),
    ]);

  test('names each perfume once, by how soon it is needed', () => {
    const user = owning(
      ...[amber, cedar, fig, iris, iris].map(perfume => said('yes', perfume)),
      anOpenBottle(amber, 10),
      aBottle(amber),
      anOpenBottle(cedar, 10),
    );

    expect(listOf(user)).toEqual([
      ['gone', 'Fig', 'Iris'],
      ['low', 'Cedar'],
      ['stocked', 'Amber'],
    ]);
  });

  test('goes by the latest answer', () => {
    const user = owning(
      said('yes', cedar, '2024-01-01'),
      said('no', cedar),
      said('no', fig, '2024-01-01'),
      said('yes', fig, '2025-01-01'),
      said(undefined, fig),
    );

    expect(listOf(user)).toEqual([['gone', 'Fig']]);
  });

  test('ticks a perfume off once a bottle is added', () => {
    const user = owning(said('yes', fig));
    expect(listOf(user)).toEqual([['gone', 'Fig']]);

    user.savesBottle('new', { perfumeId: fig.id });
    expect(listOf(user)).toEqual([['stocked', 'Fig']]);
  });

  test('shows the maybes on request, and narrows by kind', () => {
    const user = owning(
      said('maybe', amber, '2026-01-01', { kind: 'sample' }),
      said('yes', cedar),
      said('yes', fig, '2025-01-01', { kind: 'sample' }),
      said('yes', fig),
    );
    expect(listOf(user)).toEqual([['gone', 'Cedar', 'Fig']]);

    user.does(emptiesFiltered({ maybes: true, kind: 'sample' }));
    expect(listOf(user)).toEqual([
      ['gone', 'Fig'],
      ['maybe', 'Amber'],
    ]);
  });
});
