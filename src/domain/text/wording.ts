const numbers = new Intl.NumberFormat('en', { maximumFractionDigits: 2 });

export const formatNumber = (value: number): string => numbers.format(value);

/** "1 wear", "1,200 wears". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** "50 ml · in use": the parts that are known, and no gaps for the rest. */
export const dotted = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** The same for a screen reader, which pauses at a comma. */
export const spoken: typeof dotted = (...parts) =>
  parts.filter(Boolean).join(', ');

export const initialOf = (name: string): string =>
  ([...name.trim()][0] ?? '').toUpperCase();
