import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField } from '../../../components/forms/DateField';
import type { FormFields } from '../../../components/forms/useDraft';
import type { WearValues } from '../../../domain/forms/values';
import { TIME_OF_DAY_NAMES } from '../../../domain/records/names';
import { suggestedTimeOfDay } from '../../../domain/wears/wearTime';

export function TimeFields({ values, errors, change }: FormFields<WearValues>) {
  return (
    <>
      <DateField
        hideLabel
        label="Date"
        value={values.day}
        error={errors.day ?? errors.time}
        // Naming the time clears its error too, which an earlier day mends.
        onChange={day => change({ day, time: values.time })}
        time={{ value: values.time, onChange: time => change({ time }) }}
      />
      <ChoiceChips
        label="Time of day"
        options={TIME_OF_DAY_NAMES}
        value={values.timeOfDay ?? suggestedTimeOfDay(values.time)}
        onChange={timeOfDay => change({ timeOfDay })}
      />
    </>
  );
}
