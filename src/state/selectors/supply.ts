import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { paceUpTo } from '../../domain/shelf/pace';
import { supplyOf } from '../../domain/shelf/supply';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';

export const selectSupply = (state: RootState) => supplyOf(state.journal);

const paceUpToToday = lruMemoize(paceUpTo);

export const selectPace = createSelector(
  (state: RootState) => state.journal,
  (state: RootState) => selectToday(state),
  (journal, today) => paceUpToToday(today)(journal),
);
