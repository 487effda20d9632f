import { formatMoney } from '../../money/formatMoney';
import type { CollectionSummary } from '../../stats/summary';
import type { LabelCount } from '../../stats/topLabels';
import { TOP_LIST_NAMES, type TopList } from '../../stats/topLists';
import { WISHLIST_LEFT_OUT } from '../../stats/wording';
import { counted, dotted, formatNumber } from '../../text/wording';
import {
  excerptOf,
  HOUSE_BOTTLE,
  MOST_ROWS,
  orMessage,
  present,
  type Poster,
} from '../poster';

export const topListPoster = (
  list: TopList,
  labels: readonly LabelCount[],
): Poster => ({
  kicker: 'In my collection',
  title: TOP_LIST_NAMES[list],
  subtitle: WISHLIST_LEFT_OUT,
  blocks: [
    orMessage(
      {
        kind: 'rows',
        ranked: true,
        ...excerptOf(labels, MOST_ROWS, ({ label, count }) => ({
          label,
          value: counted(count, 'perfume'),
          count,
        })),
      },
      'None recorded yet',
    ),
  ],
});

export const summaryPoster = (
  { owned, emptied, averageRating, spent, unpriced }: CollectionSummary,
  wears: number,
  showsPrices: boolean,
): Poster => ({
  kicker: 'At a glance',
  title: 'My collection',
  subtitle: dotted(wears > 0 && `${counted(wears, 'wear')} and counting`),
  emblem: HOUSE_BOTTLE,
  blocks: present(
    {
      kind: 'figures',
      figures: present(
        { value: formatNumber(owned), label: 'Owned' },
        { value: formatNumber(emptied), label: 'Emptied bottles' },
        averageRating !== undefined && {
          value: formatNumber(averageRating),
          label: 'Average rating',
        },
      ),
    },
    showsPrices &&
      spent.length > 0 && {
        kind: 'figures',
        figures: [
          {
            value: dotted(
              ...spent.map(({ amount, currency }) =>
                formatMoney(amount, currency),
              ),
            ),
            label: dotted(
              'Spent',
              unpriced > 0 && `${counted(unpriced, 'bottle')} without a price`,
            ),
          },
        ],
      },
  ),
});
