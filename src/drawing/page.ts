import type { ImageTheme } from '../domain/share/look';
import { formatNumber } from '../domain/text/wording';
import type { Colors } from '../theme/colors';
import type { SwatchColors } from '../theme/swatches';
import { centredIn, cutTop, inset, sum, type Box } from './box';
import type { Pen } from './pen';

/** What every part of one picture is drawn with. */
export interface Page {
  pen: Pen;
  colors: Colors;
  theme: ImageTheme;
  /** The colour of the picture's subject. */
  shades: SwatchColors;
  /** The room between the margins. */
  body: Box;
}

/** A band across the page. It draws inside whatever box it is given. */
export interface Band {
  height: number;
  /** Gives up height when the page is short. */
  yields?: boolean;
  draw(box: Box): void;
}

const heightOf = (bands: readonly Band[]): number =>
  sum(bands.map(band => band.height));

/** One band under another, half-way down their box. */
export function stacked(bands: readonly Band[], gap: number): Band {
  const height = heightOf(bands) + gap * Math.max(bands.length - 1, 0);
  return {
    height,
    yields: bands.some(band => band.yields),
    draw(box) {
      const excess = Math.max(height - box.height, 0);
      const kept = 1 - excess / heightOf(bands.filter(band => band.yields));
      let rest = centredIn(box, { height: height - excess });
      for (const band of bands) {
        const [own, below] = cutTop(
          rest,
          band.height * (band.yields ? kept : 1),
          gap,
        );
        band.draw(own);
        rest = below;
      }
    },
  };
}

const CARD = { across: 44, down: 32, radius: 40 };

export const onCard = ({ pen, colors }: Page, band: Band): Band => ({
  ...band,
  height: band.height + 2 * CARD.down,
  draw(box) {
    pen.box(box, { color: colors.surface }, CARD.radius);
    pen.box(box, { color: colors.line, stroke: 2, opacity: 0.7 }, CARD.radius);
    band.draw(inset(box, CARD.across, CARD.down));
  },
});

export const moreOf = (count: number): string =>
  `+${formatNumber(count)}\u00a0more`;

export const MORE_HEIGHT = 40;

export function drawMore({ pen, colors }: Page, count: number, box: Box): void {
  if (count > 0) {
    pen.text(moreOf(count), box, {
      size: 26,
      color: colors.muted,
      align: 'centre',
    });
  }
}

export function drawLabel({ pen, colors }: Page, text: string, box: Box): void {
  pen.text(text.toUpperCase(), box, {
    size: 22,
    color: colors.muted,
    face: 'strong',
    tracking: 3,
  });
}
