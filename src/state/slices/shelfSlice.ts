import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { KindFilter } from '../../domain/shelf/shelves';
import { journalReplaced } from './journalSlice';

interface EmptiesFilters {
  kind: KindFilter;
  /** Turns the shelves into the shopping list. */
  buyAgain: boolean;
  maybes: boolean;
}

interface ShelfState {
  /** The year whose figures show. Until one is chosen it is the present one. */
  year?: number;
  filters: EmptiesFilters;
}

const initialState: ShelfState = {
  filters: { kind: 'any', buyAgain: false, maybes: false },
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
  },
  extraReducers: builder =>
    builder.addCase(journalReplaced, () => initialState),
  selectors: {
    selectChosenYear: shelf => shelf.year,
    selectEmptiesFilters: shelf => shelf.filters,
  },
});

export const { yearChosen, emptiesFiltered, allEmptiesShown } =
  shelfSlice.actions;

export const { selectChosenYear, selectEmptiesFilters } = shelfSlice.selectors;
