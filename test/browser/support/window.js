/** Says what only a phone can: `fontScale` or `keyboardHeight`. */
export const pose = (page, values) =>
  page.evaluate(sent => window.postMessage({ pose: sent }), values);

const HINGE = 20;

/** Half-folds the window with Chromium's own emulation, and gives the hinge's span. */
export async function halfFold(page, orientation, { width, height }) {
  const offset = Math.round(
    ((orientation === 'vertical' ? width : height) - HINGE) / 2,
  );
  await page.setViewportSize({ width, height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setDeviceMetricsOverride', {
    width,
    height,
    deviceScaleFactor: 1,
    mobile: false,
    displayFeature: { orientation, offset, maskLength: HINGE },
  });
  await devTools.send('Emulation.setDevicePostureOverride', {
    posture: { type: 'folded' },
  });
  return {
    from: offset,
    to: offset + HINGE,
    // Playwright's own screenshot would clear the fold.
    screenshot: async () =>
      Buffer.from(
        (await devTools.send('Page.captureScreenshot')).data,
        'base64',
      ),
  };
}

export const FOLDED = { width: 344, height: 882 };
export const UNFOLDED = { width: 852, height: 883 };

/** Unfolds, rotates, splits, folds and rotates again, and runs `check` after each. */
export async function reflow(page, check) {
  for (const size of [
    UNFOLDED,
    { width: 829, height: 690 },
    { width: 507, height: 690 },
    { width: 882, height: 344 },
    FOLDED,
  ]) {
    await page.setViewportSize(size);

    // Long enough for a list to settle, and for anything that a reflow loses to be gone.
    await page.waitForTimeout(400);
    await check(size);
  }
}
