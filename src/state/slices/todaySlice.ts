import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dayOf, type Day } from '../../domain/time/stamp';
import { now } from '../fresh';

export const todaySlice = createSlice({
  name: 'today',
  initialState: (): Day => dayOf(now()),
  reducers: {
    dayChanged: (_, { payload }: PayloadAction<Day>) => payload,
  },
});

export const { dayChanged } = todaySlice.actions;
export const selectToday = todaySlice.selectSlice;
