import { space } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { MenuRow, type MenuItem } from '../ui/MenuRow';

interface Props extends MenuItem {
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({ checked, onChange, ...item }: Props) {
  return (
    <MenuRow
      {...item}
      role="checkbox"
      aria-checked={checked}
      endIcon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      onPress={() => onChange(!checked)}
      style={useStyles().row}
    />
  );
}

const useStyles = themedStyles(colors => ({
  row: { paddingHorizontal: space.md, backgroundColor: colors.variant },
}));
