import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { radius } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';

interface Props {
  label: string;
  icon: IconName;
  /** Shown as a quiet dot. */
  notice?: string;
  selected: boolean;
  onPress(): void;
}

export function TabButton({ label, icon, notice, selected, onPress }: Props) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={notice}
      selected={selected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon name={icon} size={24} color={color} />
        {notice && <View role="img" aria-label={notice} style={styles.dot} />}
      </View>
      <Text variant="tag" color={color} maxScale={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  tab: {
    flex: 1,
    maxHeight: 68,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.card,
  },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.primaryTint },
  dot: {
    position: 'absolute',
    top: 2,
    right: 10,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
}));
