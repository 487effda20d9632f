import {
  createRef,
  useCallback,
  useDeferredValue,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Keyboard, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CRASH_WORDS } from '../layout/CrashBoundary';
import { Button } from '../ui/Button';
import { FocusScope } from '../ui/FocusScope';
import { Hidden } from '../ui/Hidden';
import {
  OpenOverlayContext,
  OverlayContext,
  type OpenOverlay,
  type Overlay,
} from './contexts';
import { Dialog } from './Dialog';
import { useDoubleTapShield } from './useDoubleTapShield';

interface Entry extends Overlay {
  content: ReactElement;
}

/**
 * Every sheet and dialog is a layer of this one Modal, because iOS cannot present
 * a modal while another is showing or leaving. Up here, they outlive any reflow.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [entries, setEntries] = useState<Entry[]>([]);
  const opened = useRef(0);

  const open = useCallback<OpenOverlay>(content => {
    const entry: Entry = {
      content,
      titleId: `overlay-title-${opened.current++}`,
      dismiss: createRef(),
      close: () => setEntries(all => all.filter(other => other !== entry)),
    };

    Keyboard.dismiss();
    setEntries(all => [...all, entry]);
    return entry.close;
  }, []);

  const top = entries.at(-1);
  // Bridges the moment between one layer closing and the next opening.
  const lingering = useDeferredValue(top);
  const { noteTouch, shield } = useDoubleTapShield(top !== undefined);

  return (
    <OpenOverlayContext value={open}>
      <Hidden role="main" when={top !== undefined} style={styles.fill}>
        {children}
      </Hidden>
      {shield}
      <Modal
        visible={(top ?? lingering) !== undefined}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        supportedOrientations={[
          'portrait',
          'portrait-upside-down',
          'landscape',
        ]}
        aria-labelledby={top?.titleId}
        onRequestClose={() => (top?.dismiss.current ?? top?.close)?.()}
      >
        <GestureHandlerRootView onStartShouldSetResponderCapture={noteTouch}>
          {entries.map(entry => (
            <Layer key={entry.titleId} entry={entry} onTop={entry === top} />
          ))}
        </GestureHandlerRootView>
      </Modal>
    </OpenOverlayContext>
  );
}

function Layer({ entry, onTop }: { entry: Entry; onTop: boolean }) {
  const crashed = (
    <Dialog
      {...CRASH_WORDS}
      buttons={<Button fill label="Go back" onPress={entry.close} />}
    />
  );
  return (
    <Hidden when={!onTop} style={StyleSheet.absoluteFill}>
      <FocusScope inFront={onTop}>
        <OverlayContext value={entry}>
          <ErrorBoundary fallback={crashed}>{entry.content}</ErrorBoundary>
        </OverlayContext>
      </FocusScope>
    </Hidden>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
