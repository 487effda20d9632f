import { useState } from 'react';
import type { ChipField, PerfumeValues } from '../../domain/forms/values';
import {
  CONCENTRATION_NAMES,
  NOTE_LAYER_NAMES,
  SEASON_NAMES,
  TIME_OF_DAY_NAMES,
} from '../../domain/records/names';
import { NOTE_LAYERS } from '../../domain/records/perfume';
import { ChipInput } from '../forms/ChipInput';
import { ChoiceChips, MultiChips } from '../forms/ChoiceChips';
import { Suggestions } from '../forms/Suggestions';
import type { FormFields } from '../forms/useDraft';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { NameField } from './NameField';

// The facts of a perfume, as the editor and an import's preview both show them.

export function IdentityFields({
  values,
  errors,
  change,
  warning,
}: FormFields<PerfumeValues> & { warning?: string }) {
  const [typingIn, setTypingIn] = useState<string>();

  const line = (field: 'name' | 'brand' | 'perfumer') => (
    <Column gap="xs">
      <NameField
        field={field}
        values={values}
        errors={errors}
        change={patch => {
          setTypingIn(field);
          change(patch);
        }}
      />
      {field !== 'name' && field === typingIn && (
        <Suggestions
          field={field}
          typed={values[field]}
          taken={[values[field]]}
          onPick={text => change({ [field]: text })}
        />
      )}
    </Column>
  );

  return (
    <Card>
      {line('name')}
      {line('brand')}
      {warning && <Notice tone="warning" message={warning} />}
      {line('perfumer')}
      <ChoiceChips
        label="Concentration"
        options={CONCENTRATION_NAMES}
        value={values.concentration}
        onChange={concentration => change({ concentration })}
        onClear={() => change({ concentration: undefined })}
      />
    </Card>
  );
}

const chipsOf = (
  { values, errors, change }: FormFields<PerfumeValues>,
  field: ChipField,
  limit?: number,
) => ({
  chips: values[field],
  text: values[`${field}Text`],
  error: errors[field],
  suggestions: { field, limit },
  onChange: (chips: string[], text: string) =>
    change({ [field]: chips, [`${field}Text`]: text }),
});

export function NoteFields(form: FormFields<PerfumeValues>) {
  return (
    <Card title="Notes">
      {NOTE_LAYERS.map(layer => (
        <ChipInput
          key={layer}
          label={`${NOTE_LAYER_NAMES[layer]} notes`}
          placeholder="Type a note, then a comma"
          {...chipsOf(form, layer)}
        />
      ))}
    </Card>
  );
}

export function TagFields(form: FormFields<PerfumeValues>) {
  const { values, change } = form;
  return (
    <Card title="Character">
      <ChipInput
        label="Scent types"
        placeholder="Pick one, or type your own"
        {...chipsOf(form, 'scentTypes', 8)}
      />
      <MultiChips
        label="Seasons"
        options={SEASON_NAMES}
        values={values.seasons}
        onChange={seasons => change({ seasons })}
      />
      <MultiChips
        label="Times of day"
        options={TIME_OF_DAY_NAMES}
        values={values.timesOfDay}
        onChange={timesOfDay => change({ timesOfDay })}
      />
      <ChipInput
        label="Scenes"
        placeholder="Pick one, or type your own"
        {...chipsOf(form, 'scenes', 6)}
      />
    </Card>
  );
}
