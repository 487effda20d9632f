import type { Names } from '../records/names';

export type CalendarMode = 'wear' | 'acquisitions';

export const CALENDAR_MODE_NAMES: Names<CalendarMode> = {
  wear: 'Wear',
  acquisitions: 'Acquisitions',
};
