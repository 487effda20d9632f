import type { Block, Column } from '../../domain/share/poster';
import { formatNumber } from '../../domain/text/wording';
import { kindColors, seasonColors } from '../../theme/illustration';
import { centredIn, columnOf, cutBottom, cutTop, inset, sum } from '../box';
import { between, onCard, type Band, type Page } from '../page';
import { drawCaption } from '../smallPrint';

const TINTS = { ...seasonColors, ...kindColors };
const STUB = 6;

const countOf = ({ parts }: Column): number =>
  sum(parts.map(part => part.count));

export function columns(page: Page, block: Block<'columns'>): Band {
  const { pen, colors, shades } = page;
  const largest = Math.max(1, ...block.columns.map(countOf));
  const hasCaptions = block.columns.some(column => column.caption);
  const size = block.columns.length > 6 ? 23 : 30;
  const line = size * 1.4;
  const strong = {
    size,
    color: colors.text,
    face: 'strong',
    align: 'centre',
  } as const;

  return onCard(page, {
    ...(hasCaptions ? between(200, page.body.height * 0.4) : between(150, 380)),
    draw: box =>
      block.columns.forEach((column, index) => {
        const count = countOf(column);
        const slot = inset(columnOf(box, index, block.columns.length), 4, 0);
        const [foot, plot] = cutBottom(slot, hasCaptions ? 2 * line : line, 8);
        const [label, caption] = cutTop(foot, line);
        const [base, above] = cutBottom(
          plot,
          Math.max(((plot.height - line) * count) / largest, STUB),
        );
        const bar = centredIn(base, {
          width: Math.min(base.width * 0.78, 150),
        });

        pen.clipped(bar, Math.min(bar.width / 6, bar.height / 2), () => {
          let rest = bar;
          pen.box(bar, { color: colors.variant });
          for (const part of column.parts.filter(each => each.count > 0)) {
            const [piece, higher] = cutBottom(
              rest,
              (bar.height * part.count) / count,
            );
            pen.box(piece, {
              color: part.tint ? TINTS[part.tint] : shades.soft,
            });
            rest = higher;
          }
        });
        if (count > 0) {
          pen.text(formatNumber(count), cutBottom(above, line)[0], strong);
        }
        pen.text(column.label, label, strong);
        if (column.caption) {
          drawCaption(page, column.caption, caption, size * 0.9);
        }
      }),
  });
}
