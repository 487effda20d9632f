import format1 from '../fixtures/format1/backup.json';
import { aBackup, aPerfume, aWear } from '../support/records';
import { control, expect, goTo, openApp, tap, test, text } from './support/app';
import { pickFile, savedBackup } from './support/backups';

const fig = aPerfume({ name: 'Fig & Salt' });
const wear = aWear(fig, '2026-05-12T21:15:00+02:00');
const journal = { perfumes: [fig], wears: [wear] };

async function openSettings(page, options) {
  await openApp(page, options);
  await goTo(page, 'Settings');
}

const importBackup = (page, content) =>
  pickFile(page, 'Import backup', content);

test('a backup comes out of a new phone as it went in', async ({ page }) => {
  await openSettings(page);
  await importBackup(page, format1);
  await expect(
    text(page, 'holds 3 perfumes, 4 bottles, 4 wears and 3 tags'),
  ).toBeVisible();
  await tap(page, 'Replace');

  await expect(control(page, 'Southern')).toBeChecked();
  expect(await savedBackup(page)).toEqual({
    ...format1,
    exportedAt: expect.stringMatching(/^2026-05-19T09:4.*\+02:00$/),
  });
  await expect(text(page, 'Last export: 19 May 2026')).toBeVisible();
});

test('Replace says what will go, offers to export it first, and can be undone', async ({
  page,
}) => {
  await openSettings(page, { journal });
  await importBackup(page, format1);
  await expect(text(page, 'Your 1 perfume and 1 wear will go')).toBeVisible();
  expect((await savedBackup(page, 'Export my journal first')).perfumes).toEqual(
    [fig],
  );

  await tap(page, 'Replace');
  await goTo(page, 'Library');
  await expect(control(page, /^Cedar Dusk/)).toBeVisible();
  await expect(control(page, /^Fig & Salt/)).toHaveCount(0);

  await tap(page, 'Undo');
  await expect(control(page, /^Fig & Salt/)).toBeVisible();
});

test('Undo of Replace goes once something else is saved', async ({ page }) => {
  await openSettings(page, { journal });
  await importBackup(page, format1);
  await tap(page, 'Replace');
  await expect(control(page, 'Undo')).toBeVisible();
  await tap(page, 'Northern');

  await expect(control(page, 'Northern')).toBeChecked();
  expect(await control(page, 'Undo').count()).toBe(0);
});

test('Merge says what it will do, and does nothing the second time', async ({
  page,
}) => {
  const renamed = { ...fig, name: 'Fig & Sea', updatedAt: wear.wornAt };
  const backup = aBackup({
    perfumes: [renamed, aPerfume()],
    settings: { theme: 'dark' },
  });
  await openSettings(page, { journal });

  await importBackup(page, backup);
  await expect(
    text(page, 'adds 1 perfume, and changes 1 perfume'),
  ).toContainText('deleted since the backup return');
  await tap(page, 'Merge');
  expect(await savedBackup(page)).toMatchObject({
    perfumes: expect.arrayContaining(backup.perfumes),
    wearEntries: [wear],
    settings: { theme: 'system' },
  });

  await importBackup(page, backup);
  await expect(text(page, 'adds nothing, and changes nothing')).toBeVisible();
});

test('the wrong file is refused with its cause, and changes nothing', async ({
  page,
}) => {
  await openSettings(page, { journal });
  for (const [content, cause] of [
    [{ transactions: [] }, 'not a Lastdrop backup'],
    ['{\n"format": "lastdrop-backup",\n"perfu', 'cut off at line 3'],
    [{ ...format1, schemaVersion: 2 }, 'newer version'],
    [aBackup({ wears: [wear] }), `Wear entry 1 (${wear.id}): its perfume`],
  ]) {
    await importBackup(page, content);
    await expect(page.getByRole('alert')).toContainText(cause);
    await expect(page.getByRole('alert')).toBeInViewport();
  }
  expect(await savedBackup(page)).toMatchObject({
    perfumes: [fig],
    wearEntries: [wear],
  });
});

test('an export that was not saved is not called a success', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.adjustServices = () => ({
      documents: { saveJson: () => Promise.reject(new Error('ENOSPC')) },
    });
  });
  await openSettings(page, { journal });
  await tap(page, 'Export backup');

  await expect(page.getByRole('alert')).toContainText('was not saved');
  await expect(text(page, 'No export yet')).toBeVisible();
});
