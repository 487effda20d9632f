import { shiftMonth } from '../../calendar/monthGrid';
import { groupBy } from '../../groupBy';
import type { Perfume } from '../../records/perfume';
import type { Wear } from '../../records/wear';
import { counted } from '../../text/wording';
import { formatDay, formatMonth, shortMonthName } from '../../time/format';
import { dayOf, monthOf, type Month } from '../../time/stamp';
import { describeWear } from '../../wears/wording';
import { swatchEmblem, type Block, type Poster } from '../poster';

const MONTHS = 12;
const LATEST = 8;

function monthlyColumns(wears: readonly Wear[], lastMonth: Month): Block {
  const byMonth = groupBy(wears, wear => monthOf(wear.wornAt));
  return {
    kind: 'columns',
    columns: Array.from({ length: MONTHS }, (_, index) => {
      const month = shiftMonth(lastMonth, index + 1 - MONTHS);
      return {
        label: shortMonthName(month),
        parts: [{ count: byMonth.get(month)?.length ?? 0 }],
      };
    }),
  };
}

const latestRows = (wears: readonly Wear[]): Block => ({
  kind: 'rows',
  total: wears.length,
  items: wears
    .slice(-LATEST)
    .reverse()
    .map(wear => ({
      label: formatDay(dayOf(wear.wornAt)),
      value: describeWear(wear),
    })),
});

export function historyPoster(
  perfume: Perfume,
  wears: readonly Wear[],
): Poster {
  const [first, last] = [wears[0], wears.at(-1)];
  return {
    kicker: 'Wear history',
    title: perfume.name,
    subtitle: first
      ? `${counted(wears.length, 'wear')} since ${formatMonth(first.wornAt)}`
      : 'Not worn yet',
    emblem: swatchEmblem(perfume),
    blocks: last
      ? [monthlyColumns(wears, monthOf(last.wornAt)), latestRows(wears)]
      : [],
  };
}
