import { aPerfume } from '../support/records';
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

const TYPED = 'On the night train';

async function openWith(page, perfume = aPerfume()) {
  const storage = await faultyStorage(page);
  await openApp(page, { journal: { perfumes: [perfume] } });
  return storage;
}

async function typeAndBeKilled(page, button, name) {
  const storage = await openWith(page);
  await tap(page, /^Cedar Dusk/, button);
  await field(page, name).fill(TYPED);
  await storage.untilItHolds(TYPED);
  await page.reload();
  return storage;
}

for (const [kind, button, name] of [
  ['perfume', 'Edit', 'Memory'],
  ['bottle', 'Add bottle', 'Source'],
  ['wear', 'Log wear', 'Note'],
]) {
  test(`killed half-way through a ${kind}, I can continue and save it`, async ({
    page,
  }) => {
    const storage = await typeAndBeKilled(page, button, name);
    await tap(page, 'Continue');
    await expect(field(page, name)).toHaveValue(TYPED);
    await tap(page, 'Save');

    await expect
      .poll(() => storage.keysHolding(TYPED))
      .toEqual([expect.stringContaining(`journal/${kind}s/`)]);
  });
}

test('a form that I discard at launch is gone for good', async ({ page }) => {
  const storage = await typeAndBeKilled(page, 'Edit', 'Memory');
  await tap(page, 'Discard');

  await expect.poll(() => storage.keysHolding(TYPED)).toEqual([]);
});

test('a screen that crashes shows a way back, and leaves my data alone', async ({
  page,
}) => {
  const storage = await openWith(page, aPerfume({ memory: { not: 'text' } }));
  const before = await storage.rows();
  await tap(page, /^Cedar Dusk/);
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await tap(page, 'Go back');

  await expect(control(page, /^Cedar Dusk/)).toBeVisible();
  expect(await storage.rows()).toEqual(before);
});
