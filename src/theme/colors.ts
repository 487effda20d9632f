const light = {
  background: '#FAF7F5',
  surface: '#FFFFFF',
  variant: '#F3EDEE',
  /** The chosen segment, raised from `variant`. */
  raised: '#FFFFFF',
  line: '#E6DDE0',
  text: '#241A20',
  muted: '#6B5E66',
  primary: '#7A2E5C',
  onPrimary: '#FFFFFF',
  primaryTint: '#F6E8F0',
  accent: '#D98E32',
  warning: '#9A5408',
  warningTint: '#FBEEDB',
  success: '#276B47',
  successTint: '#E1F1E7',
  info: '#504C96',
  infoTint: '#E8E7F7',
  danger: '#B3261E',
  dangerTint: '#FBE9E7',
  onGradient: '#FFFFFF',
  starOnGradient: '#F5C26B',
  scrim: 'rgba(24, 14, 20, 0.56)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

/** A meaning, with a colour for text and a `…Tint` for the ground behind it. */
export type Tone = 'primary' | 'warning' | 'success' | 'info' | 'danger';

const dark: Colors = {
  ...light,
  background: '#141014',
  surface: '#221B21',
  variant: '#2F262D',
  raised: '#43263A',
  line: '#3D333A',
  text: '#F7F1F4',
  muted: '#B5A7B0',
  primary: '#E3A6CA',
  onPrimary: '#2B1020',
  primaryTint: '#43263A',
  warning: '#F0B562',
  warningTint: '#43301A',
  success: '#8CD0A7',
  successTint: '#1F382B',
  info: '#B7B2EE',
  infoTint: '#2F2C4D',
  danger: '#F5A9A2',
  dangerTint: '#47211F',
  scrim: 'rgba(0, 0, 0, 0.68)',
};

export const palettes = { light, dark };

export const headerGradient = ['#4F1B3C', '#7A2E5C', '#A04A6A'] as const;
export const buttonGradient = ['#7A2E5C', '#A04A6A'] as const;
