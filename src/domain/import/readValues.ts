import { isJsonObject } from '../json/parseJson';
import { LIMITS } from '../records/fields';
import type { Concentration } from '../records/perfume';
import { splitLabels, uniqueLabels } from '../text/labels';
import { cutTo, fits } from '../text/length';
import { formatNumber } from '../text/wording';
import { CONCENTRATION_WORDINGS, meaningsOf, type Wordings } from './wordings';

/** Tells the user what became of one field. */
export type Warn = (message: string) => void;

const MOST_QUOTED = 10;
const BETWEEN_CHOICES = /[,/&]| and | or /i;

/** “Rose”, “Iris” and 3 more. */
export function quoted(texts: string[]): string {
  const shown = texts
    .slice(0, MOST_QUOTED)
    .map(text =>
      fits(text, LIMITS.name) ? `“${text}”` : `“${cutTo(text, LIMITS.name)}…”`,
    )
    .join(', ');
  const more = texts.length - MOST_QUOTED;
  return more > 0 ? `${shown} and ${formatNumber(more)} more` : shown;
}

/** The texts in a string, a number, a `{"name": …}` or a list of those. */
function textsIn(value: unknown, warn: Warn): string[] {
  const items = [value ?? []]
    .flat(Infinity)
    .filter(item => item !== null)
    .map(item => (isJsonObject(item) ? item.name : item));
  const texts = items.filter(
    item => typeof item === 'string' || typeof item === 'number',
  );
  if (texts.length < items.length) {
    warn('left out a value that is not text.');
  }
  return uniqueLabels(texts.map(text => String(text).replace(/\s+/g, ' ')));
}

/** "Rose (May, Damask), iris" is two notes. */
function splitList(text: string): string[] {
  const items = [''];
  for (const [piece, aside] of text.matchAll(/(\([^()]*\))|[^(]+|\(/g)) {
    const parts = aside
      ? [aside]
      : splitLabels(piece.replace(/;|, and /g, ','));
    parts[0] = `${items.pop()}${parts[0]}`;
    parts.forEach(part => items.push(part));
  }
  return items;
}

export const listIn = (value: unknown, warn: Warn): string[] =>
  textsIn(typeof value === 'string' ? splitList(value) : value, warn);

export function readLine(value: unknown, limit: number, warn: Warn): string {
  const text = textsIn(value, warn).join(', ');
  const kept = cutTo(text, limit);
  if (kept !== text) {
    const lost = quoted([text.slice(kept.length)]);
    warn(`cut to ${limit} characters, leaving out ${lost}.`);
  }
  return kept.trim();
}

export function readLabels(value: unknown, warn: Warn): string[] {
  const written = listIn(value, warn);
  const long = written.filter(label => !fits(label, LIMITS.label));
  if (long.length > 0) {
    warn(`cut ${quoted(long)} to ${LIMITS.label} characters.`);
  }
  const labels = uniqueLabels(written.map(label => cutTo(label, LIMITS.label)));
  if (labels.length > LIMITS.labels) {
    const lost = quoted(labels.slice(LIMITS.labels));
    warn(`kept the first ${LIMITS.labels}, leaving out ${lost}.`);
  }
  return labels.slice(0, LIMITS.labels);
}

export function readChoices<Value extends string>(
  value: unknown,
  wordings: Wordings<Value>,
  warn: Warn,
): Value[] {
  const written = uniqueLabels(
    listIn(value, warn).flatMap(text => text.split(BETWEEN_CHOICES)),
  );
  const unknown = written.filter(
    text => meaningsOf(text, wordings).length === 0,
  );
  if (unknown.length > 0) {
    warn(`did not recognise ${quoted(unknown)}.`);
  }
  return [...new Set(written.flatMap(text => meaningsOf(text, wordings)))];
}

export function readConcentration(
  value: unknown,
  warn: Warn,
): Concentration | undefined {
  const text = textsIn(value, warn).join(', ');
  const [meaning, rival] = new Set(
    text
      .split(BETWEEN_CHOICES)
      .flatMap(part => meaningsOf(part, CONCENTRATION_WORDINGS)),
  );
  if (rival) {
    warn(`${quoted([text])} names more than one, so choose yours.`);
    return undefined;
  }
  if (text && !meaning) {
    warn(`read ${quoted([text])} as Other.`);
    return 'other';
  }
  return meaning;
}
