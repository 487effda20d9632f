import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { IMAGE_SIZES, type Ratio } from '../../domain/share/look';
import { fittedIn } from '../../drawing/box';
import { radius } from '../../theme/spacing';
import { themedStyles } from '../../theme/useTheme';
import { useLayout, usePane } from '../layout/contexts';
import { placedAt } from '../layout/paneStyles';

const LEAST_HEIGHT = 180;
const HEADER_AND_CONTROLS = 400;

/** Fills its half of a split window. In one column it leaves room for the controls. */
export function PreviewFrame({
  ratio,
  children,
}: PropsWithChildren<{ ratio: Ratio }>) {
  const styles = useStyles();
  const { height, contentWidth } = usePane();
  const isSplit = Boolean(useLayout().window.split);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const size = IMAGE_SIZES[ratio];
  const frame = fittedIn({ ...room, x: 0, y: 0 }, size);
  const extent = isSplit
    ? [styles.half, { maxHeight: (contentWidth * size.height) / size.width }]
    : { height: Math.max(height - HEADER_AND_CONTROLS, LEAST_HEIGHT) };

  return (
    <View
      style={extent}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={[styles.frame, placedAt(frame)]}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  half: { flexGrow: 1, minHeight: 120 },
  frame: {
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    backgroundColor: colors.variant,
  },
}));
