import { StackActions, StackRouter } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

/**
 * A stack whose lower screens can be on show too. Navigating from one of them
 * closes what lay above it, and navigating to what is already open returns to it.
 */
export const PaneRouter: typeof StackRouter = routerOptions => {
  const stack = StackRouter(routerOptions);

  return {
    ...stack,
    getStateForAction(state, action, options) {
      if (
        action.type !== 'NAVIGATE' ||
        !state.routeNames.includes(action.payload.name)
      ) {
        return stack.getStateForAction(state, action, options);
      }
      const { name, params } = action.payload;
      const upTo = (index: number) => ({
        ...state,
        index,
        routes: state.routes.slice(0, index + 1),
      });

      const source = state.routes.findIndex(
        route => route.key === action.source,
      );
      const from = source < 0 ? state.index : source;
      const open = state.routes.findIndex(
        route => route.name === name && shallowEqual(route.params, params),
      );

      return open >= 0 && open <= from + 1
        ? upTo(open)
        : stack.getStateForAction(
            upTo(from),
            StackActions.push(name, params),
            options,
          );
    },
  };
};
