import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { CrashBoundary } from '../../components/layout/CrashBoundary';
import type { RootRoutes } from '../../components/navigation/routes';
import { ImportScreen } from '../../screens/import/ImportScreen';
import { ShareScreen } from '../../screens/share/ShareScreen';
import { VideoScreen } from '../../screens/video/VideoScreen';
import { JournalTabs } from './JournalTabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={JournalTabs} />
      <Stack.Group
        screenLayout={({ navigation, children }) => (
          <CrashBoundary onBack={navigation.goBack}>{children}</CrashBoundary>
        )}
      >
        <Stack.Screen name="Share" component={ShareScreen} />
        <Stack.Screen name="Video" component={VideoScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
