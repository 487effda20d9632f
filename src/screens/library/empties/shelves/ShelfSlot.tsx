import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { shelfColor } from '../../../../theme/illustration';
import { radius, space } from '../../../../theme/spacing';
import { themedStyles } from '../../../../theme/useTheme';

/** Where the plank lies in a slot, for the bottle that stands on it. */
export const PLANK = { top: 80, height: 6 };

interface Props {
  place: number;
  count: number;
  columns: number;
}

/** One bottle's piece of its year's card and plank. The last piece runs to the end of its row. */
export function ShelfSlot({
  place,
  count,
  columns,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const column = place % columns;
  const span = place === count - 1 ? columns - column : 1;
  const startsRow = column === 0;
  const endsRow = column + span === columns;
  const inLastRow = place - column + columns >= count;

  return (
    <View
      style={[
        styles.card,
        { width: `${100 * span}%` },
        inLastRow && styles.bottom,
        inLastRow && startsRow && styles.bottomLeft,
        inLastRow && endsRow && styles.bottomRight,
      ]}
    >
      <View style={[styles.bottle, { width: `${100 / span}%` }]}>
        {children}
      </View>
      <View
        style={[
          styles.plank,
          startsRow && styles.plankStart,
          endsRow && styles.plankEnd,
        ]}
      />
    </View>
  );
}

const PLANK_END = PLANK.height / 2;

const useStyles = themedStyles(colors => ({
  card: { flexGrow: 1, backgroundColor: colors.surface },
  bottom: { paddingBottom: space.sm },
  bottomLeft: { borderBottomLeftRadius: radius.card },
  bottomRight: { borderBottomRightRadius: radius.card },
  bottle: { flexGrow: 1, paddingHorizontal: space.xs },
  plank: {
    ...PLANK,
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: shelfColor,
    pointerEvents: 'none',
  },
  plankStart: {
    left: space.lg,
    borderTopLeftRadius: PLANK_END,
    borderBottomLeftRadius: PLANK_END,
  },
  plankEnd: {
    right: space.lg,
    borderTopRightRadius: PLANK_END,
    borderBottomRightRadius: PLANK_END,
  },
}));
