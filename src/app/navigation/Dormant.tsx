import type { Store } from '@reduxjs/toolkit';
import { useLayoutEffect, useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import { Hidden } from '../../components/ui/Hidden';
import { useAppStore } from '../../state/hooks';

function pausable<State>(store: Store<State>) {
  const listeners = new Set<() => void>();
  let held: State | undefined;

  return {
    ...store,
    getState: () => held ?? store.getState(),
    subscribe(listener: () => void) {
      listeners.add(listener);
      const unsubscribe = store.subscribe(() => held ?? listener());
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    pause() {
      held = store.getState();
      return () => {
        held = undefined;
        listeners.forEach(listener => listener());
      };
    },
  };
}

/**
 * A hidden tab or a covered pane. Its selectors stay on the state that they last
 * showed, so a change costs only what is on screen. Its actions still go through.
 */
export function Dormant({
  when,
  children,
  ...props
}: ViewProps & { when: boolean }) {
  const outer = useAppStore();
  const store = useMemo(() => pausable(outer), [outer]);

  useLayoutEffect(() => (when ? store.pause() : undefined), [store, when]);

  return (
    <Hidden when={when} {...props}>
      <StoreProvider store={store}>{children}</StoreProvider>
    </Hidden>
  );
}
