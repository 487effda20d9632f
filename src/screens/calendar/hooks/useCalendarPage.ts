import { useCallback } from 'react';
import { monthOf, type Day, type Month } from '../../../domain/time/stamp';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  pageChosen,
  selectChosenPage,
  todayChosen,
} from '../../../state/slices/calendarSlice';
import { selectToday } from '../../../state/slices/todaySlice';

/** Where the calendar is open. Back on today, it moves on with the date again. */
export function useCalendarPage() {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const page = useAppSelector(selectChosenPage);

  const showDay = useCallback(
    (day: Day) =>
      dispatch(
        day === today
          ? todayChosen()
          : pageChosen({ month: monthOf(day), day }),
      ),
    [dispatch, today],
  );
  const showMonth = (month: Month) =>
    dispatch(month === monthOf(today) ? todayChosen() : pageChosen({ month }));

  return {
    ...(page ?? { month: monthOf(today), day: today }),
    today,
    showDay,
    showMonth,
  };
}
