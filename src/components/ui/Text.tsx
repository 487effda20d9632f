import { useContext, type Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import type { TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useTheme';
import { useTypography } from '../../theme/useTypography';
import { TitleRefContext } from './FocusScope';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For text in a box that cannot grow, such as a tab or a calendar day. */
  maxScale?: number;
  ref?: Ref<NativeText>;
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
  const title = useContext(TitleRefContext);
  return (
    <Text
      ref={level === 1 ? title : undefined}
      accessible
      role="heading"
      aria-level={level}
      variant="heading"
      {...props}
    />
  );
}
