import type { Day as Weekday } from 'date-fns';

export interface Region {
  currency: string;
  /** 0 is Sunday. */
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}
