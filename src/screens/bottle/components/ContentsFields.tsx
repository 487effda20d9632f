import { KindAndSizeFields } from '../../../components/bottle/KindAndSizeFields';
import { DateField } from '../../../components/forms/DateField';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { TextField } from '../../../components/forms/TextField';
import type { Form } from '../../../components/forms/useDraft';
import { Card } from '../../../components/ui/Card';
import type { SettledLevel } from '../../../domain/forms/bottleLevel';
import { readLevel } from '../../../domain/forms/typedAmounts';
import type { BottleValues } from '../../../domain/forms/values';
import { BOTTLE_STATUS_NAMES } from '../../../domain/records/names';

interface Props {
  form: Form<BottleValues>;
  settled: SettledLevel;
}

/** The fields are left as typed until Save, so this says when Save will differ. */
function outcomeOf(values: BottleValues, { status, pct, error }: SettledLevel) {
  const isAsTyped =
    status === values.status && pct === readLevel(values.remainingPct).value;
  return error || isAsTyped
    ? undefined
    : `Will be saved as ${BOTTLE_STATUS_NAMES[status].toLowerCase()}, at ${pct}%.`;
}

export function ContentsFields({ form, settled }: Props) {
  const { values, errors, change } = form;
  return (
    <Card title="Size and level">
      <KindAndSizeFields {...form} />
      <SegmentedField
        label="Status"
        error={errors.status}
        names={BOTTLE_STATUS_NAMES}
        value={values.status}
        onChange={status => change({ status })}
      />
      <TextField
        label="Remaining (%)"
        inputMode="numeric"
        selectTextOnFocus
        value={values.remainingPct}
        hint={outcomeOf(values, settled)}
        error={errors.remainingPct}
        onChange={remainingPct => change({ remainingPct })}
      />
      {settled.status !== 'unopened' && (
        <DateField
          label="Opened on"
          value={values.openedOn}
          error={errors.openedOn}
          onChange={openedOn => change({ openedOn })}
          onClear={() => change({ openedOn: undefined })}
        />
      )}
    </Card>
  );
}
