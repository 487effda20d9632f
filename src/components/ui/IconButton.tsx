import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET } from '../../theme/spacing';
import { useButtonLook, type ButtonLook } from './buttonLooks';
import { Icon, type IconName } from './Icon';
import { memoControl } from './memoControl';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  icon: IconName;
  look?: ButtonLook;
  disabled?: boolean;
  onPress(): void;
}

export const IconButton = memoControl(
  ({ label, icon, look = 'plain', disabled, onPress }: Props) => {
    const { ground, ink } = useButtonLook(look);
    return (
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.button, ground]}
      >
        <Icon name={icon} color={ink} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.control,
  },
});
