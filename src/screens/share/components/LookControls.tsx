import { CheckRow } from '../../../components/forms/CheckRow';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { IMAGE_THEME_NAMES, RATIO_NAMES } from '../../../domain/share/look';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import {
  lookChanged,
  pricesShown,
  selectLook,
  selectShowsPrices,
} from '../../../state/slices/shareSlice';

export function LookControls({ offersPrices }: { offersPrices: boolean }) {
  const dispatch = useAppDispatch();
  const look = useAppSelector(selectLook);
  const showsPrices = useAppSelector(selectShowsPrices);

  return (
    <>
      <SegmentedField
        label="Theme"
        names={IMAGE_THEME_NAMES}
        value={look.theme}
        onChange={theme => dispatch(lookChanged({ theme }))}
      />
      <SegmentedField
        label="Shape"
        names={RATIO_NAMES}
        value={look.ratio}
        onChange={ratio => dispatch(lookChanged({ ratio }))}
      />
      {offersPrices && (
        <CheckRow
          label="Show prices"
          note="Memories and wear notes always stay out."
          checked={showsPrices}
          onChange={checked => dispatch(pricesShown(checked))}
        />
      )}
    </>
  );
}
