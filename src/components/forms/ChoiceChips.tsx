import type { PropsWithChildren } from 'react';
import { valuesOf, type Names } from '../../domain/records/names';
import { Chip, ChipRow } from '../ui/Chip';
import { Field, type FieldProps } from './Field';

/** Stored values with their names, or the user's own labels. */
type Options<Value extends string> = Names<Value> | readonly Value[];

interface Props<Value extends string> extends FieldProps, PropsWithChildren {
  options: Options<Value>;
}

const isList = <Value extends string>(
  options: Options<Value>,
): options is readonly Value[] => Array.isArray(options);

function Chips<Value extends string>({
  options,
  role,
  isChosen,
  onPress,
  children,
  ...field
}: Props<Value> & {
  role: 'radio' | 'checkbox';
  isChosen(value: Value): boolean;
  onPress(value: Value): void;
}) {
  return (
    <Field {...field}>
      <ChipRow
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={field.label}
      >
        {(isList(options) ? options : valuesOf(options)).map(value => (
          <Chip
            key={value}
            role={role}
            label={isList(options) ? value : options[value]}
            aria-checked={isChosen(value)}
            look={isChosen(value) ? 'primary' : 'quiet'}
            onPress={() => onPress(value)}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}

/** One of several. With `onClear`, a second tap takes the choice back. */
export function ChoiceChips<Value extends string>({
  value,
  onChange,
  onClear,
  ...props
}: Props<Value> & {
  value: NoInfer<Value> | undefined;
  onChange(value: Value): void;
  onClear?(): void;
}) {
  return (
    <Chips
      {...props}
      role="radio"
      isChosen={option => option === value}
      onPress={option =>
        option === value && onClear ? onClear() : onChange(option)
      }
    />
  );
}

/** Any number of several. */
export function MultiChips<Value extends string>({
  values,
  onChange,
  ...props
}: Props<Value> & {
  values: readonly NoInfer<Value>[];
  onChange(values: Value[]): void;
}) {
  return (
    <Chips
      {...props}
      role="checkbox"
      isChosen={option => values.includes(option)}
      onPress={option =>
        onChange(
          values.includes(option)
            ? values.filter(other => other !== option)
            : [...values, option],
        )
      }
    />
  );
}
