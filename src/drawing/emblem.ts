import type { Emblem } from '../domain/share/poster';
import { initialOf } from '../domain/text/wording';
import { BOTTLE_BOX, bottleShapes } from '../theme/bottleShapes';
import { collarColor } from '../theme/illustration';
import { cutBottom, fittedIn, type Box } from './box';
import type { Page } from './page';
import { shadesOf } from './palettes';

function drawInitial(
  { pen }: Page,
  { scent }: Emblem,
  box: Box,
  color: string,
): void {
  if (scent) {
    pen.text(initialOf(scent.name), cutBottom(box, box.height * 0.06)[1], {
      size: box.height * 0.48,
      color,
      face: 'title',
      align: 'centre',
    });
  }
}

function drawSwatch(page: Page, emblem: Emblem, box: Box): void {
  const { deep, soft } = shadesOf(page.theme, emblem);
  const square = fittedIn(box, { width: 1, height: 1 });
  page.pen.box(
    square,
    { color: deep, fade: { to: soft, across: square } },
    square.width * 0.26,
  );
  drawInitial(page, emblem, square, page.colors.onGradient);
}

export function drawEmblem(page: Page, emblem: Emblem, box: Box): void {
  if (!emblem.bottle) {
    drawSwatch(page, emblem, box);
    return;
  }
  const { pen, colors } = page;
  const { deep, soft } = shadesOf(page.theme, emblem);
  const { kind, level } = emblem.bottle;
  const shape = bottleShapes[kind];
  const [liquid] = cutBottom(
    { x: 0, y: 0, ...BOTTLE_BOX },
    BOTTLE_BOX.height - shape.surfaceAt(level),
  );

  pen.scaled(box, BOTTLE_BOX, () => {
    pen.path(shape.collar, { color: collarColor });
    pen.path(shape.cap, { color: deep });
    pen.path(shape.glass, { color: colors.surface });
    pen.path(shape.glass, { color: soft, opacity: 0.16 });
    if (level > 0) {
      pen.clipped(liquid, 0, () =>
        pen.path(shape.liquid, {
          color: soft,
          fade: { to: deep, across: { ...liquid, width: 0 } },
        }),
      );
    }
    pen.path(shape.glass, { color: soft, stroke: 1.6 });
    pen.path(shape.shine, { color: colors.onGradient, opacity: 0.55 });
  });

  if (level === 0 && shape.initial) {
    const bottle = fittedIn(box, BOTTLE_BOX);
    const [face] = cutBottom(bottle, bottle.width);
    drawInitial(page, emblem, face, page.theme === 'dark' ? soft : deep);
  }
}
