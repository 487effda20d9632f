import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { motion } from '../../theme/motion';
import { Touchable, type TouchableProps } from './Touchable';

const AnimatedTouchable = Animated.createAnimatedComponent(Touchable);

/** A `Touchable` that gives under the finger. Too costly for list rows. */
export function SpringTouchable({
  style,
  ...props
}: Omit<TouchableProps, 'ref'>) {
  const scale = useSharedValue(1);
  const squeeze = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return (
    <AnimatedTouchable
      onPressIn={() =>
        scale.set(withSpring(motion.pressedScale, motion.spring))
      }
      onPressOut={() => scale.set(withSpring(1, motion.spring))}
      style={[style, squeeze]}
      {...props}
    />
  );
}
