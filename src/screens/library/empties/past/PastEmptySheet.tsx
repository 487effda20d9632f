import { DateField } from '../../../../components/forms/DateField';
import { SegmentedField } from '../../../../components/forms/SegmentedField';
import { TextField } from '../../../../components/forms/TextField';
import { Sheet } from '../../../../components/overlays/Sheet';
import { Button } from '../../../../components/ui/Button';
import { understoodSize } from '../../../../domain/forms/typedAmounts';
import { BOTTLE_KIND_NAMES } from '../../../../domain/records/names';
import { PerfumeChoice } from './PerfumeChoice';
import { usePastEmptyForm } from './usePastEmptyForm';

export function PastEmptySheet({ bottleId }: { bottleId: string }) {
  const { refusals, save, dismiss, ...form } = usePastEmptyForm(bottleId);
  const { values, errors, change } = form;

  return (
    <Sheet
      title="Add a past empty"
      refusals={refusals}
      onDismiss={dismiss}
      footer={<Button label="Save" onPress={save} />}
    >
      <PerfumeChoice {...form} />
      <SegmentedField
        label="Kind"
        names={BOTTLE_KIND_NAMES}
        value={values.kind}
        onChange={kind => change({ kind })}
      />
      <TextField
        label="Size (ml)"
        placeholder="If you remember"
        inputMode="decimal"
        value={values.sizeMl}
        hint={understoodSize(values.sizeMl)}
        error={errors.sizeMl}
        onChange={sizeMl => change({ sizeMl })}
      />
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
    </Sheet>
  );
}
