import { useState, type PropsWithChildren } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { space } from '../../theme/spacing';
import { usePane } from './contexts';
import { scrollPaddingOf } from './scrollPadding';
import {
  RefusalsContext,
  ScrollPlace,
  ScrollPlaceContext,
} from './scrollPlace';
import { useReflow } from './useReflow';

interface Props {
  /** From `useDraft`. */
  refusals?: number;
  style?: StyleProp<ViewStyle>;
}

/** A column that scrolls within its pane's margins and keeps its place in a reflow. */
export function Scroll({
  refusals = 0,
  style,
  children,
}: PropsWithChildren<Props>) {
  const pane = usePane();
  const [place] = useState(() => new ScrollPlace());
  const settling = useReflow(`${pane.contentWidth}×${pane.height}`, () =>
    place.restore(),
  );

  return (
    <ScrollView
      ref={place.scroller}
      style={style}
      contentContainerStyle={styles.grow}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        place.offset = nativeEvent.contentOffset.y;
        if (!settling.current) {
          place.remember();
        }
      }}
      onLayout={({ nativeEvent }) => place.resize(nativeEvent.layout.height)}
    >
      <View
        ref={place.content}
        collapsable={false}
        style={[styles.grow, styles.column, scrollPaddingOf(pane)]}
      >
        <ScrollPlaceContext value={place}>
          <RefusalsContext value={refusals}>{children}</RefusalsContext>
        </ScrollPlaceContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  column: { gap: space.md },
});
