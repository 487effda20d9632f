import { cachedIn } from '../cache';
import { digitsOf } from './currencies';

const formats = new Map<string, Intl.NumberFormat>();

/** "€85.50", and "€85" for a round amount. */
export function formatMoney(amount: number, currency: string): string {
  const digits = Number.isInteger(amount) ? 0 : digitsOf(currency);
  return cachedIn(
    formats,
    `${currency}${digits}`,
    () =>
      new Intl.NumberFormat('en', {
        style: 'currency',
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      }),
  ).format(amount);
}
