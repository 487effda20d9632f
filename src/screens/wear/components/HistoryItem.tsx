import { View } from 'react-native';
import { Row } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { WearRow } from '../../../components/wear/WearRow';
import { counted } from '../../../domain/text/wording';
import { formatMonth } from '../../../domain/time/format';
import type { HistoryRow } from '../../../domain/wears/history';
import { radius, space } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';

/** A month's heading, or one slice of the card that its wears make together. */
export function HistoryItem({ row }: { row: HistoryRow }) {
  const styles = useStyles();
  return row.kind === 'month' ? (
    <Row wrap align="baseline" justify="space-between" style={styles.month}>
      <Heading variant="name">{formatMonth(row.month)}</Heading>
      <Text variant="label" color="muted">
        {counted(row.count, 'wear')}
      </Text>
    </Row>
  ) : (
    <View
      style={[styles.slice, row.first && styles.top, row.last && styles.bottom]}
    >
      <View style={!row.first && styles.lined}>
        <WearRow wear={row.wear} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  month: {
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
  slice: { paddingHorizontal: space.lg, backgroundColor: colors.surface },
  top: {
    paddingTop: space.xs,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  bottom: {
    marginBottom: space.lg,
    paddingBottom: space.xs,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  lined: { borderTopWidth: 1, borderTopColor: colors.line },
}));
