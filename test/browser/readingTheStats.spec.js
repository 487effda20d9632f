import { aBottle, aPerfume, aWear } from '../support/records';
import {
  control,
  expect,
  goTo,
  heading,
  openApp,
  tap,
  test,
  text,
} from './support/app';
import { halfFold } from './support/window';

const cedar = aPerfume({
  name: 'Cedar Dusk',
  brand: 'Maison Orée',
  scentTypes: ['Woody'],
  baseNotes: ['Cedar', 'Musk'],
  rating: 4.5,
});
const fig = aPerfume({
  name: 'Fig & Salt',
  scentTypes: ['Green'],
  baseNotes: ['Musk'],
  rating: 3.5,
});

const wornOn = (perfume, days, fields) =>
  days.map(day => aWear(perfume, `2026-${day}T09:00:00+01:00`, fields));

const journal = {
  perfumes: [cedar, fig],
  wears: [
    ...wornOn(cedar, ['04-20', '04-28', '05-02', '05-09', '05-12'], {
      scene: 'Work',
    }),
    ...wornOn(fig, ['01-05', '01-06', '02-28', '04-19', '05-17', '05-18']),
  ],
};

async function openStats(page, options) {
  await openApp(page, options);
  await goTo(page, 'Stats');
}

const figure = (page, name) => page.getByRole('group', { name, exact: true });

test('the ranking counts the wears of the chosen period', async ({ page }) => {
  await openStats(page, { journal });

  await tap(page, '30 days');
  await expect(text(page, '7 wears in the last 30 days')).toBeVisible();
  await expect(control(page, '1. Cedar Dusk, 5 wears')).toBeVisible();
  await expect(control(page, '2. Fig & Salt, 2 wears')).toBeVisible();

  await tap(page, 'All', '1. Fig & Salt, 6 wears');
  await expect(heading(page, 'Fig & Salt')).toBeVisible();

  await tap(page, 'Back');
  await expect(control(page, 'All')).toBeChecked();
});

test('the full ranking reaches the least worn perfume', async ({ page }) => {
  const perfumes = [...'ABCDEFG'].map(letter =>
    aPerfume({ name: `Scent ${letter}` }),
  );
  const wears = perfumes.flatMap(perfume => wornOn(perfume, ['05-12']));
  await openStats(page, { journal: { perfumes, wears } });

  await tap(page, 'Full ranking', '7. Scent G, 1 wear');

  await expect(heading(page, 'Scent G')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a bar opens the perfumes and notes behind it', async ({ page }) => {
  await openStats(page, { journal });
  await expect(
    control(page, 'No scene: 6 wears, most often Green'),
  ).toBeVisible();

  await tap(page, 'Work: 5 wears, most often Woody');

  const sheet = page.getByRole('dialog');
  await expect(control(sheet, /^\d\. /)).toHaveAccessibleName(
    '1. Cedar Dusk, 5 wears',
  );
  await expect(figure(sheet, '1. Cedar, 5 wears')).toBeVisible();
});

test('the seasons turn over in the southern hemisphere', async ({ page }) => {
  await openStats(page, { journal });
  await expect(
    control(page, 'Spring: 8 wears, most often Woody'),
  ).toBeVisible();
  await expect(
    control(page, 'Winter: 3 wears, most often Green'),
  ).toBeVisible();

  await goTo(page, 'Settings');
  await tap(page, 'Southern');
  await goTo(page, 'Stats');

  await expect(
    control(page, 'Autumn: 8 wears, most often Woody'),
  ).toBeVisible();
  await expect(
    control(page, 'Summer: 3 wears, most often Green'),
  ).toBeVisible();
  await expect(control(page, 'Spring: 0 wears')).toBeVisible();
});

test('the collection shows before any wear is logged', async ({ page }) => {
  const empty = { status: 'empty', remainingPct: 0, emptiedOn: '2026-01-14' };
  const bottles = [
    aBottle(cedar, { ...empty, price: 85.5 }),
    aBottle(cedar, { price: 120, currency: 'USD' }),
    aBottle(fig, { ...empty, kind: 'sample' }),
  ];
  await openStats(page, { journal: { perfumes: [cedar, fig], bottles } });

  await expect(text(page, 'Log wear to see trends')).toBeVisible();
  await expect(control(page, 'Share most worn')).toBeHidden();
  await expect(control(page, 'Cedar Dusk, 2 bought · 1 emptied')).toBeVisible();
  for (const name of [
    'Owned: 2',
    'Spent: €85.50, $120, 1 without a price',
    'Average rating: 4',
    '2026: 1 bottle, 1 sample emptied',
    '1. Musk, 2 perfumes',
    '1. Maison Orée, 1 perfume',
  ]) {
    await expect(figure(page, name)).toBeVisible();
  }

  await tap(page, 'Emptied bottles: 2');
  await expect(control(page, 'Empties')).toBeChecked();
});

test('each card opens its own share image', async ({ page }) => {
  await openStats(page, { sample: true });

  for (const [card, image] of [
    ['summary', /My collection/],
    ['most worn', /Most worn/],
    ['by season', /By season/],
    ['by scene', /By scene/],
    ['empties by year', /My empties/],
    ['most common brands', /Most common brands/],
  ]) {
    await tap(page, `Share ${card}`);
    await expect(page.getByRole('img', { name: image }).first()).toBeVisible();
    await tap(page, 'Back');
  }
});

test('the cards gain columns with room, and stay off a hinge', async ({
  page,
}) => {
  await openStats(page, { sample: true });
  const cards = () =>
    page
      .getByRole('heading', { level: 2 })
      .evaluateAll(titles =>
        titles.map(title =>
          title.parentElement.getBoundingClientRect().toJSON(),
        ),
      );
  const columns = async () => new Set((await cards()).map(({ x }) => x)).size;

  await expect.poll(columns).toBe(1);
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect.poll(columns).toBe(3);

  const { from, to } = await halfFold(page, 'vertical', {
    width: 1280,
    height: 800,
  });
  await expect.poll(columns).toBe(2);
  expect(
    (await cards()).filter(({ left, right }) => left < to && right > from),
  ).toEqual([]);
});
