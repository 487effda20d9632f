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
// Apps lay their own buttons over the top and bottom of a story.
const END_MARGINS: Record<Ratio, number> = {
  square: 56,
  portrait: 64,
  story: 140,
};
const GAP = 24;
const HEADING_GAP = 36;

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

function drawWash({ pen, colors, shades, isDark }: Page, sheet: Box): void {
  pen.box(sheet, {
    color: isDark ? shades.deep : shades.soft,
    opacity: isDark ? 0.5 : 0.32,
    fade: {
      to: colors.background,
      across: { ...sheet, width: 0, height: sheet.height * 0.7 },
    },
  });
}

export function drawPoster(
  pen: Pen,
  poster: Poster,
  { theme, ratio }: Look,
): void {
  const sheet = { x: 0, y: 0, ...IMAGE_SIZES[ratio] };
  const [foot, body] = cutBottom(
    inset(sheet, SIDE_MARGIN, END_MARGINS[ratio]),
    40,
    GAP,
  );
  const page: Page = {
    pen,
    colors: imagePalettes[theme],
    isDark: theme === 'dark',
    shades: shadesOf(poster.emblem?.scent),
    body,
  };

  pen.box(sheet, { color: page.colors.background });
  (theme === 'paper' ? drawPaper : drawWash)(page, sheet);

  const blocks = stacked(
    poster.blocks.map(block => bandOf(page, block)),
    GAP,
  );
  const spare = body.height - blocks.height - HEADING_GAP;
  stacked([heading(page, poster, spare), blocks], HEADING_GAP).draw(body);
  drawMark(page, foot);
}
