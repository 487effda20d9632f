import type { z } from 'zod';
import { isJsonObject } from '../json/parseJson';
import { LIMITS } from '../records/fields';
import { cutTo } from '../text/length';
import { BackupError } from './format';

const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  array: 'a list',
  object: 'a record',
};

function explain(issue: z.core.$ZodIssue): string {
  const field = issue.path.length > 0 ? `“${issue.path.join('.')}”` : 'it';
  if (issue.input === undefined) {
    return `${field} is missing.`;
  }
  if (issue.code === 'invalid_type' && issue.expected in TYPE_NAMES) {
    return `${field} should be ${TYPE_NAMES[issue.expected]}.`;
  }
  if (issue.code === 'invalid_value') {
    return `${field} should be one of ${issue.values.join(', ')}.`;
  }
  return `${field} is not valid. ${issue.message}`;
}

/** "Perfume 3 (Cedar Dusk)": enough to find a record in the file. */
export function recordName(noun: string, index: number, record: unknown) {
  const known = isJsonObject(record) && (record.name || record.id);
  return typeof known === 'string'
    ? `${noun} ${index + 1} (${cutTo(known, LIMITS.name)})`
    : `${noun} ${index + 1}`;
}

/** The value as its schema reads it, or an error that names the first bad field. */
export function checkFields<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  name = () => 'The backup',
): Value {
  const result = schema.safeParse(value, { reportInput: true });
  if (!result.success) {
    const [fault] = result.error.issues.map(explain);
    throw new BackupError(`${name()}: ${fault}`);
  }
  return result.data;
}
