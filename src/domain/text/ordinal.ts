const WORDS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth'];
const ENDINGS = ['th', 'st', 'nd', 'rd'];

/** "1st", "12th", "22nd". */
export function ordinal(place: number): string {
  const isTeen = Math.floor(place / 10) % 10 === 1;
  return `${place}${ENDINGS[isTeen ? 0 : place % 10] ?? 'th'}`;
}

/** "Second", and figures once the word would be long. */
export const ordinalWord = (place: number): string =>
  WORDS[place - 1] ?? ordinal(place);
