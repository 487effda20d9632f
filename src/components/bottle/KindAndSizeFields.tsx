import { understoodSize } from '../../domain/forms/typedAmounts';
import type { BottleValues } from '../../domain/forms/values';
import { BOTTLE_KIND_NAMES } from '../../domain/records/names';
import { SegmentedField } from '../forms/SegmentedField';
import { TextField } from '../forms/TextField';
import type { FormFields } from '../forms/useDraft';

interface Props extends FormFields<Pick<BottleValues, 'kind' | 'sizeMl'>> {
  sizePlaceholder?: string;
}

export function KindAndSizeFields({
  values,
  errors,
  change,
  sizePlaceholder,
}: Props) {
  return (
    <>
      <SegmentedField
        label="Kind"
        names={BOTTLE_KIND_NAMES}
        value={values.kind}
        onChange={kind => change({ kind })}
      />
      <TextField
        label="Size (ml)"
        placeholder={sizePlaceholder}
        inputMode="decimal"
        value={values.sizeMl}
        hint={understoodSize(values.sizeMl)}
        error={errors.sizeMl}
        onChange={sizeMl => change({ sizeMl })}
      />
    </>
  );
}
