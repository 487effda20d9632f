import { createSelector } from '@reduxjs/toolkit';
import {
  labelsInUse,
  vocabularyOf,
  type SuggestedField,
} from '../../domain/suggestions/vocabulary';
import type { RootState } from '../store';
import { selectPerfumeBuckets } from './buckets';

const selectField = (_: RootState, field: SuggestedField) => field;

export const selectLabelsInUse = createSelector(
  [selectPerfumeBuckets, selectField],
  labelsInUse,
);

export const selectVocabulary = createSelector(
  [selectLabelsInUse, (state: RootState) => state.journal.tags, selectField],
  vocabularyOf,
);
