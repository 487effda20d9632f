import type { PropsWithChildren } from 'react';
import { Platform, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { PaneContext } from '../../components/layout/contexts';
import { CrashBoundary } from '../../components/layout/CrashBoundary';
import { placedAt } from '../../components/layout/paneStyles';
import { useSlide } from '../../components/layout/useSlide';
import { FocusScope } from '../../components/ui/FocusScope';
import type { Pane } from '../../domain/layout/pane';
import { space } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { Dormant } from './Dormant';

interface Props {
  pane: Pane;
  /** Names where the pane lies. It slides into each new place. */
  place: string;
  covered: boolean;
  inFront: boolean;
  onBack?(): void;
}

export function PaneView({
  pane,
  place,
  covered,
  inFront,
  onBack,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const slide = useSlide({ axis: 'X', place, onSwipedAway: () => onBack?.() });

  return (
    <Dormant when={covered} style={[placedAt(pane), styles.frame]}>
      <Animated.View style={[styles.fill, slide.style]}>
        <FocusScope inFront={inFront}>
          <PaneContext value={pane}>
            <CrashBoundary onBack={onBack}>{children}</CrashBoundary>
          </PaneContext>
        </FocusScope>
      </Animated.View>
      {pane.y > 0 && <View style={styles.fold} />}
      {/* Android's own edge swipe arrives as Back. */}
      {onBack && Platform.OS !== 'android' && (
        <GestureDetector gesture={slide.swipe}>
          <View collapsable={false} style={styles.edge} />
        </GestureDetector>
      )}
    </Dormant>
  );
}

const useStyles = themedStyles(colors => ({
  fold: {
    position: 'absolute',
    right: 0,
    left: 0,
    height: 1,
    backgroundColor: colors.line,
  },
  frame: { overflow: 'hidden' },
  fill: { flex: 1 },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.lg },
}));
