import { aBottle, aPerfume } from '../support/records';
import {
  control,
  expect,
  field,
  heading,
  openApp,
  tap,
  test,
} from './support/app';
import { faultyStorage } from './support/faultyStorage';

const CEDAR = /^Cedar Dusk/;
const TYPED = 'On the night train';

async function openWith(page, perfume = aPerfume()) {
  const storage = await faultyStorage(page);
  await openApp(page, {
    journal: { perfumes: [perfume], bottles: [aBottle(perfume)] },
  });
  return storage;
}

async function typeAndBeKilled(page, way, name) {
  const storage = await openWith(page);
  await tap(page, ...way);
  await field(page, name).fill(TYPED);
  await storage.untilItHolds(TYPED);
  await page.reload();
  return storage;
}

for (const [kind, way, name, ending, row] of [
  ['perfume', [CEDAR, 'Edit'], 'Memory', ['Save'], 'perfumes'],
  ['bottle', [CEDAR, 'Add bottle'], 'Source', ['Save'], 'bottles'],
  ['wear', [CEDAR, 'Log wear'], 'Note', ['Save'], 'wears'],
  [
    'final note',
    ['Bottles', CEDAR, 'Mark empty'],
    'Final note',
    ['Done'],
    'bottles',
  ],
  [
    'past empty',
    ['Empties', 'Add a past empty'],
    'Name',
    ['Sampled', 'Save'],
    'perfumes',
  ],
]) {
  test(`killed half-way through a ${kind}, I can continue and save it`, async ({
    page,
  }) => {
    const storage = await typeAndBeKilled(page, way, name);
    await tap(page, 'Continue');
    await expect(field(page, name)).toHaveValue(TYPED);
    await tap(page, ...ending);

    await expect
      .poll(() => storage.keysHolding(TYPED))
      .toEqual([expect.stringContaining(`journal/${row}/`)]);
  });
}

test('a form that I discard at launch is gone for good', async ({ page }) => {
  const storage = await typeAndBeKilled(page, [CEDAR, 'Edit'], 'Memory');
  await tap(page, 'Discard');

  await expect.poll(() => storage.keysHolding(TYPED)).toEqual([]);
});

test('a level that I was typing is dropped without a question', async ({
  page,
}) => {
  const storage = await typeAndBeKilled(
    page,
    ['Bottles', CEDAR, 'Update level'],
    'Remaining (%)',
  );

  await expect(heading(page, 'Library')).toBeVisible();
  await expect.poll(() => storage.keysHolding(TYPED)).toEqual([]);
});

test('a screen that crashes shows a way back, and leaves my data alone', async ({
  page,
}) => {
  const storage = await openWith(page, aPerfume({ memory: { not: 'text' } }));
  const before = await storage.rows();
  await tap(page, CEDAR);
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await tap(page, 'Go back');

  await expect(control(page, CEDAR)).toBeVisible();
  expect(await storage.rows()).toEqual(before);
});
