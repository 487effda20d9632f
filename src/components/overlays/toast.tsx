import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { confinedTo, narrowed } from '../../domain/layout/pane';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import type { AppThunk } from '../../state/store';
import {
  applyUndo,
  selectCanUndo,
  undoable,
  type Undo,
} from '../../state/thunks/undo';
import { motion } from '../../theme/motion';
import { shadows } from '../../theme/shadows';
import { radius, space, TOUCH_TARGET } from '../../theme/spacing';
import { SchemeContext, themedStyles, useScheme } from '../../theme/useTheme';
import { useLayout } from '../layout/contexts';
import { marginsOf } from '../layout/paneStyles';
import { useKeyboardOverlap } from '../layout/useKeyboardOverlap';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';

interface Message {
  text: string;
  undo?: Undo;
}

/** Reports a result. It shows under any open sheet, so close that first. */
export const showToast = (text: string, undo?: Undo): void =>
  Toast.show({
    type: 'result',
    // The library turns its props into JSON for a log, and an Undo holds two journals.
    props: { message: (): Message => ({ text, undo }) },
    visibilityTime: undo ? 8000 : 4000,
  });

/** Makes a change, and reports it with an Undo. */
export const withUndoToast = <Result,>(
  text: string,
  change: AppThunk<Result>,
) => undoable(change, undo => showToast(text, undo));

// The library keeps a hidden toast mounted, where its Undo could still be reached.
const config: ToastConfig = {
  result: ({ isVisible, props }) =>
    isVisible && <ResultToast {...props.message()} />,
};

const ABOVE_TAB_BAR = 100;

export function ToastHost() {
  const opposite = useScheme() === 'light' ? 'dark' : 'light';
  const duration = useReducedMotion() ? 0 : motion.slide.duration;
  return (
    <SchemeContext value={opposite}>
      <Toast
        type="result"
        config={config}
        position="bottom"
        bottomOffset={ABOVE_TAB_BAR}
        swipeable={false}
        avoidKeyboard={false}
        animationConfig={{ type: 'timing', duration }}
      />
    </SchemeContext>
  );
}

function ResultToast({ text, undo }: Message) {
  const styles = useStyles();
  const { window, sheets } = useLayout();
  const pane = confinedTo(window, sheets.pane);
  const dispatch = useAppDispatch();
  const isOutdated = useAppSelector(
    state => undo && !selectCanUndo(state, undo),
  );
  const marginBottom = useKeyboardOverlap(pane) || pane.padding.bottom;
  useAnnouncement(undo ? `${text}. You can undo this.` : text);
  if (isOutdated) {
    return null;
  }

  return (
    <View
      style={[styles.lane, marginsOf(narrowed(pane, 440)), { marginBottom }]}
    >
      <View role="status" style={styles.toast}>
        <Text variant="detail" style={styles.text}>
          {text}
        </Text>
        {undo && (
          <Button
            look="text"
            label="Undo"
            onPress={() => {
              Toast.hide();
              dispatch(applyUndo(undo));
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  lane: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.control,
    backgroundColor: colors.variant,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  text: {
    flex: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
}));
