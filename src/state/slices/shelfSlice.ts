import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { BLANK_PAST_EMPTY } from '../../domain/forms/pastEmptyForm';
import type { FormErrors, PastEmptyValues } from '../../domain/forms/values';
import type { KindFilter } from '../../domain/shelf/shelves';
import { journalReplaced } from './journalSlice';

interface EmptiesFilters {
  kind: KindFilter;
  /** Turns the shelves into the shopping list. */
  buyAgain: boolean;
  maybes: boolean;
}

interface PastEmptyForm {
  values: PastEmptyValues;
  errors: FormErrors<PastEmptyValues>;
  refusals: number;
}

interface ShelfState {
  /** The year whose figures show. Until one is chosen it is the present one. */
  year?: number;
  filters: EmptiesFilters;
  pastEmpty: PastEmptyForm;
}

const initialState: ShelfState = {
  filters: { kind: 'any', buyAgain: false, maybes: false },
  pastEmpty: { values: BLANK_PAST_EMPTY, errors: {}, refusals: 0 },
};

export const shelfSlice = createSlice({
  name: 'shelf',
  initialState,
  reducers: {
    yearChosen(shelf, { payload }: PayloadAction<number>) {
      shelf.year = payload;
    },
    emptiesFiltered(shelf, action: PayloadAction<Partial<EmptiesFilters>>) {
      Object.assign(shelf.filters, action.payload);
    },
    allEmptiesShown(shelf) {
      shelf.filters = initialState.filters;
    },
    pastEmptyEdited(
      { pastEmpty },
      { payload }: PayloadAction<Partial<PastEmptyValues>>,
    ) {
      Object.assign(pastEmpty.values, payload);
      let field: keyof PastEmptyValues;
      for (field in payload) {
        delete pastEmpty.errors[field];
      }
    },
    pastEmptyRefused(
      { pastEmpty },
      { payload }: PayloadAction<PastEmptyForm['errors']>,
    ) {
      pastEmpty.errors = payload;
      pastEmpty.refusals++;
    },
    pastEmptyStarted(shelf) {
      shelf.pastEmpty = initialState.pastEmpty;
    },
  },
  extraReducers: builder =>
    builder.addCase(journalReplaced, () => initialState),
  selectors: {
    selectChosenYear: shelf => shelf.year,
    selectEmptiesFilters: shelf => shelf.filters,
    selectPastEmpty: shelf => shelf.pastEmpty,
  },
});

export const {
  yearChosen,
  emptiesFiltered,
  allEmptiesShown,
  pastEmptyEdited,
  pastEmptyRefused,
  pastEmptyStarted,
} = shelfSlice.actions;

export const { selectChosenYear, selectEmptiesFilters, selectPastEmpty } =
  shelfSlice.selectors;
