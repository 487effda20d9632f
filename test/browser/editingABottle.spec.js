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
const bottle = aBottle(cedar, { status: 'in_use', remainingPct: 40 });
const journal = {
  perfumes: [cedar],
  bottles: [bottle],
  wears: [aWear(cedar, '2026-05-12T09:00:00+02:00', { bottleId: bottle.id })],
};

test('a level of 0 makes the bottle empty, and Stats counts one more', async ({
  page,
}) => {
  await openApp(page, { journal });
  await goTo(page, 'Stats');
  await expect(control(page, 'Emptied bottles: 0')).toBeVisible();

  await goTo(page, 'Library');
  await tap(page, /^Cedar Dusk/, /^40% left/, 'Edit bottle');
  await field(page, 'Remaining (%)').fill('0');
  await tap(page, 'Save', 'Done');
  await expect(heading(page, 'Empty')).toBeVisible();

  await tap(page, 'Back', 'Back');
  await expect(control(page, /^Cedar Dusk/)).toContainText('No bottles left');
  await goTo(page, 'Stats');
  await expect(control(page, 'Emptied bottles: 1')).toBeVisible();
});

test('a price typed as 93,5 is 93.50, and reopens and saves again unchanged', async ({
  page,
}) => {
  await openApp(page, { journal });
  await tap(page, /^Cedar Dusk/, 'Add bottle');
  await field(page, 'Price').fill('93,5');
  await expect(text(page, '€93.50')).toBeVisible();

  await tap(page, 'Save', /^100% left, Unopened/, 'Edit bottle');
  await expect(field(page, 'Price')).toHaveValue('93.50');
  await tap(page, 'Save');
  await expect(page.getByLabel('Paid: €93.50')).toBeVisible();
});

test('a refused bottle shows each error under its field and keeps what was typed', async ({
  page,
}) => {
  await openApp(page, { journal });
  await tap(page, /^Cedar Dusk/, 'Add bottle', 'In use');
  await field(page, 'Size (ml)').fill('1,500');
  await field(page, 'Remaining (%)').clear();
  await field(page, 'Price').fill('about 80');
  await pick(page, 'Opened on', '2026-03-01');
  await pick(page, 'Acquired on', '2026-04-01');
  await tap(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText([
    /^1,500 is ambiguous/,
    'Enter a whole number from 0 to 100.',
    'That is before it was acquired, on 1 Apr 2026.',
    /^Enter a price/,
    'That is after it was opened, on 1 Mar 2026.',
  ]);
  await expect(page.getByRole('alert').first()).toBeInViewport();

  await tap(page, 'Back', 'Keep editing');
  await expect(field(page, 'Price')).toHaveValue('about 80');
});

test('a bottle for a wishlist perfume offers to mark it owned', async ({
  page,
}) => {
  await openApp(page, {
    journal: { perfumes: [aPerfume({ ownership: 'wishlist' })] },
  });
  await tap(page, /^Cedar Dusk, Wishlist/, 'Add bottle');
  await expect(control(page, 'Mark the perfume as owned')).toBeChecked();
  await tap(page, 'Save', 'Back');

  await expect(control(page, /^Cedar Dusk, Owned/)).toBeVisible();
});

test('deleting a bottle returns to its perfume, which keeps the wears', async ({
  page,
}) => {
  await openApp(page, { journal });
  await tap(page, /^Cedar Dusk/, /^40% left/, 'Edit bottle');
  await field(page, 'Source').fill('Never saved');
  await tap(page, 'Delete bottle');
  await expect(text(page, 'keeps the 1 wear from it')).toBeVisible();
  await tap(page, 'Delete');

  await expect(control(page, 'Add bottle')).toBeVisible();
  await expect(control(page, /^40% left/)).toHaveCount(0);
  await expect(text(page, /Worn (once|1 time)/)).toBeVisible();
});
