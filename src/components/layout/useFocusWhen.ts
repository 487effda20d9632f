import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { useServices } from '../../services/useServices';

/** A ref for a pane or sheet, which takes focus each time it comes to the front. */
export function useFocusWhen(inFront: boolean) {
  const { display } = useServices();
  const ref = useRef<View>(null);

  useEffect(() => {
    // A frame later, so that a modal can first note where focus has to return.
    const frame = requestAnimationFrame(() => {
      if (inFront && ref.current) {
        display.moveFocusInto(ref.current);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [display, inFront]);

  return ref;
}
