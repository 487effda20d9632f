import { useLayoutEffect, useRef, useState } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Frame } from '../../domain/layout/pane';
import { TOUCH_TARGET } from '../../theme/spacing';
import { placedAt } from '../layout/paneStyles';

const DOUBLE_TAP_MS = 300;

/** Keeps the second half of a double tap on a closing sheet from what lay behind it. */
export function useDoubleTapShield(sheetOpen: boolean) {
  const lastTouch = useRef<Frame>(undefined);
  const [spot, setSpot] = useState<Frame>();

  useLayoutEffect(() => {
    setSpot(sheetOpen ? undefined : lastTouch.current);
    const timer = setTimeout(() => setSpot(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [sheetOpen]);

  return {
    noteTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      const reach = TOUCH_TARGET / 2;
      lastTouch.current = {
        x: pageX - reach,
        y: pageY - reach,
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
      };
      return false;
    },
    shield: spot && (
      <View style={placedAt(spot)} onStartShouldSetResponder={() => true} />
    ),
  };
}
