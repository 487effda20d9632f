export interface Frame {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The part of the window that a screen fills. All figures are in dp. */
export interface Pane extends Frame {
  /** What content keeps clear of: system bars, the rail or tab bar, and margins. */
  padding: Insets;
  contentWidth: number;
  /** Too low for a tall header. */
  short: boolean;
  /** Set when this pane covers both sides of the window's split. */
  split?: Split;
}

export interface Split {
  direction: 'row' | 'column';
  /** A hinge parts the halves, so nothing may lie across them. */
  hinged: boolean;
  /** Left or upper. */
  first: Pane;
  second: Pane;
}

export const SHORT_BELOW = 480;
const MARGIN = 16;
const WIDEST_CONTENT = 1120;

/** The pane with its content centred in at most `widest`. */
export function narrowed(pane: Pane, widest: number): Pane {
  const spare = Math.max(0, pane.contentWidth - widest);
  const { padding } = pane;
  return {
    ...pane,
    contentWidth: pane.contentWidth - spare,
    padding: {
      ...padding,
      left: padding.left + spare / 2,
      right: padding.right + spare / 2,
    },
  };
}

export function paneOf(frame: Frame, insets: Insets): Pane {
  const left = insets.left + MARGIN;
  const right = insets.right + MARGIN;
  return narrowed(
    {
      ...frame,
      padding: { ...insets, left, right },
      contentWidth: frame.width - left - right,
      short: frame.height < SHORT_BELOW,
    },
    WIDEST_CONTENT,
  );
}

/** The pane once a header or a footer has taken over that edge's inset. */
export function withoutInset(pane: Pane, edge: 'top' | 'bottom'): Pane {
  const { split } = pane;
  return {
    ...pane,
    padding: { ...pane.padding, [edge]: 0 },
    split: split && {
      ...split,
      first: withoutInset(split.first, edge),
      second: withoutInset(split.second, edge),
    },
  };
}

/** The pane with its content confined to the width of one of its halves. */
export function confinedTo(pane: Pane, half: Pane): Pane {
  const left = half.x - pane.x + half.padding.left;
  const right = pane.width - left - half.contentWidth;
  return {
    ...pane,
    contentWidth: half.contentWidth,
    padding: { ...pane.padding, left, right },
    split: undefined,
  };
}

const bookOf = ({ split }: Pane): Split | undefined =>
  split?.hinged && split.direction === 'row' ? split : undefined;

/** For content in one piece, which stops short of a vertical hinge. */
export function clearOfHinge(pane: Pane): Pane {
  const book = bookOf(pane);
  return book ? confinedTo(pane, book.first) : pane;
}

export interface ColumnRule {
  narrowest: number;
  most: number;
  gap: number;
}

/** The columns that fit. A vertical hinge makes it one a side. */
export function columnsIn(
  pane: Pane,
  { narrowest, most, gap }: ColumnRule,
): { widths: number[]; gap: number } {
  const book = bookOf(pane);
  if (book) {
    const left = book.first.contentWidth;
    const right = book.second.contentWidth;
    return {
      widths: [left, right],
      gap: Math.floor(pane.contentWidth - left - right),
    };
  }
  const room = pane.contentWidth + gap;
  const count = Math.max(
    1,
    Math.min(most, Math.floor(room / (narrowest + gap))),
  );
  const width = Math.floor(room / count - gap);
  return { widths: Array<number>(count).fill(width), gap };
}
