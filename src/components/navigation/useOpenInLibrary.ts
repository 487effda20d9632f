import {
  CommonActions,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import type { PaneRoutes } from './routes';

/** Goes to the Library tab from anywhere, and opens a screen there. */
export function useOpenInLibrary() {
  const root = useContext(NavigationContainerRefContext);

  return useCallback(
    <Name extends keyof PaneRoutes>(name: Name, params?: PaneRoutes[Name]) => {
      const tabs = root?.getRootState()?.routes[0]?.state;
      const library = tabs?.routes.find(
        route => route.name === 'Library',
      )?.state;
      root?.dispatch(CommonActions.navigate('Tabs', undefined, { pop: true }));
      // Aimed at each navigator, since nested params would bypass an unsaved form's question.
      root?.dispatch({
        ...CommonActions.navigate('Library'),
        target: tabs?.key,
      });
      root?.dispatch({
        ...CommonActions.navigate(name, params),
        target: library?.key,
      });
    },
    [root],
  );
}
