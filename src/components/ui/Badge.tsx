import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { radius, space } from '../../theme/spacing';
import { useColors } from '../../theme/useTheme';
import { Text } from './Text';

interface Props {
  label: string;
  /** Grey when left out. */
  tone?: Tone;
  large?: boolean;
}

export function Badge({ label, tone, large }: Props) {
  const backgroundColor =
    useColors()[tone ? (`${tone}Tint` as const) : 'variant'];
  return (
    <View style={[styles.badge, large && styles.large, { backgroundColor }]}>
      <Text variant={large ? 'label' : 'tag'} color={tone ?? 'muted'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  large: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
