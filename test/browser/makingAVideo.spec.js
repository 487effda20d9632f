import { readFile } from 'node:fs/promises';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { aPerfume } from '../support/records';
import { control, expect, openApp, tap, test, text } from './support/app';
import { readFrames } from './support/readFrames';

const NOTES = {
  'Cedar Dusk': ['Bergamot', 'Black tea', 'Vetiver'],
  'Fig & Salt': ['Green leaf', 'Sea spray', 'Driftwood'],
  'Iris Papier': ['Carrot seed', 'Orris butter', 'White musk'],
};
const perfumes = Object.entries(NOTES).map(([name, [top, middle, base]]) =>
  aPerfume({ name, topNotes: [top], middleNotes: [middle], baseNotes: [base] }),
);

async function openMaker(page, name = /^Cedar Dusk/) {
  await openApp(page, {
    journal: { perfumes: [...perfumes, aPerfume({ name: 'Blank Page' })] },
  });
  await tap(page, name, 'More', 'Make video');
}

test('a quiz of three survives unfolding, and shows notes first and the name after', async ({
  page,
}) => {
  await openMaker(page);
  await tap(
    page,
    'Quiz',
    'Add perfume',
    'Fig & Salt',
    'Add perfume',
    'Iris Papier',
    'Export',
  );

  await page.setViewportSize({ width: 841, height: 701 });
  await expect(
    page.getByRole('progressbar', { name: 'Exporting' }),
  ).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await page.setViewportSize({ width: 701, height: 841 });
  await expect(text(page, 'Your video is ready.')).toBeVisible({
    timeout: 90_000,
  });
  await expect(page.locator('video')).toHaveJSProperty('duration', 15);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, 'Share'),
  ]);
  const mp4 = await readFile(await download.path());
  const track = await new Input({
    source: new BufferSource(mp4),
    formats: [MP4],
  }).getPrimaryVideoTrack();

  expect(await track.getDecoderConfig()).toMatchObject({
    codec: expect.stringMatching(/^avc1\./),
    codedWidth: 1080,
    codedHeight: 1920,
  });
  expect(await track.computePacketStats()).toMatchObject({
    packetCount: 15 * 30,
    averagePacketRate: 30,
  });

  // The last frame of each question, and the first of its answer.
  const seconds = [2.98, 3.02, 7.98, 8.02, 12.98, 13.02];
  const script = Object.entries(NOTES).flatMap(([name, notes]) => [
    notes,
    [name],
  ]);
  expect(await readFrames(page, mp4, seconds, script.flat())).toEqual(script);
});

test('Cancel stops an export that is being encoded', async ({ page }) => {
  await openMaker(page);
  await tap(page, 'Add perfume', 'Fig & Salt', 'Export');
  await page.getByText(/^Exporting… [3-9]\d%/).waitFor({ timeout: 60_000 });
  await tap(page, 'Cancel');

  await expect(text(page, 'Export cancelled. Nothing was kept.')).toBeVisible();
  await expect(control(page, 'Export')).toBeEnabled();
});

test('leaving in the middle of an export asks first', async ({ page }) => {
  await openMaker(page);
  await tap(page, 'Add perfume', 'Fig & Salt', 'Export', 'Back', 'Stop');

  await expect(text(page, /^Export cancelled/)).toBeVisible();
  await expect(control(page, 'Share image')).toBeVisible();
});

test('a phone that is low on storage says so', async ({ page }) => {
  await page.addInitScript(() => {
    window.adjustServices = ({ exportFolder }) => ({
      exportFolder: { ...exportFolder, freeBytes: async () => 5_000_000 },
    });
  });
  await openMaker(page);
  await tap(page, 'Export');

  await expect(text(page, 'Low on storage')).toBeVisible();
});

test('a quiz leaves out a perfume that has no notes', async ({ page }) => {
  await openMaker(page, /^Blank Page/);
  await tap(page, 'Quiz');

  await expect(text(page, 'Left out: it has no notes')).toBeVisible();
  await expect(control(page, 'Export')).toBeDisabled();

  await tap(page, 'Remove Blank Page', 'Add perfume');
  await expect(control(page, 'Cedar Dusk')).toBeVisible();
  await expect(control(page, 'Blank Page')).toBeHidden();
});
