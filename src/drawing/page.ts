import type { ImageTheme } from '../domain/share/look';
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
  /** How much of that it can give up when the page is short. */
  slack?: number;
  draw(box: Box): void;
}

/** One band under another, half-way down their box. */
export function stacked(bands: readonly Band[], gap: number): Band {
  const gaps = gap * Math.max(bands.length - 1, 0);
  const height = sum(bands.map(band => band.height)) + gaps;
  const slack = sum(bands.map(band => band.slack ?? 0));
  return {
    height,
    slack,
    draw(box) {
      const excess = Math.max(height - box.height, 0);
      let rest = centredIn(box, { height: height - excess });
      for (const band of bands) {
        const given = band.slack ? (excess * band.slack) / slack : 0;
        const [own, below] = cutTop(rest, band.height - given, gap);
        band.draw(own);
        rest = below;
      }
    },
  };
}

export const between = (least: number, most: number) => ({
  height: most,
  slack: most - least,
});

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
