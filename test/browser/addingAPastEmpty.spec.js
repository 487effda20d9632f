import { aPerfume } from '../support/records';
import {
  control,
  expect,
  field,
  heading,
  openApp,
  pick,
  tap,
  test,
  text,
} from './support/app';

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    journal: { perfumes: [aPerfume({ name: 'Thé Fumé' })] },
  });
  await tap(page, 'Empties', 'Add a past empty');
});

test('it needs only a perfume', async ({ page }) => {
  await tap(page, /^Perfume: /, 'Thé Fumé', 'Save');

  await expect(heading(page, 'Emptied, no date')).toBeVisible();
  await expect(control(page, 'Thé Fumé, bottle')).toBeVisible();
});

test('a typed name offers the library’s own perfume, so none is made twice', async ({
  page,
}) => {
  await field(page, 'Name').fill('the fu');
  await tap(page, 'Use Thé Fumé', 'Save', 'Perfumes');

  await expect(text(page, /^1 perfume/)).toBeVisible();
  await expect(control(page, /^Thé Fumé.*No bottles left/)).toBeVisible();
});

test('a perfume made on the spot is asked whether it is still owned', async ({
  page,
}) => {
  await field(page, 'Name').fill('Wet Slate');
  await field(page, 'Size (ml)').fill('1,5');
  await pick(page, 'Emptied on', '2021-06-03');
  await tap(page, 'Sample', 'Save');
  await expect(text(page, 'Say whether you own it now.')).toBeVisible();

  await tap(page, 'Sampled', 'Save');
  await expect(
    control(page, 'Wet Slate, 1.5 ml sample, emptied 3 June 2021'),
  ).toBeVisible();

  await tap(page, 'Perfumes');
  await expect(control(page, /^Wet Slate, Sampled/)).toBeVisible();
});

test('what was typed survives unfolding, and is discarded only when agreed', async ({
  page,
}) => {
  await field(page, 'Name').fill('Wet Sl');
  await page.setViewportSize({ width: 841, height: 701 });
  await page.keyboard.type('ate');

  await page.keyboard.press('Escape');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Wet Slate');

  await tap(page, 'Close', 'Discard', 'Add a past empty');
  await expect(field(page, 'Name')).toHaveValue('');
  await tap(page, 'Close');
  await expect(heading(page, 'No empties yet')).toBeVisible();
});
