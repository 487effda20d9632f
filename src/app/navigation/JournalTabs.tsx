import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '../../components/navigation/routes';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import { LibraryPlaceholder } from '../../screens/library/LibraryPlaceholder';
import { LibraryScreen } from '../../screens/library/LibraryScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { StatsScreen } from '../../screens/stats/StatsScreen';
import { TabSwitcher } from './components/TabSwitcher';
import { panesFor } from './panesFor';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabRoutes>();

const LibraryTab = panesFor(LibraryScreen, <LibraryPlaceholder />);
const CalendarTab = panesFor(CalendarScreen);
const StatsTab = panesFor(StatsScreen);

const renderSwitcher = (props: BottomTabBarProps) => <TabSwitcher {...props} />;

export function JournalTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderSwitcher}
      // A detached tab loses its lists' places when the window changes meanwhile.
      detachInactiveScreens={false}
      // The switcher places itself. "top" puts it first in the focus order, and
      // must not change, since that would reset every scroll position.
      screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      <Tabs.Screen name="Library" component={LibraryTab} />
      <Tabs.Screen name="Calendar" component={CalendarTab} />
      <Tabs.Screen name="Stats" component={StatsTab} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
