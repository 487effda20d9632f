import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { CalendarEntry } from '../../../domain/calendar/monthEntries';
import { valuesOf } from '../../../domain/records/names';
import { space } from '../../../theme/spacing';
import { useColors } from '../../../theme/useTheme';

export const BOTTLE_EVENT_NAMES = { acquired: 'Acquired', emptied: 'Emptied' };

interface Props {
  kind: CalendarEntry['kind'];
  color: string;
}

/** A dot, or for an emptied bottle a hollow diamond. */
export function Mark({ kind, color }: Props) {
  return (
    <View
      style={
        kind === 'emptied'
          ? [styles.diamond, { borderColor: color }]
          : [styles.dot, { backgroundColor: color }]
      }
    />
  );
}

export function MarkKey() {
  const { muted } = useColors();
  return (
    <Row wrap justify="center" style={styles.key}>
      {valuesOf(BOTTLE_EVENT_NAMES).map(kind => (
        <Row key={kind} gap="sm">
          <Mark kind={kind} color={muted} />
          <Text variant="caption" color="muted">
            {BOTTLE_EVENT_NAMES[kind]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: 3 },
  diamond: {
    width: 7,
    height: 7,
    marginHorizontal: 1,
    borderWidth: 2,
    transform: [{ rotate: '45deg' }],
  },
  key: { columnGap: space.xl, paddingVertical: space.xs },
});
