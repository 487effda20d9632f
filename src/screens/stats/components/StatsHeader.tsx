import { Segmented } from '../../../components/forms/Segmented';
import { TabHeader } from '../../../components/layout/TabHeader';
import { PERIOD_NAMES } from '../../../domain/stats/period';
import { describeWears } from '../../../domain/stats/wording';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectWearCount } from '../../../state/selectors/wearStats';
import { periodChosen, selectPeriod } from '../../../state/slices/statsSlice';
import { ShareButton } from './ShareButton';

export function StatsHeader() {
  const dispatch = useAppDispatch();
  const period = useAppSelector(selectPeriod);
  const wears = useAppSelector(state => selectWearCount(state, period));

  return (
    <TabHeader
      title="Stats"
      subtitle={describeWears(wears, period)}
      actions={
        <ShareButton
          look="quiet"
          title="Summary"
          subject={{ kind: 'summary' }}
        />
      }
    >
      <Segmented
        label="Period"
        names={PERIOD_NAMES}
        value={period}
        onChange={chosen => dispatch(periodChosen(chosen))}
      />
    </TabHeader>
  );
}
