import type { Block, Row } from '../../domain/share/poster';
import { centredIn, cutBottom, cutLeft, cutTop, rowOf, type Box } from '../box';
import { drawEmblem } from '../emblem';
import { between, onCard, type Band, type Page } from '../page';
import { drawLabel, drawMore, MORE_HEIGHT } from '../smallPrint';
import { shadesOf } from '../palettes';

const HEIGHTS = { least: 52, plain: 84, withBar: 116, heading: 40 };

function drawRow(page: Page, row: Row, largest: number, box: Box): void {
  const { pen, colors } = page;
  const size = Math.min(19 + box.height / 4, 40);
  const thickness = row.count === undefined ? 0 : box.height / 8;

  const [mark, rest] = row.emblem
    ? cutLeft(box, box.height, 22)
    : cutLeft(box, 0);
  if (row.emblem) {
    drawEmblem(page, row.emblem, mark);
  }

  const [bar, line] = cutBottom(rest, thickness);
  const value = pen.text(row.value, cutLeft(line, line.width * 0.42)[1], {
    size: size * 0.85,
    color: colors.muted,
    align: 'right',
  });
  pen.text(
    row.label,
    { ...line, width: line.width - value.width - 24 },
    { size, color: colors.text, face: 'title' },
  );

  if (row.count !== undefined) {
    const { deep, soft } = shadesOf(page.theme, row.emblem);
    const filled = {
      ...bar,
      width: Math.max((bar.width * row.count) / largest, thickness),
    };
    pen.box(bar, { color: colors.variant }, thickness / 2);
    pen.box(
      filled,
      { color: deep, fade: { to: soft, across: filled } },
      thickness / 2,
    );
  }
}

export function rows(
  page: Page,
  { items, total, heading, ranked }: Block<'rows'>,
): Band {
  const { pen, colors } = page;
  const largest = Math.max(...items.map(row => row.count ?? 0));
  const rowHeight = largest > 0 ? HEIGHTS.withBar : HEIGHTS.plain;
  const headingHeight = heading ? HEIGHTS.heading : 0;
  const moreHeight = items.length < total ? MORE_HEIGHT : 0;

  return onCard(page, {
    ...between(
      headingHeight + Math.min(total, 2) * HEIGHTS.least,
      headingHeight + items.length * rowHeight + moreHeight,
    ),
    draw(box) {
      const [top, rest] = cutTop(box, headingHeight);
      const roomIn = ({ height }: Box) =>
        Math.min(items.length, Math.max(Math.floor(height / HEIGHTS.least), 1));
      const [bottom, list] = cutBottom(
        rest,
        roomIn(rest) < total ? MORE_HEIGHT : 0,
      );
      const count = roomIn(list);

      if (heading) {
        drawLabel(page, heading, top);
      }
      items.slice(0, count).forEach((row, index) => {
        const slot = rowOf(list, index, count);
        const [rank, own] = cutLeft(
          centredIn(slot, { height: Math.min(slot.height, rowHeight) * 0.8 }),
          ranked ? 64 : 0,
        );
        if (ranked) {
          pen.text(
            String(index + 1),
            { ...rank, width: 48 },
            {
              size: 16 + rank.height / 4,
              color: colors.primary,
              face: 'title',
              align: 'centre',
            },
          );
        }
        drawRow(page, row, largest, own);
      });
      drawMore(page, total - count, bottom);
    },
  });
}
