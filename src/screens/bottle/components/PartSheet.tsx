import { DateField } from '../../../components/forms/DateField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { Segmented } from '../../../components/forms/Segmented';
import { useDraft } from '../../../components/forms/useDraft';
import { useOverlay } from '../../../components/overlays/contexts';
import { withUndoToast } from '../../../components/overlays/toast';
import { Text } from '../../../components/ui/Text';
import { describeKind } from '../../../domain/bottles/wording';
import type { Bottle } from '../../../domain/records/bottle';
import { PARTING_NAMES } from '../../../domain/records/names';
import type { Day } from '../../../domain/time/stamp';
import { useAppDispatch } from '../../../state/hooks';
import { partWith } from '../../../state/thunks/bottles';

export function PartSheet({ bottle, today }: { bottle: Bottle; today: Day }) {
  const dispatch = useAppDispatch();
  const { close } = useOverlay();
  const form = useDraft('parting', bottle.id, { how: 'sold', on: today });
  const { values, errors, change } = form;

  const report = `Marked as ${PARTING_NAMES[values.how].toLowerCase()}`;
  const save = () =>
    form.submit(draft =>
      dispatch(withUndoToast(report, partWith(bottle, draft.values))),
    ) && close();

  return (
    <FormSheet
      title={`Part with this ${describeKind(bottle)}`}
      form={form}
      onSave={save}
    >
      <Text color="muted">
        It leaves your shelf and keeps its wears and what you paid. It is not
        counted as emptied, and you can take it back.
      </Text>
      <Segmented
        label="How it left"
        names={PARTING_NAMES}
        value={values.how}
        onChange={how => change({ how })}
      />
      <DateField
        label="Date"
        value={values.on}
        error={errors.on}
        onChange={on => change({ on })}
        onClear={() => change({ on: undefined })}
      />
    </FormSheet>
  );
}
