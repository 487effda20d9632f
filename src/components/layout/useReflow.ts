import { useEffectEvent, useLayoutEffect, useRef } from 'react';

const SETTLE_MS = 250;

/**
 * Calls `restorePlace` when a scroller's `shape` changes. The ref is true while
 * scroll events come from that reflow, and so say nothing of the user's place.
 */
export function useReflow(shape: string, restorePlace: () => void) {
  const settling = useRef(false);
  const lastShape = useRef(shape);
  const restore = useEffectEvent(restorePlace);

  useLayoutEffect(() => {
    if (shape === lastShape.current) {
      return;
    }
    lastShape.current = shape;
    settling.current = true;
    restore();
    // Rows that wrap anew report their heights a frame later.
    const frame = requestAnimationFrame(() => restore());
    const timer = setTimeout(() => (settling.current = false), SETTLE_MS);
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [shape]);

  return settling;
}
