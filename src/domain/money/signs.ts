import { CURRENCIES } from './currencies';

/** What people write beside a price, and the codes or names of the currencies it can mean. */
const SIGNS: Record<string, RegExp> = {
  '\\$': /Dollar|Peso|BRL|CVE|MOP|NIO|TOP|WST/,
  'dollars?': /Dollar/,
  'r\\$': /BRL/,
  'c\\$': /NIO/,
  'nt\\$': /TWD/,
  'rd\\$': /DOP/,
  '€|euros?': /EUR/,
  '£|₤|pounds?': /Pound/,
  '¥': /JPY|CNY/,
  'yen|円': /JPY/,
  元: /CNY|HKD|MOP|TWD/,
  '₩|원': /Won/,
  'kr\\.?': /Kron[ae]/,
  'fr\\.?': /Franc/,
  'sfr\\.?': /CHF/,
  'rs\\.?': /Rupee/,
  '₹': /INR/,
  'rp\\.?': /IDR/,
  '₽|руб\\.?': /Ruble/,
  '₴|грн': /UAH/,
  '₺|tl': /TRY/,
  '฿': /THB/,
  '₪': /ILS/,
  '₫': /VND/,
  '₱': /PHP/,
  '₦': /NGN/,
  '₸': /KZT/,
  '₾': /GEL/,
  '₼': /AZN/,
  '₡': /CRC/,
  '₲': /PYG/,
  '₵': /GHS/,
  '₭': /LAK/,
  '₮': /MNT/,
  rm: /MYR/,
  r: /ZAR/,
  kd: /KWD/,
  ft: /HUF/,
  lei: /RON|MDL/,
  zł: /PLN/,
  kč: /CZK/,
};

/** A list rather than "any letters", so that "1.2k" is never read as 1.20. */
export const ANY_SIGN = [
  '[a-z]{1,3}[$£¥€]',
  `(?:${CURRENCIES.map(({ code }) => code).join('|')})(?![a-z])`,
  ...Object.keys(SIGNS),
].join('|');

/** Whether a code, symbol or word can stand for `currency`. */
export function canMean(sign: string, currency: string): boolean {
  const name = CURRENCIES.find(({ code }) => code === currency)?.name;
  const known = `${currency} ${name}`;
  // The letters of "US$" or "Mex$" begin the currency's code or its name.
  const [, letters, symbol] = /^([a-z]+)([$£¥€])$/i.exec(sign) ?? [];
  return (
    sign.toUpperCase() === currency ||
    Object.entries(SIGNS).some(
      ([pattern, means]) =>
        means.test(known) && new RegExp(`^(?:${pattern})$`, 'i').test(sign),
    ) ||
    (symbol !== undefined &&
      new RegExp(`^(... )?${letters}`, 'i').test(known) &&
      canMean(symbol, currency))
  );
}
