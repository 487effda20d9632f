import { StyleSheet } from 'react-native';
import { space } from '../../theme/spacing';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { useBoxStyles } from './useBoxStyles';

interface Props extends Pick<TouchableProps, 'style'> {
  label: string;
  icon: IconName;
  value: string | undefined;
  placeholder?: string;
  open?: boolean;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like a text box, and opens a picker. */
export function PickerButton({
  label,
  icon,
  value,
  placeholder = 'Not set',
  open,
  invalid,
  style,
  onPress,
}: Props) {
  const boxes = useBoxStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? placeholder}`}
      aria-expanded={open}
      onPress={onPress}
      style={[
        boxes.box,
        styles.button,
        open && boxes.active,
        invalid && boxes.invalid,
        style,
      ]}
    >
      <Icon name={icon} size={20} />
      <Text color={value === undefined ? 'muted' : 'text'}>
        {value ?? placeholder}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
