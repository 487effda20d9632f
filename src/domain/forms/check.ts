import type { z } from 'zod';
import { changesBetween } from '../records/revise';
import type { Stamp } from '../time/stamp';
import type { FormErrors, FormState } from './values';

/** The record that a form is for. `saved` is absent while it is new. */
export interface Target<Item> {
  id: string;
  saved?: Item;
  at: Stamp;
}

export type Checked<Values, Item> =
  | { errors: FormErrors<Values>; record?: undefined }
  | { errors?: undefined; record: Item };

/** Adds the schema's complaints to the form's own, which take precedence. */
export function checkRecord<Values, Item>(
  schema: z.ZodType<Item>,
  record: Item,
  formErrors: FormErrors<Values> = {},
): Checked<Values, Item> {
  const issues = schema.safeParse(record).error?.issues ?? [];
  const errors = [
    ...issues.map(({ path, message }) => [path[0], message]),
    ...Object.entries(formErrors).filter(([, message]) => message),
  ];
  return errors.length > 0
    ? { errors: Object.fromEntries(errors) }
    : { record };
}

/** The record's fields that the user changed, as `read` makes them from text. */
export const editsIn = <Values, Fields extends object>(
  { initial, values }: FormState<Values>,
  read: (values: Values) => Fields,
): Partial<Fields> => changesBetween(read(initial), read(values));

export const unlessBlank = (text: string): string | undefined =>
  text.trim() || undefined;

export const NO_PERFUME = 'Choose a perfume.';
