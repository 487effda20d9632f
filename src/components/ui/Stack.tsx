import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: Props) {
  const arrangement: ViewStyle = {
    gap: gap && space[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[arrangement, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: Props & { wrap?: boolean }) {
  const direction: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <Column align="center" style={[direction, style]} {...props} />;
}
