import { KindAndSizeFields } from '../../../../components/bottle/KindAndSizeFields';
import { DateField } from '../../../../components/forms/DateField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { useDraft } from '../../../../components/forms/useDraft';
import { useOverlay } from '../../../../components/overlays/contexts';
import { showToast } from '../../../../components/overlays/toast';
import { BLANK_PAST_EMPTY } from '../../../../domain/forms/pastEmptyForm';
import { yearOf } from '../../../../domain/time/stamp';
import { useAppDispatch } from '../../../../state/hooks';
import { allEmptiesShown } from '../../../../state/slices/shelfSlice';
import { savePastEmpty } from '../../../../state/thunks/bottles';
import { PerfumeChoice } from './PerfumeChoice';

export function PastEmptySheet({ bottleId }: { bottleId: string }) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const form = useDraft('pastEmpty', bottleId, BLANK_PAST_EMPTY);
  const { values, errors, change } = form;

  const save = () => {
    if (form.submit(draft => dispatch(savePastEmpty(bottleId, draft.values)))) {
      close();
      dispatch(allEmptiesShown());
      const shelf = values.emptiedOn ? yearOf(values.emptiedOn) : 'undated';
      showToast(`Added to the ${shelf} shelf`);
    }
  };

  return (
    <FormSheet title="Add a past empty" form={form} onSave={save}>
      <PerfumeChoice {...form} />
      <KindAndSizeFields {...form} sizePlaceholder="If you remember" />
      <DateField
        label="Emptied on"
        hint={
          values.emptiedOn
            ? undefined
            : 'Without a date, it joins the undated ones.'
        }
        value={values.emptiedOn}
        error={errors.emptiedOn}
        onChange={emptiedOn => change({ emptiedOn })}
        onClear={() => change({ emptiedOn: undefined })}
      />
    </FormSheet>
  );
}
