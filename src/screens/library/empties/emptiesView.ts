import { formatMl } from '../../../domain/bottles/wording';
import { describeUnsized } from '../../../domain/shelf/wording';
import { counted, dotted } from '../../../domain/text/wording';
import { selectAmountEmptied } from '../../../state/selectors/empties';
import type { ViewParts } from '../viewParts';
import { Empties } from './Empties';
import { EmptiesActions } from './EmptiesActions';

export const emptiesView: ViewParts = {
  selectSubtitle(state) {
    const amount = selectAmountEmptied(state);
    const volume = amount.ml
      ? [formatMl(amount.ml), describeUnsized(amount)]
      : [];
    return amount.count === 0
      ? 'Nothing emptied yet'
      : dotted(counted(amount.count, 'empty', 'empties'), ...volume);
  },
  Actions: EmptiesActions,
  Body: Empties,
};
