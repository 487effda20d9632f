import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../components/navigation/routes';
import { useOpenOverlay } from '../../../components/overlays/contexts';
import { Card } from '../../../components/ui/Card';
import { MenuRow } from '../../../components/ui/MenuRow';
import type { BottleFacts } from '../../../domain/bottles/facts';
import { space } from '../../../theme/spacing';
import { PartSheet } from './PartSheet';

export function BottleLinks({ bottle, onHand, today }: BottleFacts) {
  const navigation = useAppNavigation();
  const open = useOpenOverlay();
  const { perfumeId } = bottle;

  return (
    <Card style={styles.card}>
      <MenuRow
        label="See the perfume"
        note="Its notes, wears and other bottles"
        icon="book-open-outline"
        endIcon="chevron-right"
        onPress={() => navigation.navigate('Perfume', { perfumeId })}
      />
      {onHand && (
        <MenuRow
          label="Part with"
          note="Sold, swapped, gifted or lost"
          icon="hand-wave-outline"
          endIcon="chevron-right"
          onPress={() => open(<PartSheet bottle={bottle} today={today} />)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
});
