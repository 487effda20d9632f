import { View } from 'react-native';
import { BottleArt } from '../../../components/bottle/BottleArt';
import { usePane } from '../../../components/layout/contexts';
import { SheetTitle } from '../../../components/overlays/Sheet';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { lifeFigures } from '../../../domain/bottles/lifeFigures';
import { ordinal } from '../../../domain/text/ordinal';
import { yearOf, type Day } from '../../../domain/time/stamp';
import { useAppSelector } from '../../../state/hooks';
import { selectPlaceAmongEmpties } from '../../../state/selectors/bottles';
import { radius, space } from '../../../theme/spacing';
import { titleVariantFor } from '../../../theme/typography';
import { themedStyles } from '../../../theme/useTheme';

interface Props {
  facts: BottleFacts;
  /** As it stands in the sheet, so the figures follow a corrected date. */
  emptiedOn?: Day;
}

export function FinishSummary({ facts, emptiedOn }: Props) {
  const styles = useStyles();
  const { short } = usePane();
  const { bottle, perfume, wears, today } = facts;
  const { lasted, worn, cost } = lifeFigures({ ...bottle, emptiedOn }, wears);
  const figures = [lasted, worn, cost].filter(figure => figure !== undefined);

  return (
    <>
      <Column align="center" gap="xs">
        {!short && (
          <BottleArt
            perfume={perfume}
            kind={bottle.kind}
            level={0}
            height={104}
          />
        )}
        <SheetTitle variant={titleVariantFor(perfume.name)} align="center">
          {perfume.name} is finished
        </SheetTitle>
        {emptiedOn && (
          <Tally bottleId={bottle.id} day={emptiedOn} today={today} />
        )}
      </Column>
      {figures.length > 0 && (
        <Row wrap gap="md" justify="space-around" style={styles.figures}>
          {figures.map(({ value, label }) => (
            <View key={label} accessible>
              <Text variant="figure" align="center">
                {value}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {label}
              </Text>
            </View>
          ))}
        </Row>
      )}
    </>
  );
}

function Tally({
  bottleId,
  day,
  today,
}: {
  bottleId: string;
  day: Day;
  today: Day;
}) {
  const place = useAppSelector(state =>
    selectPlaceAmongEmpties(state, bottleId, day),
  );
  const year =
    yearOf(day) === yearOf(today) ? 'this year' : `of ${yearOf(day)}`;
  return (
    <Text variant="detail" color="muted">
      Your {ordinal(place)} empty {year}
    </Text>
  );
}

const useStyles = themedStyles(colors => ({
  figures: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.variant,
  },
}));
