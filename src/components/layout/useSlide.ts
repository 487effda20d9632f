import { useLayoutEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from '../../theme/motion';

interface Slide {
  axis: 'X' | 'Y';
  /** The entrance plays again when this changes. */
  place: string;
  onSwipedAway(): void;
}

const TRAVEL = 40;
const SWIPE_DISTANCE = 96;
const FLICK_SECONDS = 0.1;

/** How a pane or sheet slides in, and the swipe that sends it back. */
export function useSlide({ axis, place, onSwipedAway }: Slide) {
  const arrival = useSharedValue(0);
  const drag = useSharedValue(0);

  useLayoutEffect(() => {
    arrival.set(0);
    arrival.set(withTiming(1, motion.slide));
  }, [arrival, place]);

  const swipe = usePanGesture({
    onUpdate: event => {
      'worklet';
      drag.set(Math.max(0, event[`translation${axis}`]));
    },
    onDeactivate: event => {
      'worklet';
      const reach = drag.get() + event[`velocity${axis}`] * FLICK_SECONDS;
      if (!event.canceled && reach > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipedAway);
      }
      // An unsaved form asks first and may stay.
      drag.set(withTiming(0, motion.slide));
    },
  });

  const style = useAnimatedStyle(() => {
    const offset = drag.get() + (1 - arrival.get()) * TRAVEL;
    return {
      opacity: Math.min(1, 0.4 + arrival.get()),
      transform: [
        axis === 'X' ? { translateX: offset } : { translateY: offset },
      ],
    };
  });

  return { swipe, style };
}
