import { NOTE_LAYER_NAMES } from '../../domain/records/names';
import { NOTE_LAYERS } from '../../domain/records/perfume';
import type { Block } from '../../domain/share/poster';
import { PYRAMID_BOX, PYRAMID_TIERS } from '../../theme/pyramidShape';
import { centredIn, cutLeft, cutTop, inset, rowOf, type Box } from '../box';
import { between, onCard, type Band, type Page } from '../page';
import { drawLabel, moreOf } from '../smallPrint';

const NAME_HEIGHT = 32;
const SMALLEST_NOTES = 25;

/** As many notes as `fits` allows, and at least one. */
function listed(
  notes: readonly string[],
  fits: (text: string) => boolean,
): string {
  const firstOf = (count: number) =>
    notes.slice(0, count).join(', ') +
    (count < notes.length ? ` ${moreOf(notes.length - count)}` : '');
  let count = fits(firstOf(notes.length)) ? notes.length : 1;
  while (count < notes.length && fits(firstOf(count + 1))) {
    count++;
  }
  return firstOf(count);
}

function drawLayer(
  page: Page,
  name: string,
  notes: readonly string[],
  box: Box,
): void {
  const { pen, colors } = page;
  const [, room] = cutTop(box, NAME_HEIGHT);
  const lettering = {
    size: Math.min(22 + box.height / 8, 46),
    color: colors.text,
  };
  const fits = (text: string) =>
    pen.measure(
      text,
      { ...room, height: Infinity },
      { ...lettering, size: SMALLEST_NOTES },
    ).height <= room.height;
  const text = listed(notes, fits) || '—';

  const { height } = pen.measure(text, room, lettering);
  const [above, below] = cutTop(
    centredIn(box, { height: NAME_HEIGHT + height }),
    NAME_HEIGHT,
  );
  drawLabel(page, name, above);
  pen.text(text, { ...below, height }, lettering);
}

export const pyramid = (page: Page, { notes }: Block<'pyramid'>): Band =>
  onCard(page, {
    ...between(200, 500),
    draw(box) {
      const [left, right] = cutLeft(box, Math.min(box.height * 0.72, 320), 44);
      NOTE_LAYERS.forEach((layer, index) => {
        const { path, shade, opacity } = PYRAMID_TIERS[layer];
        page.pen.scaled(left, PYRAMID_BOX, () =>
          page.pen.path(path, { color: page.shades[shade], opacity }),
        );
        drawLayer(
          page,
          NOTE_LAYER_NAMES[layer],
          notes[layer],
          inset(rowOf(right, index, NOTE_LAYERS.length), 0, 3),
        );
      });
    },
  });
