import { oncePer } from '../cache';
import { fold } from '../text/fold';
import { labelKey } from '../text/labels';

const foldedIn = oncePer((labels: readonly string[]) =>
  labels.map(label => ` ${fold(label)}`),
);

/** The first labels with a word that starts as typed, leaving out those already taken. */
export function suggest(
  vocabulary: readonly string[],
  typed: string,
  taken: readonly string[],
  limit: number,
): string[] {
  const start = ` ${fold(typed.trim())}`;
  const takenKeys = new Set(taken.map(labelKey));
  const folded = foldedIn(vocabulary);
  const found: string[] = [];

  for (const [index, label] of vocabulary.entries()) {
    if (found.length === limit) {
      break;
    }
    if (folded[index]?.includes(start) && !takenKeys.has(labelKey(label))) {
      found.push(label);
    }
  }
  return found;
}
