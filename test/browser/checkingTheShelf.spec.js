import { aBottle, aPerfume } from '../support/records';
import { anEmpty, anOpenBottle, dailyWears } from '../support/shelf';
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

const cedar = aPerfume({ name: 'Cedar Dusk' });
const fig = aPerfume({ name: 'Fig & Salt' });
const iris = aPerfume({ name: 'Iris Papier' });
const worn = anOpenBottle(cedar, 70, { sizeMl: 50 });

const journal = {
  perfumes: [cedar, fig, iris],
  bottles: [
    worn,
    anOpenBottle(fig, 10, { sizeMl: 30 }),
    aBottle(fig),
    anEmpty(iris, '2026-02-01'),
  ],
  wears: dailyWears(worn, 16, '2026-05-19'),
};

const cards = page => control(page, /^(Cedar|Fig|Iris)/);

test('Bottles shows what is on hand, lowest first, and how long it lasts', async ({
  page,
}) => {
  await openApp(page, { journal });
  await tap(page, 'Bottles');

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Running low',
    'In use',
    'Sealed',
  ]);
  await expect(cards(page)).toHaveText([
    /Fig & Salt10%.*1 sealed backup/,
    /Cedar DuskAbout 62%.*Runs out around/,
    /Fig & SaltSealed/,
  ]);
  await expect(text(page, 'About 34 ml left')).toBeVisible();
  await expect(text(page, 'Enough for about 4 months')).toBeVisible();
  await expect(text(page, 'Left out: 1 bottle without a size.')).toBeVisible();
});

test('a bottle opens beside the list, and is marked there', async ({
  page,
}) => {
  await page.setViewportSize({ width: 841, height: 701 });
  await openApp(page, { journal });
  await tap(page, 'Bottles', /^Cedar Dusk, /);

  await expect(control(page, 'Update level')).toBeVisible();
  await expect(cards(page).and(page.locator('[aria-current=true]'))).toHaveText(
    [/Cedar Dusk/],
  );

  await tap(page, 'Empties', /^Iris Papier, /);
  await expect(control(page, /^Iris Papier, /)).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a first bottle is added from the empty view', async ({ page }) => {
  await openApp(page, { journal: { perfumes: [cedar] } });
  await tap(page, 'Bottles');
  await expect(heading(page, 'No bottles on hand')).toBeVisible();

  await tap(page, 'Add a bottle', 'Cedar Dusk');
  await field(page, 'Size (ml)').fill('50');
  await tap(page, 'Save');

  await expect(control(page, /^Cedar Dusk, Sealed, 50 ml/)).toBeVisible();
  await expect(text(page, /^50 ml left/)).toBeVisible();
});
