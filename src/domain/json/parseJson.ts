import { checkDepth } from './jsonError';
import { throwFirstMistake } from './throwFirstMistake';

const BYTE_ORDER_MARK = /^\uFEFF/;

export const isJsonObject = (
  value: unknown,
): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function checkNesting(value: unknown, depth: number): void {
  if (typeof value === 'object' && value !== null) {
    checkDepth(depth);
    Object.values(value).forEach(child => checkNesting(child, depth + 1));
  }
}

function parseOrExplain(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return throwFirstMistake(text);
  }
}

/** Reads strict JSON, or throws a `JsonError` that names the line or the limit. */
export function parseJson(text: string): unknown {
  const value = parseOrExplain(text.replace(BYTE_ORDER_MARK, ''));
  checkNesting(value, 1);
  return value;
}
