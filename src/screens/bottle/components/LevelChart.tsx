import { StyleSheet } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { levelHistory } from '../../../domain/bottles/levelHistory';
import { describeLevel } from '../../../domain/bottles/wording';
import {
  formatDay,
  formatLongDay,
  shortMonthName,
} from '../../../domain/time/format';
import { yearOf } from '../../../domain/time/stamp';
import { LevelPlot, PLOT_HEIGHT, RULED_LEVELS } from './LevelPlot';

export function LevelChart(facts: BottleFacts) {
  const history = levelHistory(facts);
  if (!history) {
    return null;
  }
  const { from, to, readings } = history;
  // A forecast is good to the month, and no closer.
  const end = facts.runsOutOn
    ? `${shortMonthName(to)} ${yearOf(to)}`
    : formatDay(to);
  const summary = `From ${readings[0]?.pct}% on ${formatLongDay(from)} to ${describeLevel(facts.level).toLowerCase()}`;

  return (
    <Card title="Level over time">
      <Row accessible role="img" aria-label={summary} align="flex-start">
        <Column justify="space-between" style={styles.scale}>
          {RULED_LEVELS.map(pct => (
            <AxisLabel key={pct} text={`${pct}%`} />
          ))}
        </Column>
        <Column fill>
          <LevelPlot history={history} perfume={facts.perfume} />
          <Row justify="space-between" gap="sm">
            <AxisLabel text={formatDay(from)} />
            <AxisLabel text={end} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const AxisLabel = ({ text }: { text: string }) => (
  <Text variant="tag" color="muted" maxScale={1.3}>
    {text}
  </Text>
);

const styles = StyleSheet.create({ scale: { height: PLOT_HEIGHT } });
