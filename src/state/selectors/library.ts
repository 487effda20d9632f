import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { cardFact } from '../../domain/library/cardFact';
import { filterPerfumes } from '../../domain/library/filters';
import { searchPerfumes } from '../../domain/library/search';
import { sortedPerfumes, type LibrarySort } from '../../domain/library/sorting';
import { selectFilters, selectSort } from '../slices/librarySlice';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';

export const selectSortedPerfumes = (state: RootState, sort: LibrarySort) =>
  sortedPerfumes(state.journal, sort);

export const selectCardFact = (state: RootState, perfumeId: string) =>
  cardFact(state.journal, perfumeId, selectSort(state), selectToday(state));

const selectFilteredPerfumes = createSelector(
  [
    (state: RootState) => selectSortedPerfumes(state, selectSort(state)),
    selectFilters,
  ],
  filterPerfumes,
);

export const selectShownPerfumes = createSelector(
  [selectFilteredPerfumes, (_: RootState, search: string) => search],
  searchPerfumes,
  // The default would keep a list for everything that was ever typed.
  { memoize: lruMemoize },
);
