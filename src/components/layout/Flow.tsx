import {
  Children,
  isValidElement,
  useContext,
  useEffect,
  useMemo,
  useRef,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { columnsIn } from '../../domain/layout/pane';
import { space } from '../../theme/spacing';
import { useFontScale } from '../../theme/useTypography';
import { PaneContext, usePane } from './contexts';
import { ScrollPlaceContext } from './scrollPlace';

interface Props {
  narrowest?: number;
  most?: number;
}

/** Deals its children into as many columns as fit, without remounting them. */
export function Flow({
  narrowest = 300,
  most = 2,
  children,
}: PropsWithChildren<Props>) {
  const { widths, gap } = columnsIn(usePane(), {
    narrowest: narrowest * Math.sqrt(useFontScale()),
    most,
    gap: space.md,
  });
  return (
    <View style={[styles.flow, { columnGap: gap }]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Cell key={child.key} width={widths[index % widths.length] ?? 0}>
            {child}
          </Cell>
        ))}
    </View>
  );
}

function Cell({ width, children }: PropsWithChildren<{ width: number }>) {
  const outer = usePane();
  const pane = useMemo(
    () => ({ ...outer, contentWidth: width, split: undefined }),
    [outer, width],
  );
  const landmarks = useContext(ScrollPlaceContext)?.landmarks;
  const cell = useRef<View>(null);

  useEffect(() => {
    const view = cell.current;
    if (view && landmarks) {
      landmarks.add(view);
      return () => {
        landmarks.delete(view);
      };
    }
  }, [landmarks]);

  return (
    <View ref={cell} collapsable={false} style={[styles.cell, { width }]}>
      <PaneContext value={pane}>{children}</PaneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  flow: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { gap: space.md },
});
