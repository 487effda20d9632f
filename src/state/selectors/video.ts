import { createSelector } from '@reduxjs/toolkit';
import { perfumesById } from '../../domain/journal/lookups';
import { timelineOf } from '../../domain/video/timeline';
import { selectVideoKind } from '../slices/videoSlice';
import type { RootState } from '../store';

export const selectVideoPerfumes = createSelector(
  [
    (state: RootState) => perfumesById(state.journal.perfumes),
    (state: RootState) => state.video.perfumeIds,
  ],
  (perfumes, ids) => ids.flatMap(id => perfumes.get(id) ?? []),
);

export const selectTimeline = createSelector(
  [selectVideoKind, selectVideoPerfumes],
  timelineOf,
);
