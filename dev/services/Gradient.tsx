import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../src/services/views';

export function Gradient({ colors, style }: GradientProps) {
  const paint = {
    backgroundImage: `linear-gradient(135deg, ${colors.join(', ')})`,
  };
  return <View style={[style, paint as ViewStyle]} />;
}
