import { DateField } from '../../../components/forms/DateField';
import { SegmentedField } from '../../../components/forms/SegmentedField';
import { TextField } from '../../../components/forms/TextField';
import type { FormFields } from '../../../components/forms/useDraft';
import type { FinishValues } from '../../../domain/forms/values';
import { BUY_AGAIN_NAMES } from '../../../domain/records/names';

type Props = FormFields<Omit<FinishValues, 'openBackup'>>;

/** What is asked of an emptied bottle. Every answer can be left out or taken back. */
export function VerdictFields({ values, errors, change }: Props) {
  return (
    <>
      <DateField
        label="Emptied on"
        value={values.emptiedOn}
        error={errors.emptiedOn}
        onChange={emptiedOn => change({ emptiedOn })}
        onClear={() => change({ emptiedOn: undefined })}
      />
      <SegmentedField
        label="Buy it again?"
        names={BUY_AGAIN_NAMES}
        value={values.buyAgain}
        onChange={answer =>
          change({
            buyAgain: answer === values.buyAgain ? undefined : answer,
          })
        }
      />
      <TextField
        multiline
        hideLabel
        label="Final note"
        placeholder="A final note (optional)"
        value={values.finalNote}
        error={errors.finalNote}
        onChange={finalNote => change({ finalNote })}
      />
    </>
  );
}
