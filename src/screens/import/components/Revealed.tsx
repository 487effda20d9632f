import { useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollPlaceContext } from '../../../components/layout/scrollPlace';
import { space } from '../../../theme/spacing';

/** Scrolls into view with each new `cue`, since in one column it lies below the text. */
export function Revealed({
  cue,
  children,
}: PropsWithChildren<{ cue?: unknown }>) {
  const view = useRef<View>(null);
  const place = useContext(ScrollPlaceContext);

  useEffect(() => {
    place?.reveal(view.current);
  }, [place, cue]);

  return (
    <View ref={view} collapsable={false} style={styles.column}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: space.md } });
