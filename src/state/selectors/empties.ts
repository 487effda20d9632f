import { createSelector } from '@reduxjs/toolkit';
import { wearsFrom } from '../../domain/bottles/figures';
import type { Bottle } from '../../domain/records/bottle';
import { valuesOf } from '../../domain/records/names';
import { amountOf } from '../../domain/shelf/amount';
import {
  activeYears,
  BY_YEAR,
  inAndOut,
  movedIn,
  type Movement,
} from '../../domain/shelf/movements';
import { shelvesOf } from '../../domain/shelf/shelves';
import {
  NEED_NAMES,
  shoppingListOf,
  wantedAs,
} from '../../domain/shelf/shoppingList';
import { yearOf } from '../../domain/time/stamp';
import { selectChosenYear, selectEmptiesFilters } from '../slices/shelfSlice';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';
import { selectBottleBuckets } from './buckets';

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

const selectKinds = (state: RootState) => selectEmptiesFilters(state).kinds;

export const selectShelves = createSelector(selectEmptied, years =>
  shelvesOf(years),
);

export const selectShownShelves = createSelector(
  selectEmptied,
  selectKinds,
  shelvesOf,
);

export const selectAmountEmptied = createSelector(selectEmptied, years =>
  amountOf([...years.values()].flat()),
);

export const selectWearCountFrom = (state: RootState, bottle: Bottle) =>
  wearsFrom(state.journal, bottle).length;

/** Most needed first, and the maybes last. */
export const selectShoppingList = createSelector(
  (state: RootState) => shoppingListOf(state.journal),
  selectKinds,
  (list, kinds) =>
    valuesOf(NEED_NAMES)
      .map(need => ({ need, wanted: wantedAs(list.get(need) ?? [], kinds) }))
      .filter(({ wanted }) => wanted.length > 0),
);
