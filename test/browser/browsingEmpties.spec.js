import { aPerfume } from '../support/records';
import { anEmpty, anOpenBottle } from '../support/shelf';
import {
  control,
  expect,
  field,
  heading,
  openApp,
  tap,
  test,
  text,
} from './support/app';

const [amber, neroli, rose] = ['Ambre Lent', 'Neroli Noon', 'Rose Tardive'].map(
  name => aPerfume({ name }),
);

test.beforeEach(async ({ page }) => {
  const bottles = [
    anEmpty(amber, '2026-05-02', { sizeMl: 50, price: 85, buyAgain: 'yes' }),
    anEmpty(amber, '2025-03-02', { sizeMl: 30, buyAgain: 'yes' }),
    anEmpty(neroli, undefined, { kind: 'sample', buyAgain: 'maybe' }),
    anOpenBottle(rose, 60, {
      sizeMl: 40,
      acquiredOn: '2025-01-05',
      parted: { how: 'swapped', on: '2025-08-01' },
    }),
  ];
  await openApp(page, {
    journal: { perfumes: [amber, neroli, rose], bottles },
  });
  await tap(page, 'Empties');
});

test('empties stand on a shelf for each year, and totals say what they left out', async ({
  page,
}) => {
  await expect(heading(page, /^Emptied/)).toHaveText([
    'Emptied in 2026',
    'Emptied in 2025',
    'Emptied, no date',
  ]);
  await expect(text(page, '3 empties · 80 ml · 1 unsized')).toBeVisible();
  await expect(control(page, 'Emptied: 1, 50 ml')).toBeVisible();
  await expect(
    text(page, 'Undated, so not counted: 3 acquired, 1 emptied.'),
  ).toBeVisible();
});

test('a bottle that was parted with is found from its year’s figures', async ({
  page,
}) => {
  await tap(page, 'Previous year', 'Parted with: 1, 40 ml');
  await expect(text(page, 'Swapped 1 Aug 2025 · 40 ml bottle')).toBeVisible();

  await tap(page, 'Rose Tardive');
  await expect(heading(page, 'Rose Tardive')).toBeVisible();
});

test('a kind narrows the shelves, and no match offers the way back', async ({
  page,
}) => {
  await tap(page, 'Kind: All kinds', 'Samples');
  await expect(heading(page, /^Emptied/)).toHaveText(['Emptied, no date']);

  await tap(page, 'Kind: Samples', 'Decants');
  await expect(heading(page, 'No matches')).toBeVisible();

  await tap(page, 'Show all empties');
  await expect(heading(page, /^Emptied/)).toHaveCount(3);
});

test('“would buy again” is a shopping list, which a new bottle ticks off', async ({
  page,
}) => {
  await tap(page, 'Would buy again');
  await expect(heading(page, 'To buy')).toBeVisible();
  await expect(control(page, /^(Ambre|Neroli)/)).toHaveText([
    /Ambre Lent.*50 ml bottle, €85/,
  ]);

  await tap(page, 'Add a new bottle of Ambre Lent');
  await expect(field(page, 'Size (ml)')).toHaveValue('50');
  await expect(control(page, /^Acquired on: (Today|19 May)/)).toBeVisible();
  await tap(page, 'Save');
  await expect(heading(page, 'Already restocked')).toBeVisible();
  await expect(heading(page, 'To buy')).toHaveCount(0);

  await tap(page, 'Show 1 maybe');
  await expect(control(page, /^Neroli Noon/)).toBeVisible();
});

test('a year’s shelf can be shared', async ({ page }) => {
  await tap(page, 'Share a year’s shelf', '2025');

  await expect(page.getByRole('img', { name: /2025/ })).toBeVisible();
});
