import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { valuesOf } from '../../domain/records/names';
import { paceUpTo } from '../../domain/shelf/pace';
import { sectionsOf } from '../../domain/sections';
import { STANDING_NAMES, supplyOf } from '../../domain/shelf/supply';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';

export const selectSupply = (state: RootState) => supplyOf(state.journal);

export const selectHoldings = createSelector(selectSupply, ({ groups }) =>
  sectionsOf(valuesOf(STANDING_NAMES), standing => groups.get(standing)),
);

const paceUpToToday = lruMemoize(paceUpTo);

export const selectPace = createSelector(
  (state: RootState) => state.journal,
  (state: RootState) => selectToday(state),
  (journal, today) => paceUpToToday(today)(journal),
);
