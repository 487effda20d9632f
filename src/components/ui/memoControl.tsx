import { memo, type FunctionComponent } from 'react';
import useLatestCallback from 'use-latest-callback';

/** Skips a render when only `onPress` is new, as it is with each key typed in a form. */
export function memoControl<Props extends { onPress(): void }>(
  Control: FunctionComponent<Props>,
) {
  const Memoised = memo(Control);
  return function StableControl(props: Props) {
    const onPress = useLatestCallback(() => props.onPress());
    return <Memoised {...props} onPress={onPress} />;
  };
}
