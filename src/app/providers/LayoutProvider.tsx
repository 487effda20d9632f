import { useMemo, useState, type PropsWithChildren } from 'react';
import {
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LayoutContext, PaneContext } from '../../components/layout/contexts';
import { layoutFor } from '../../domain/layout/layout';
import { useServices, useSignal } from '../../services/useServices';
import { useAppSelector } from '../../state/hooks';
import { selectSaveFailed } from '../../state/slices/storageSlice';
import { themedStyles } from '../../theme/useTheme';
import { FontScaleContext } from '../../theme/useTypography';
import { SAVE_BANNER_HEIGHT, SaveBanner } from './SaveBanner';

const LARGEST_FONT_SCALE = 2;

/** iOS can report a stale window after unlocking, so the root's own size has the last word. */
function useWindowSize() {
  const reported = useWindowDimensions();
  const [measured, setMeasured] = useState({ width: 0, height: 0, after: {} });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setMeasured({
      width: layout.width,
      height: layout.height,
      after: reported,
    });
  const { width, height } = measured.after === reported ? measured : reported;
  return { width, height, onLayout };
}

export function LayoutProvider({ children }: PropsWithChildren) {
  const { display } = useServices();
  const { width, height, onLayout } = useWindowSize();
  const insets = useSafeAreaInsets();
  const fold = useSignal(display.fold);
  const fontScale = Math.min(useSignal(display.fontScale), LARGEST_FONT_SCALE);
  const saveFailed = useAppSelector(selectSaveFailed);
  const top = insets.top + (saveFailed ? SAVE_BANNER_HEIGHT : 0);

  const layout = useMemo(
    () =>
      layoutFor({ width, height, fontScale, fold, insets: { ...insets, top } }),
    [width, height, fontScale, fold, insets, top],
  );

  return (
    <View style={useStyles().root} onLayout={onLayout}>
      <FontScaleContext value={fontScale}>
        <LayoutContext value={layout}>
          <PaneContext value={layout.window}>
            {children}
            {saveFailed && <SaveBanner />}
          </PaneContext>
        </LayoutContext>
      </FontScaleContext>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
