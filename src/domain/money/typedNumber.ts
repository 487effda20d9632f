/** What was understood, and what is wrong with it. Blank text has neither. */
export interface TypedNumber {
  value?: number;
  error?: string;
}

interface Notation {
  /** Symbols and words that may stand before or after the number. */
  unit?: RegExp;
  /** Whether `12,000` can only be twelve thousand. */
  threeDigitsGroup?: boolean;
  /** The message for text that is no number. */
  advice: string;
}

const PLAIN = /^(\d+([.,]\d*)?|[.,]\d+)$/;
const THREE_DIGITS = /^([1-9]\d*)[.,](\d{3})$/;
// Groups of two are India's: 1,23,456.
const GROUPED =
  /^([1-9]\d{0,2}([ '’.,])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

// Arabic and Persian keypads have digits and separators of their own.
const inWesternDigits = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, digit => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ');

/** Reads `85,5`, `85.50`, `1,234.56` and `1 234,56` alike. */
export function readNumber(
  text: string,
  { unit, threeDigitsGroup, advice }: Notation,
): TypedNumber {
  const typed = inWesternDigits(text).trim();
  if (typed === '') {
    return {};
  }
  const figure = unit ? typed.replace(unit, '').trim() : typed;

  const [, before, after] = THREE_DIGITS.exec(figure) ?? [];
  if (before) {
    const thousands = `${before}${after}`;
    return threeDigitsGroup
      ? { value: Number(thousands) }
      : {
          error: `${figure} is ambiguous. Write ${thousands} for thousands, or ${numberText(Number(`${before}.${after}`))} for a decimal.`,
        };
  }

  const [, groups, , decimals = ''] = GROUPED.exec(figure) ?? [];
  if (groups) {
    return { value: Number(`${groups.replace(/\D/g, '')}.${decimals}`) };
  }
  return PLAIN.test(figure)
    ? { value: Number(figure.replace(',', '.')) }
    : { error: advice };
}

/** Text that reads back as `value`. A fourth decimal rules out thousands. */
export function numberText(value: number | undefined): string {
  const text = String(value ?? '');
  return THREE_DIGITS.test(text) ? `${text}0` : text;
}
