import { TOP_LIST_NAMES, type TopList } from '../../../domain/stats/topLists';
import { WISHLIST_LEFT_OUT } from '../../../domain/stats/wording';
import { dotted } from '../../../domain/text/wording';
import { useAppSelector } from '../../../state/hooks';
import { selectTopList } from '../../../state/selectors/collectionStats';
import type { ColorName } from '../../../theme/colors';
import { LabelRows } from './LabelRows';
import { StatsCard, type Hint } from './StatsCard';

const HINTS: Record<TopList, Hint> = {
  notes: {
    icon: 'flower-outline',
    text: 'Add notes to your perfumes to find the ones you keep choosing.',
  },
  scentTypes: {
    icon: 'tag-outline',
    text: 'Give your perfumes scent types to see where your taste leans.',
  },
  brands: {
    icon: 'storefront-outline',
    text: 'Add each perfume’s brand to see which houses fill your shelf.',
  },
  perfumers: {
    icon: 'account-outline',
    text: 'Add who made each perfume to see whose work you collect.',
  },
};

const COLORS: Record<TopList, ColorName> = {
  notes: 'accent',
  scentTypes: 'success',
  brands: 'info',
  perfumers: 'primary',
};

export function TopListCard({ list }: { list: TopList }) {
  const labels = useAppSelector(state => selectTopList(state, list));

  return (
    <StatsCard
      title={TOP_LIST_NAMES[list]}
      subject={{ kind: 'top', list }}
      isEmpty={labels.length === 0}
      hint={HINTS[list]}
      footnote={dotted('Number of perfumes', WISHLIST_LEFT_OUT)}
    >
      <LabelRows labels={labels} unit="perfume" color={COLORS[list]} />
    </StatsCard>
  );
}
