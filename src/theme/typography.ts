import type { TextStyle } from 'react-native';

export const TITLE_FONT = 'PlayfairDisplay-SemiBold';
export const QUOTE_FONT = 'PlayfairDisplay-Italic';

const serif = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
  fontVariant: ['lining-nums'],
});

export const typography = {
  display: serif(TITLE_FONT, 28, 36),
  title: serif(TITLE_FONT, 22, 28),
  name: serif(TITLE_FONT, 17, 22),
  quote: serif(QUOTE_FONT, 17, 25),
  figure: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  detail: { fontSize: 14, lineHeight: 19 },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  label: { fontSize: 13, lineHeight: 16, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 17 },
  tag: { fontSize: 11, lineHeight: 15, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const LONG_NAME = 24;

/** A name can be 80 characters long, which in large type would fill the screen. */
export const titleVariantFor = (name: string): TextVariant =>
  name.length > LONG_NAME ? 'name' : 'display';
