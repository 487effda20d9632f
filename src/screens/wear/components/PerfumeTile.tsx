import { View } from 'react-native';
import { usePane } from '../../../components/layout/contexts';
import { Swatch } from '../../../components/perfume/Swatch';
import { Icon } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { columnsIn } from '../../../domain/layout/pane';
import type { Perfume } from '../../../domain/records/perfume';
import { MOST_OFFERED } from '../../../domain/suggestions/likelyPerfumes';
import { radius } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';
import { useFontScale } from '../../../theme/useTypography';

interface Props {
  /** Without one, the tile stands for all the others. */
  perfume?: Perfume;
  chosen?: boolean;
  onPress(): void;
}

const SWATCH = 48;
const RING = 2;

export function PerfumeTile({ perfume, chosen, onPress }: Props) {
  const styles = useStyles();
  const [width] = columnsIn(usePane(), {
    narrowest: (SWATCH + 4 * RING) * useFontScale(),
    most: MOST_OFFERED + 1,
    gap: 0,
  }).widths;
  const label = perfume?.name ?? 'Other';

  return (
    <Touchable
      role={perfume ? 'radio' : 'button'}
      aria-label={label}
      aria-checked={chosen}
      accessibilityHint={perfume?.brand}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        {perfume ? (
          <Swatch perfume={perfume} size={SWATCH} />
        ) : (
          <View style={styles.other}>
            <Icon name="magnify" />
          </View>
        )}
      </View>
      <Text
        variant="caption"
        color={chosen ? 'primary' : 'text'}
        align="center"
        numberOfLines={3}
        style={styles.name}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  tile: { alignItems: 'center', gap: RING, borderRadius: radius.control },
  ring: {
    padding: RING,
    borderWidth: RING,
    borderRadius: radius.card,
    borderColor: colors.surface,
  },
  chosen: { borderColor: colors.primary },
  other: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH,
    height: SWATCH,
    borderRadius: radius.control,
    backgroundColor: colors.variant,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: RING, fontWeight: '500' },
}));
