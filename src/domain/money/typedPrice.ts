import { CURRENCIES, digitsOf, toMajorUnits, toMinorUnits } from './currencies';
import { formatMoney } from './formatMoney';
import { numberText, readNumber, type TypedNumber } from './typedNumber';

// A list rather than "any letters", so that "1.2k" is never read as 1.20.
const MONEY = [
  '[a-z]{0,3}[$£¥฿\u20a0-\u20c0]',
  'euros?|dollars?|pounds?|yen',
  ...CURRENCIES.map(({ code }) => code),
  '(?:kr|s?fr|rs|rp|руб)\\.?',
  'rm|r|kd|tl|ft|lei|zł|kč|грн|円|元|원',
].join('|');

// "85,-" is a round price in much of Europe.
const UNIT = new RegExp(`^(?:${MONEY})|(?:[.,][-–]+)? *(?:${MONEY})?$`, 'gi');

export function readPrice(text: string, currency: string): TypedNumber {
  const digits = digitsOf(currency);
  const { value, error } = readNumber(text, {
    unit: UNIT,
    threeDigitsGroup: digits < 3,
    advice: 'Enter a price of 0 or more, such as 85.50.',
  });
  return value === undefined ||
    value === toMajorUnits(toMinorUnits(value, currency), currency)
    ? { value, error }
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
