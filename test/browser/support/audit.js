/** Runs in the page, and lists what a user could not read, reach or hit. */
function findFaults(hinge) {
  const faults = new Set();
  const report = (fault, element) =>
    faults.add(`${fault}: ${element.ariaLabel ?? element.textContent}`);
  const live = selector =>
    [...document.querySelectorAll(selector)].filter(
      element =>
        !element.closest('[inert], [aria-hidden="true"]') &&
        element.checkVisibility({ opacityProperty: true }),
    );
  const ancestorsOf = ({ parentElement }) =>
    parentElement ? [parentElement, ...ancestorsOf(parentElement)] : [];
  const boxOf = node => node.getBoundingClientRect();
  const inkOf = element => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return boxOf(range);
  };

  function checkSideways(element, { left, right }) {
    const clips = ancestorsOf(element).filter(
      ancestor => getComputedStyle(ancestor).overflowX !== 'visible',
    );
    if (
      clips
        .map(boxOf)
        .some(clip => left < clip.left - 1 || right > clip.right + 1)
    ) {
      report('overflows sideways', element);
    }
    if (hinge && left < hinge.to && right > hinge.from) {
      report('lies across the hinge', element);
    }
  }

  function canBeHit(control) {
    const scrollers = ancestorsOf(control).filter(
      ancestor => getComputedStyle(ancestor).overflowY === 'auto',
    );
    const places = scrollers.map(scroller => scroller.scrollTop);
    scrollers.forEach(
      scroller =>
        (scroller.scrollTop += boxOf(control).top - boxOf(scroller).top),
    );
    const { left, top, width } = boxOf(control);
    const hit = control.contains(
      document.elementFromPoint(left + width / 2, top + 24),
    );
    scrollers.forEach(
      (scroller, index) => (scroller.scrollTop = places[index]),
    );
    return hit;
  }

  for (const words of live('[dir="auto"]:not(input, textarea)')) {
    const shortened = getComputedStyle(words).overflowX !== 'visible';
    if (
      shortened &&
      (words.scrollWidth > words.clientWidth + 1 ||
        words.scrollHeight > words.clientHeight + 4)
    ) {
      report('is cut short', words);
    } else {
      const [ink, box] = [inkOf(words), boxOf(words)];
      checkSideways(words, {
        left: Math.max(ink.left, box.left),
        right: Math.min(ink.right, box.right),
      });
    }
  }

  for (const control of live(
    'button, input, textarea, [role="radio"], [role="checkbox"], [role="slider"]',
  )) {
    const box = boxOf(control);
    const isDay = /^\d+ \w+ \d{4},/.test(control.ariaLabel);
    checkSideways(control, box);
    if (box.height < 47.5 || box.width < (isDay ? 36 : 47.5)) {
      report('is too small for a thumb', control);
    }
    if (control.ariaDisabled !== 'true' && !canBeHit(control)) {
      report('is out of reach', control);
    }
  }
  return [...faults];
}

/** The faults in what is on screen once it has been drawn. `hinge` is a vertical one's span. */
export async function layoutFaults(page, hinge) {
  await page.evaluate(
    () =>
      new Promise(drawn =>
        requestAnimationFrame(() => requestAnimationFrame(drawn)),
      ),
  );
  return page.evaluate(findFaults, hinge && { from: hinge.from, to: hinge.to });
}
