import {
  createNavigatorFactory,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigationProp,
  type ParamListBase,
  type StackNavigationState,
  type TypedNavigator,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../components/layout/contexts';
import {
  BesideListContext,
  NO_SELECTION,
  SelectionContext,
} from '../../components/navigation/selection';
import { listAndDetail } from '../../domain/layout/layout';
import { PaneRouter } from './paneRouter';
import { PaneView } from './PaneView';

type Props = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  StackNavigationState<ParamListBase>,
  {},
  {},
  unknown
> & {
  /** Fills the detail pane while nothing is open. Without it, the first screen takes both panes. */
  placeholder?: ReactElement;
};

/**
 * Lays a stack out as a list and its detail: side by side, one above the other,
 * or one covering the other. Only frames change, so no screen ever remounts.
 */
function PaneNavigator({ placeholder, ...options }: Props) {
  const { state, descriptors, navigation, render } = useNavigationBuilder(
    PaneRouter,
    options,
  );
  const layout = useLayout();
  const { list, detail } = listAndDetail(layout);
  const place = layout.tabs.split?.direction ?? 'single';
  const split = place !== 'single';
  const alone = state.index === 0;
  const selection = useMemo(
    () =>
      state.routes.reduce(
        (open, { params }) => ({ ...open, ...params }),
        NO_SELECTION,
      ),
    [state.routes],
  );

  return render(
    <SelectionContext value={split ? selection : NO_SELECTION}>
      <View style={styles.panes}>
        {state.routes.map((route, index) => {
          const isList = index === 0;
          const inFront = index === state.index;
          const listPane = alone && !placeholder ? layout.tabs : list;
          return (
            <PaneView
              key={route.key}
              pane={isList ? listPane : detail}
              place={place}
              inFront={inFront}
              covered={!inFront && !(isList && split)}
              onBack={isList ? undefined : navigation.goBack}
            >
              <BesideListContext value={split && index === 1}>
                {descriptors[route.key]?.render()}
              </BesideListContext>
            </PaneView>
          );
        })}
        {placeholder && split && alone && (
          <PaneView pane={detail} place={place} inFront={false} covered={false}>
            {placeholder}
          </PaneView>
        )}
      </View>
    </SelectionContext>,
  );
}

export const createPaneNavigator = <
  Routes extends ParamListBase,
>(): TypedNavigator<{
  ParamList: Routes;
  NavigatorID: undefined;
  State: StackNavigationState<Routes>;
  ScreenOptions: {};
  EventMap: {};
  NavigationList: { [Name in keyof Routes]: NavigationProp<Routes, Name> };
  Navigator: typeof PaneNavigator;
}> => createNavigatorFactory(PaneNavigator)();

const styles = StyleSheet.create({ panes: { flex: 1 } });
