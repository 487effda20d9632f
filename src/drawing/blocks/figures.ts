import type { Block } from '../../domain/share/poster';
import { columnOf, cutTop, inset } from '../box';
import { onCard, type Band, type Page } from '../page';
import { drawCaption } from '../smallPrint';

export function figures(page: Page, block: Block<'figures'>): Band {
  const { pen, colors, body } = page;
  const count = block.figures.length;
  const size = Math.min(26 + body.height / 40, 168 / count);

  return onCard(page, {
    height: size * 1.25 + 40,
    draw: box =>
      block.figures.forEach(({ label, value }, index) => {
        const cell = columnOf(box, index, count);
        const [top, bottom] = cutTop(inset(cell, 14, 0), size * 1.25);
        pen.text(value, top, {
          size,
          color: colors.text,
          face: 'title',
          align: 'centre',
        });
        drawCaption(page, label, bottom, 28);
        if (index > 0) {
          pen.box({ ...cell, width: 2 }, { color: colors.line });
        }
      }),
  });
}
