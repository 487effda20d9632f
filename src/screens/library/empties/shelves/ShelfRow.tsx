import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { shelfColor } from '../../../../theme/illustration';
import { radius, space } from '../../../../theme/spacing';
import { themedStyles } from '../../../../theme/useTheme';

/** Where the plank lies in a row, for the bottles that stand on it. */
export const PLANK = { top: 80, height: 6 };

/** One plank of a year's card. */
export function ShelfRow({
  last,
  children,
}: PropsWithChildren<{ last: boolean }>) {
  const styles = useStyles();
  return (
    <View style={[styles.card, last && styles.bottom]}>
      {children}
      <View style={styles.plank} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: { paddingHorizontal: space.xs, backgroundColor: colors.surface },
  bottom: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  plank: {
    ...PLANK,
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    borderRadius: radius.pill,
    backgroundColor: shelfColor,
    pointerEvents: 'none',
  },
}));
