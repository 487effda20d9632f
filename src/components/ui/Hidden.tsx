import { createContext, useContext } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

const UnfocusableContext = createContext(false);

/** Android has no `inert`, so there each control leaves the Tab order itself. */
export const useFocusable = (): boolean => !useContext(UnfocusableContext);

/**
 * Keeps covered content mounted, with its place and its text, but out of reach
 * of screen readers and keyboards. `display: none` would lose both.
 */
export function Hidden({ when, ...props }: ViewProps & { when: boolean }) {
  const unfocusable = !useFocusable() || (when && Platform.OS === 'android');

  return (
    <UnfocusableContext value={unfocusable}>
      <View
        collapsable={false}
        aria-hidden={when}
        {...{ inert: when }}
        {...props}
      />
    </UnfocusableContext>
  );
}
