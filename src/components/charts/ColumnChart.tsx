import { View } from 'react-native';
import { formatNumber } from '../../domain/text/wording';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { useFontScale } from '../../theme/useTypography';
import { usePane } from '../layout/contexts';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { Fill } from './Bar';
import { BarRow } from './BarRow';

interface ChartColumn extends Fill {
  label: string;
  note?: string;
  /** What a screen reader says. */
  name: string;
  onPress(): void;
}

const NARROWEST = 72;

/** Upright bars. They lie down as rows where their labels would not fit. */
export function ColumnChart({ columns }: { columns: readonly ChartColumn[] }) {
  const styles = useStyles();
  const room = usePane().contentWidth / useFontScale();
  const most = Math.max(...columns.map(({ amount }) => amount));

  return room < columns.length * NARROWEST ? (
    <View>
      {columns.map(({ amount, color, ...row }) => (
        <BarRow
          key={row.label}
          value={formatNumber(amount)}
          fills={[{ amount, color }]}
          most={most}
          {...row}
        />
      ))}
    </View>
  ) : (
    <Row align="stretch" style={styles.chart}>
      {columns.map(column => (
        <Upright key={column.label} most={most} {...column} />
      ))}
    </Row>
  );
}

function Upright({
  label,
  note,
  name,
  amount,
  color,
  most,
  onPress,
}: ChartColumn & { most: number }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={name}
      onPress={() => onPress()}
      style={styles.column}
    >
      <View style={styles.plot}>
        <View style={{ flexGrow: most - amount }} />
        <Text variant="label" align="center">
          {formatNumber(amount)}
        </Text>
        <View
          style={[
            styles.bar,
            amount > 0 && { flexGrow: amount, backgroundColor: color },
          ]}
        />
      </View>
      <Text variant="detail" align="center">
        {label}
      </Text>
      {/* One line, even when blank, keeps every bar on the same floor. */}
      <Text variant="caption" color="muted" align="center" numberOfLines={1}>
        {note ?? '\u00a0'}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chart: { flexGrow: 1, minHeight: 160 },
  column: { flex: 1, minWidth: TOUCH_TARGET, borderRadius: radius.sm },
  plot: { flex: 1, alignItems: 'center' },
  bar: {
    width: '72%',
    maxWidth: 72,
    minHeight: space.xs,
    marginVertical: space.xs,
    borderRadius: 2,
    borderTopLeftRadius: radius.sm,
    borderTopRightRadius: radius.sm,
    backgroundColor: colors.line,
  },
}));
