import {
  ClipOp,
  PaintStyle,
  Skia,
  TileMode,
  type SkCanvas,
  type SkPaint,
  type SkParagraph,
} from '@shopify/react-native-skia';
import type { DrawingFonts } from '../services/fonts';
import { centredIn, fittedIn, type Box, type Size } from './box';
import { disposing } from './disposing';
import { fitParagraph, type Lettering } from './paragraphs';

interface Ink {
  color: string;
  opacity?: number;
  /** Draws an outline this wide in place of a fill. */
  stroke?: number;
  /** Fades to a second colour, from this box's top left corner to its bottom right. */
  fade?: { to: string; across: Box };
}

function withPaint(
  { color, opacity = 1, stroke, fade }: Ink,
  draw: (paint: SkPaint) => void,
): void {
  disposing(Skia.Paint(), paint => {
    paint.setColor(Skia.Color(color));
    paint.setAlphaf(opacity);
    if (stroke) {
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeWidth(stroke);
    }
    if (fade) {
      const { x, y, width, height } = fade.across;
      const gradient = Skia.Shader.MakeLinearGradient(
        { x, y },
        { x: x + width, y: y + height },
        [Skia.Color(color), Skia.Color(fade.to)],
        null,
        TileMode.Clamp,
      );
      disposing(gradient, shader => paint.setShader(shader));
    }
    draw(paint);
  });
}

const sizeOf = (paragraph: SkParagraph): Size => ({
  // Skia rounds a line's room down, so the exact width would wrap.
  width: Math.ceil(paragraph.getLongestLine()) + 1,
  height: paragraph.getHeight(),
});

/** The few strokes that every picture is made of. None leaves a Skia object behind. */
export const penFor = (canvas: SkCanvas, fonts: DrawingFonts) => ({
  box: (rect: Box, ink: Ink, radius = 0) =>
    withPaint(ink, paint =>
      canvas.drawRRect({ rect, rx: radius, ry: radius }, paint),
    ),

  path: (svg: string, ink: Ink) =>
    disposing(Skia.Path.MakeFromSVGString(svg), path =>
      withPaint(ink, paint => canvas.drawPath(path, paint)),
    ),

  measure: (text: string, room: Size, lettering: Lettering) =>
    disposing(fitParagraph(fonts, text, room, lettering), sizeOf),

  /** Writes all of the text inside the box, half-way down it. */
  text: (text: string, box: Box, lettering: Lettering) =>
    disposing(fitParagraph(fonts, text, box, lettering), paragraph => {
      const size = sizeOf(paragraph);
      paragraph.paint(canvas, box.x, centredIn(box, size).y);
      return size;
    }),

  /** Fits a drawing that has coordinates of its own into the box. */
  scaled(box: Box, viewBox: Size, draw: () => void) {
    const { x, y, width } = fittedIn(box, viewBox);
    canvas.save();
    canvas.translate(x, y);
    canvas.scale(width / viewBox.width, width / viewBox.width);
    draw();
    canvas.restore();
  },

  clipped(box: Box, radius: number, draw: () => void) {
    canvas.save();
    canvas.clipRRect(
      { rect: box, rx: radius, ry: radius },
      ClipOp.Intersect,
      true,
    );
    draw();
    canvas.restore();
  },
});

export type Pen = ReturnType<typeof penFor>;
