import { counted, dotted, formatNumber } from '../../../domain/text/wording';
import { selectCollectionSummary } from '../../../state/selectors/collectionStats';
import { selectPerfumeCount } from '../../../state/selectors/records';
import type { ViewParts } from '../viewParts';
import { AddActions } from './AddActions';
import { Perfumes } from './Perfumes';

export const perfumesView: ViewParts = {
  selectSubtitle(state) {
    const count = selectPerfumeCount(state);
    const { owned } = selectCollectionSummary(state);
    return count === 0
      ? 'No perfumes yet'
      : dotted(counted(count, 'perfume'), `${formatNumber(owned)} owned`);
  },
  Actions: AddActions,
  Body: Perfumes,
};
