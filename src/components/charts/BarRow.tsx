import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spoken } from '../../domain/text/wording';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { useFontScale } from '../../theme/useTypography';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Bar, type BarProps } from './Bar';

interface Props extends BarProps {
  label: string;
  /** Follows the label, in a quieter voice. */
  note?: string;
  value: string;
  /** What a screen reader says, if not "label: value, note". */
  name?: string;
  picture?: ReactNode;
  onPress?(): void;
}

/** One line of a horizontal bar chart. */
export function BarRow({
  label,
  note,
  value,
  name = spoken(`${label}: ${value}`, note),
  picture,
  onPress,
  ...bar
}: Props) {
  const largeText = useFontScale() > 1.5;
  const content = (
    <>
      {picture}
      <Column fill gap="xs">
        <Row wrap={largeText} gap="sm" align="flex-end" justify="space-between">
          <Text>
            {label}
            {note ? (
              <Text variant="detail" color="muted">{` · ${note}`}</Text>
            ) : null}
          </Text>
          <Text variant="strong" align="right" style={styles.value}>
            {value}
          </Text>
        </Row>
        <Bar {...bar} />
      </Column>
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={name}
      onPress={() => onPress()}
      style={[styles.row, styles.target]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={name} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  target: {
    minHeight: TOUCH_TARGET,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  value: { flexShrink: 0, maxWidth: '60%' },
});
