import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';

/** The outline that typed and picked values share. */
export const useBoxStyles = themedStyles(colors => ({
  box: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  active: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
