import { ImportError } from './importError';

export const MAX_IMPORT_BYTES = 1024 * 1024;

export const TOO_LARGE = 'This is over 1 MB, the most that an import can read.';

const bytesOf = (character: string): number => {
  if (character.length > 1) {
    return 4;
  }
  return character < '\u0080' ? 1 : character < '\u0800' ? 2 : 3;
};

/** Counts as UTF-8, so that a text and the file that holds it fare the same. */
export function checkSize(text: string): void {
  let bytes = 0;
  for (const character of text) {
    bytes += bytesOf(character);
    if (bytes > MAX_IMPORT_BYTES) {
      throw new ImportError(TOO_LARGE);
    }
  }
}
