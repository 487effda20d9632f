import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { useFontScale } from '../../theme/useTypography';
import { useButtonLook, type ButtonLook } from './buttonLooks';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { SpringTouchable } from './SpringTouchable';
import { Text } from './Text';

interface Props {
  label: string;
  icon?: IconName;
  look?: ButtonLook;
  /** Shares a wrapping `Row` evenly, and takes a line of its own in large text. */
  fill?: boolean;
  disabled?: boolean;
  onPress(): void;
}

const NARROWEST = 112;

export const Button = memoControl(
  ({ label, icon, look = 'primary', fill, disabled, onPress }: Props) => {
    const { ground, ink } = useButtonLook(look);
    const share = {
      flexGrow: 1,
      flexShrink: 1,
      paddingHorizontal: space.sm,
      flexBasis: NARROWEST * useFontScale(),
    };
    return (
      <SpringTouchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, ground, fill && share]}
      >
        {icon && <Icon name={icon} size={20} color={ink} />}
        <Text variant="strong" color={ink} align="center">
          {label}
        </Text>
      </SpringTouchable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
});
