import AxeBuilder from '@axe-core/playwright';
import { expect, openApp, test } from './support/app';
import { layoutFaults } from './support/audit';
import { faultyStorage } from './support/faultyStorage';
import { follow, TOUR } from './support/tour';
import { halfFold, pose } from './support/window';

const FOLDABLES =
  '344×882 690×829 411×797 841×701 443×994 852×883 360×374 360×880';
const TABLETS = '601×1007 744×1133 1280×800 1032×1376';
const SPLIT_SCREENS = [320, 345, 375, 426, 507, 599, 600, 639, 694]
  .map(width => `${width}×701`)
  .join(' ');

const bothWaysRound = sizes =>
  sizes.split(' ').flatMap(size => {
    const [width, height] = size.split('×').map(Number);
    return [
      { width, height },
      { width: height, height: width },
    ];
  });

const SCREENS = [
  ...Object.entries(TOUR).map(([name, steps]) => [
    name,
    async page => {
      await openApp(page, { sample: true });
      await follow(page, steps);
    },
  ]),
  ['empty library', page => openApp(page)],
  [
    'recovery',
    async page => {
      const storage = await faultyStorage(page);
      await openApp(page, { sample: true });
      await storage.reading('fails');
      await page.reload();
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  ],
];

async function expectSound(page, where, hinge) {
  await expect.soft
    .poll(() => layoutFaults(page, hinge), { message: where, timeout: 3000 })
    .toEqual([]);
}

async function expectSoundIn(page, sizes, how = '') {
  for (const size of bothWaysRound(sizes)) {
    await page.setViewportSize(size);
    await expectSound(page, `${size.width}×${size.height} ${how}`);
  }
}

for (const [name, open] of SCREENS) {
  test(`${name} fits every window, posture and text size`, async ({ page }) => {
    await open(page);
    await expectSoundIn(page, `${FOLDABLES} ${TABLETS} ${SPLIT_SCREENS}`);

    await pose(page, { fontScale: 2 });
    await expectSoundIn(page, '320×701 690×829', 'with large text');
    await pose(page, { fontScale: 1 });

    for (const size of [
      { width: 690, height: 829 },
      { width: 841, height: 701 },
    ]) {
      await expectSound(
        page,
        `as a book, ${size.width} wide`,
        await halfFold(page, 'vertical', size),
      );
    }
    for (const size of [
      { width: 360, height: 880 },
      { width: 829, height: 690 },
    ]) {
      await halfFold(page, 'horizontal', size);
      await expectSound(page, `on a table, ${size.width} wide`);
    }
  });

  test(`${name} passes axe in both themes, and asks nothing of the network`, async ({
    page,
    baseURL,
  }) => {
    const origins = new Set();
    page.on(
      'request',
      request =>
        /^(http|ws)/.test(request.url()) &&
        origins.add(new URL(request.url()).origin),
    );
    await open(page);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await expectSound(page, colorScheme);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      expect
        .soft(
          violations.flatMap(({ id, nodes }) =>
            nodes.map(({ html }) => `${id}: ${html}`),
          ),
          colorScheme,
        )
        .toEqual([]);
    }
    expect([...origins]).toEqual([baseURL]);
  });
}
