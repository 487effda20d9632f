import { createContext, useContext } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { cachedIn } from '../domain/cache';
import { QUOTE_FONT, typography, type TextVariant } from './typography';

export const FontScaleContext = createContext(1);

export const useFontScale = (): number => useContext(FontScaleContext);

const BODY_SIZE = 15;
const scaled = new Map<string, TextStyle>();

function scale(style: TextStyle, fontScale: number): TextStyle {
  const { fontSize = BODY_SIZE, lineHeight = fontSize } = style;
  // As on both phones, a title grows by no more points than body text does.
  const factor = 1 + (fontScale - 1) * Math.min(1, BODY_SIZE / fontSize);
  return StyleSheet.create({
    text: {
      ...style,
      // iOS picks a family's face by its style, and Android by its file's name alone.
      ...(Platform.OS === 'ios' &&
        style.fontFamily === QUOTE_FONT && { fontStyle: 'italic' as const }),
      fontSize: fontSize * factor,
      lineHeight: Math.round(lineHeight * factor),
    },
  }).text;
}

/**
 * A text style at the user's font size. We apply the scale ourselves so that
 * text and the layout around it change together, from one figure.
 */
export function useTypography(
  variant: TextVariant,
  maxScale = Infinity,
): TextStyle {
  const fontScale = Math.min(useFontScale(), maxScale);
  return cachedIn(scaled, `${variant}@${fontScale}`, () =>
    scale(typography[variant], fontScale),
  );
}
