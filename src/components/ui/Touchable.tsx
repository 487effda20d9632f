import { useState, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useFocusable } from './Hidden';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** The current one of a set: a tab, a day, or the row that is open beside its list. */
  selected?: boolean;
  ref?: Ref<View>;
}

/** Anything that can be tapped. It shows hover, press and being disabled. */
export function Touchable({ style, selected, ...props }: TouchableProps) {
  const [hovered, setHovered] = useState(false);
  return (
    <Pressable
      role="button"
      focusable={useFocusable()}
      // ARIA allows no `selected` on a button, and phones know no `current`.
      aria-current={selected}
      accessibilityState={{ selected }}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: 'brightness(0.95)' },
  pressed: { opacity: 0.72 },
  disabled: { opacity: 0.4 },
});
