// The package's main entry is a UMD build, which Metro cannot follow.
import { printParseErrorCode, visit } from 'jsonc-parser/lib/esm/main.js';
import { checkDepth, JsonError } from './jsonError';

type MistakeName = ReturnType<typeof printParseErrorCode>;

const MISTAKES: Partial<Record<MistakeName, string>> = {
  CommaExpected: 'A comma is missing',
  ColonExpected: 'A colon is missing',
  ValueExpected: 'A value is missing',
  PropertyNameExpected: 'A field name in double quotes is missing',
  CloseBraceExpected: 'A closing } is missing',
  CloseBracketExpected: 'A closing ] is missing',
  UnexpectedEndOfString: 'A closing quote is missing',
  InvalidEscapeCharacter: 'A backslash is out of place',
  EndOfFileExpected: 'Other text follows the JSON',
};

const lineAt = (text: string, offset: number): number =>
  text.slice(0, offset).split(/\r\n?|\n/).length;

/** Says what `JSON.parse` refused, since its errors have no position on Hermes. */
export function throwFirstMistake(refused: string): never {
  const text = refused.trimEnd();
  if (text === '') {
    throw new JsonError('blank', 'There is no JSON to read.');
  }

  let depth = 0;
  const enter = () => checkDepth(++depth);
  const leave = () => depth--;

  visit(
    text,
    {
      onObjectBegin: enter,
      onArrayBegin: enter,
      onObjectEnd: leave,
      onArrayEnd: leave,
      onError(code, offset, length) {
        const line = lineAt(text, offset);
        const endsInValue =
          depth > 0 &&
          offset + length >= text.length &&
          !['}', ']'].includes(text.slice(offset));
        if (endsInValue || offset === text.length) {
          throw new JsonError('cutOff', `The JSON is cut off at line ${line}.`);
        }
        const mistake =
          MISTAKES[printParseErrorCode(code)] ?? 'The text is not valid JSON';
        throw new JsonError('mistake', `${mistake} at line ${line}.`);
      },
    },
    { disallowComments: true },
  );
  throw new JsonError('mistake', 'The text is not valid JSON.');
}
