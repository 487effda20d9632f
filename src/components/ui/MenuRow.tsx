import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface MenuItem {
  label: string;
  note?: string;
  icon?: IconName;
  picture?: ReactNode;
  danger?: boolean;
}

interface Props extends MenuItem, Omit<TouchableProps, 'children'> {
  endIcon?: IconName;
}

export function MenuRow({
  label,
  note,
  icon,
  picture,
  endIcon,
  danger,
  style,
  ...props
}: Props) {
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={note}
      style={[styles.row, style]}
      {...props}
    >
      {icon && <Icon name={icon} color={danger ? 'danger' : 'primary'} />}
      {picture}
      <Column fill>
        <Text variant="strong" color={danger ? 'danger' : 'text'}>
          {label}
        </Text>
        {note ? (
          <Text variant="caption" color="muted">
            {note}
          </Text>
        ) : null}
      </Column>
      {endIcon && <Icon name={endIcon} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
});
