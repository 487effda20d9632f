import type { Block, ShelfItem } from '../../domain/share/poster';
import { BOTTLE_BOX } from '../../theme/bottleShapes';
import { shelfColor } from '../../theme/illustration';
import {
  centredIn,
  columnOf,
  cutBottom,
  cutTop,
  fittedIn,
  inset,
  rowOf,
  type Box,
} from '../box';
import { drawEmblem } from '../emblem';
import { between, onCard, type Band, type Page } from '../page';
import { drawCaption, drawMore, MORE_HEIGHT } from '../smallPrint';

const HEIGHTS = { least: 190, most: 400, plank: 12, name: 52, caption: 30 };

function drawPlank(
  page: Page,
  items: ShelfItem[],
  places: number,
  box: Box,
): void {
  const { pen, colors } = page;
  const [words, above] = cutBottom(
    inset(box, 0, 6),
    HEIGHTS.name + HEIGHTS.caption,
  );
  const [plank, standing] = cutBottom(above, HEIGHTS.plank);
  const size = 38 - 3 * places;
  pen.box(plank, { color: shelfColor }, HEIGHTS.plank / 2);

  items.forEach(({ emblem, label, caption }, index) => {
    const placeIn = (strip: Box) =>
      inset(
        columnOf(
          centredIn(strip, { width: (strip.width * items.length) / places }),
          index,
          items.length,
        ),
        6,
        0,
      );
    const place = placeIn(standing);
    const [name, below] = cutTop(placeIn(words), HEIGHTS.name);
    drawEmblem(
      page,
      emblem,
      cutBottom(place, fittedIn(place, BOTTLE_BOX).height * 0.94)[0],
    );
    pen.text(label, name, {
      size,
      color: colors.text,
      face: 'title',
      align: 'centre',
    });
    drawCaption(page, caption, below, size * 0.82);
  });
}

export function shelf(page: Page, { items, total }: Block<'shelf'>): Band {
  return onCard(page, {
    ...between(
      HEIGHTS.least + MORE_HEIGHT,
      Math.ceil(items.length / 3) * HEIGHTS.most,
    ),
    draw(box) {
      // Three to a plank, and up to five when that shows more of them.
      const mostPlanks = Math.max(
        Math.floor((box.height - MORE_HEIGHT) / HEIGHTS.least),
        1,
      );
      const places = Math.min(
        Math.max(Math.ceil(items.length / mostPlanks), 3),
        5,
      );
      const planks = Math.min(Math.ceil(items.length / places), mostPlanks);
      const hidden = total - Math.min(items.length, planks * places);
      const [bottom, wall] = cutBottom(box, hidden > 0 ? MORE_HEIGHT : 0);

      for (let plank = 0; plank < planks; plank++) {
        drawPlank(
          page,
          items.slice(plank * places, (plank + 1) * places),
          places,
          rowOf(wall, plank, planks),
        );
      }
      drawMore(page, hidden, bottom);
    },
  });
}
