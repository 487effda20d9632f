import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarMode } from '../../domain/calendar/mode';
import type { Day, Month } from '../../domain/time/stamp';

/** A month, and the day in it that is open, if one is. */
export interface CalendarPage {
  month: Month;
  day?: Day;
}

interface CalendarState {
  mode: CalendarMode;
  /** Unset while the calendar follows today. */
  page?: CalendarPage;
}

const initialState: CalendarState = { mode: 'wear' };

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState,
  reducers: {
    calendarModeChosen(calendar, { payload }: PayloadAction<CalendarMode>) {
      calendar.mode = payload;
    },
    pageChosen(calendar, { payload }: PayloadAction<CalendarPage>) {
      calendar.page = payload;
    },
    todayChosen: ({ mode }) => ({ mode }),
  },
  selectors: {
    selectCalendarMode: calendar => calendar.mode,
    selectChosenPage: calendar => calendar.page,
  },
});

export const { calendarModeChosen, pageChosen, todayChosen } =
  calendarSlice.actions;
export const { selectCalendarMode, selectChosenPage } = calendarSlice.selectors;
