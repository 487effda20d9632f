// Takes the README's pictures from the running app.
import { chromium } from '@playwright/test';
import { createServer } from 'vite';
import { launchOptions } from '../test/browser/support/chromium.js';

const PHONE = { width: 390, height: 844 };
const UNFOLDED = { width: 841, height: 701 };

const PICTURES = {
  journal: [
    { taps: [] },
    { taps: [/^Cedar Dusk/] },
    { taps: ['Log wear', 'Fig & Salt', 'Work', 'More sprays'] },
    { taps: ['Stats'], colorScheme: 'dark' },
  ],
  bottles: [
    { taps: ['Bottles'] },
    { taps: ['Bottles', /^Fig & Salt/] },
    { taps: ['Bottles', /^Fig & Salt/, 'Mark empty', 'Yes'] },
    { taps: ['Empties'], colorScheme: 'dark' },
  ],
  unfolded: [
    { taps: [/^Cedar Dusk/], viewport: UNFOLDED },
    { taps: ['Calendar', /^12 May/], viewport: UNFOLDED, colorScheme: 'dark' },
  ],
};

const server = await (await createServer({ root: 'dev' })).listen();
const browser = await chromium.launch(launchOptions);
const options = {
  deviceScaleFactor: 1.5,
  locale: 'en-IE',
  timezoneId: 'UTC',
  reducedMotion: 'reduce',
};

async function take({ taps, viewport = PHONE, colorScheme }) {
  const page = await browser.newPage({ ...options, viewport, colorScheme });
  await page.clock.setSystemTime(new Date('2026-05-19T09:41:00Z'));
  await page.goto(`${server.resolvedUrls.local[0]}?sample`);
  await page.getByRole('navigation').waitFor();
  for (const name of taps) {
    const named = role => page.getByRole(role, { name, exact: true });
    await named('button').or(named('radio')).first().click();
  }
  await page.mouse.move(0, 0);
  await page.waitForTimeout(500);
  return (await page.screenshot()).toString('base64');
}

for (const [name, screens] of Object.entries(PICTURES)) {
  const shots = await Promise.all(screens.map(take));
  const sheet = await browser.newPage();
  await sheet.setContent(`
    <style>img { border: 6px solid #241a20; border-radius: 36px }</style>
    <main style="display: flex; gap: 24px; width: max-content">
      ${shots.map(shot => `<img src="data:image/png;base64,${shot}">`).join('')}
    </main>`);
  await sheet
    .locator('main')
    .screenshot({ path: `docs/pictures/${name}.png`, omitBackground: true });
}

await browser.close();
await server.close();
