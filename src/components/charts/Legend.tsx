import { StyleSheet, View } from 'react-native';
import { valuesOf, type Names } from '../../domain/records/names';
import { radius, space } from '../../theme/spacing';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props<Key extends string> {
  names: Names<Key>;
  colors: Record<Key, string>;
}

/** For the eye alone: each row says in words what its colours show. */
export function Legend<Key extends string>({ names, colors }: Props<Key>) {
  return (
    <Row aria-hidden wrap style={styles.legend}>
      {valuesOf(names).map(key => (
        <Row key={key} gap="xs">
          <View style={[styles.dot, { backgroundColor: colors[key] }]} />
          <Text variant="caption" color="muted">
            {names[key]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: space.md },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.pill },
});
