import type { Block } from '../../domain/share/poster';
import { columnOf, cutTop, inset, rowOf } from '../box';
import { onCard, type Band, type Page } from '../page';

/** Up to three figures stand in a line, and more make a grid. */
export function figures(page: Page, block: Block<'figures'>): Band {
  const { pen, colors, body } = page;
  const lines = Math.ceil(block.figures.length / 3);
  const perLine = Math.ceil(block.figures.length / lines);
  const size = 26 + body.height / 40;
  const padding = lines > 1 ? size / 3 : 0;

  return onCard(page, {
    height: lines * (size * 1.9 + 2 * padding),
    draw: box =>
      block.figures.forEach(({ label, value }, index) => {
        const [line, place] = [Math.floor(index / perLine), index % perLine];
        const inLine = Math.min(perLine, block.figures.length - line * perLine);
        const cell = inset(
          columnOf(rowOf(box, line, lines), place, inLine),
          0,
          padding,
        );
        const [top, bottom] = cutTop(inset(cell, 16, 0), size * 1.25);
        pen.text(value, top, {
          size,
          color: colors.text,
          face: 'title',
          align: 'centre',
        });
        pen.text(label, bottom, {
          size: size * 0.48,
          color: colors.muted,
          align: 'centre',
        });
        if (place > 0) {
          pen.box({ ...cell, width: 2 }, { color: colors.line });
        }
      }),
  });
}
