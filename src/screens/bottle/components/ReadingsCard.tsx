import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { withUndoToast } from '../../../components/overlays/toast';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { formatDay } from '../../../domain/time/format';
import { dayOf } from '../../../domain/time/stamp';
import { useAppDispatch } from '../../../state/hooks';
import { removeReading } from '../../../state/thunks/bottles';
import { space } from '../../../theme/spacing';

const SHOWN_AT_FIRST = 5;

export function ReadingsCard({ bottle: { id, readings = [] } }: BottleFacts) {
  const dispatch = useAppDispatch();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  // The only reading of a past empty is the day it was typed in.
  if (readings.every(({ pct }) => pct === 0)) {
    return null;
  }
  const newestFirst = readings
    .map(({ at, pct }, index) => ({ index, pct, day: formatDay(dayOf(at)) }))
    .reverse();

  return (
    <Card title="Readings">
      <View role="list" style={styles.list}>
        {newestFirst.slice(0, shown).map(({ index, pct, day }) => (
          <Row key={index} role="listitem">
            <Row fill wrap gap="sm">
              <Text variant="strong" style={styles.level}>
                {pct}%
              </Text>
              <Text variant="detail" color="muted">
                {day}
              </Text>
            </Row>
            {readings.length > 1 && (
              <IconButton
                label={`Remove the reading of ${pct}% on ${day}`}
                icon="trash-can-outline"
                onPress={() =>
                  dispatch(
                    withUndoToast('Reading removed', removeReading(id, index)),
                  )
                }
              />
            )}
          </Row>
        ))}
      </View>
      {readings.length > shown && (
        <Button
          look="text"
          label={`Show all ${readings.length} readings`}
          onPress={() => setShown(Infinity)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginRight: -space.md },
  level: { minWidth: 48 },
});
