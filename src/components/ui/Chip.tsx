import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { useButtonLook, type ButtonLook } from './buttonLooks';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  look?: ButtonLook;
  icon?: IconName;
  onPress(): void;
}

export const Chip = memoControl(
  ({ label, look = 'quiet', icon, ...props }: Props) => {
    const { ground, ink } = useButtonLook(look);
    return (
      <Touchable aria-label={label} style={styles.target} {...props}>
        <View style={[styles.pill, ground]}>
          <Text variant="detail" color={ink}>
            {label}
          </Text>
          {icon && <Icon name={icon} size={16} color={ink} />}
        </View>
      </Touchable>
    );
  },
);

export function ChipRow(props: Omit<ViewProps, 'style'>) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: {
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: radius.sheet,
  },
});
