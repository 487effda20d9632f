import { digitsOf, toMajorUnits, toMinorUnits } from './currencies';
import { formatMoney } from './formatMoney';
import { ANY_SIGN, canMean } from './signs';
import { numberText, readNumber, type TypedNumber } from './typedNumber';

// "85,-" is a round price in much of Europe.
const UNIT = new RegExp(`^(${ANY_SIGN})|(?:[.,][-–]+)? *(${ANY_SIGN})?$`, 'gi');

const signsIn = (text: string): string[] =>
  [...text.normalize('NFKC').trim().matchAll(UNIT)].flatMap(
    ([, before, after]) => before ?? after ?? [],
  );

export function readPrice(text: string, currency: string): TypedNumber {
  const digits = digitsOf(currency);
  const { value, error } = readNumber(text, {
    unit: UNIT,
    threeDigitsGroup: digits < 3,
    advice: 'Enter a price of 0 or more, such as 85.50.',
  });
  if (value === undefined) {
    return { error };
  }
  const foreign = signsIn(text).find(sign => !canMean(sign, currency));
  if (foreign) {
    return {
      value,
      error: `“${foreign}” is not ${currency}. Choose its currency, or enter the price in ${currency}.`,
    };
  }
  return value === toMajorUnits(toMinorUnits(value, currency), currency)
    ? { value }
    : {
        value,
        error: `Prices in ${currency} have ${digits || 'no'} decimals.`,
      };
}

/** A saved price as its field shows it: "85", "93.50". */
export const priceText = (price: number | undefined): string =>
  numberText(price).replace(/\.\d$/, tenths => `${tenths}0`);

/** "€93.50" for `93,5`, and nothing for text that would not be saved. */
export function understoodPrice(
  text: string,
  currency: string,
): string | undefined {
  const { value, error } = readPrice(text, currency);
  return value === undefined || error
    ? undefined
    : formatMoney(value, currency);
}
