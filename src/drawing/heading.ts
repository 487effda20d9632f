import { present, type Emblem, type Poster } from '../domain/share/poster';
import { centredIn, columnOf, cutLeft, fittedIn, inset, type Box } from './box';
import { drawEmblem } from './emblem';
import { stacked, type Band, type Page } from './page';
import type { Lettering } from './paragraphs';

type Align = 'left' | 'centre';

// Playfair has no star.
const STAR =
  'M12 2l3 6.6 7 .8-5.2 4.9 1.4 7.1L12 17.8l-6.2 3.6 1.4-7.1L2 9.4l7-.8z';
const STAR_BOX = { width: 24, height: 24 };
const STAR_SIZE = 46;

const EMBLEM = { beside: 220, least: 260, most: 620, gap: 36 };

const stars = ({ pen, colors }: Page, rating: number, align: Align): Band => ({
  height: STAR_SIZE,
  draw(box) {
    const width = 5 * STAR_SIZE;
    const row =
      align === 'left' ? { ...box, width } : centredIn(box, { width });
    const drawFive = (opacity: number) =>
      [0, 1, 2, 3, 4].forEach(index =>
        pen.scaled(columnOf(row, index, 5), STAR_BOX, () =>
          pen.path(STAR, { color: colors.accent, opacity }),
        ),
      );
    drawFive(0.25);
    pen.clipped({ ...row, width: rating * STAR_SIZE }, 0, () => drawFive(1));
  },
});

function words(
  page: Page,
  { kicker, title, subtitle, rating }: Poster,
  width: number,
  align: Align,
): Band {
  const { pen, colors, body } = page;
  const line = (text: string, height: number, style: Lettering): Band => {
    const lettering = { ...style, align };
    return {
      height: pen.measure(text, { width, height }, lettering).height,
      draw: box => pen.text(text, box, lettering),
    };
  };
  // Type grows with the page, from a square to a story.
  const size = 46 + body.height / 30;

  return stacked(
    present(
      line(kicker.toUpperCase(), size, {
        size: size * 0.3,
        color: colors.primary,
        face: 'strong',
        tracking: 4,
      }),
      line(title, body.height / 6, { size, color: colors.text, face: 'title' }),
      !!subtitle &&
        line(subtitle, size, { size: size * 0.4, color: colors.muted }),
      rating !== undefined && stars(page, rating, align),
    ),
    size / 9,
  );
}

function drawHaloed(page: Page, emblem: Emblem, box: Box): void {
  const halo = fittedIn(box, { width: 1, height: 1 });
  page.pen.box(halo, { color: page.shades.soft, opacity: 0.2 }, halo.width / 2);
  drawEmblem(
    page,
    emblem,
    inset(halo, halo.width * (emblem.bottle ? 0.15 : 0.22)),
  );
}

/** The emblem stands over the words if `spare` height allows, and else beside them. */
export function heading(page: Page, poster: Poster, spare: number): Band {
  const { emblem } = poster;
  const centred = words(page, poster, page.body.width, 'centre');
  if (!emblem) {
    return centred;
  }

  const height = Math.min(spare - centred.height - EMBLEM.gap, EMBLEM.most);
  if (height >= EMBLEM.least) {
    return stacked(
      [{ height, draw: box => drawHaloed(page, emblem, box) }, centred],
      EMBLEM.gap,
    );
  }

  const beside = words(
    page,
    poster,
    page.body.width - EMBLEM.beside - EMBLEM.gap,
    'left',
  );
  return {
    height: Math.max(beside.height, EMBLEM.beside),
    draw(box) {
      const [left, right] = cutLeft(box, EMBLEM.beside, EMBLEM.gap);
      drawEmblem(page, emblem, left);
      beside.draw(right);
    },
  };
}
