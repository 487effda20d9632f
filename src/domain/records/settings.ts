import { z } from 'zod';
import { currency } from './fields';

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const HEMISPHERES = ['northern', 'southern'] as const;

export const settingsSchema = z.object({
  defaultCurrency: currency,
  theme: z.enum(THEME_CHOICES),
  hemisphere: z.enum(HEMISPHERES),
});

export type Settings = z.infer<typeof settingsSchema>;
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type Hemisphere = (typeof HEMISPHERES)[number];
