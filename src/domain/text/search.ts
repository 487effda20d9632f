import { fold } from './fold';

/** Tests folded text for every typed word, in any order. */
export function matcherFor(search: string): (folded: string) => boolean {
  const words = fold(search)
    .split(/[\s,]+/)
    .filter(Boolean);
  return folded => words.every(word => folded.includes(word));
}
