import { StyleSheet } from 'react-native';
import { BottleArt } from '../../../components/bottle/BottleArt';
import { Badge } from '../../../components/ui/Badge';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { isLow } from '../../../domain/bottles/estimate';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { dayGone } from '../../../domain/bottles/onHand';
import {
  describeEnd,
  describeLastReading,
  describeLevel,
  describeStanding,
  formatLasted,
} from '../../../domain/bottles/wording';
import { counted } from '../../../domain/text/wording';
import { formatDay } from '../../../domain/time/format';
import { useFontScale } from '../../../theme/useTypography';

interface Words {
  headline: string;
  basis: string;
  figure?: string;
  forecast?: string;
}

function basisOf(facts: BottleFacts): string {
  const { wearsSince, isEstimate } = facts.level;
  const reading = describeLastReading(facts);
  if (facts.bottle.status === 'unopened') {
    return 'Still sealed. The first wear from it opens it.';
  }
  if (!reading) {
    return 'Update the level once, and it will follow your wears.';
  }
  if (wearsSince === 0) {
    return `You set ${reading}.`;
  }
  const times = wearsSince === 1 ? 'once' : counted(wearsSince, 'time');
  const advice = isEstimate ? '' : ' Add its size for an estimate.';
  return `You set ${reading} and have worn it ${times} since.${advice}`;
}

function whileOnHand(facts: BottleFacts): Words {
  const { wearsLeft, forecast } = describeEnd(facts);
  return {
    headline: describeLevel(facts.level),
    basis: basisOf(facts),
    figure: wearsLeft,
    forecast,
  };
}

function onceGone(facts: BottleFacts): Words {
  const { bottle, level } = facts;
  const day = dayGone(bottle);
  const when = `on ${day ? formatDay(day) : 'an unknown date'}`;
  const headline = describeStanding(facts);
  const lasted = formatLasted(bottle);
  if (bottle.status === 'empty') {
    return {
      headline,
      basis: `Finished ${when}.`,
      figure: lasted && `Lasted ${lasted}`,
    };
  }
  return {
    headline,
    basis: bottle.parted
      ? `It left your shelf ${when}.`
      : `The perfume is marked as ${headline.toLowerCase()}.`,
    figure: `${describeLevel(level)} was left`,
  };
}

const NARROWEST_TEXT = 120;

export function LevelCard(facts: BottleFacts) {
  const { bottle, perfume, level, onHand } = facts;
  const { headline, basis, figure, forecast } = onHand
    ? whileOnHand(facts)
    : onceGone(facts);
  const flexBasis = NARROWEST_TEXT * useFontScale();

  return (
    <Card>
      <Row wrap gap="lg" justify="center">
        <BottleArt
          perfume={perfume}
          kind={bottle.kind}
          level={level.pct}
          height={144}
        />
        <Column
          gap="xs"
          align="flex-start"
          style={[styles.words, { flexBasis }]}
        >
          {onHand && isLow(level) && (
            <Badge tone="warning" label="Running low" />
          )}
          <Heading variant="display">{headline}</Heading>
          <Text variant="detail" color="muted">
            {basis}
          </Text>
          {figure && <Text variant="strong">{figure}</Text>}
          {forecast && (
            <Text variant="detail" color="muted">
              {forecast}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, maxWidth: '100%' } });
