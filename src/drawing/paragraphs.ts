import {
  FontWeight,
  Skia,
  TextAlign,
  type SkParagraph,
} from '@shopify/react-native-skia';
import { oncePer } from '../domain/cache';
import type { DrawingFonts } from '../services/fonts';
import type { Size } from './box';

export interface Lettering {
  size: number;
  color: string;
  face?: 'title' | 'strong' | 'body';
  align?: 'left' | 'centre' | 'right';
  tracking?: number;
}

const LINE_HEIGHT = 1.2;
const SMALLEST = 6;
const SHRINK = 0.92;

// A builder keeps its font lookups, and Skia gives no way to dispose of one.
const buildersFor = oncePer(({ provider }: DrawingFonts) => {
  const aligned = (textAlign: TextAlign) =>
    Skia.ParagraphBuilder.Make({ textAlign }, provider);
  return {
    left: aligned(TextAlign.Left),
    centre: aligned(TextAlign.Center),
    right: aligned(TextAlign.Right),
  };
});

function build(
  fonts: DrawingFonts,
  text: string,
  { size, color, face = 'body', align = 'left', tracking = 0 }: Lettering,
): SkParagraph {
  const builder = buildersFor(fonts)[align];
  builder.reset();
  return builder
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies: face === 'title' ? fonts.title : fonts.body,
      fontFeatures: [{ name: 'lnum', value: 1 }],
      fontSize: size,
      fontStyle: {
        weight: face === 'body' ? FontWeight.Normal : FontWeight.Medium,
      },
      halfLeading: true,
      heightMultiplier: LINE_HEIGHT,
      letterSpacing: tracking,
    })
    .addText(text)
    .pop()
    .build();
}

/** The whole text, made smaller until it fits. The caller disposes of it. */
export function fitParagraph(
  fonts: DrawingFonts,
  text: string,
  room: Size,
  lettering: Lettering,
): SkParagraph {
  for (let size = lettering.size; ; size *= SHRINK) {
    const paragraph = build(fonts, text, { ...lettering, size });
    paragraph.layout(room.width);
    // Keeping a word on one line is worth a third of the size, and no more.
    const splitsWord =
      paragraph.getMinIntrinsicWidth() > room.width &&
      size > (lettering.size * 2) / 3;
    if (
      size < SMALLEST ||
      (paragraph.getHeight() <= room.height && !splitsWord)
    ) {
      return paragraph;
    }
    paragraph.dispose();
  }
}
