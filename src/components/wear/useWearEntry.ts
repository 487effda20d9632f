import type { Wear } from '../../domain/records/wear';
import { dotted } from '../../domain/text/wording';
import { formatClockTime } from '../../domain/time/format';
import { clockTimeOf } from '../../domain/time/stamp';
import { describeWear } from '../../domain/wears/wording';
import { useServices } from '../../services/useServices';
import { useAppDispatch } from '../../state/hooks';
import { wearDeleted } from '../../state/slices/journalSlice';
import { withUndoToast } from '../overlays/toast';
import { useWearSheet } from '../overlays/useWearSheet';
import type { EntryActions } from './EntryMenu';

/** What any list says of a wear, and lets the user do with it. */
export function useWearEntry(wear: Wear) {
  const dispatch = useAppDispatch();
  const openWearSheet = useWearSheet();
  const { uses24HourClock } = useServices().region;
  const time = formatClockTime(clockTimeOf(wear.wornAt), uses24HourClock);

  const actions: EntryActions = {
    onEdit: () => openWearSheet(wear),
    onDelete: () =>
      dispatch(
        withUndoToast('Wear deleted', () => dispatch(wearDeleted(wear))),
      ),
  };
  return { time, details: dotted(time, describeWear(wear)), actions };
}
