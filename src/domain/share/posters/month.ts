import type { Day as Weekday } from 'date-fns';
import type { CalendarMode } from '../../calendar/mode';
import type { CalendarEntry, MonthEntries } from '../../calendar/monthEntries';
import { monthGrid, weekdayNames } from '../../calendar/monthGrid';
import { groupBy } from '../../groupBy';
import { counted, dotted } from '../../text/wording';
import { dayOfMonth, formatMonth } from '../../time/format';
import type { Day, Month } from '../../time/stamp';
import {
  bottleEmblem,
  excerptOf,
  present,
  swatchEmblem,
  type Poster,
} from '../poster';

const MOST_PER_DAY = 2;
const MOST_IN_KEY = 16;

const emblemOf = (entry: CalendarEntry) =>
  entry.kind === 'wear'
    ? swatchEmblem(entry.perfume)
    : bottleEmblem(
        entry.perfume,
        entry.bottle,
        entry.kind === 'acquired' ? 100 : 0,
      );

export function monthPoster(
  { month, mode }: { month: Month; mode: CalendarMode },
  { byDay, counts }: MonthEntries,
  firstWeekday: Weekday,
): Poster {
  const perfumes = [
    ...groupBy([...byDay.values()].flat(), entry => entry.perfume),
  ]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([perfume]) => perfume);
  const cellOf = (day: Day) => ({
    label: String(dayOfMonth(day)),
    ...excerptOf(byDay.get(day) ?? [], MOST_PER_DAY, emblemOf),
  });

  return {
    kicker: mode === 'wear' ? 'What I wore' : 'Bottles in and out',
    title: formatMonth(month),
    subtitle:
      dotted(
        counts.wear > 0 &&
          `${counted(counts.wear, 'wear')} of ${counted(perfumes.length, 'perfume')}`,
        counts.acquired > 0 && `${counts.acquired} acquired`,
        counts.emptied > 0 && `${counts.emptied} emptied`,
      ) || 'A quiet month',
    blocks: present(
      {
        kind: 'calendar',
        weekdays: weekdayNames(firstWeekday).map(name => name.slice(0, 3)),
        weeks: monthGrid(month, firstWeekday).map(week =>
          week.map(day => (day ? cellOf(day) : undefined)),
        ),
      },
      perfumes.length > 0 && {
        kind: 'chips',
        ...excerptOf(perfumes, MOST_IN_KEY, perfume => ({
          label: perfume.name,
          emblem: swatchEmblem(perfume),
        })),
      },
    ),
  };
}
