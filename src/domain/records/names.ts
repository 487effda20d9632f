import type { BottleKind, BottleStatus, BuyAgain, Parting } from './bottle';
import type {
  Concentration,
  NoteLayer,
  Ownership,
  Season,
  TimeOfDay,
} from './perfume';
import type { Hemisphere, ThemeChoice } from './settings';

/** What people read in place of each stored value, in the order it is offered. */
export type Names<Value extends string> = Readonly<Record<Value, string>>;

export const CONCENTRATION_NAMES: Names<Concentration> = {
  parfum: 'Parfum',
  edp: 'Eau de parfum',
  edt: 'Eau de toilette',
  edc: 'Eau de cologne',
  other: 'Other',
};

export const SEASON_NAMES: Names<Season> = {
  spring: 'Spring',
  summer: 'Summer',
  autumn: 'Autumn',
  winter: 'Winter',
};

export const TIME_OF_DAY_NAMES: Names<TimeOfDay> = {
  morning: 'Morning',
  day: 'Day',
  evening: 'Evening',
  night: 'Night',
};

export const OWNERSHIP_NAMES: Names<Ownership> = {
  owned: 'Owned',
  wishlist: 'Wishlist',
  sampled: 'Sampled',
  sold: 'Sold',
  gifted_away: 'Gifted away',
};

export const NOTE_LAYER_NAMES: Names<NoteLayer> = {
  topNotes: 'Top',
  middleNotes: 'Middle',
  baseNotes: 'Base',
};

export const BOTTLE_STATUS_NAMES: Names<BottleStatus> = {
  unopened: 'Unopened',
  in_use: 'In use',
  empty: 'Empty',
};

export const BOTTLE_KIND_NAMES: Names<BottleKind> = {
  bottle: 'Bottle',
  decant: 'Decant',
  sample: 'Sample',
};

export const BUY_AGAIN_NAMES: Names<BuyAgain> = {
  yes: 'Yes',
  maybe: 'Maybe',
  no: 'No',
};

export const PARTING_NAMES: Names<Parting> = {
  sold: 'Sold',
  swapped: 'Swapped',
  gifted: 'Gifted',
  lost: 'Lost',
};

export const THEME_NAMES: Names<ThemeChoice> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

export const HEMISPHERE_NAMES: Names<Hemisphere> = {
  northern: 'Northern',
  southern: 'Southern',
};

export const valuesOf = <Value extends string>(names: Names<Value>): Value[] =>
  Object.keys(names) as Value[];
