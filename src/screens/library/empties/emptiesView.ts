import { describeEmpties } from '../../../domain/shelf/wording';
import { selectAmountEmptied } from '../../../state/selectors/empties';
import type { ViewParts } from '../viewParts';
import { Empties } from './Empties';
import { EmptiesActions } from './EmptiesActions';

export const emptiesView: ViewParts = {
  selectSubtitle(state) {
    const amount = selectAmountEmptied(state);
    return amount.count === 0 ? 'Nothing emptied yet' : describeEmpties(amount);
  },
  Actions: EmptiesActions,
  Body: Empties,
};
