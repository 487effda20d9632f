import { IMAGE_SIZES, type Look, type Ratio } from '../domain/share/look';
import type { Block, BlockKind, Poster } from '../domain/share/poster';
import { calendar } from './blocks/calendar';
import { chips } from './blocks/chips';
import { columns } from './blocks/columns';
import { figures } from './blocks/figures';
import { message } from './blocks/message';
import { pyramid } from './blocks/pyramid';
import { rows } from './blocks/rows';
import { shelf } from './blocks/shelf';
import { centredIn, cutBottom, cutLeft, inset, type Box } from './box';
import { heading } from './heading';
import { stacked, type Band, type Page } from './page';
import { imagePalettes, shadesOf } from './palettes';
import type { Pen } from './pen';

const BLOCKS: {
  [Kind in BlockKind]: (page: Page, block: Block<Kind>) => Band;
} = {
  calendar,
  chips,
  columns,
  figures,
  message,
  pyramid,
  rows,
  shelf,
};

const bandOf = <Kind extends BlockKind>(page: Page, block: Block<Kind>): Band =>
  BLOCKS[block.kind](page, block);

const SIDE_MARGIN = 72;
const BLOCK_GAP = 24;

const SPACING: Record<Ratio, { margin: number; gap: number }> = {
  square: { margin: 56, gap: 28 },
  portrait: { margin: 64, gap: 40 },
  // Apps lay their own buttons over the top and bottom of a story.
  story: { margin: 132, gap: 60 },
};

const DROP = 'M12 1C9 6 4 10.5 4 15a8 8 0 0 0 16 0c0-4.5-5-9-8-14z';

function drawMark({ pen, colors }: Page, box: Box): void {
  const [drop, name] = cutLeft(centredIn(box, { width: 164 }), 28, 8);
  pen.scaled(drop, { width: 24, height: 24 }, () =>
    pen.path(DROP, { color: colors.accent }),
  );
  pen.text('Lastdrop', name, { size: 30, color: colors.muted, face: 'title' });
}

function drawPaper({ pen, colors }: Page, sheet: Box): void {
  pen.box(inset(sheet, 22), { color: colors.line, stroke: 4 });
  pen.box(inset(sheet, 32), { color: colors.line, stroke: 1.5 });
}

function drawWash({ pen, colors, shades, theme }: Page, sheet: Box): void {
  const isDark = theme === 'dark';
  const top = { ...sheet, height: sheet.height * 0.6 };
  pen.box(top, {
    color: isDark ? shades.deep : shades.soft,
    opacity: isDark ? 0.5 : 0.32,
    fade: { to: colors.background, across: { ...top, width: 0 } },
  });
}

export function drawPoster(
  pen: Pen,
  poster: Poster,
  { theme, ratio }: Look,
): void {
  const { margin, gap } = SPACING[ratio];
  const sheet = { x: 0, y: 0, ...IMAGE_SIZES[ratio] };
  const [foot, body] = cutBottom(inset(sheet, SIDE_MARGIN, margin), 40, gap);
  const page: Page = {
    pen,
    colors: imagePalettes[theme],
    theme,
    shades: shadesOf(theme, poster.emblem),
    body,
  };

  pen.box(sheet, { color: page.colors.background });
  (theme === 'paper' ? drawPaper : drawWash)(page, sheet);

  const blocks = stacked(
    poster.blocks.map(block => bandOf(page, block)),
    BLOCK_GAP,
  );
  const spare = body.height - blocks.height - gap;
  stacked([heading(page, poster, spare), blocks], gap).draw(body);
  drawMark(page, foot);
}
