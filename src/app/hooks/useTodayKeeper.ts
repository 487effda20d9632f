import { useEffect } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../../domain/time/stamp';
import { now } from '../../state/fresh';
import { useAppDispatch } from '../../state/hooks';
import { dayChanged } from '../../state/slices/todaySlice';

const MINUTE_MS = 60_000;

/** Moves "today" on. One timer to midnight would miss a new time zone, or a sleeping phone. */
export function useTodayKeeper(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const check = () => {
      dispatch(dayChanged(dayOf(now())));
      clearTimeout(timer);
      timer = setTimeout(check, MINUTE_MS - (Date.now() % MINUTE_MS));
    };
    check();
    const resumes = AppState.addEventListener('change', check);
    return () => {
      clearTimeout(timer);
      resumes.remove();
    };
  }, [dispatch]);
}
