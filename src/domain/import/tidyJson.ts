import { checkDepth } from '../json/jsonError';

export const FENCE = '```';

const STRING = /"(?:[^"\\\r\n]|\\.)*"?/;

// Quotes that pair up inside a curly string are part of its text.
const QUOTATION = /“[^“”„\r\n]*”|„[^“”„\r\n]*“|"(?![\s,:}\]])[^"“”\r\n]*"/;
const CURLY_STRING = new RegExp(
  `[“”„]((?:[^“”„"\\\\\\r\\n]|\\\\.|${QUOTATION.source})*)([“”"]?)`,
);

const TRAILING_COMMA = /,(?=\s*[}\]])/;

// Web pages indent with no-break spaces, and copying brings them along.
const ODD_SPACE = /[^\S \t\r\n]|[\u200B-\u200F]/;

// A brace with more fields after it closed too early, and must not end the JSON.
const EARLY_BRACE = /\}\s*,\s*(?=["“][\w ]+["”]\s*:)/;

const TOKEN = [
  STRING.source,
  CURLY_STRING.source,
  `(${TRAILING_COMMA.source}|${ODD_SPACE.source})`,
  `(${EARLY_BRACE.source})`,
  '[{}[\\]]',
  FENCE,
].join('|');

const escapeQuotes = (text: string): string =>
  text.replace(/\\.|"/g, part => (/["“”„]/.test(part) ? '\\"' : part));

/**
 * Reads from the bracket at `start` to its partner. Mends only what has one
 * meaning, and keeps every line where it was.
 */
export function tidyJson(
  text: string,
  start: number,
): { json: string; end: number } {
  const tokens = new RegExp(TOKEN, 'g');
  tokens.lastIndex = start;
  let json = '';
  let end = start;
  let depth = 0;

  for (let match; (match = tokens.exec(text));) {
    const [token, curlyText, closed, needless, earlyBrace] = match;
    json += text.slice(end, match.index);
    if (token === FENCE) {
      return { json, end: match.index };
    }
    end = tokens.lastIndex;

    if (curlyText !== undefined) {
      json += `"${escapeQuotes(curlyText)}${closed && '"'}`;
    } else {
      json += needless ? ' ' : token;
    }

    if (/^[{[]/.test(token)) {
      checkDepth(++depth);
    } else if (/^[}\]]/.test(token) && --depth <= 0 && !earlyBrace) {
      return { json, end };
    }
  }
  return { json: json + text.slice(end), end: text.length };
}
