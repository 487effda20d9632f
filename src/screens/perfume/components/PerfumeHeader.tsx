import { StyleSheet } from 'react-native';
import { usePane } from '../../../components/layout/contexts';
import { StackHeader } from '../../../components/layout/StackHeader';
import { Swatch } from '../../../components/perfume/Swatch';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Heading, Text } from '../../../components/ui/Text';
import { CONCENTRATION_NAMES } from '../../../domain/records/names';
import type { Perfume } from '../../../domain/records/perfume';
import { counted, dotted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectWearsOf } from '../../../state/selectors/records';
import { space } from '../../../theme/spacing';
import { titleVariantFor } from '../../../theme/typography';
import { PerfumeActions } from './PerfumeActions';
import { starIcon, STARS } from './starIcon';

export function PerfumeHeader({ perfume }: { perfume: Perfume }) {
  const { name, brand, concentration = 'other', rating } = perfume;
  const wears = useAppSelector(
    state => selectWearsOf(state, perfume.id).length,
  );
  const maker = dotted(
    brand,
    concentration !== 'other' && CONCENTRATION_NAMES[concentration],
  );
  const stars = rating !== undefined && counted(rating, 'star');
  const worn =
    ['Never worn', 'Worn once'][wears] ?? `Worn ${counted(wears, 'time')}`;
  const actions = <PerfumeActions perfume={perfume} />;

  if (usePane().short) {
    return (
      <StackHeader
        title={name}
        subtitle={dotted(maker, stars && `${rating}★`)}
        actions={actions}
      />
    );
  }
  return (
    <StackHeader actions={actions}>
      <Row gap="lg" style={styles.hero}>
        <Swatch perfume={perfume} size={72} />
        <Column fill>
          <Heading
            level={1}
            variant={titleVariantFor(name)}
            color="onGradient"
            maxScale={1.4}
          >
            {name}
          </Heading>
          {maker ? (
            <Text variant="detail" color="onGradient" maxScale={1.4}>
              {maker}
            </Text>
          ) : null}
          <Row wrap style={styles.record}>
            {stars && (
              <Row accessible role="img" aria-label={stars}>
                {STARS.map(star => (
                  <Icon
                    key={star}
                    name={starIcon(star, rating)}
                    size={16}
                    color="starOnGradient"
                  />
                ))}
              </Row>
            )}
            <Text variant="detail" color="onGradient" maxScale={1.4}>
              {worn}
            </Text>
          </Row>
        </Column>
      </Row>
    </StackHeader>
  );
}

const styles = StyleSheet.create({
  hero: { paddingBottom: space.sm },
  record: { columnGap: space.sm, marginTop: 2 },
});
