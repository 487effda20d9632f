import type { ColorName } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

interface Look {
  ground?: ColorName;
  ink: ColorName;
}

const LOOKS = {
  primary: { ground: 'primary', ink: 'onPrimary' },
  tonal: { ground: 'primaryTint', ink: 'primary' },
  quiet: { ground: 'variant', ink: 'text' },
  danger: { ground: 'dangerTint', ink: 'danger' },
  text: { ink: 'primary' },
  plain: { ink: 'text' },
  onGradient: { ink: 'onGradient' },
} satisfies Record<string, Look>;

export type ButtonLook = keyof typeof LOOKS;

export function useButtonLook(look: ButtonLook) {
  const colors = useColors();
  const { ground, ink }: Look = LOOKS[look];
  return { ink, ground: ground && { backgroundColor: colors[ground] } };
}
