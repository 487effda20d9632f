import { StyleSheet } from 'react-native';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Column } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../theme/spacing';

const REASONS = {
  future: {
    icon: 'calendar-clock-outline',
    message: 'This day is still to come.',
  },
  wear: { icon: 'spray', message: 'No wears on this day. Tap + to log one.' },
  acquisitions: {
    icon: 'bottle-tonic-outline',
    message: 'No bottles on this day. Tap + to add one.',
  },
} as const;

/** Lower than an `EmptyState`, so that it shows whole under the month. */
export function DayPlaceholder({ reason }: { reason: keyof typeof REASONS }) {
  const { icon, message } = REASONS[reason];
  return (
    <Column gap="sm" align="center" justify="center" style={styles.placeholder}>
      <IconDisc icon={icon} size={48} />
      <Text color="muted" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, maxHeight: 280, paddingVertical: space.lg },
});
