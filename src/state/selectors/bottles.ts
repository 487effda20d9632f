import { createSelector } from '@reduxjs/toolkit';
import { factsOf } from '../../domain/bottles/facts';
import { placeAmongEmpties } from '../../domain/bottles/figures';
import { stockOf } from '../../domain/bottles/stock';
import type { WearValues } from '../../domain/forms/values';
import { wearSource } from '../../domain/forms/wearSource';
import type { Wear } from '../../domain/records/wear';
import type { Day } from '../../domain/time/stamp';
import { selectToday } from '../slices/todaySlice';
import type { RootState } from '../store';

export const selectStock = (state: RootState, perfumeId: string) =>
  stockOf(state.journal, perfumeId);

export const selectPlaceAmongEmpties = (
  state: RootState,
  bottleId: string,
  day: Day,
) => placeAmongEmpties(state.journal, bottleId, day);

export const selectBottleFacts = createSelector(
  [
    (state: RootState) => state.journal,
    (_: RootState, bottleId: string) => bottleId,
    (state: RootState) => selectToday(state),
  ],
  factsOf,
);

export const selectWearSource = createSelector(
  [
    (state: RootState) => state.journal,
    (_: RootState, values: WearValues) => values,
    (_: RootState, __: WearValues, saved: Wear | undefined) => saved,
    (state: RootState) => selectToday(state),
  ],
  wearSource,
);
