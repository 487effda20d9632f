import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { withoutInset, type Pane } from '../../domain/layout/pane';
import { PaneContext, usePane } from './contexts';
import { Scroll } from './Scroll';

interface Props {
  /** What is read: on the left, or above the fold. */
  first: ReactNode;
  /** What is touched. */
  second: ReactNode;
}

function partsOf(pane: Pane, headerHeight: number): [Pane, Pane] {
  if (!pane.split) {
    return [withoutInset(pane, 'bottom'), pane];
  }
  const { first, second } = pane.split;
  return [
    { ...first, y: headerHeight, height: first.height - headerHeight },
    second,
  ];
}

/**
 * The body of a `Screen` in two parts. In a split window each scrolls in its own
 * half, and otherwise they scroll as one. The tree is the same either way.
 */
export function TwoPart({ first, second }: Props) {
  const pane = usePane();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [one, two] = useMemo(
    () => partsOf(pane, headerHeight),
    [pane, headerHeight],
  );
  const direction = pane.split?.direction;

  const firstSize =
    direction === 'row'
      ? { width: one.width, marginRight: two.x - one.width }
      : { height: one.height, marginBottom: two.y - one.y - one.height };

  return (
    <ScrollView
      scrollEnabled={!direction}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.y)}
      contentContainerStyle={
        direction && [styles.fill, { flexDirection: direction }]
      }
    >
      <PaneContext value={one}>
        <Scroll style={[styles.rigid, direction && firstSize]}>{first}</Scroll>
      </PaneContext>
      <PaneContext value={two}>
        <Scroll style={direction ? styles.fill : styles.rigid}>{second}</Scroll>
      </PaneContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  rigid: { flexGrow: 0, flexShrink: 0 },
});
