import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Tile } from '../../../components/ui/Tile';
import { describeSupply } from '../../../domain/shelf/supplyWording';
import { useAppSelector } from '../../../state/hooks';
import { selectPace, selectSupply } from '../../../state/selectors/supply';
import { space } from '../../../theme/spacing';

export function SupplyTiles() {
  const { volume, lasting, footnote } = describeSupply(
    useAppSelector(selectSupply),
    useAppSelector(selectPace),
  );

  return (
    <Column gap="sm" style={styles.summary}>
      {volume && (
        <Row wrap gap="md" align="stretch">
          <Tile
            label="Left in all"
            icon="water-outline"
            tone="primary"
            {...volume}
          />
          {lasting && (
            <Tile
              label="Enough for"
              icon="timer-sand"
              tone="success"
              {...lasting}
            />
          )}
        </Row>
      )}
      {footnote && (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingBottom: space.sm } });
