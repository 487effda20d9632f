import { aPerfume } from '../support/records';
import { anEmpty, anOpenBottle } from '../support/shelf';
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
import { halfFold } from './support/window';

const perfumes = Array.from({ length: 4000 }, (_, index) =>
  aPerfume({ name: `No. ${index}` }),
);
const bottles = perfumes.flatMap((perfume, index) => [
  anOpenBottle(perfume, 1 + (index % 100)),
  anEmpty(perfume, `${2016 + (index % 10)}-06-01`),
]);

const drawn = page => control(page, /^No\. /);

/** The name of the highest bottle that nothing covers. */
const topmost = page =>
  drawn(page).evaluateAll(all =>
    all
      .map(element => ({ element, box: element.getBoundingClientRect() }))
      .filter(({ element, box }) =>
        element.contains(document.elementFromPoint(box.x + 20, box.y + 20)),
      )
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)[0]
      ?.element.getAttribute('aria-label'),
  );

/** Gives the bottle that is then at the top. */
async function scrollFarDown(page) {
  await drawn(page).first().hover();
  const first = await topmost(page);
  await page.mouse.wheel(0, 10_000);
  await expect(control(page, first)).toHaveCount(0);
  await expect.poll(() => topmost(page)).toBeDefined();
  return control(page, await topmost(page));
}

test.beforeEach(({ page }) =>
  openApp(page, { journal: { perfumes, bottles } }),
);

for (const [view, subtitle] of [
  ['Bottles', '4,000 bottles on hand'],
  ['Empties', '4,000 empties'],
]) {
  test(`${view} draws few of 8,000 bottles, and keeps its place as the columns change`, async ({
    page,
  }) => {
    await tap(page, view);
    await expect(text(page, subtitle)).toBeVisible();
    expect(await drawn(page).count()).toBeLessThan(60);

    const inView = await scrollFarDown(page);
    expect(await drawn(page).count()).toBeLessThan(60);

    for (const [width, height] of [
      [590, 800],
      [1280, 800],
      [320, 700],
    ]) {
      await page.setViewportSize({ width, height });
      await expect(inView).toBeInViewport();
    }
    await halfFold(page, 'horizontal', { width: 883, height: 1100 });
    await expect(inView).toBeInViewport();
  });
}

test('the shelf in view holds still when another is added above it', async ({
  page,
}) => {
  await tap(page, 'Empties');
  const inView = await scrollFarDown(page);
  const { x } = await inView.boundingBox();

  await tap(page, 'Add a past empty');
  await field(page, 'Name').fill('Wet Slate');
  await pick(page, 'Emptied on', '2026-01-02');
  await tap(page, 'Owned', 'Save');

  await expect(text(page, '4,001 empties')).toBeVisible();
  await expect(inView).toBeInViewport();
  expect((await inView.boundingBox()).x).toBe(x);
});

test('a filter starts again from the top', async ({ page }) => {
  await tap(page, 'Empties');
  await scrollFarDown(page);
  await tap(page, 'Kind: All kinds', 'Bottles');

  await expect(heading(page, 'Emptied in 2025')).toBeInViewport();
});
