import fc from 'fast-check';
import {
  readLevel,
  readLevelInMl,
  readSize,
} from '../../../src/domain/forms/typedAmounts';
import { CURRENCIES, toMajorUnits } from '../../../src/domain/money/currencies';
import { numberText } from '../../../src/domain/money/typedNumber';
import {
  priceText,
  readPrice,
  understoodPrice,
} from '../../../src/domain/money/typedPrice';

test.each([
  ['85,5', 85.5],
  ['85.50', 85.5],
  ['1,234.56', 1234.56],
  ['1.234,56', 1234.56],
  ['1\u202f234,56 €', 1234.56],
  ['CHF 1’234.50', 1234.5, 'CHF'],
  ['€ 85,00', 85],
  ['85,- €', 85],
  ['12,000', 12000],
  ['12.000', 12000],
  ['1.200.000', 1200000],
  ['Rs. 1,23,456', 123456, 'INR'],
  ['Rs.500', 500, 'PKR'],
  ['R$ 85', 85, 'BRL'],
  ['US$85', 85, 'USD'],
  ['Mex$ 85', 85, 'MXN'],
  ['85 kr.', 85, 'DKK'],
  ['85 eur', 85],
  ['85 euros', 85],
  ['$.99', 0.99, 'AUD'],
  ['0,500', 0.5],
  ['１２，０００円', 12000, 'JPY'],
  ['٨٥٫٥', 85.5],
  ['۸۵', 85],
  ['0', 0],
  ['  ', undefined],
])('the price %j is %s', (text, value, currency = 'EUR') => {
  expect(readPrice(text, currency)).toEqual({ value });
});

test.each([
  ['12,000 JPY', 'EUR', 'JPY'],
  ['$85', 'EUR', '$'],
  ['￥12000', 'EUR', '¥'],
  ['€85 usd', 'EUR', 'usd'],
  ['85 euros', 'USD', 'euros'],
  ['HK$85', 'USD', 'HK$'],
  ['R$ 85', 'USD', 'R$'],
])('%j is not read as %s', (text, currency, sign) => {
  expect(readPrice(text, currency).error).toMatch(
    `“${sign}” is not ${currency}.`,
  );
});

test.each([
  'free',
  '€',
  '.',
  '-5',
  '1.2k',
  '1e5',
  '80-90',
  '12 34',
  '1,2,3',
  '1,234,56',
])('%j is refused as a price', text => {
  expect(readPrice(text, 'EUR')).toEqual({
    error: 'Enter a price of 0 or more, such as 85.50.',
  });
});

test('a price is never rounded to fit its currency', () => {
  expect(readPrice('85.5', 'JPY').error).toBe(
    'Prices in JPY have no decimals.',
  );
  expect(readPrice('1.2345', 'EUR').error).toBe(
    'Prices in EUR have 2 decimals.',
  );
});

test('the field shows what was understood', () => {
  expect(understoodPrice('93,5', 'EUR')).toBe('€93.50');
  expect(understoodPrice('12.000', 'JPY')).toBe('¥12,000');
  expect(understoodPrice('93,5', 'JPY')).toBeUndefined();
});

test('three digits are ambiguous in a size and in a three-decimal currency', () => {
  const error =
    '1,500 is ambiguous. Write 1500 for thousands, or 1.5 for a decimal.';
  expect(readSize('1,500')).toEqual({ error });
  expect(readPrice('1,500', 'KWD')).toEqual({ error });
});

test('a size is in millilitres, and may be fractional', () => {
  expect(readSize('1,5 ml')).toEqual({ value: 1.5 });
  expect(readSize('3.4 oz').error).toMatch('millilitres');
});

test('every saved price and size reads back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(99_999_999), minor => {
      for (const { code } of CURRENCIES) {
        const value = toMajorUnits(minor, code);
        expect(readPrice(priceText(value), code)).toEqual({ value });
      }
      expect(readSize(numberText(minor / 1000))).toEqual({
        value: minor / 1000,
      });
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('a level is a whole percentage, and blank is not 0', () => {
  expect(readLevel('70 %')).toEqual({ value: 70 });
  for (const text of ['', '101', '70.5', 'half']) {
    expect(readLevel(text)).toEqual({
      error: 'Enter a whole number from 0 to 100.',
    });
  }
});

test('a level in ml empties the bottle only at 0', () => {
  expect(readLevelInMl('7,5', 30)).toEqual({ value: 25 });
  expect(readLevelInMl('0.1', 100)).toEqual({ value: 1 });
  expect(readLevelInMl('0', 100)).toEqual({ value: 0 });
  expect(readLevelInMl('31', 30)).toEqual({ error: 'Enter 0 to 30 ml.' });
});
