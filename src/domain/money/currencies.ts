import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

export const CURRENCIES: readonly Currency[] = data.map(
  ({ code, currency }) => ({ code, name: currency }),
);

const digitsByCode = new Map(data.map(({ code, digits }) => [code, digits]));

/** ISO 4217's figure. Engines disagree with it, and with each other. */
export const digitsOf = (currency: string): number =>
  digitsByCode.get(currency) ?? 2;

export const toMinorUnits = (amount: number, currency: string): number =>
  Math.round(amount * 10 ** digitsOf(currency));

export const toMajorUnits = (minor: number, currency: string): number =>
  minor / 10 ** digitsOf(currency);
