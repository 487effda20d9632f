import { version } from '../../package.json';
import format1 from '../fixtures/format1/backup.json';
import {
  control,
  expect,
  field,
  goTo,
  openApp,
  tap,
  test,
  text,
} from './support/app';
import { pickFile, savedBackup } from './support/backups';
import { faultyStorage } from './support/faultyStorage';

let storage;

test.beforeEach(async ({ page }) => {
  storage = await faultyStorage(page);
  await openApp(page);
  await goTo(page, 'Settings');
});

test('my preferences are still there at the next launch', async ({ page }) => {
  await tap(page, 'Dark', 'Southern', 'Default currency: EUR');
  await field(page, 'Search').fill('zealand');
  await tap(page, /^NZD/);
  await storage.untilItHolds('NZD');
  await page.reload();
  await goTo(page, 'Settings');

  await expect(control(page, 'Dark')).toBeChecked();
  await expect(control(page, 'Southern')).toBeChecked();
  await expect(control(page, 'Default currency: NZD')).toBeVisible();
});

test('a month of unexported changes marks the tab, until I export', async ({
  page,
}) => {
  await pickFile(page, 'Import backup', format1);
  await tap(page, 'Merge');
  await storage.untilItHolds('Cedar Dusk');
  const dot = control(page, 'Settings').getByRole('img');
  await expect(dot).toHaveCount(0);

  await openApp(page, { now: '2026-06-18T09:00:00+02:00' });
  await expect(dot).toBeVisible();
  await goTo(page, 'Settings');
  await expect(
    text(page, 'Unexported changes since 19 May 2026'),
  ).toBeVisible();

  await savedBackup(page);
  await expect(dot).toHaveCount(0);
});

test('About gives the version that was built', async ({ page }) => {
  await expect(text(page, `Version ${version}`)).toBeVisible();
});
