import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { NO_FILTERS, type Filters } from '../../domain/library/filters';
import type { LibrarySort } from '../../domain/library/sorting';
import { journalReplaced } from './journalSlice';

export type LibraryView = 'perfumes' | 'bottles' | 'empties';

interface LibraryState {
  view: LibraryView;
  search: string;
  filters: Filters;
  /** Kept between launches. */
  display: { sort: LibrarySort; grid: boolean };
}

const initialState: LibraryState = {
  view: 'perfumes',
  search: '',
  filters: NO_FILTERS,
  display: { sort: 'name', grid: false },
};

const showAll = (library: LibraryState): LibraryState => ({
  ...library,
  search: '',
  filters: NO_FILTERS,
});

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    viewChosen(library, { payload }: PayloadAction<LibraryView>) {
      library.view = payload;
    },
    searchTyped(library, { payload }: PayloadAction<string>) {
      library.search = payload;
    },
    filtersChanged(library, { payload }: PayloadAction<Partial<Filters>>) {
      Object.assign(library.filters, payload);
    },
    sortChosen(library, { payload }: PayloadAction<LibrarySort>) {
      library.display.sort = payload;
    },
    gridToggled(library) {
      library.display.grid = !library.display.grid;
    },
    allPerfumesShown: showAll,
  },
  extraReducers: builder => builder.addCase(journalReplaced, showAll),
  selectors: {
    selectView: library => library.view,
    selectSearch: library => library.search,
    selectFilters: library => library.filters,
    selectSort: library => library.display.sort,
    selectGrid: library => library.display.grid,
  },
});

export const {
  viewChosen,
  searchTyped,
  filtersChanged,
  sortChosen,
  gridToggled,
  allPerfumesShown,
} = librarySlice.actions;

export const {
  selectView,
  selectSearch,
  selectFilters,
  selectSort,
  selectGrid,
} = librarySlice.selectors;
