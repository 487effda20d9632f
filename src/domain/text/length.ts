/** Limits count code points, so an emoji costs one and is never cut in half. */
const lengthOf = (text: string): number => [...text].length;

export const fits = (text: string, limit: number): boolean =>
  text.length <= limit || lengthOf(text) <= limit;

export const cutTo = (text: string, limit: number): string =>
  [...text].slice(0, limit).join('');
