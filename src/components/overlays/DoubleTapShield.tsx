import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Keeps the second half of a double tap on a closing sheet from what lay behind it. */
export function DoubleTapShield({ covered }: { covered: boolean }) {
  const [raised, setRaised] = useState(false);

  useEffect(() => {
    const timer = setTimeout(
      () => setRaised(covered),
      covered ? 0 : DOUBLE_TAP_MS,
    );
    return () => clearTimeout(timer);
  }, [covered]);

  return (
    raised && (
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
      />
    )
  );
}
