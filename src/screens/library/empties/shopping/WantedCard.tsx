import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../../components/navigation/routes';
import { Swatch } from '../../../../components/perfume/Swatch';
import { TouchableCard } from '../../../../components/ui/Card';
import { IconButton } from '../../../../components/ui/IconButton';
import { Column } from '../../../../components/ui/Stack';
import { Text } from '../../../../components/ui/Text';
import { bottleValues } from '../../../../domain/forms/bottleForm';
import type { Bottle } from '../../../../domain/records/bottle';
import type { Perfume } from '../../../../domain/records/perfume';
import { describePurchase } from '../../../../domain/shelf/wording';
import { spoken } from '../../../../domain/text/wording';
import { dayOf } from '../../../../domain/time/stamp';
import { newId, now } from '../../../../state/fresh';
import { useAppSelector } from '../../../../state/hooks';
import { selectStock } from '../../../../state/selectors/bottles';
import { space, TOUCH_TARGET } from '../../../../theme/spacing';
import { NameAndBrand } from '../../NameAndBrand';

interface Props {
  perfume: Perfume;
  /** The empty that put it on the list. */
  bottle: Bottle;
  selected: boolean;
}

export const WantedCard = memo(({ perfume, bottle, selected }: Props) => {
  const { id: perfumeId, name, brand } = perfume;
  const { navigate } = useAppNavigation();
  const stock = useAppSelector(state => selectStock(state, perfumeId));
  const lastTime = `Last time: ${describePurchase(bottle)}`;

  // The price is left for the user, since an old one would pass unnoticed into the spend.
  function addAnother() {
    const { kind, sizeMl } = bottleValues(bottle);
    navigate('BottleEditor', {
      bottleId: newId(),
      preset: { perfumeId, kind, sizeMl, acquiredOn: dayOf(now()) },
    });
  }

  return (
    <>
      <TouchableCard
        aria-label={spoken(name, brand, lastTime, stock?.text)}
        selected={selected}
        onPress={() => navigate('Bottle', { bottleId: bottle.id })}
        style={styles.card}
      >
        <Swatch perfume={perfume} size={52} />
        <Column fill>
          <NameAndBrand perfume={perfume} />
          <Text variant="caption" color="muted">
            {lastTime}
          </Text>
          <Text variant="caption" color={stock?.low ? 'warning' : 'muted'}>
            {stock?.text}
          </Text>
        </Column>
      </TouchableCard>
      <Column style={styles.action}>
        <IconButton
          look="tonal"
          label={`Add a new bottle of ${name}`}
          icon="cart-plus"
          onPress={addAnother}
        />
      </Column>
    </>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingRight: TOUCH_TARGET + space.lg,
  },
  // It lies over the card, because one button cannot hold another.
  action: { position: 'absolute', top: space.md, right: space.lg },
});
