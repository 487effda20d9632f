import { LIMITS, tooLong } from '../../domain/records/fields';
import type { SuggestedField } from '../../domain/suggestions/vocabulary';
import { splitLabels, uniqueLabels } from '../../domain/text/labels';
import { fits } from '../../domain/text/length';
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

const isShortEnough = (label: string) => fits(label.trim(), LIMITS.label);

/** A list of short labels. A comma or Enter ends each one. */
export function ChipInput({
  chips,
  text,
  placeholder,
  suggestions,
  onChange,
  ...field
}: Props) {
  // One that is too long stays in the box, where it can be shortened.
  const add = (labels: string[], rest = '') =>
    onChange(
      uniqueLabels([...chips, ...labels.filter(isShortEnough)]),
      [...labels.filter(label => !isShortEnough(label)), rest]
        .filter(Boolean)
        .join(', '),
    );
  const error = splitLabels(text).every(isShortEnough)
    ? field.error
    : tooLong(LIMITS.label);

  const type = (typed: string) => {
    const parts = splitLabels(typed);
    add(parts.slice(0, -1), parts.at(-1)?.trimStart());
  };

  return (
    <Field {...field} error={error}>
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
        invalid={Boolean(error)}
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
