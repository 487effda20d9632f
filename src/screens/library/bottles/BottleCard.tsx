import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { BottleArt } from '../../../components/bottle/BottleArt';
import { useBottleFacts } from '../../../components/bottle/useBottleFacts';
import { useAppNavigation } from '../../../components/navigation/routes';
import { TouchableCard } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { isLow } from '../../../domain/bottles/estimate';
import { describeBottle, describeLevel } from '../../../domain/bottles/wording';
import { outlookOf } from '../../../domain/shelf/outlook';
import { dotted, spoken } from '../../../domain/text/wording';
import { space } from '../../../theme/spacing';

interface Props {
  bottleId: string;
  selected: boolean;
}

export const BottleCard = memo(({ bottleId, selected }: Props) => {
  const { navigate } = useAppNavigation();
  const facts = useBottleFacts(bottleId);
  if (!facts) {
    return null;
  }
  const { bottle, perfume, level } = facts;
  const left = bottle.status === 'unopened' ? 'Sealed' : describeLevel(level);
  const identity = [perfume.brand, describeBottle(bottle)];
  const outlook = outlookOf(facts);

  return (
    <TouchableCard
      aria-label={spoken(perfume.name, left, ...identity, ...outlook)}
      selected={selected}
      onPress={() => navigate('Bottle', { bottleId })}
      style={styles.card}
    >
      <BottleArt
        perfume={perfume}
        kind={bottle.kind}
        level={level.pct}
        height={62}
      />
      <Column fill>
        <Row wrap justify="space-between" align="baseline" style={styles.top}>
          <Text variant="name">{perfume.name}</Text>
          <Text variant="control" color={isLow(level) ? 'warning' : 'text'}>
            {left}
          </Text>
        </Row>
        <Text variant="detail" color="muted">
          {dotted(...identity)}
        </Text>
        {outlook.length > 0 && (
          <Text variant="caption" color="muted">
            {dotted(...outlook)}
          </Text>
        )}
      </Column>
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  top: { columnGap: space.sm },
});
