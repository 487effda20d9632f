import { Field, type FieldProps } from './Field';
import { Input, type InputProps } from './Input';

export function TextField({
  hideLabel,
  hint,
  error,
  ...input
}: FieldProps & InputProps) {
  return (
    <Field label={input.label} hideLabel={hideLabel} hint={hint} error={error}>
      <Input invalid={Boolean(error)} {...input} />
    </Field>
  );
}
