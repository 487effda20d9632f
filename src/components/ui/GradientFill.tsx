import { StyleSheet } from 'react-native';
import { useServices } from '../../services/useServices';

/** Paints its parent, behind the siblings that follow it. */
export function GradientFill({ colors }: { colors: readonly string[] }) {
  const { Gradient } = useServices();
  return <Gradient colors={colors} style={StyleSheet.absoluteFill} />;
}
