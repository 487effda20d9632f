import { View, type ViewProps } from 'react-native';

/**
 * Keeps covered content mounted, with its place and its text, but out of reach
 * of screen readers and the Tab key. `display: none` would lose both.
 */
export function Hidden({ when, ...props }: ViewProps & { when: boolean }) {
  return (
    <View
      collapsable={false}
      aria-hidden={when}
      {...{ inert: when }}
      {...props}
    />
  );
}
