import fc from 'fast-check';
import { layoutFor, listAndDetail } from '../../../src/domain/layout/layout';
import { clearOfHinge, columnsIn } from '../../../src/domain/layout/pane';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const layout = (width, height, rest) =>
  layoutFor({ width, height, insets: NO_INSETS, fontScale: 1, ...rest });

const book = (x, height, rest) => ({
  orientation: 'vertical',
  separating: true,
  x,
  y: 0,
  width: 20,
  height,
  ...rest,
});
const table = (y, width) => ({
  orientation: 'horizontal',
  separating: true,
  x: 0,
  y,
  width,
  height: 0,
});

test.each([
  [320, 640, undefined, 'bar'],
  [599, 400, undefined, 'bar'],
  [600, 480, 'row', 'bar'],
  [600, 479, 'row', 'rail'],
  [839, 900, 'row', 'bar'],
  [840, 900, 'row', 'rail'],
])('%i × %i splits as %s, with the %s', (width, height, direction, kind) => {
  const { tabs, navigation, sheets } = layout(width, height);
  expect(tabs.split?.direction).toBe(direction);
  expect(navigation.kind).toBe(kind);
  expect(tabs.short).toBe(height < 480);
  expect(sheets.docked).toBe(width < 600);
});

test('up to 999 the panes meet on the centre line, whatever the rail and insets take', () => {
  const insets = { top: 0, right: 21, bottom: 0, left: 47 };
  const { list, detail } = listAndDetail(layout(998, 700, { insets }));
  expect([list.width, detail.x]).toEqual([499, 499]);
  expect(list.padding).toMatchObject({ left: 47 + 80 + 16, right: 16 });
  expect(detail.padding).toMatchObject({ left: 16, right: 21 + 16 });
});

test('on a tablet the list has a width of its own, which grows with the text', () => {
  const listWidth = fontScale =>
    listAndDetail(layout(1280, 800, { fontScale })).list.width;
  expect([1, 1.25, 2].map(listWidth)).toEqual([480, 580, 640]);
});

test('a separating vertical hinge forces the rail, two columns, and sheets in one pane', () => {
  const folded = layout(580, 800, { fold: book(300, 800) });
  const { list, detail } = listAndDetail(folded);
  expect(folded.navigation.kind).toBe('rail');
  expect([list.width, detail.x]).toEqual([300, 320]);
  expect(folded.sheets).toMatchObject({
    docked: false,
    pane: { x: 320, width: 260 },
  });
});

test('a flat crease changes nothing', () => {
  expect(
    layout(690, 829, { fold: book(335, 829, { separating: false }) }),
  ).toEqual(layout(690, 829));
});

test('on a table the detail is above, and the list and sheets below until the keyboard shows', () => {
  const folded = layout(883, 852, { fold: table(426, 883) });
  const { list, detail } = listAndDetail(folded);
  expect(detail).toMatchObject({ y: 0, height: 426, short: true });
  expect(list).toMatchObject({ y: 426, height: 426 });
  expect(folded.navigation.kind).toBe('bar');
  expect([folded.sheets.pane.y, folded.sheets.paneWithKeyboard.y]).toEqual([
    426, 0,
  ]);
});

test('a window that barely crosses the hinge keeps to its larger side', () => {
  const { tabs } = layout(500, 700, { fold: book(410, 700) });
  expect(tabs.split).toBeUndefined();
  expect(tabs.padding.left + tabs.contentWidth).toBe(410 - 16);
});

test('no column, header or sheet lies across a vertical hinge, wherever it is', () => {
  const inset = fc.integer({ min: 0, max: 48 });
  fc.assert(
    fc.property(
      fc.integer({ min: 600, max: 1400 }),
      fc.integer({ min: 0, max: 100 }),
      fc.record({ top: inset, right: inset, bottom: inset, left: inset }),
      (width, percent, insets) => {
        const fold = book(Math.floor(((width - 20) * percent) / 100), 800);
        const { tabs, window, sheets } = layout(width, 800, { insets, fold });

        const spans = [
          clearOfHinge(tabs),
          clearOfHinge(window),
          sheets.pane,
        ].map(pane => [pane.x + pane.padding.left, pane.contentWidth]);
        const { widths, gap } = columnsIn(tabs, {
          narrowest: 300,
          most: 3,
          gap: 12,
        });
        widths.reduce((left, column) => {
          spans.push([left, column]);
          return left + column + gap;
        }, tabs.padding.left);

        for (const [left, length] of spans) {
          expect(left + length <= fold.x || left >= fold.x + fold.width).toBe(
            true,
          );
          expect(left).toBeGreaterThanOrEqual(insets.left);
          expect(left + length).toBeLessThanOrEqual(width - insets.right);
        }
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
