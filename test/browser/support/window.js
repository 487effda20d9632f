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
