import type { Perfume } from '../records/perfume';
import { fold } from '../text/fold';

// Spaces mark the ends of Latin words, so "Rose" is not found in "rosemary".
// Scripts that write no spaces match anywhere.
const spaced = (text: string): string =>
  fold(text)
    .replace(/[a-z0-9]+/g, ' $& ')
    .replace(/[\s-]+/g, ' ');

/** True for a note that spells out the perfume's name or brand. */
export const givesAway = (note: string, { name, brand }: Perfume): boolean =>
  [name, brand].some(answer => answer && spaced(note).includes(spaced(answer)));
