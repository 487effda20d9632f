import {
  paneOf,
  SHORT_BELOW,
  type Frame,
  type Insets,
  type Pane,
  type Split,
} from './pane';

/** A hinge or crease, in dp from the window's top left corner. */
export interface Fold extends Frame {
  orientation: 'vertical' | 'horizontal';
  /** True when half-folded, or when a gap parts two screens. */
  separating: boolean;
}

export interface WindowMetrics {
  width: number;
  height: number;
  insets: Insets;
  fontScale: number;
  fold?: Fold;
}

export interface Layout {
  insets: Insets;
  /** `size` is the rail's width or the bar's height, with its inset. */
  navigation: { kind: 'bar' | 'rail'; size: number };
  /** For a screen that covers the navigation. */
  window: Pane;
  /** For a screen that shares the window with the navigation. */
  tabs: Pane;
  sheets: { docked: boolean; pane: Pane; paneWithKeyboard: Pane };
}

/** Where the first half ends and the second begins. A hinge lies between. */
interface Seam extends Pick<Split, 'direction' | 'hinged'> {
  from: number;
  to: number;
}

const TWO_COLUMNS_FROM = 600;
const RAIL_FROM = 840;
const FIXED_LIST_FROM = 1000;
const LIST_WIDTH = 400;
const RAIL_WIDTH = 80;
const BAR_HEIGHT = 64;
const NARROWEST_SIDE = 240;

function hingeOf(fold: Fold | undefined): Seam | undefined {
  if (!fold?.separating) {
    return undefined;
  }
  const { x, y, width, height } = fold;
  return fold.orientation === 'vertical'
    ? { direction: 'row', hinged: true, from: x, to: x + width }
    : { direction: 'column', hinged: true, from: y, to: y + height };
}

/** A window that barely crosses the hinge leaves the sliver beyond it unused. */
function settleHinge({ width, height, insets, fold }: WindowMetrics): {
  insets: Insets;
  hinge?: Seam;
} {
  const hinge = hingeOf(fold);
  if (!hinge) {
    return { insets };
  }
  const [length, start, end] =
    hinge.direction === 'row'
      ? ([width, 'left', 'right'] as const)
      : ([height, 'top', 'bottom'] as const);
  const giveUp = (edge: keyof Insets, sliver: number) => ({
    insets: { ...insets, [edge]: Math.max(insets[edge], sliver) },
  });

  if (hinge.from < NARROWEST_SIDE) {
    return giveUp(start, hinge.to);
  }
  if (length - hinge.to < NARROWEST_SIDE) {
    return giveUp(end, length - hinge.from);
  }
  return { insets, hinge };
}

function seamFor(width: number, listEnd = Infinity): Seam | undefined {
  if (width < TWO_COLUMNS_FROM) {
    return undefined;
  }
  const centre = width / 2;
  const at = width < FIXED_LIST_FROM ? centre : Math.min(centre, listEnd);
  return { direction: 'row', hinged: false, from: at, to: at };
}

function paneAcross(frame: Frame, insets: Insets, seam?: Seam): Pane {
  const whole = paneOf(frame, insets);
  if (!seam) {
    return whole;
  }
  const { from, to, ...kind } = seam;
  if (kind.direction === 'column') {
    const first = paneOf({ ...frame, height: from }, { ...insets, bottom: 0 });
    const second = paneOf(
      { ...frame, y: to, height: frame.height - to },
      { ...insets, top: 0 },
    );
    return { ...whole, short: first.short, split: { ...kind, first, second } };
  }
  const first = paneOf({ ...frame, width: from }, { ...insets, right: 0 });
  const second = paneOf(
    { ...frame, x: to, width: frame.width - to },
    { ...insets, left: 0 },
  );
  const { left } = first.padding;
  const { right } = second.padding;
  return {
    ...whole,
    padding: { ...insets, left, right },
    contentWidth: frame.width - left - right,
    split: { ...kind, first, second },
  };
}

function placeSheets(window: Pane): Layout['sheets'] {
  const { split } = window;
  if (!split?.hinged) {
    return { docked: !split, pane: window, paneWithKeyboard: window };
  }
  const onTable = split.direction === 'column';
  return {
    docked: onTable,
    pane: split.second,
    paneWithKeyboard: onTable ? split.first : split.second,
  };
}

export function layoutFor(metrics: WindowMetrics): Layout {
  const { width, height, fontScale } = metrics;
  const { insets, hinge } = settleHinge(metrics);

  const hasRail = hinge
    ? hinge.direction === 'row'
    : width >= RAIL_FROM || (width >= TWO_COLUMNS_FROM && height < SHORT_BELOW);
  const clear = hasRail
    ? { ...insets, left: insets.left + RAIL_WIDTH }
    : { ...insets, bottom: insets.bottom + BAR_HEIGHT };

  const frame = { x: 0, y: 0, width, height };
  const listEnd = clear.left + LIST_WIDTH * Math.max(1, fontScale);
  const window = paneAcross(frame, insets, hinge ?? seamFor(width));

  return {
    insets,
    navigation: hasRail
      ? { kind: 'rail', size: clear.left }
      : { kind: 'bar', size: clear.bottom },
    window,
    tabs: paneAcross(frame, clear, hinge ?? seamFor(width, listEnd)),
    sheets: placeSheets(window),
  };
}

/** On a table the detail, which is read, lies above the list, which is touched. */
export function listAndDetail({ tabs, window }: Layout): {
  list: Pane;
  detail: Pane;
} {
  const { split } = tabs;
  if (!split) {
    return { list: tabs, detail: window };
  }
  return split.direction === 'row'
    ? { list: split.first, detail: split.second }
    : { list: split.second, detail: split.first };
}
