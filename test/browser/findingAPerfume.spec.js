import { aBottle, aPerfume, aWear } from '../support/records';
import {
  control,
  expect,
  field,
  heading,
  openApp,
  tap,
  test,
} from './support/app';

const summer = aPerfume({
  name: "L'Eau d'Été",
  rating: 3,
  scentTypes: ['Citrus'],
  seasons: ['summer'],
});
const cedar = aPerfume({
  name: 'Cedar Dusk',
  scentTypes: ['Woody'],
  seasons: ['winter'],
});
const rose = aPerfume({
  name: 'Rose Tardive',
  rating: 5,
  ownership: 'wishlist',
  seasons: ['summer'],
});
const journal = {
  perfumes: [summer, cedar, rose],
  bottles: [aBottle(cedar, { status: 'empty', remainingPct: 0 })],
  wears: [aWear(summer, '2026-05-18T08:00:00+02:00')],
};

const cards = page => control(page, /, (Owned|Wishlist),/);

const expectShown = (page, perfumes) =>
  expect
    .poll(() =>
      cards(page).evaluateAll(all =>
        all
          .sort(
            (a, b) =>
              a.getBoundingClientRect().top - b.getBoundingClientRect().top,
          )
          .map(card => card.ariaLabel.split(',')[0]),
      ),
    )
    .toEqual(perfumes.map(({ name }) => name));

test('search forgives accents and apostrophes, and no matches is no dead end', async ({
  page,
}) => {
  await openApp(page, { journal });
  await field(page, 'Search').fill('l’eau d’ete');
  await expectShown(page, [summer]);

  await field(page, 'Search').fill('oud');
  await expect(heading(page, 'No matches')).toBeVisible();
  await tap(page, 'Show all perfumes');
  await expectShown(page, [cedar, summer, rose]);
  await expect(control(page, /^Cedar Dusk.*No bottles left/)).toBeVisible();
});

test('filters narrow the library, and say how many are on', async ({
  page,
}) => {
  await openApp(page, { journal });
  await tap(page, 'Filter', 'Summer', 'Winter', 'Owned', 'Show 2 perfumes');
  await expectShown(page, [cedar, summer]);

  await tap(page, 'Filter, 3 on', 'Clear', 'Woody', 'Show 1 perfume');
  await expectShown(page, [cedar]);
});

test('a list comes back from the grid with its rows as close as before, in the chosen order', async ({
  page,
}) => {
  await openApp(page, { journal });
  await tap(page, 'Sort', 'Rating');
  await expectShown(page, [rose, summer, cedar]);
  const last = control(page, /^Cedar Dusk/);
  const asRow = await last.boundingBox();

  await tap(page, 'Show as grid');
  await expect
    .poll(async () => (await last.boundingBox()).width)
    .toBeLessThan(asRow.width / 2);
  await tap(page, 'Show as list');
  await expect.poll(() => last.boundingBox()).toEqual(asRow);
});

test('a card shows the figure that the library is sorted by', async ({
  page,
}) => {
  await openApp(page, { journal });
  await expect(control(page, /3 stars, Yesterday$/)).toBeVisible();
  await tap(page, 'Sort', 'Wear count');
  await expect(control(page, /3 stars, 1 wear$/)).toBeVisible();
  await tap(page, 'Sort', 'Acquired date');
  await expect(control(page, /3 stars, No acquired date$/)).toBeVisible();
});

test('a large library mounts only the cards near the screen', async ({
  page,
}) => {
  const perfumes = Array.from({ length: 5000 }, (_, index) =>
    aPerfume({ name: `Accord ${index}` }),
  );
  await openApp(page, { journal: { perfumes } });
  await expect(control(page, /^Accord 0,/)).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(40);

  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(control(page, /^Accord 4999,/)).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  await field(page, 'Search').fill('4999');
  await expectShown(page, perfumes.slice(-1));
});

test('a perfume with many bottles shows the open one first, and the rest on request', async ({
  page,
}) => {
  const bottles = Array.from({ length: 6 }, () =>
    aBottle(cedar, { status: 'empty', remainingPct: 0 }),
  );
  bottles.push(aBottle(cedar, { status: 'in_use', remainingPct: 40 }));
  await openApp(page, { journal: { perfumes: [cedar], bottles } });
  await tap(page, /^Cedar Dusk/);
  await expect(control(page, /^40% left/)).toBeVisible();
  await expect(control(page, /^Emptied/)).toHaveCount(3);

  await tap(page, 'Show all 7 bottles');
  await expect(control(page, /^Emptied/)).toHaveCount(6);
});
