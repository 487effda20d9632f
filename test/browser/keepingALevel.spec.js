import { aBottle, aPerfume, aWear } from '../support/records';
import {
  control,
  expect,
  field,
  heading,
  openApp,
  pick,
  tap,
  test,
  text,
} from './support/app';

/** Opens a 50 ml bottle that was set at 70% and then worn on 16 days. */
async function openBottle(page, sprays = 3) {
  const cedar = aPerfume();
  const bottle = aBottle(cedar, {
    sizeMl: 50,
    status: 'in_use',
    remainingPct: 70,
    openedOn: '2026-01-10',
    readings: [{ at: '2026-04-02T08:00:00+02:00', pct: 70 }],
  });
  const wears = Array.from({ length: 16 }, (_, day) =>
    aWear(cedar, `2026-04-${10 + day}T09:00:00+02:00`, {
      bottleId: bottle.id,
      sprays,
    }),
  );
  await openApp(page, {
    journal: { perfumes: [cedar], bottles: [bottle], wears },
  });
  await tap(page, /^Cedar Dusk/, /^About \d+% left/);
}

test('the level can be dragged, stepped or typed in ml, and survives unfolding', async ({
  page,
}) => {
  await openBottle(page);
  await tap(page, 'Update level');
  const slider = page.getByRole('slider', { name: 'Level' });
  await expect(slider).toHaveAttribute('aria-valuetext', '62%');

  await slider.click();
  await expect(field(page, 'Remaining (%)')).toHaveValue('50');
  const { y } = await slider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(380, y, { steps: 6 });
  await page.mouse.up();
  await tap(page, 'Lower', 'ml');
  await expect(field(page, 'Remaining (ml)')).toHaveValue('47.5');

  await field(page, 'Remaining (ml)').fill('60');
  await tap(page, 'Save');
  await page.setViewportSize({ width: 841, height: 701 });
  await expect(page.getByRole('alert')).toHaveText('Enter 0 to 50 ml.');

  await field(page, 'Remaining (ml)').fill('12,5');
  await tap(page, 'Save');
  await expect(heading(page, '25%')).toBeVisible();
});

test('removing a mistaken reading brings the estimate back', async ({
  page,
}) => {
  await openBottle(page);
  await tap(page, 'Update level');
  await field(page, 'Remaining (%)').fill('6');
  await tap(page, 'Save');
  await expect(text(page, 'Running low')).toBeVisible();

  await tap(page, 'Remove the reading of 6% on 19 May 2026');
  await expect(heading(page, 'About 62%')).toBeVisible();
  await expect(control(page, /^Remove the reading/)).toHaveCount(0);
});

test('an estimate that bottoms out asks, and never empties the bottle', async ({
  page,
}) => {
  await openBottle(page, 40);
  await expect(heading(page, 'About 1%')).toBeVisible();
  await expect(text(page, 'Finished, or still some left?')).toBeVisible();

  await tap(page, 'Finished', 'Undo', 'Still some left', 'Save');
  await expect(heading(page, '10%')).toBeVisible();
});

test('a finish dated before the opening is refused, and closing the sheet keeps the answers', async ({
  page,
}) => {
  await openBottle(page);
  await tap(page, 'Update level');
  await field(page, 'Remaining (%)').fill('0');
  await tap(page, 'Save', 'Maybe');
  await pick(page, 'Emptied on', '2026-01-09');
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('before it was opened');

  await pick(page, 'Emptied on', '2026-05-10');
  await page.keyboard.press('Escape');
  await expect(text(page, 'Lasted 4 months')).toBeVisible();
  await expect(text(page, 'You might buy it again.')).toBeVisible();
});

test('a bottle that was parted with can be taken back', async ({ page }) => {
  await openBottle(page);
  await tap(page, 'Part with', 'Swapped', 'Save', 'See the perfume');
  await tap(page, /^Swapped 19 May 2026, About 62% was left/);
  await expect(control(page, 'Mark empty')).toHaveCount(0);

  await tap(page, 'Take back');
  await expect(heading(page, 'About 62%')).toBeVisible();
});
