import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { CrashBoundary } from '../components/layout/CrashBoundary';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { ToastHost } from '../components/overlays/toast';
import { WearSheetContext } from '../components/overlays/useWearSheet';
import { WearSheet } from '../screens/wear/WearSheet';
import type { Services } from '../services/services';
import { ServicesContext } from '../services/useServices';
import { createStore } from '../state/store';
import { OpenJournal } from './OpenJournal';
import { JournalGate } from './providers/JournalGate';
import { LayoutProvider } from './providers/LayoutProvider';
import { NavigationProvider } from './providers/NavigationProvider';
import { ThemeProvider } from './providers/ThemeProvider';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <LayoutProvider>
                <Content />
              </LayoutProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

function Content() {
  return (
    <CrashBoundary>
      <WearSheetContext value={WearSheet}>
        <OverlayHost>
          <JournalGate>
            <NavigationProvider>
              <OpenJournal />
            </NavigationProvider>
          </JournalGate>
          <ToastHost />
        </OverlayHost>
      </WearSheetContext>
    </CrashBoundary>
  );
}
