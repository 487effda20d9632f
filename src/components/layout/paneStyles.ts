import type { ViewStyle } from 'react-native';
import type { Frame, Pane } from '../../domain/layout/pane';

export const placedAt = ({ x, y, width, height }: Frame): ViewStyle => ({
  position: 'absolute',
  left: x,
  top: y,
  width,
  height,
});

export const marginsOf = ({ padding }: Pane): ViewStyle => ({
  paddingLeft: padding.left,
  paddingRight: padding.right,
});
