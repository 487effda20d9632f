import { readFile } from 'node:fs/promises';
import { aBottle, aPerfume } from '../support/records';
import { control, expect, openApp, tap, test, text } from './support/app';

const cedar = aPerfume({ topNotes: ['bergamot'] });
const journal = { perfumes: [cedar], bottles: [aBottle(cedar, { price: 85 })] };

async function openComposer(page) {
  await openApp(page, { journal });
  await tap(page, /^Cedar Dusk/, 'Share image');
}

async function imageFrom(page, button, subject = 'perfume') {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, button),
  ]);
  expect(download.suggestedFilename()).toMatch(
    new RegExp(`^lastdrop-${subject}-.*png$`),
  );
  return readFile(await download.path());
}

const headerOf = png => [
  png.toString('ascii', 1, 4),
  png.readUInt32BE(16),
  png.readUInt32BE(20),
];

test('a perfume is shared or saved as a PNG of the chosen shape', async ({
  page,
}) => {
  await openComposer(page);
  await expect(
    page.getByRole('img', { name: 'Preview: Cedar Dusk' }),
  ).toBeAttached();

  await tap(page, '9:16');
  expect(headerOf(await imageFrom(page, 'Share'))).toEqual(['PNG', 1080, 1920]);

  await tap(page, '1:1');
  expect(headerOf(await imageFrom(page, 'Save to photos'))).toEqual([
    'PNG',
    1080,
    1080,
  ]);
  await expect(text(page, 'Saved to photos')).toBeVisible();
});

test('prices shown on one image are left off the next', async ({ page }) => {
  await openComposer(page);
  const plain = await imageFrom(page, 'Share');

  await tap(page, 'Show prices');
  expect(plain.equals(await imageFrom(page, 'Share'))).toBe(false);

  await tap(page, 'Back', 'Share image');
  await expect(control(page, 'Show prices')).not.toBeChecked();
  expect(plain.equals(await imageFrom(page, 'Share'))).toBe(true);
});

test('with no access to photos, the share sheet and system settings are offered', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.requests = [];
    window.adjustServices = ({ sharing }) => ({
      sharing: {
        ...sharing,
        async saveToPhotos() {
          window.requests.push('photos');
          return 'denied';
        },
        openSystemSettings: async () => window.requests.push('settings'),
      },
    });
  });
  const requests = () => page.evaluate(() => window.requests);
  await openComposer(page);
  expect(await requests()).toEqual([]);

  await tap(page, 'Save to photos', 'Open settings');
  await expect.poll(requests).toEqual(['photos', 'settings']);

  await tap(page, 'Save to photos');
  await expect(text(page, 'No access to photos')).toBeVisible();
  expect(headerOf(await imageFrom(page, 'Share'))).toEqual(['PNG', 1080, 1350]);
});

test('a finished bottle is shared from its page', async ({ page }) => {
  const empty = aBottle(cedar, { status: 'empty', remainingPct: 0 });
  await openApp(page, { journal: { ...journal, bottles: [empty] } });
  await tap(page, 'Empties', /^Cedar Dusk/, 'Share image');

  expect(headerOf(await imageFrom(page, 'Share', 'bottle'))).toContain('PNG');
});

test('an image that cannot be written says so', async ({ page }) => {
  await page.addInitScript(() => {
    window.adjustServices = ({ exportFolder }) => ({
      exportFolder: {
        ...exportFolder,
        writeBase64: () => Promise.reject(new Error('The disk is full.')),
      },
    });
  });
  await openComposer(page);
  await tap(page, 'Share');

  await expect(text(page, /^Could not share it/)).toBeVisible();
});
