import { StyleSheet, View } from 'react-native';
import type { Perfume } from '../../domain/records/perfume';
import { initialOf } from '../../domain/text/wording';
import { swatchOf } from '../../theme/swatches';
import { GradientFill } from '../ui/GradientFill';
import { Text } from '../ui/Text';

interface Props {
  perfume: Pick<Perfume, 'name' | 'scentTypes'>;
  size: number;
}

export function Swatch({ perfume, size }: Props) {
  const { deep, soft } = swatchOf(perfume);
  const shape = { width: size, height: size, borderRadius: size * 0.26 };
  const letter = { fontSize: size * 0.44, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.swatch, shape]}>
      <GradientFill colors={[deep, soft]} />
      <Text variant="title" color="onGradient" style={letter}>
        {initialOf(perfume.name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
