import { kindOf, type Bottle, type BottleKind } from '../records/bottle';
import type { NoteLayer, Perfume, Season } from '../records/perfume';

/**
 * All that an image or a video frame shows. It holds finished wording and no
 * records, so that nothing private can be drawn by mistake.
 */
export interface Poster {
  kicker: string;
  title: string;
  subtitle?: string;
  emblem?: Emblem;
  rating?: number;
  blocks: Block[];
}

/** As much of a perfume as gives its colour and initial. */
export type Scent = Pick<Perfume, 'name' | 'scentTypes'>;

/** A swatch, or a bottle if one is given. With no scent it takes the theme's colour. */
export interface Emblem {
  scent?: Scent;
  bottle?: { kind: BottleKind; level: number };
}

export const HOUSE_BOTTLE: Emblem = { bottle: { kind: 'bottle', level: 70 } };

export const swatchEmblem = ({ name, scentTypes }: Scent): Emblem => ({
  scent: { name, scentTypes },
});

export const bottleEmblem = (
  perfume: Scent,
  bottle: Bottle,
  level: number,
): Emblem => ({
  ...swatchEmblem(perfume),
  bottle: { kind: kindOf(bottle), level },
});

/** The start of a list. What is not drawn of `total` becomes "+N more". */
export interface Excerpt<Item> {
  items: Item[];
  total: number;
}

export const excerptOf = <Source, Item>(
  sources: readonly Source[],
  limit: number,
  toItem: (source: Source) => Item,
): Excerpt<Item> => ({
  items: sources.slice(0, limit).map(toItem),
  total: sources.length,
});

export interface Figure {
  label: string;
  value: string;
}

export interface Chip {
  label: string;
  emblem?: Emblem;
  tint?: BottleKind;
}

export const MOST_ROWS = 10;

export interface Row extends Figure {
  emblem?: Emblem;
  /** Rows with a count get a bar, in proportion to the largest. */
  count?: number;
}

export interface Column {
  label: string;
  caption?: string;
  /** Stacked from the floor up. */
  parts: { count: number; tint?: Season | BottleKind }[];
}

export interface CalendarCell extends Excerpt<Emblem> {
  label: string;
}

export interface ShelfItem {
  emblem: Emblem;
  label: string;
  caption: string;
}

export interface BlockContents {
  calendar: { weekdays: string[]; weeks: (CalendarCell | undefined)[][] };
  chips: Excerpt<Chip>;
  columns: { columns: Column[] };
  figures: { figures: Figure[] };
  message: { text: string };
  pyramid: { notes: Record<NoteLayer, readonly string[]> };
  rows: Excerpt<Row> & { heading?: string; ranked?: boolean };
  shelf: Excerpt<ShelfItem>;
}

export type BlockKind = keyof BlockContents;

export type Block<Kind extends BlockKind = BlockKind> = {
  [Each in Kind]: { kind: Each } & BlockContents[Each];
}[Kind];

/** The parts that apply, for lists written with `condition && part`. */
export const present = <Part>(...parts: (Part | false | undefined)[]): Part[] =>
  parts.filter((part): part is Part => Boolean(part));

/** The block, or a line in its place when it would be empty. */
export const orMessage = (
  block: Block<'rows' | 'shelf'>,
  text: string,
): Block => (block.total > 0 ? block : { kind: 'message', text });
