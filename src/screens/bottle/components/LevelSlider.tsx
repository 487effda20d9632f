import { useState } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { IconButton } from '../../../components/ui/IconButton';
import { Column, Row } from '../../../components/ui/Stack';
import { shadows } from '../../../theme/shadows';
import { radius, TOUCH_TARGET } from '../../../theme/spacing';
import { themedStyles } from '../../../theme/useTheme';

interface Props {
  value: number;
  onChange(value: number): void;
}

const STEP = 5;
const THUMB = 28;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

export function LevelSlider({ value, onChange }: Props) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const set = (level: number) =>
    onChange(Math.min(100, Math.max(0, Math.round(level))));
  const raise = () => set((Math.floor(value / STEP) + 1) * STEP);
  const lower = () => set((Math.ceil(value / STEP) - 1) * STEP);
  const follow = ({ x }: { x: number }) =>
    set(((x - THUMB / 2) / (width - THUMB)) * 100);

  const gesture = useCompetingGestures(
    // Only a sideways drag counts, so the sheet can still be scrolled from here.
    usePanGesture({ runOnJS: true, activeOffsetX: [-4, 4], onUpdate: follow }),
    useTapGesture({ runOnJS: true, onActivate: follow }),
  );

  return (
    <Row gap="sm">
      <IconButton look="quiet" label="Lower" icon="minus" onPress={lower} />
      <Column fill>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            // iOS takes no trait from `role="slider"`.
            accessibilityRole="adjustable"
            aria-label="Level"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={value}
            aria-valuetext={`${value}%`}
            accessibilityActions={ADJUSTMENTS}
            onAccessibilityAction={({ nativeEvent }) =>
              nativeEvent.actionName === 'increment' ? raise() : lower()
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.target}
          >
            <View style={styles.track}>
              <View style={[styles.filled, { width: `${value}%` }]} />
              <View style={styles.thumb} />
            </View>
          </View>
        </GestureDetector>
      </Column>
      <IconButton look="quiet" label="Raise" icon="plus" onPress={raise} />
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  target: {
    justifyContent: 'center',
    height: TOUCH_TARGET,
    paddingHorizontal: THUMB / 2,
  },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.line,
  },
  filled: {
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: THUMB,
    height: THUMB,
    marginHorizontal: -THUMB / 2,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
