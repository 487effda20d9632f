const PLAIN = /^[ -_a-~]*$/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’‛ʼʻ′`´]/g;

// Letters that Unicode does not split into a base and an accent.
const SPELLED_OUT: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNSPLIT = new RegExp(`[${Object.keys(SPELLED_OUT).join('')}]`, 'g');

/** Text for search and sorting: no case, accents, width or kind of apostrophe. */
export function fold(text: string): string {
  // `normalize` is slow on Hermes, and most text has no need of it.
  if (PLAIN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(UNSPLIT, letter => SPELLED_OUT[letter] ?? letter);
}

/** Orders folded text, plain dates and other strings that sort as written. */
export const compareText = (a: string, b: string): number =>
  a < b ? -1 : a > b ? 1 : 0;
