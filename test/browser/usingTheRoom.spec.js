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
import { layoutFaults } from './support/audit';
import { halfFold, pose, UNFOLDED } from './support/window';

test.use({ viewport: UNFOLDED });
test.beforeEach(({ page }) => openApp(page, { sample: true }));

const expectEdge = (locator, edge) =>
  expect.poll(() =>
    locator.evaluate(
      (element, name) => element.getBoundingClientRect()[name],
      edge,
    ),
  );

test('choosing another perfume beside an unsaved form asks first', async ({
  page,
}) => {
  await expect(heading(page, 'Choose a perfume')).toBeVisible();
  await tap(page, /^Cedar Dusk/, 'Edit');
  await field(page, 'Name').fill('Cedar Dawn');
  await tap(page, /^Ambre Lent/, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Cedar Dawn');

  await tap(page, /^Ambre Lent/, 'Discard', 'Edit');
  await expect(field(page, 'Name')).toHaveValue('Ambre Lent');
});

test('deleting the selected perfume clears its pane in every tab', async ({
  page,
}) => {
  await tap(page, 'Stats', /^1\. Cedar Dusk/, 'Edit');
  await field(page, 'Name').fill('Cedar Dawn');
  await tap(page, 'Library', /^Cedar Dusk/, 'More', 'Delete', 'Delete');
  await expect(heading(page, 'Choose a perfume')).toBeVisible();

  await goTo(page, 'Stats');
  await expect(control(page, /^(Save|Close|Discard)$/)).toHaveCount(0);
  await expect(control(page, /Cedar/)).toHaveCount(0);
});

test('a second tap on a tab closes what is open in it', async ({ page }) => {
  await tap(page, /^Cedar Dusk/, /^Full history/, 'Library');
  await expect(heading(page, 'Choose a perfume')).toBeVisible();
});

test('held like a book, the panes meet at the hinge and a toast keeps to one side', async ({
  page,
}) => {
  const hinge = await halfFold(page, 'vertical', { width: 690, height: 829 });
  await tap(page, /^Cedar Dusk/);
  await expectEdge(control(page, 'Settings'), 'right').toBe(80);
  await expectEdge(control(page, /^Cedar Dusk/), 'right').toBe(hinge.from - 16);
  await expectEdge(heading(page, 'Notes'), 'left').toBeGreaterThan(hinge.to);

  await goTo(page, 'Log wear');
  await tap(page, 'Cedar Dusk', 'Save');
  await expectEdge(text(page, 'Cedar Dusk logged'), 'left').toBeGreaterThan(
    hinge.to,
  );
});

test('on a table, what is read is above the fold and what is touched is below', async ({
  page,
}) => {
  const hinge = await halfFold(page, 'horizontal', { width: 701, height: 841 });
  const expectAbove = locator =>
    expectEdge(locator, 'bottom').toBeLessThanOrEqual(hinge.from);
  const expectBelow = locator =>
    expectEdge(locator, 'top').toBeGreaterThanOrEqual(hinge.to);

  await tap(page, /^Ambre Lent/);
  await expectAbove(heading(page, 'Ambre Lent'));
  await expectBelow(field(page, 'Search'));

  await tap(page, 'Share image');
  await expectAbove(page.locator('img[src^="data:"]'));
  await expectBelow(control(page, 'Paper'));

  await tap(page, 'Back', 'Calendar');
  await expectAbove(control(page, /^31 May 2026/));
  await expectBelow(heading(page, 'Tuesday 19 May'));

  await goTo(page, 'Log wear');
  await expectBelow(heading(page, 'Log wear'));
  await field(page, 'Note').focus();
  await pose(page, { keyboardHeight: 340 });
  await expectAbove(control(page, 'Save'));
  await expect(field(page, 'Note')).toBeInViewport({ ratio: 0.9 });
});

for (const [form, way, name] of [
  ['the editor', ['Add perfume'], 'Base notes'],
  ['the wear sheet', ['Log wear'], 'Note'],
]) {
  test(`in a low window, ${form} keeps Save and its field above the keyboard`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 797, height: 411 });
    await tap(page, ...way);
    await field(page, name).focus();
    await pose(page, { keyboardHeight: 211 });

    await expectEdge(control(page, 'Save'), 'bottom').toBeLessThanOrEqual(200);
    await expect(field(page, name)).toBeInViewport({ ratio: 0.9 });
  });
}

test('content keeps clear of a notch on either side', async ({ page }) => {
  await page.setViewportSize({ width: 874, height: 402 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', {
    insets: { left: 59, right: 59, bottom: 21 },
  });
  await tap(page, /^Ambre Lent/);

  await expectEdge(control(page, 'Library'), 'left').toBe(59);
  await expectEdge(control(page, 'More'), 'right').toBeLessThanOrEqual(
    874 - 59,
  );
  await tap(page, 'Calendar');
  await expect.poll(() => layoutFaults(page)).toEqual([]);
});

test('with a keyboard, focus shows, stays in a sheet, and returns after Escape', async ({
  page,
}) => {
  await field(page, 'Search').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await expect(control(page, 'Sort')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Sort by')).toBeVisible();

  for (let presses = 0; presses < 9; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(control(page, 'Sort')).toBeFocused();

  await control(page, 'Filter').hover();
  await expect(control(page, 'Filter')).not.toHaveCSS('filter', 'none');
});

test('with motion allowed, a pane slides in and comes to rest on the centre line', async ({
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.reload();
  await tap(page, /^Cedar Dusk/);
  await expectEdge(control(page, 'Close'), 'left').toBe(UNFOLDED.width / 2 + 4);
});

test('typing in a form draws no row of the list beside it', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.swatchesDrawn = 0;
    window.adjustServices = ({ Gradient }) => ({
      Gradient(props) {
        window.swatchesDrawn += props.colors.length === 2 ? 1 : 0;
        return Gradient(props);
      },
    });
  });
  await page.reload();
  await tap(page, /^Cedar Dusk/, 'Edit');
  await field(page, 'Name').fill('Cedar');
  const drawn = () => page.evaluate(() => window.swatchesDrawn);
  const before = await drawn();
  await field(page, 'Name').pressSequentially(' Dawn');

  expect(before).toBeGreaterThan(5);
  expect(await drawn()).toBe(before);
});

test('an imported perfume is the one that the list then marks', async ({
  page,
}) => {
  await tap(page, /^Cedar Dusk/, 'Import', 'Paste JSON');
  await field(page, 'JSON').fill('{"name": "Alder Smoke"}');
  await tap(page, 'Preview', 'Continue', 'Save');

  await expect(control(page, /^Alder Smoke/)).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a very narrow list keeps its sort and its grid under one button', async ({
  page,
}) => {
  await page.setViewportSize({ width: 667, height: 375 });
  await tap(page, 'Arrange', 'Sort', 'Wear count');

  await expect(control(page, /^Cedar Dusk.* wears/)).toBeInViewport();
});
