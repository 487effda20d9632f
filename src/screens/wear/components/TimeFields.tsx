import { ChoiceChips } from '../../../components/forms/ChoiceChips';
import { DateField } from '../../../components/forms/DateField';
import { TIME_OF_DAY_NAMES } from '../../../domain/records/names';
import { suggestedTimeOfDay } from '../../../domain/wears/wearTime';
import type { WearFields } from './wearFields';

export function TimeFields({ values, errors, change }: WearFields) {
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
