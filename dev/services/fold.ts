import type { Fold } from '../../src/domain/layout/layout';
import { createSignal } from '../../src/services/signal';
import { onPosed } from './pose';

declare global {
  var viewport: { segments: readonly DOMRect[] | null } | undefined;
}

function foldBetweenSegments(): Fold | undefined {
  const [one, two] = globalThis.viewport?.segments ?? [];
  if (!one || !two) {
    return undefined;
  }
  return two.left > one.left
    ? {
        orientation: 'vertical',
        separating: true,
        x: one.right,
        y: 0,
        width: two.left - one.right,
        height: one.height,
      }
    : {
        orientation: 'horizontal',
        separating: true,
        x: 0,
        y: one.bottom,
        width: one.width,
        height: two.top - one.bottom,
      };
}

export const fold = createSignal(foldBetweenSegments(), report => {
  onPosed('fold', report);
  // In the frame of the postures page there are no segments, only what it posts.
  if (window.parent !== window) {
    return;
  }
  const readSegments = () => report(foldBetweenSegments());
  window.addEventListener('resize', readSegments);
  for (const axis of ['horizontal', 'vertical']) {
    matchMedia(`(${axis}-viewport-segments: 2)`).addEventListener(
      'change',
      readSegments,
    );
  }
});
