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
import { faultyStorage } from './support/faultyStorage';

const cedar = aPerfume();
const fig = aPerfume({ name: 'Fig & Salt' });

const sheetOf = page => page.getByRole('dialog');
const entries = page => control(page, /^Options for/);

async function openSheet(page, journal) {
  await openApp(page, { journal: { perfumes: [cedar], ...journal } });
  await tap(page, /^Cedar Dusk/, 'Log wear');
}

test('today’s wear takes three taps from any tab', async ({ page }) => {
  await openApp(page, { journal: { perfumes: [cedar, fig] } });
  for (const tab of ['Library', 'Stats', 'Settings', 'Calendar']) {
    await goTo(page, new RegExp(`^${tab}`));
    await goTo(page, 'Log wear');
    await tap(sheetOf(page), 'Fig & Salt', 'Save');
    await expect(sheetOf(page)).toHaveCount(0);
  }

  await expect(control(page, '19 May 2026, 4 entries')).toBeVisible();
  await expect(control(page, /^Fig & Salt, 09:4\d · Morning$/)).toHaveCount(4);
});

test('two taps from Detail open a sealed bottle, and Undo seals it again', async ({
  page,
}) => {
  await openSheet(page, { bottles: [aBottle(cedar)] });
  await tap(page, 'Save');
  await expect(control(page, /In use/)).toBeVisible();
  await expect(entries(page)).toHaveCount(1);

  await tap(page, 'Undo');
  await expect(control(page, /Unopened/)).toBeVisible();
  await expect(entries(page)).toHaveCount(0);
});

test('a double tap on Save logs once', async ({ page }) => {
  await openApp(page, { journal: { perfumes: [cedar] } });
  await tap(page, 'Calendar', 'Log wear', 'Cedar Dusk');
  await control(page, 'Save').dblclick();

  await expect(page.getByText('1 wear in May')).toBeVisible();
});

test('the second tap of a slow double tap presses nothing behind the sheet', async ({
  page,
}) => {
  await openApp(page, { journal: { perfumes: [cedar] } });
  const behind = await control(page, 'Calendar').boundingBox();
  await tap(page, 'Log wear', 'Cedar Dusk');
  await page.clock.pauseAt(new Date('2026-05-19T09:45:00+02:00'));
  const tapSaveAboveIt = () => page.mouse.click(behind.x + 20, behind.y + 20);
  await tapSaveAboveIt();
  await page.clock.runFor(150);
  await expect(sheetOf(page)).toHaveCount(0);
  await tapSaveAboveIt();
  await page.clock.resume();

  await tap(page, /^Cedar Dusk, Owned, Today/);
  await expect(entries(page)).toHaveCount(1);
});

test('every field is kept, can be edited, and survives a reload', async ({
  page,
}) => {
  const storage = await faultyStorage(page);
  await openSheet(page, { perfumes: [cedar, fig] });
  await pick(page, 'Date', '2026-05-12');
  await pick(page, 'Time', '18:30');
  await expect(control(page, 'Evening')).toBeChecked();
  await tap(page, 'Night', 'More sprays', 'More sprays', 'New scene');
  await field(page, 'New scene').fill(' Theatre ');
  await field(page, 'Note').fill('Asked about twice.');
  await tap(page, 'Save');
  await expect(text(page, '18:30 · Night · Theatre · 4 sprays')).toBeVisible();

  await tap(page, 'Options for Tuesday 12 May, 18:30', 'Edit');
  await expect(control(page, 'Theatre')).toBeChecked();
  await tap(page, 'Fig & Salt', 'Fewer sprays', 'Save');
  await expect(text(page, 'Wear saved')).toBeVisible();
  await expect(entries(page)).toHaveCount(0);

  await storage.untilItHolds('"sprays":3');
  await expect.poll(() => storage.keysHolding('Asked about')).toHaveLength(1);
  await page.reload();
  await tap(page, 'Calendar', '12 May 2026, 1 entry');
  await expect(
    control(
      page,
      'Fig & Salt, 18:30 · Night · Theatre · 3 sprays, Asked about twice.',
    ),
  ).toBeVisible();
});

test('a future date or time is refused', async ({ page }) => {
  await openSheet(page);
  const error = sheetOf(page).getByRole('alert');
  await pick(page, 'Date', '2026-05-20');
  await tap(page, 'Save');
  await expect(error).toHaveText(/date .* future/);

  await pick(page, 'Date', '2026-05-19');
  await pick(page, 'Time', '22:00');
  await tap(page, 'Save');
  await expect(error).toHaveText(/time .* future/);

  await pick(page, 'Date', '2026-05-18');
  await expect(error).toHaveCount(0);
  await tap(page, 'Save');
  await expect(entries(page)).toHaveAccessibleName(/Yesterday, 22:00/);
});

test('too many sprays or words get a message, and keep what was typed', async ({
  page,
}) => {
  await openSheet(page);
  await tap(page, 'New scene');
  await field(page, 'New scene').fill('s'.repeat(41));
  await field(page, 'Sprays').fill('100');
  await field(page, 'Note').fill('n'.repeat(2001));
  await tap(page, 'Save');
  await expect(sheetOf(page).getByRole('alert')).toHaveText([
    /40 characters/,
    /1 to 99/,
    /2,000 characters/,
  ]);

  await tap(page, 'Close', 'Keep editing');
  await expect(field(page, 'Note')).toHaveValue('n'.repeat(2001));
  await field(page, 'Sprays').fill('1');
  await tap(page, 'Fewer sprays');
  await expect(field(page, 'Sprays')).toHaveValue('');
});

test('a wear comes from the open bottle, unless another is picked', async ({
  page,
}) => {
  await openSheet(page, {
    bottles: [
      aBottle(cedar, { sizeMl: 10, kind: 'decant' }),
      aBottle(cedar, { sizeMl: 50, status: 'in_use', remainingPct: 70 }),
    ],
  });
  const lastDrop = control(page, 'This was the last drop');
  await expect(lastDrop).toContainText('50 ml bottle · 70% left');

  await tap(page, 'This was the last drop', 'Change bottle', /^10 ml decant/);
  await expect(lastDrop).toContainText('10 ml decant · unopened');
  await expect(lastDrop).not.toBeChecked();
  await tap(page, 'Save');
  await expect(control(page, /In use · 10 ml decant/)).toBeVisible();
  await expect(control(page, /^70% left/)).toBeVisible();
});

test('a tick for the last drop does not pass to another perfume', async ({
  page,
}) => {
  await openSheet(page, {
    perfumes: [cedar, fig],
    bottles: [aBottle(cedar), aBottle(fig)],
  });
  await tap(page, 'This was the last drop', 'Fig & Salt');
  await expect(control(page, 'This was the last drop')).not.toBeChecked();

  await tap(page, 'This was the last drop', 'Save');
  await expect(heading(page, 'Fig & Salt is finished')).toBeVisible();
});

test('Other finds any perfume, and one that is not owned warns but logs', async ({
  page,
}) => {
  const others = ['Iris Papier', 'Ambre Lent'].map(name => aPerfume({ name }));
  const wished = aPerfume({ name: 'Rose Tardive', ownership: 'wishlist' });
  await openApp(page, {
    journal: { perfumes: [cedar, fig, ...others, wished] },
  });
  await goTo(page, 'Log wear');
  await expect(control(page, 'Rose Tardive')).toHaveCount(0);
  await tap(page, 'Other');
  await field(page, 'Search').fill('tard');
  await tap(page, 'Rose Tardive');

  await expect(control(page, 'Rose Tardive')).toBeChecked();
  await expect(text(page, 'Not owned')).toBeVisible();
  await tap(page, 'Save');
  await expect(control(page, /^Rose Tardive, Wishlist, Today/)).toBeVisible();
});

test('with an empty library, the perfume is added on the way', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Log wear', 'Add perfume', 'Add to library');
  await expect(text(page, 'Name is required.')).toBeVisible();
  await field(page, 'Name').fill('Harbour Fog');
  await tap(page, 'Add to library', 'Save');

  await expect(control(page, 'Harbour Fog, Owned, Today')).toBeVisible();
});

test('the full history goes back month by month, with edit, delete and Undo', async ({
  page,
}) => {
  const wears = Array.from({ length: 300 }, (_, days) => {
    const day = new Date(Date.UTC(2025, 0, 1 + days))
      .toISOString()
      .slice(0, 10);
    return aWear(cedar, `${day}T12:00:00+01:00`);
  });
  await openApp(page, { journal: { perfumes: [cedar], wears } });
  await tap(page, /^Cedar Dusk/);
  await expect(entries(page)).toHaveCount(10);
  await tap(page, 'Full history (300 wears)');
  await expect(text(page, 'October 202527 wears')).toBeVisible();
  expect(await entries(page).count()).toBeLessThan(60);

  await tap(page, /27 Oct 2025/, 'Delete');
  await expect(text(page, 'Cedar Dusk · 299 wears')).toBeVisible();
  await tap(page, 'Undo', /27 Oct 2025/, 'Edit');
  await pick(page, 'Date', '2025-11-02');
  await tap(page, 'Save');
  await expect(heading(page, 'November 2025')).toBeVisible();

  await heading(page, 'November 2025').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(control(page, / 1 Jan 2025/)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a time of day that followed the clock follows a corrected time', async ({
  page,
}) => {
  const wears = [
    aWear(cedar, '2026-05-18T20:00:00+02:00', { timeOfDay: 'evening' }),
  ];
  await openApp(page, { journal: { perfumes: [cedar], wears } });
  await tap(page, /^Cedar Dusk/, /^Options for/, 'Edit');
  await pick(page, 'Time', '07:00');
  await tap(page, 'Save');

  await expect(text(page, '07:00 · Morning')).toBeVisible();
});

test('a perfume that the search did not find is added under that name', async ({
  page,
}) => {
  await openSheet(page, { perfumes: [cedar] });
  await tap(page, 'Other');
  await field(page, 'Search').fill('Night Ferry');
  await tap(page, 'New perfume', 'Add to library', 'Save');

  await expect(text(page, 'Night Ferry logged')).toBeVisible();
});
