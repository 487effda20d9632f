import { StyleSheet } from 'react-native';
import { isLow } from '../../domain/bottles/estimate';
import { summaryLines } from '../../domain/bottles/summaryLines';
import { spoken } from '../../domain/text/wording';
import { space } from '../../theme/spacing';
import { useAppNavigation } from '../navigation/routes';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { BottleArt } from './BottleArt';
import { useBottleFacts } from './useBottleFacts';

/** One of a perfume's bottles, which opens its page. */
export function BottleRow({ bottleId }: { bottleId: string }) {
  const navigation = useAppNavigation();
  const facts = useBottleFacts(bottleId);
  if (!facts) {
    return null;
  }
  const { bottle, perfume, level, onHand } = facts;
  const lines = summaryLines(facts);
  const [headline, ...details] = lines;

  return (
    <Touchable
      aria-label={spoken(...lines)}
      style={styles.row}
      onPress={() => navigation.navigate('Bottle', { bottleId })}
    >
      <Row gap="md">
        <BottleArt
          perfume={perfume}
          kind={bottle.kind}
          level={level.pct}
          height={62}
        />
        <Column fill>
          <Text
            variant="strong"
            color={onHand && isLow(level) ? 'warning' : 'text'}
          >
            {headline}
          </Text>
          {details.map(line => (
            <Text key={line} variant="caption" color="muted">
              {line}
            </Text>
          ))}
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
