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
import { FOLDED, reflow, UNFOLDED } from './support/window';

test.use({ viewport: FOLDED });

test('a memory keeps its text, focus and caret, and a chip stays half typed', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Add perfume', 'Save');
  await field(page, 'Top notes').fill('berga');
  const memory = field(page, 'Memory');
  await memory.fill('Train .');
  await memory.press('ArrowLeft');

  await reflow(page, async () => {
    await page.keyboard.type('x');
    await expect(memory).toBeInViewport();
    await expect(field(page, 'Top notes')).toHaveValue('berga');
    await expect(text(page, 'Name is required.')).toBeVisible();
  });
  await expect(memory).toHaveValue('Train xxxxx.');
});

test('an open sheet, and the dialog above it, stay open', async ({ page }) => {
  await openApp(page, { sample: true });
  await tap(page, 'Log wear', 'Cedar Dusk');
  await field(page, 'Note').focus();
  await reflow(page, async () => {
    await page.keyboard.type('x');
    await expect(control(page, 'Cedar Dusk')).toBeChecked();
    await expect(field(page, 'Note')).toBeInViewport();
    await expect(control(page, 'Save')).toBeInViewport();
  });

  await tap(page, 'Close');
  await reflow(page, () =>
    expect(heading(page, 'Discard changes?')).toBeInViewport(),
  );
  await tap(page, 'Keep editing');
  await expect(field(page, 'Note')).toHaveValue('xxxxx');
});

test('the search, the filters and the selection stay', async ({ page }) => {
  await openApp(page, { sample: true });
  await tap(page, 'Filter', 'Woody', /^Show \d/);
  await field(page, 'Search').fill('ceda');
  await reflow(page, () => expect(field(page, 'Search')).toBeFocused());
  await tap(page, /^Cedar Dusk/);

  await reflow(page, async ({ width }) => {
    await expect(heading(page, 'Cedar Dusk')).toBeVisible();
    await expect(
      control(page, /^Cedar Dusk/).and(page.locator('[aria-current=true]')),
    ).toHaveCount(width < 600 ? 0 : 1);
  });
  await tap(page, 'Back');
  await expect(field(page, 'Search')).toHaveValue('ceda');
  await expect(control(page, 'Filter, 1 on')).toBeVisible();
});

test('the month and the day stay', async ({ page }) => {
  await openApp(page, { sample: true });
  await tap(page, 'Calendar', 'Previous month', /^14 April 2026/);
  await reflow(page, async () => {
    await expect(control(page, 'April 2026')).toBeVisible();
    await expect(heading(page, 'Tuesday 14 April')).toBeVisible();
  });
});

/** Scrolls, and gives the first control that then shows whole. */
async function scrollToOneOf(page, controls, distance) {
  await page.mouse.move(170, 500);
  await page.mouse.wheel(0, distance);
  await page.waitForTimeout(600);
  const label = await controls.evaluateAll(all => {
    const shown = all.filter(one => {
      const { left, top, width } = one.getBoundingClientRect();
      return one.contains(document.elementFromPoint(left + width / 2, top + 2));
    });
    return shown.sort(
      (a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top,
    )[0].ariaLabel;
  });
  return control(page, label).first();
}

for (const [name, way, items, distance] of [
  ['Bottles', ['Bottles'], /%|Sealed|Unopened/, 1100],
  ['Empties', ['Empties'], /wears/, 700],
  ['a history', [/^Cedar Dusk/, /^Full history/], /^Options for/, 5000],
  ['Stats', ['Stats'], /^(Work|Home|Date|Party|Travel|Outdoors): /, 1000],
]) {
  test(`${name} keeps its place`, async ({ page }) => {
    await openApp(page, { sample: true });
    await tap(page, ...way);
    const item = await scrollToOneOf(page, control(page, items), distance);
    await reflow(page, async ({ height }) => {
      if (height >= 480) {
        await expect(item).toBeInViewport();
      }
    });
  });
}

const perfumes = Array.from({ length: 600 }, (_, index) =>
  aPerfume({ name: `Accord ${index}` }),
);

test('the same perfume stays in view as the grid gains and loses columns', async ({
  page,
}) => {
  await openApp(page, { journal: { perfumes } });
  await tap(page, 'Show as grid');
  const card = await scrollToOneOf(page, control(page, /^Accord/), 4000);

  await reflow(page, () => expect(card).toBeInViewport());
  await tap(page, 'Show as list');
  await expect(card).toBeInViewport();
});

test('folding shows the selected perfume, and Back finds the list where it was', async ({
  page,
}) => {
  await page.setViewportSize(UNFOLDED);
  await openApp(page, { journal: { perfumes } });
  const card = await scrollToOneOf(page, control(page, /^Accord/), 4000);
  await card.click();

  await page.setViewportSize(FOLDED);
  await expect(card).toHaveCount(0);
  await tap(page, 'Back');
  await expect(card).toBeInViewport();
  await expect(card).toBeFocused();
});

test('a reflow writes nothing to storage', async ({ page }) => {
  await page.addInitScript(() => {
    window.writes = 0;
    window.adjustServices = ({ storage }) => ({
      storage: { ...storage, setMany: async () => window.writes++ },
    });
  });
  await openApp(page, { sample: true });
  await tap(page, 'Stats', 'Calendar', 'Library', /^Cedar Dusk/, 'Edit');
  await field(page, 'Name').fill('Cedar Dawn');
  const writes = () => page.evaluate(() => window.writes);
  await expect.poll(writes).toBe(1);

  await reflow(page, async () => expect(await writes()).toBe(1));
});

test('the postures page folds, turns and splits the app without reloading it', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 1000 });
  await page.goto('/postures/');
  const app = page.frameLocator('iframe');
  await tap(app, 'Add perfume');
  await field(app, 'Name').focus();

  for (const [posture, lists] of [
    ['Unfold', 1],
    ['Split', 0],
    ['Split', 1],
    ['Half-fold', 1],
    ['Rotate', 1],
    ['Rotate', 1],
    ['Fold', 0],
  ]) {
    await tap(page, posture);
    await expect(field(app, 'Search')).toHaveCount(lists);
    await page.keyboard.type('x');
  }
  await expect(field(app, 'Name')).toHaveValue('xxxxxxx');
});

test('a list in a hidden tab is where it was, after a fold that it did not see', async ({
  page,
}) => {
  await openApp(page, { journal: { perfumes } });
  await tap(page, 'Show as grid');
  const card = await scrollToOneOf(page, control(page, /^Accord/), 4000);
  await tap(page, 'Stats');
  await page.setViewportSize({ width: 507, height: 690 });
  await tap(page, 'Library');

  await expect(card).toBeInViewport();
});
