import { countIn } from '../../domain/journal/buckets';
import {
  bottlesOf,
  findBottle,
  findPerfume,
  wearsOf,
} from '../../domain/journal/lookups';
import type { RootState } from '../store';

export const selectSettings = (state: RootState) => state.journal.settings;

export const selectPerfumeCount = (state: RootState) =>
  countIn(state.journal.perfumes);

export const selectPerfume = (state: RootState, id: string | undefined) =>
  id === undefined ? undefined : findPerfume(state.journal, id);

export const selectBottle = (state: RootState, id: string | undefined) =>
  id === undefined ? undefined : findBottle(state.journal, id);

export const selectBottlesOf = (state: RootState, perfumeId: string) =>
  bottlesOf(state.journal, perfumeId);

export const selectWearsOf = (state: RootState, perfumeId: string) =>
  wearsOf(state.journal, perfumeId);
