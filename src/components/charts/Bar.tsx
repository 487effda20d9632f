import { View } from 'react-native';
import { themedStyles } from '../../theme/useTheme';

export interface Fill {
  amount: number;
  color: string;
}

export interface BarProps {
  /** Several are stacked end to end. */
  fills: readonly Fill[];
  /** The amount that would fill the whole track. */
  most: number;
}

export function Bar({ fills, most }: BarProps) {
  const styles = useStyles();
  const lookOf = ({ amount, color }: Fill) => ({
    width: `${(100 * amount) / most}%` as const,
    backgroundColor: color,
  });

  return (
    <View style={styles.track}>
      {fills.map((fill, index) =>
        fill.amount > 0 ? (
          <View key={index} style={[styles.fill, lookOf(fill)]} />
        ) : null,
      )}
    </View>
  );
}

const THICKNESS = 8;

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: THICKNESS,
    borderRadius: THICKNESS / 2,
    backgroundColor: colors.variant,
  },
  fill: { flexShrink: 1, minWidth: THICKNESS, borderRadius: THICKNESS / 2 },
}));
