import { aPerfume, aWear } from '../support/records';
import {
  control,
  expect,
  field,
  goTo,
  heading,
  openApp,
  tap,
  test,
  text,
} from './support/app';
import { pickFile, savedBackup } from './support/backups';
import { faultyStorage } from './support/faultyStorage';

const perfume = aPerfume({ memory: 'The night train to Trieste.' });
const inApril = aWear(perfume, '2026-04-12T21:15:00+02:00');
const inMay = aWear(perfume, '2026-05-12T21:15:00+02:00');

let storage;

test.beforeEach(async ({ page }) => {
  storage = await faultyStorage(page);
  await openApp(page, {
    journal: { perfumes: [perfume], wears: [inApril, inMay] },
  });
});

test('one failed read erases nothing, and Retry opens my journal', async ({
  page,
}) => {
  const before = await storage.rows();
  await storage.reading('fails');
  await page.reload();

  await expect(heading(page, 'Your journal did not open')).toBeVisible();
  await expect(control(page, 'Add perfume')).toHaveCount(0);
  await tap(page, 'Retry');
  await expect(text(page, 'It still does not open')).toBeVisible();

  await storage.reading('works');
  await tap(page, 'Retry');
  await expect(control(page, /^Cedar Dusk/)).toBeVisible();
  expect(await storage.rows()).toEqual(before);
});

test('slow storage is waited for, with no empty library meanwhile', async ({
  page,
}) => {
  await storage.reading('stalls');
  await page.reload();
  await expect(text(page, 'Opening your journal')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);

  await storage.reading('works');
  await expect(control(page, /^Cedar Dusk/)).toBeVisible();
});

test('an older app leaves a newer journal alone', async ({ page }) => {
  await storage.overwrite({ 'journal/header': '{"version":2}' });
  const before = await storage.rows();
  await page.reload();

  await expect(text(page, 'newer version of Lastdrop')).toBeVisible();
  expect(await storage.rows()).toEqual(before);
});

test('from a damaged journal I can rescue all that is readable', async ({
  page,
}) => {
  await storage.overwrite({ 'journal/wears/2026-05/000': '[{"id":' });
  const before = await storage.rows();
  await page.reload();

  const rescued = await savedBackup(page, 'Export what is readable');
  expect(rescued).toMatchObject({
    perfumes: [perfume],
    wearEntries: [inApril],
  });
  await pickFile(page, 'Restore a backup', rescued);
  await expect(text(page, 'holds 1 perfume and 1 wear')).toBeVisible();
  expect(await storage.rows()).toEqual(before);

  await tap(page, 'Replace');
  await expect(text(page, 'Backup restored')).toBeVisible();
  await page.reload();
  await tap(page, /^Cedar Dusk/);
  await expect(text(page, perfume.memory)).toBeVisible();
});

test('a full disk says so, and my change is saved once there is room', async ({
  page,
}) => {
  await storage.writing('fails');
  await tap(page, 'Add perfume');
  await field(page, 'Name').fill('Fig & Salt');
  await tap(page, 'Save');
  await expect(heading(page, 'Fig & Salt')).toBeVisible();
  await expect(text(page, 'Could not save')).toBeVisible();

  await tap(page, 'Back');
  await goTo(page, 'Settings');
  expect((await savedBackup(page)).perfumes).toHaveLength(2);

  await storage.writing('works');
  await tap(page, 'Dark');
  await expect(text(page, 'Could not save')).toHaveCount(0);
  await page.reload();
  await expect(control(page, /^Fig & Salt/)).toBeVisible();
});

test('Delete all data waits for DELETE, and then leaves no row', async ({
  page,
}) => {
  await goTo(page, 'Settings');
  await tap(page, 'Dark', 'Delete all data');
  await field(page, 'Type DELETE to confirm').fill('DELET');
  await expect(control(page, 'Delete')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete');

  await expect(heading(page, 'Your library is empty')).toBeVisible();
  await expect(text(page, 'All data deleted')).toBeVisible();
  expect(await storage.rows()).toEqual({});
});

test('a second browser tab takes the journal over from the first', async ({
  page,
  context,
}) => {
  await openApp(page, { sample: true });
  const second = await context.newPage();
  await second.goto('/?sample');

  await expect(heading(second, 'Library')).toBeVisible();
  await expect(text(page, 'open in another tab')).toBeVisible();
  await expect(page.getByRole('button')).toHaveCount(0);
});
