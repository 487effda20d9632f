import { counted } from '../../../domain/text/wording';
import { selectSupply } from '../../../state/selectors/supply';
import type { ViewParts } from '../viewParts';
import { Bottles } from './Bottles';
import { BottlesActions } from './BottlesActions';

export const bottlesView: ViewParts = {
  selectSubtitle(state) {
    const { count } = selectSupply(state).sums;
    return `${count === 0 ? 'Nothing' : counted(count, 'bottle')} on hand`;
  },
  Actions: BottlesActions,
  Body: Bottles,
};
