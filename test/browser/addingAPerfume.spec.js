import { aPerfume } from '../support/records';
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

test('a fresh install shows the empty library and asks for no sign-in', async ({
  page,
}) => {
  await openApp(page);

  await expect(heading(page, 'Your library is empty')).toBeVisible();
  await expect(control(page, 'Add perfume')).toBeVisible();
  await expect(control(page, 'Import')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(text(page, /sign in|log in|account/i)).toHaveCount(0);
});

test('a new perfume shows its three layers, and joins the library', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Add perfume');
  await field(page, 'Name').fill('  Cedar Dusk ');
  await field(page, 'Top notes').fill('bergamot');
  await field(page, 'Top notes').press('Enter');
  await field(page, 'Base notes').pressSequentially('cedar, Cedar, musk');
  await tap(page, 'Save');

  await expect(heading(page, 'Cedar Dusk')).toBeVisible();
  for (const layer of ['Topbergamot', 'MiddleNone noted', 'Basecedar, musk']) {
    await expect(text(page, layer)).toBeVisible();
  }
  await tap(page, 'Back');
  await expect(control(page, /^Cedar Dusk, Owned/)).toBeVisible();
});

test('a refused save shows each error under its field and keeps what was typed', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Add perfume');
  await field(page, 'Name').fill('   ');
  await field(page, 'Top notes').fill(`rose, ${'n'.repeat(41)},`);
  await expect(field(page, 'Top notes')).toHaveValue(` ${'n'.repeat(41)}`);
  await field(page, 'Memory').fill('m'.repeat(2001));
  await tap(page, 'Save');

  const errorUnder = name => field(page, name).locator('..').getByRole('alert');
  await expect(errorUnder('Name')).toHaveText('Name is required.');
  await expect(errorUnder('Name')).toBeInViewport();
  await expect(errorUnder('Top notes')).toContainText('40 characters');
  await expect(errorUnder('Memory')).toContainText('2,000 characters');
  await expect(field(page, 'Memory')).toHaveValue('m'.repeat(2001));

  await field(page, 'Name').fill('🌹'.repeat(80));
  await field(page, 'Top notes').fill('n'.repeat(40));
  await field(page, 'Memory').fill('m'.repeat(2000));
  await tap(page, 'Save');
  await expect(heading(page, '🌹'.repeat(80))).toBeVisible();
});

test('the editor suggests the user’s own words and common ones, and rates in halves', async ({
  page,
}) => {
  const known = aPerfume({
    name: 'Fig & Salt',
    brand: 'Maison Orée',
    perfumer: 'Studio Lys',
    topNotes: ['Wet slate'],
  });
  await openApp(page, { journal: { perfumes: [known] } });
  await tap(page, 'Add perfume');
  await field(page, 'Name').fill('Harbour Fog');
  await field(page, 'Brand').fill('oree');
  await tap(page, 'Use Maison Orée');
  await field(page, 'Perfumer').fill('ly');
  await tap(page, 'Use Studio Lys', 'Use Wet slate');
  await field(page, 'Base notes').fill('labd');
  await tap(page, 'Use Labdanum', 'Use Woody', 'Winter', 'Eau de toilette');
  await tap(page, 'Rate 4 stars', 'Rate 3.5 stars', 'Save');

  await expect(page.getByRole('img', { name: '3.5 stars' })).toBeVisible();
  for (const words of [
    'Maison Orée · Eau de toilette',
    'Composed by Studio Lys',
    'Wet slate',
    'Labdanum',
    'Woody',
    'Winter',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
});

test('a second perfume of the same name and brand warns, and saves', async ({
  page,
}) => {
  await openApp(page, { journal: { perfumes: [aPerfume()] } });
  await tap(page, 'Add perfume');
  await field(page, 'Name').fill('cedar dusk');
  await expect(text(page, 'You already have a perfume')).toBeVisible();
  await tap(page, 'Save', 'Back');

  await expect(control(page, /^cedar dusk/i)).toHaveCount(2);
});

test('leaving an unsaved form asks first, by Back or by a swipe', async ({
  page,
}) => {
  await openApp(page, { journal: { perfumes: [aPerfume()] } });
  await tap(page, /^Cedar Dusk/, 'Edit', 'Back', 'Edit');
  await field(page, 'Name').fill('Cedar Dawn');
  await tap(page, 'Back', 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Cedar Dawn');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.mouse.move(4, 400);
  await page.mouse.down();
  await page.mouse.move(240, 400, { steps: 8 });
  await page.mouse.up();
  await tap(page, 'Discard');

  await expect(heading(page, 'Cedar Dusk')).toBeVisible();
  await tap(page, 'Edit');
  await expect(field(page, 'Name')).toHaveValue('Cedar Dusk');
});
