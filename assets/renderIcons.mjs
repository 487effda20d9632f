// Renders icon.svg into both phone projects.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { launchOptions } from '../test/browser/support/chromium.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Lastdrop/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// Each variant is the one drawing under a few CSS rules.
const unmasked = '#ground { x: 0; y: 0; width: 108px; height: 108px; rx: 0 }';
const wholeGrid = 'svg { overflow: visible; scale: calc(72 / 108) }';
const background = `${wholeGrid} ${unmasked} #mark { display: none }`;
const foreground = `${wholeGrid} #ground { display: none }`;

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

async function render(path, size, rules = '') {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${rules}</style>${svg}`,
  );
  // A picture with no clear pixel gets no alpha channel, as the App Store requires.
  await page.screenshot({ path, omitBackground: true });
}

for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  await render(`${launcher}.png`, 48 * scale);
  await render(`${launcher}_background.png`, 108 * scale, background);
  await render(`${launcher}_foreground.png`, 108 * scale, foreground);
}
await render(`${ANDROID}/drawable-xxxhdpi/launch_icon.png`, 96 * 4);

await render(`${IOS}/AppIcon.appiconset/AppIcon.png`, 1024, unmasked);
for (const scale of [2, 3]) {
  const name = `LaunchIcon@${scale}x.png`;
  await render(`${IOS}/LaunchIcon.imageset/${name}`, 96 * scale);
}

await browser.close();
