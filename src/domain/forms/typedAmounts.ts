import { readNumber, type TypedNumber } from '../money/typedNumber';
import { bottleSchema } from '../records/bottle';

export const readSize = (text: string): TypedNumber =>
  readNumber(text, {
    unit: /ml\.?$/i,
    advice: 'Enter a number of millilitres, such as 50 or 1.5.',
  });

/** "1.5 ml" for `1,5`, and nothing for text that is no size. */
export function understoodSize(text: string): string | undefined {
  const { value } = readSize(text);
  return value ? `${value} ml` : undefined;
}

/** A blank level is an error: it is never taken for 0. */
export function readLevel(text: string): TypedNumber {
  const { value } = readNumber(text, { unit: /^%|%$/, advice: '' });
  const { data, error } = bottleSchema.shape.remainingPct.safeParse(value);
  return { value: data, error: error?.issues[0]?.message };
}

/** The level for an amount in ml. Only 0 ml gives 0%. */
export function readLevelInMl(text: string, sizeMl: number): TypedNumber {
  const { value, error } = readSize(text);
  if (value === undefined || value > sizeMl) {
    return { error: error ?? `Enter 0 to ${sizeMl} ml.` };
  }
  return { value: value && Math.max(1, Math.round((value / sizeMl) * 100)) };
}

export const readSprays = (text: string): TypedNumber =>
  readNumber(text, { advice: 'Enter a number of sprays, or leave it blank.' });
