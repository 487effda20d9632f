import { useImperativeHandle, useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { paneOf } from '../../domain/layout/pane';
import { useServices, useSignal } from '../../services/useServices';
import { radius, space } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { PaneContext, useLayout } from '../layout/contexts';
import { placedAt } from '../layout/paneStyles';
import { useKeyboardOverlap } from '../layout/useKeyboardOverlap';
import { useSlide } from '../layout/useSlide';
import { useOverlay } from './contexts';

interface Props {
  widest: number;
  /** How much of its top can be dragged. Only a panel with a grip docks at the bottom edge. */
  grip?: number;
  onDismiss(): void;
}

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** The scrim and surface of a sheet or dialog, placed clear of hinge and keyboard. */
export function Panel({
  widest,
  grip,
  onDismiss,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { sheets } = useLayout();
  const typing = useSignal(useServices().display.keyboardHeight) > 0;
  const room = typing ? sheets.paneWithKeyboard : sheets.pane;
  const keyboard = useKeyboardOverlap(room);
  const docked = grip !== undefined && sheets.docked;

  useImperativeHandle(useOverlay().dismiss, () => onDismiss);
  const slide = useSlide({
    axis: 'Y',
    place: `${docked} ${room.x} ${room.y}`,
    onSwipedAway: onDismiss,
  });

  // A docked sheet runs through the pane's margins to its edges.
  const bleed = docked ? space.lg : 0;
  const width = Math.min(widest, room.contentWidth + 2 * bleed);
  const inside = useMemo(
    () => paneOf({ x: 0, y: 0, width, height: room.height }, NO_INSETS),
    [width, room.height],
  );

  const homeBar = keyboard > 0 ? 0 : room.padding.bottom;
  const clearance = {
    paddingTop: room.padding.top + (room.short ? space.xs : space.xl),
    paddingRight: room.padding.right - bleed,
    paddingLeft: room.padding.left - bleed,
    paddingBottom:
      keyboard + (docked ? 0 : homeBar + (room.short ? space.xs : space.xl)),
  };

  return (
    <>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onDismiss}
      />
      <View
        style={[placedAt(room), styles.room, docked && styles.dock, clearance]}
      >
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.surface,
            { width },
            docked && [styles.docked, { paddingBottom: homeBar }],
            slide.style,
          ]}
        >
          <PaneContext value={inside}>{children}</PaneContext>
          {docked && (
            <GestureDetector gesture={slide.swipe}>
              <View collapsable={false} style={[styles.grip, { height: grip }]}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
          )}
        </Animated.View>
      </View>
    </>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  room: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  dock: { justifyContent: 'flex-end' },
  surface: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  grip: {
    position: 'absolute',
    top: 0,
    left: 64,
    right: 64,

    alignItems: 'center',
  },
  handle: {
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
}));
