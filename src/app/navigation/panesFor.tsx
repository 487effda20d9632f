import type { ComponentType, ReactElement } from 'react';
import type { PaneRoutes } from '../../components/navigation/routes';
import { BottleEditorScreen } from '../../screens/bottle/BottleEditorScreen';
import { BottleScreen } from '../../screens/bottle/BottleScreen';
import { PerfumeEditorScreen } from '../../screens/perfume/PerfumeEditorScreen';
import { PerfumeScreen } from '../../screens/perfume/PerfumeScreen';
import { HistoryScreen } from '../../screens/wear/HistoryScreen';
import { createPaneNavigator } from './createPaneNavigator';

const Panes = createPaneNavigator<PaneRoutes>();

/** A tab that opens perfumes and bottles itself, so that Back returns to where the user was. */
export function panesFor(Home: ComponentType, placeholder?: ReactElement) {
  return function TabPanes() {
    return (
      <Panes.Navigator placeholder={placeholder}>
        <Panes.Screen name="Home" component={Home} />
        <Panes.Screen
          name="Perfume"
          component={PerfumeScreen}
          getId={({ params }) => params.perfumeId}
        />
        <Panes.Screen name="PerfumeEditor" component={PerfumeEditorScreen} />
        <Panes.Screen name="History" component={HistoryScreen} />
        <Panes.Screen name="Bottle" component={BottleScreen} />
        <Panes.Screen name="BottleEditor" component={BottleEditorScreen} />
      </Panes.Navigator>
    );
  };
}
