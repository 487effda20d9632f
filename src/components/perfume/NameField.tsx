import { TextField } from '../forms/TextField';

const LABELS = { name: 'Name', brand: 'Brand', perfumer: 'Perfumer' };

interface Props<Field extends keyof typeof LABELS> {
  field: Field;
  placeholder?: string;
  values: Record<NoInfer<Field>, string>;
  errors: Partial<Record<NoInfer<Field>, string>>;
  change(patch: Partial<typeof LABELS>): void;
}

/** A proper name, which the keyboard capitalises and never corrects. */
export function NameField<Field extends keyof typeof LABELS>({
  field,
  placeholder,
  values,
  errors,
  change,
}: Props<Field>) {
  return (
    <TextField
      label={LABELS[field]}
      placeholder={placeholder}
      value={values[field]}
      error={errors[field]}
      autoCapitalize="words"
      autoCorrect={false}
      onChange={text => change({ [field]: text })}
    />
  );
}
