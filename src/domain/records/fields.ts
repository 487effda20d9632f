import { z } from 'zod';
import { fits } from '../text/length';
import { formatNumber } from '../text/wording';

export const LIMITS = {
  name: 80,
  line: 200,
  label: 40,
  labels: 30,
  prose: 2000,
  sprays: 99,
  sizeMl: 10_000,
  price: 1_000_000_000,
} as const;

export const tooLong = (limit: number): string =>
  `Use ${formatNumber(limit)} characters or fewer.`;

const within = (field: z.ZodString, limit: number) =>
  field.refine(value => fits(value, limit), tooLong(limit));

export const id = z.string().min(1, 'The id is blank.');

export const line = (limit: number) => within(z.string().trim(), limit);

export const prose = within(z.string(), LIMITS.prose);

export const label = line(LIMITS.label).min(1, 'A label cannot be blank.');

export const labels = z
  .array(label)
  .max(LIMITS.labels, `Keep to ${LIMITS.labels} or fewer.`);

export const stamp = z.iso.datetime({
  offset: true,
  error: 'Write the time like 2026-05-12T21:15:00+02:00.',
});

export const day = z.iso.date('Write the date like 2026-05-12.');

export const currency = z
  .string()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as EUR.');
