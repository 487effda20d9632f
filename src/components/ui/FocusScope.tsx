import {
  createContext,
  useEffect,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { useServices } from '../../services/useServices';

/** For the title of a pane or sheet, which is where a screen reader starts. */
export const TitleRefContext = createContext<Ref<Text>>(null);

/** A pane or sheet, which takes focus each time it comes to the front. */
export function FocusScope({
  inFront,
  children,
}: PropsWithChildren<{ inFront: boolean }>) {
  const { display } = useServices();
  const scope = useRef<View>(null);
  const title = useRef<Text>(null);

  useEffect(() => {
    // A frame later, so that a modal can first note where focus has to return.
    const frame = requestAnimationFrame(() => {
      if (inFront && scope.current) {
        display.moveFocusInto(scope.current, title.current);
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [display, inFront]);

  return (
    <View ref={scope} collapsable={false} style={styles.scope}>
      <TitleRefContext value={title}>{children}</TitleRefContext>
    </View>
  );
}

const styles = StyleSheet.create({ scope: { flex: 1 } });
