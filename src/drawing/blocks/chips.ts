import type { Block, Chip } from '../../domain/share/poster';
import { kindColors } from '../../theme/illustration';
import { centredIn, cutLeft, inset, sum, type Box } from '../box';
import { drawEmblem } from '../emblem';
import { stacked, type Band, type Page } from '../page';
import { moreOf } from '../smallPrint';
import type { Lettering } from '../paragraphs';

const HEIGHT = 56;
const GAP = 12;
const PADDING = 22;
const MARK = 34;

type SizedChip = Chip & { width: number };

const widthOf = (line: SizedChip[]): number =>
  sum(line.map(chip => chip.width + GAP)) - GAP;

const indentOf = ({ emblem, tint }: Chip): number =>
  emblem || tint ? MARK + GAP : 0;

function wrap(all: SizedChip[], width: number): SizedChip[][] {
  const lines: SizedChip[][] = [];
  for (const chip of all) {
    const line = lines.at(-1);
    if (line && widthOf([...line, chip]) <= width) {
      line.push(chip);
    } else {
      lines.push([chip]);
    }
  }
  return lines;
}

/** As few lines as `wrap` makes, of much the same length. */
function wrapEvenly(all: SizedChip[], width: number): SizedChip[][] {
  const lines = wrap(all, width);
  const even = wrap(all, Math.min(widthOf(all) / lines.length + 120, width));
  return even.length === lines.length ? even : lines;
}

export function chips(page: Page, { items, total }: Block<'chips'>): Band {
  const { pen, colors, shades, body } = page;
  const lettering: Lettering = { size: 27, color: colors.text, face: 'strong' };

  function sized(chip: Chip): SizedChip {
    const frame = 2 * PADDING + indentOf(chip);
    // The longest label still leaves room for "+N more" beside it.
    const room = { width: body.width * 0.75 - frame, height: HEIGHT };
    return {
      ...chip,
      width: frame + pen.measure(chip.label, room, lettering).width,
    };
  }

  function drawChip(chip: Chip, box: Box): void {
    const [start, label] = cutLeft(inset(box, PADDING, 0), indentOf(chip));
    const mark = centredIn({ ...start, width: MARK }, { height: MARK });
    pen.box(box, { color: shades.soft, opacity: 0.2 }, HEIGHT / 2);
    pen.text(chip.label, label, lettering);
    if (chip.emblem) {
      drawEmblem(page, chip.emblem, mark);
    } else if (chip.tint) {
      pen.box(inset(mark, 5), { color: kindColors[chip.tint] }, MARK);
    }
  }

  const all = items.map(sized);
  const linesOf = (count: number) =>
    wrapEvenly(
      count < total
        ? [...all.slice(0, count), sized({ label: moreOf(total - count) })]
        : all,
      body.width,
    );
  const mostLines = Math.floor(body.height / 500);
  let count = all.length;
  while (count > 1 && linesOf(count).length > mostLines) {
    count--;
  }

  return stacked(
    linesOf(count).map(line => ({
      height: HEIGHT,
      draw(box) {
        let { x } = centredIn(box, { width: widthOf(line) });
        for (const chip of line) {
          drawChip(chip, { ...box, x, width: chip.width });
          x += chip.width + GAP;
        }
      },
    })),
    GAP,
  );
}
