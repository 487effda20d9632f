import type { Season } from '../../records/perfume';
import type { RankedPerfume } from '../../stats/ranking';
import type { WearBar } from '../../stats/wearBars';
import { counted, dotted } from '../../text/wording';
import {
  excerptOf,
  MOST_ROWS,
  orMessage,
  present,
  swatchEmblem,
  type Block,
  type Poster,
} from '../poster';

type Body = Pick<Poster, 'title' | 'blocks'>;

const barsOrMessage = (rows: Omit<Block<'rows'>, 'kind'>): Block[] => [
  orMessage({ kind: 'rows', ...rows }, 'Nothing worn yet'),
];

export const rankingBody = (ranking: readonly RankedPerfume[]): Body => ({
  title: 'Most worn',
  blocks: barsOrMessage({
    ranked: true,
    ...excerptOf(ranking, MOST_ROWS, ({ perfume, wears }) => ({
      label: perfume.name,
      value: counted(wears, 'wear'),
      emblem: swatchEmblem(perfume),
      count: wears,
    })),
  }),
});

export const scenesBody = (bars: readonly WearBar[]): Body => ({
  title: 'By scene',
  blocks: barsOrMessage(
    excerptOf(bars, MOST_ROWS, ({ label, wears, scentType }) => ({
      label,
      value: dotted(scentType, counted(wears, 'wear')),
      count: wears,
    })),
  ),
});

export function seasonsBody(
  bars: readonly WearBar<Season>[],
  favouriteOf: (bar: WearBar) => RankedPerfume | undefined,
): Body {
  const items = bars.flatMap(bar => {
    const perfume = favouriteOf(bar)?.perfume;
    return perfume
      ? { label: perfume.name, value: bar.label, emblem: swatchEmblem(perfume) }
      : [];
  });
  return {
    title: 'By season',
    blocks: present(
      {
        kind: 'columns',
        columns: bars.map(({ key, label, wears, scentType }) => ({
          label,
          caption: scentType,
          parts: [{ count: wears, tint: key }],
        })),
      },
      items.length > 0 && {
        kind: 'rows',
        heading: 'Most worn',
        items,
        total: items.length,
      },
    ),
  };
}
