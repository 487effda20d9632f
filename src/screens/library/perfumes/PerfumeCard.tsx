import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../components/navigation/routes';
import { OwnershipBadge } from '../../../components/perfume/OwnershipBadge';
import { Swatch } from '../../../components/perfume/Swatch';
import { TouchableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column, Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { OWNERSHIP_NAMES } from '../../../domain/records/names';
import type { Perfume } from '../../../domain/records/perfume';
import { counted, dotted, spoken } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectStock } from '../../../state/selectors/bottles';
import { selectCardFact } from '../../../state/selectors/library';
import { space } from '../../../theme/spacing';
import { NameAndBrand } from '../NameAndBrand';

export type CardShape = 'row' | 'narrowRow' | 'tile';

interface Props {
  perfume: Perfume;
  shape: CardShape;
  selected: boolean;
}

export const PerfumeCard = memo(({ perfume, shape, selected }: Props) => {
  const { id, name, brand, rating, ownership } = perfume;
  const { navigate } = useAppNavigation();
  const stock = useAppSelector(state => selectStock(state, id));
  const fact = useAppSelector(state => selectCardFact(state, id));

  const standing = (
    <>
      <OwnershipBadge ownership={ownership} />
      {stock && (
        <Text variant="caption" color={stock.low ? 'warning' : 'muted'}>
          {stock.text}
        </Text>
      )}
    </>
  );

  return (
    <TouchableCard
      aria-label={spoken(
        name,
        brand,
        OWNERSHIP_NAMES[ownership],
        rating !== undefined && counted(rating, 'star'),
        fact,
        stock?.text,
      )}
      selected={selected}
      onPress={() => navigate('Perfume', { perfumeId: id })}
      style={shape === 'tile' ? styles.tile : styles.row}
    >
      <Swatch perfume={perfume} size={shape === 'tile' ? 64 : 52} />
      <Column fill={shape !== 'tile'}>
        <NameAndBrand perfume={perfume} />
        <Row gap="xs">
          {rating !== undefined && (
            <Icon name="star" size={13} color="accent" />
          )}
          <Text variant="caption" color="muted">
            {dotted(rating?.toString(), fact)}
          </Text>
        </Row>
        {shape !== 'row' && (
          <Row wrap gap="xs" style={styles.below}>
            {standing}
          </Row>
        )}
      </Column>
      {shape === 'row' && (
        <Column gap="xs" align="flex-end">
          {standing}
        </Column>
      )}
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  tile: { flexGrow: 1, gap: space.sm },
  below: { marginTop: space.xs, columnGap: space.sm },
});
