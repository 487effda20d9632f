import { createSelector } from '@reduxjs/toolkit';
import { wearsFrom } from '../../domain/bottles/figures';
import { countIn } from '../../domain/journal/buckets';
import type { Bottle } from '../../domain/records/bottle';
import { amountOf } from '../../domain/shelf/amount';
import {
  activeYears,
  BY_YEAR,
  inAndOut,
  movedIn,
  type Movement,
} from '../../domain/shelf/movements';
import { shelvesOf } from '../../domain/shelf/shelves';
import { shoppingListOf, wantedAs } from '../../domain/shelf/shoppingList';
import { yearOf } from '../../domain/time/stamp';
import { selectChosenYear, selectEmptiesFilters } from '../slices/shelfSlice';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';
import { selectBottleBuckets } from './buckets';

export const selectHasBottles = (state: RootState) =>
  countIn(selectBottleBuckets(state)) > 0;

export const selectMoved = (
  state: RootState,
  movement: Movement,
  year: number,
) => movedIn(selectBottleBuckets(state), movement, year);

export const selectInAndOut = createSelector(
  selectBottleBuckets,
  (_: RootState, year: number) => year,
  inAndOut,
);

export const selectActiveYears = createSelector(
  selectBottleBuckets,
  (state: RootState) => selectToday(state),
  activeYears,
);

export const selectShownYear = (state: RootState): number =>
  selectActiveYears(state).find(year => year === selectChosenYear(state)) ??
  yearOf(selectToday(state));

const selectEmptied = (state: RootState) =>
  BY_YEAR.emptied(selectBottleBuckets(state));

const selectKind = (state: RootState) => selectEmptiesFilters(state).kind;

export const selectShelves = createSelector(selectEmptied, years =>
  shelvesOf(years, 'any'),
);

export const selectShownShelves = createSelector(
  selectEmptied,
  selectKind,
  shelvesOf,
);

export const selectAmountEmptied = createSelector(selectEmptied, years =>
  amountOf([...years.values()].flat()),
);

export const selectWearCountFrom = (state: RootState, bottle: Bottle) =>
  wearsFrom(state.journal, bottle).length;

const selectWanted = createSelector(
  (state: RootState) => shoppingListOf(state.journal),
  selectKind,
  wantedAs,
);

export const selectMaybeCount = (state: RootState) =>
  selectWanted(state).find(({ key }) => key === 'maybe')?.items.length ?? 0;

export const selectShoppingList = createSelector(
  selectWanted,
  (state: RootState) => selectEmptiesFilters(state).maybes,
  (sections, maybes) => sections.filter(({ key }) => maybes || key !== 'maybe'),
);
