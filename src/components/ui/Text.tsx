import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { useTypography } from '../../theme/useTypography';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For text in a box that cannot grow, such as a tab or a calendar day. */
  maxScale?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxScale,
  style,
  ...props
}: Props) {
  const look = { color: useColors()[color], textAlign: align, flexShrink: 1 };
  return (
    <NativeText
      allowFontScaling={false}
      style={[useTypography(variant, maxScale), look, style]}
      {...props}
    />
  );
}

/** Level 1 names a screen, and level 2 a card or section. */
export function Heading({ level = 2, ...props }: Props & { level?: 1 | 2 }) {
  return (
    <Text role="heading" aria-level={level} variant="heading" {...props} />
  );
}
