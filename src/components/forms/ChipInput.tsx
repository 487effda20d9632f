import type { SuggestedField } from '../../domain/suggestions/vocabulary';
import { splitLabels, uniqueLabels } from '../../domain/text/labels';
import { Chip, ChipRow } from '../ui/Chip';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';
import { Suggestions } from './Suggestions';

interface Props extends FieldProps {
  chips: readonly string[];
  /** The chip that is still being typed. */
  text: string;
  placeholder: string;
  suggestions: { field: SuggestedField; limit?: number };
  onChange(chips: string[], text: string): void;
}

/** A list of short labels. A comma or Enter ends each one. */
export function ChipInput({
  chips,
  text,
  placeholder,
  suggestions,
  onChange,
  ...field
}: Props) {
  const add = (labels: string[], rest = '') =>
    onChange(uniqueLabels([...chips, ...labels]), rest);

  const type = (typed: string) => {
    const parts = splitLabels(typed);
    add(parts.slice(0, -1), parts.at(-1)?.trimStart());
  };

  return (
    <Field {...field}>
      {chips.length > 0 && (
        <ChipRow>
          {chips.map(chip => (
            <Chip
              key={chip}
              look="primary"
              icon="close"
              label={chip}
              aria-label={`Remove ${chip}`}
              onPress={() =>
                onChange(
                  chips.filter(other => other !== chip),
                  text,
                )
              }
            />
          ))}
        </ChipRow>
      )}
      <Input
        label={field.label}
        invalid={Boolean(field.error)}
        placeholder={placeholder}
        value={text}
        onChange={type}
        onSubmitEditing={() => add([text])}
        blurOnSubmit={false}
        autoCorrect={false}
      />
      <Suggestions
        {...suggestions}
        typed={text}
        taken={chips}
        onPick={label => add([label])}
      />
    </Field>
  );
}
