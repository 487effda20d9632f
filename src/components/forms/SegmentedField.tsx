import type { ComponentProps } from 'react';
import { Field, type FieldProps } from './Field';
import { Segmented } from './Segmented';

export function SegmentedField<Value extends string>(
  props: FieldProps & ComponentProps<typeof Segmented<Value>>,
) {
  return (
    <Field {...props}>
      <Segmented {...props} />
    </Field>
  );
}
