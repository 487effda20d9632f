import { aBottle, aPerfume, aWear } from '../support/records';
import {
  control,
  expect,
  field,
  goTo,
  heading,
  openApp,
  pick,
  tap,
  test,
  text,
} from './support/app';

const cedar = aPerfume();
const fig = aPerfume({ name: 'Fig & Salt' });

const journal = {
  perfumes: [cedar, fig],
  bottles: [
    aBottle(fig, {
      sizeMl: 30,
      price: 85.5,
      status: 'empty',
      remainingPct: 0,
      acquiredOn: '2026-05-02',
      emptiedOn: '2026-05-16',
    }),
  ],
  wears: [
    aWear(cedar, '2026-05-12T19:45:00+02:00'),
    aWear(cedar, '2026-05-12T08:10:00+02:00'),
    aWear(fig, '2026-05-12T14:30:00+02:00'),
    aWear(fig, '2017-02-28T14:30:00+01:00'),
  ],
};

test.beforeEach(async ({ page }) => {
  await openApp(page, { journal });
  await goTo(page, 'Calendar');
});

test('a day lists its wears in order, and each opens its perfume', async ({
  page,
}) => {
  await expect(text(page, '3 wears in May')).toBeVisible();
  await tap(page, '12 May 2026, 3 entries');
  await expect(control(page, / · Day$/)).toHaveText([
    /Cedar Dusk08:10/,
    /Fig & Salt14:30/,
    /Cedar Dusk19:45/,
  ]);

  await tap(page, /^Fig & Salt/);
  await expect(heading(page, 'Fig & Salt')).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, 'Tuesday 12 May')).toBeVisible();
});

test('a wear is added, edited and deleted from its day', async ({ page }) => {
  await tap(page, '5 May 2026, 0 entries', 'Add wear', 'Cedar Dusk', 'Save');
  await expect(control(page, '5 May 2026, 1 entry')).toBeVisible();

  await tap(page, /^Options for Cedar Dusk/, 'Edit');
  await pick(page, 'Date', '2026-05-06');
  await tap(page, 'Save', '6 May 2026, 1 entry', /^Options for/, 'Delete');
  await expect(text(page, '3 wears in May')).toBeVisible();
  await tap(page, 'Undo');
  await expect(control(page, '6 May 2026, 1 entry')).toBeVisible();
});

test('nothing can be added to a future day', async ({ page }) => {
  await tap(page, '20 May 2026, 0 entries');
  for (const mode of ['Wear', 'Acquisitions']) {
    await tap(page, mode);
    await expect(text(page, 'This day is still to come.')).toBeVisible();
    await expect(control(page, /^Add/)).toHaveCount(0);
  }
});

test('Acquisitions shows when a bottle came and when it was emptied', async ({
  page,
}) => {
  await tap(page, 'Acquisitions', '2 May 2026, 1 entry');
  await expect(text(page, '1 acquired, 1 emptied in May')).toBeVisible();
  await expect(
    control(page, 'Fig & Salt, Acquired · 30 ml bottle · €85.50'),
  ).toBeVisible();

  await tap(page, '16 May 2026, 1 entry', /^Fig & Salt, Emptied/);
  await expect(heading(page, 'Fig & Salt')).toBeVisible();
});

test('a bottle is added, edited and deleted from its day', async ({ page }) => {
  await tap(page, 'Acquisitions', '5 May 2026, 0 entries', 'Add bottle');
  await tap(page, 'Cedar Dusk', 'Save');
  await expect(control(page, '5 May 2026, 1 entry')).toBeVisible();

  await tap(page, /^Options for Cedar Dusk/, 'Edit');
  await field(page, 'Size (ml)').fill('75');
  await tap(page, 'Save', 'Options for Cedar Dusk, 75 ml bottle', 'Delete');
  await expect(heading(page, 'Delete this bottle?')).toBeVisible();
  await tap(page, 'Delete');
  await expect(control(page, '5 May 2026, 0 entries')).toBeVisible();
});

test('any month is a few taps away, and today is one', async ({ page }) => {
  await tap(page, 'May 2026', '2026', '2017', 'February 2017');
  await expect(control(page, '28 February 2017, 1 entry')).toBeVisible();
  await tap(page, 'Previous month', 'Previous month');
  await expect(control(page, /December 2016, 0 entries/)).toHaveCount(31);
  await tap(page, 'Next month');
  await expect(text(page, 'No wears in January')).toBeVisible();

  await tap(page, 'Today');
  await expect(heading(page, 'Tuesday 19 May')).toBeVisible();
});

test('a deleted perfume leaves the calendar and the statistics', async ({
  page,
}) => {
  await goTo(page, 'Stats');
  await tap(page, '1. Cedar Dusk, 2 wears', 'More', 'Delete');
  await expect(heading(page, 'Delete Cedar Dusk?')).toBeVisible();
  await tap(page, 'Delete');

  await expect(control(page, /^1\. Fig & Salt/)).toBeVisible();
  await expect(control(page, /Cedar Dusk/)).toHaveCount(0);
  await goTo(page, 'Calendar');
  await expect(control(page, '12 May 2026, 1 entry')).toBeVisible();
});
