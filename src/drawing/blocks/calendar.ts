import type { Block, CalendarCell } from '../../domain/share/poster';
import { centredIn, columnOf, cutTop, inset, rowOf, type Box } from '../box';
import { drawEmblem } from '../emblem';
import { between, onCard, type Band, type Page } from '../page';
import { drawCaption } from '../smallPrint';

const WEEKDAYS_HEIGHT = 40;
const WEEK_HEIGHT = 150;
const PLACES = 2;

function drawDay(
  page: Page,
  { label, items, total }: CalendarCell,
  box: Box,
): void {
  const { pen, colors } = page;
  const size = 14 + box.height / 10;
  const [top, marks] = cutTop(inset(box, 6, box.height / 14), size * 1.3);
  pen.box(box, { color: colors.variant, opacity: total > 0 ? 1 : 0.4 }, 16);
  pen.text(label, top, {
    size,
    color: total > 0 ? colors.text : colors.muted,
    face: 'strong',
    align: 'centre',
  });

  const places = Math.min(total, PLACES);
  const shown = items.slice(0, total > PLACES ? PLACES - 1 : PLACES);
  const row = centredIn(marks, {
    width: Math.min(marks.width, places * Math.min(marks.height + 8, 64)),
  });
  shown.forEach((emblem, index) =>
    drawEmblem(page, emblem, inset(columnOf(row, index, places), 2, 1)),
  );
  if (shown.length < total) {
    drawCaption(
      page,
      `+${total - shown.length}`,
      columnOf(row, shown.length, places),
      size,
    );
  }
}

export const calendar = (
  page: Page,
  { weekdays, weeks }: Block<'calendar'>,
): Band =>
  onCard(page, {
    ...between(500, WEEKDAYS_HEIGHT + weeks.length * WEEK_HEIGHT),
    draw(box) {
      const [top, grid] = cutTop(inset(box, -12, -6), WEEKDAYS_HEIGHT);
      weekdays.forEach((name, column) => {
        page.pen.text(name, columnOf(top, column, weekdays.length), {
          size: 22,
          color: page.colors.muted,
          face: 'strong',
          align: 'centre',
        });
        weeks.forEach((week, row) => {
          const cell = week[column];
          if (cell) {
            drawDay(
              page,
              cell,
              inset(
                columnOf(
                  rowOf(grid, row, weeks.length),
                  column,
                  weekdays.length,
                ),
                4,
              ),
            );
          }
        });
      });
    },
  });
