import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StackActions } from '@react-navigation/native';
import { View } from 'react-native';
import { useLayout } from '../../../components/layout/contexts';
import type { TabRoutes } from '../../../components/navigation/routes';
import type { IconName } from '../../../components/ui/Icon';
import { useAppSelector } from '../../../state/hooks';
import { selectBackupDue } from '../../../state/selectors/backup';
import { shadows } from '../../../theme/shadows';
import { radius, space } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';
import { LogWearButton } from './LogWearButton';
import { TabButton } from './TabButton';

/** The bar along the bottom, or the rail down the side. */
export function TabSwitcher({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const {
    navigation: { kind, size },
    insets,
    tabs,
  } = useLayout();
  const backupDue = useAppSelector(selectBackupDue);
  const current = state.routes[state.index];
  const panes = current?.state;

  if (panes?.index && !tabs.split) {
    return null;
  }

  const tab = (name: keyof TabRoutes, icon: IconName, notice?: string) => (
    <TabButton
      label={name}
      icon={icon}
      notice={notice}
      selected={current?.name === name}
      onPress={() =>
        current?.name === name && panes?.index
          ? navigation.dispatch({
              ...StackActions.popToTop(),
              target: panes.key,
            })
          : navigation.navigate(name)
      }
    />
  );

  const shape =
    kind === 'rail'
      ? [
          styles.rail,
          {
            width: size,
            paddingTop: insets.top + (tabs.short ? space.xs : space.xl),
          },
        ]
      : [styles.bar, { height: size, paddingRight: insets.right }];

  return (
    <View
      role="navigation"
      style={[
        styles.switcher,
        shape,
        { paddingLeft: insets.left, paddingBottom: insets.bottom },
      ]}
    >
      {kind === 'rail' && <LogWearButton />}
      {tab('Library', 'view-grid-outline')}
      {tab('Calendar', 'calendar-month-outline')}
      {kind === 'bar' && <LogWearButton raised />}
      {tab('Stats', 'chart-box-outline')}
      {tab(
        'Settings',
        'cog-outline',
        backupDue ? 'A backup is due' : undefined,
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  switcher: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  rail: { top: 0 },
  bar: {
    right: 0,
    flexDirection: 'row',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    boxShadow: shadows.bar,
  },
}));
