import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { IconDisc } from '../../../components/ui/IconDisc';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { describeSupply } from '../../../domain/shelf/supplyWording';
import { useAppSelector } from '../../../state/hooks';
import { selectPace, selectSupply } from '../../../state/selectors/supply';
import { space } from '../../../theme/spacing';

export function SupplyCard() {
  const { volume, lasting, leftOut } = describeSupply(
    useAppSelector(selectSupply),
    useAppSelector(selectPace),
  );

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <IconDisc icon="timer-sand" size={44} />
        <Column fill>
          {volume && <Text variant="title">{volume}</Text>}
          <Text variant="detail" color="muted">
            {lasting}
          </Text>
        </Column>
      </Row>
      {leftOut && (
        <Text variant="caption" color="muted">
          {leftOut}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.sm } });
