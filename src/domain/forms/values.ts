import type {
  Bottle,
  BottleKind,
  BottleStatus,
  BuyAgain,
} from '../records/bottle';
import type { Ownership, Perfume, TimeOfDay } from '../records/perfume';
import { changesBetween } from '../records/revise';
import type { ClockTime, Day } from '../time/stamp';
import type { LevelUnitName } from './levelUnits';

// What each form holds while it is open. Typed fields stay text until Save.

export type PerfumeValues = Omit<
  Perfume,
  'id' | 'createdAt' | 'updatedAt' | 'brand' | 'perfumer' | 'memory'
> & { brand: string; perfumer: string; memory: string } & {
  [Field in ChipField as `${Field}Text`]: string;
};

/** Each has a `…Text` field beside it, for the chip that is still being typed. */
export type ChipField =
  'topNotes' | 'middleNotes' | 'baseNotes' | 'scentTypes' | 'scenes';

export interface BottleValues {
  perfumeId: string;
  kind: BottleKind;
  sizeMl: string;
  remainingPct: string;
  status: BottleStatus;
  acquiredOn?: Day;
  openedOn?: Day;
  emptiedOn?: Day;
  price: string;
  currency: string;
  source: string;
  buyAgain?: BuyAgain;
  finalNote: string;
  markOwned: boolean;
}

/** With no `perfumeId`, the perfume is created from the next three fields. */
export interface PastEmptyValues extends Pick<
  BottleValues,
  'kind' | 'sizeMl' | 'emptiedOn'
> {
  perfumeId?: string;
  name: string;
  brand: string;
  ownership?: Ownership;
}

export interface FinishValues extends Pick<
  BottleValues,
  'emptiedOn' | 'buyAgain' | 'finalNote'
> {
  openBackup: boolean;
}

export interface LevelValues {
  unit: LevelUnitName;
  /** The last level that made sense. The drawing stays there while the user types. */
  pct: number;
  typed?: string;
}

export type PartingValues = NonNullable<Bottle['parted']>;

export interface WearValues {
  perfumeId?: string;
  /** Set once the user picks one. Until then the rules choose. */
  bottleId?: string;
  day: Day;
  time: ClockTime;
  /** Set once the user picks one. Until then it follows the clock. */
  timeOfDay?: TimeOfDay;
  scene: string;
  sprays: string;
  note: string;
  /** The bottle that the tick was given for. It means nothing for another. */
  lastDropOf?: string;
}

export type FormErrors<Values> = Partial<Record<keyof Values, string>>;

/** A form as it was opened and as it is now. Save applies the difference. */
export interface FormState<Values> {
  initial: Values;
  values: Values;
}

export const changedFields = <Values extends object>({
  initial,
  values,
}: FormState<Values>): (keyof Values)[] =>
  Object.keys(changesBetween(initial, values)) as (keyof Values)[];
