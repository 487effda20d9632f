import { aPerfume } from '../support/records';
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

test('a bottle is followed from its seal to its last drop, and its backup takes over', async ({
  page,
}) => {
  test.slow();
  await openApp(page, {
    journal: { perfumes: [aPerfume({ name: 'Fig & Salt' })] },
  });
  const sheet = page.getByRole('dialog');
  await tap(page, /^Fig & Salt/);

  await test.step('two sealed bottles arrive', async () => {
    for (const [size, price, day] of [
      ['5', '12', '2026-03-01'],
      ['50', '85', '2026-04-01'],
    ]) {
      await tap(page, 'Add bottle');
      await field(page, 'Size (ml)').fill(size);
      await field(page, 'Price').fill(price);
      await pick(page, 'Acquired on', day);
      await tap(page, 'Save');
    }
    await expect(control(page, /^100% left, Unopened/)).toHaveCount(2);
  });

  await test.step('wears open the older one, and its level follows', async () => {
    for (const day of ['03-19', '04-02', '04-16', '04-30', '05-14']) {
      await tap(page, 'Log wear');
      await pick(page, 'Date', `2026-${day}`);
      await tap(sheet, 'Save');
    }
    await tap(page, /^About 75% left, In use · 5 ml/);
    await expect(text(page, 'First bottle · 5 ml · in use')).toBeVisible();
    await expect(text(page, 'About 15 wears left')).toBeVisible();
    await expect(text(page, 'Runs out around November')).toBeVisible();
    for (const tile of [
      'Wears: 5',
      'Cost per wear: €2.40',
      'Opened: 19 Mar 2026',
      'Sealed backups: 1',
      'Paid: €12, €2.40 per ml',
    ]) {
      await expect(page.getByLabel(tile, { exact: true })).toBeVisible();
    }
  });

  await test.step('it is marked empty by mistake', async () => {
    await tap(page, 'Mark empty', 'No');
    await tap(sheet, 'Undo');
    await expect(heading(page, 'About 75%')).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveText(['100%1 Mar 2026']);
  });

  await test.step('the last drop finishes it', async () => {
    await tap(page, 'Back', 'Log wear', 'This was the last drop', 'Save');
    await expect(heading(sheet, 'Fig & Salt is finished')).toBeVisible();
    await expect(sheet).toContainText(
      /Your 1st empty this year.*2 months.*lasted.*6.*wears.*€2.*a wear/,
    );
    await field(sheet, 'Final note').fill('Smelled like Cassis in June.');
    await tap(sheet, 'Yes', 'Open your sealed 50 ml bottle', 'Done');
    await expect(control(page, /^100% left, In use · 50 ml/)).toBeVisible();
    expect(await control(page, 'Undo').count()).toBe(0);
  });

  await test.step('the next wear comes from the backup', async () => {
    await tap(page, 'Log wear', 'Save', /^About 100% left/);
    await expect(text(page, 'Second bottle · 50 ml · in use')).toBeVisible();
    await expect(page.getByLabel('Wears: 1')).toBeVisible();
    await tap(page, 'Back', 'Back');
  });

  await test.step('it is counted after a restart, until it is reopened', async () => {
    await page.reload();
    await goTo(page, 'Stats');
    await expect(control(page, 'Emptied bottles: 1')).toBeVisible();

    await goTo(page, 'Library');
    await tap(page, /^Fig & Salt/, /^Emptied 19 May 2026/);
    await expect(text(page, 'Smelled like Cassis in June.')).toBeVisible();
    await expect(text(page, 'You would buy it again.')).toBeVisible();
    await tap(page, 'Reopen');
    await expect(heading(page, 'About 70%')).toBeVisible();

    await tap(page, 'Back', 'Back');
    await goTo(page, 'Stats');
    await expect(control(page, 'Emptied bottles: 0')).toBeVisible();
  });
});
