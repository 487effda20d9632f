import { parseJson } from '../../../src/domain/json/parseJson';

const nested = depth => '['.repeat(depth) + ']'.repeat(depth);

test('a byte-order mark and CRLF change nothing', () => {
  expect(parseJson('\uFEFF{\r\n  "name": "Cedar Dusk"\r\n}\r\n')).toEqual({
    name: 'Cedar Dusk',
  });
});

test.each([
  ['{\n"a": 1\n"b": 2\n}', 'A comma is missing at line 3.'],
  ['{\r\n"a": 1\r\n"b": 2\r\n}', 'A comma is missing at line 3.'],
  ['{\n"a" 1\n}', 'A colon is missing at line 2.'],
  ['{\n"a": "one,\n"b": 2}', 'A closing quote is missing at line 2.'],
  ['{\n"a": 1,\n}', 'A field name in double quotes is missing at line 3.'],
  ['{}\n\n{}', 'Other text follows the JSON at line 3.'],
  ['{\n// note\n"a": 1}', 'The text is not valid JSON at line 2.'],
  ['name,brand\nCedar Dusk,Lys', 'The text is not valid JSON at line 1.'],
  ['{\n"a": [1,\n2\n\n', 'The JSON is cut off at line 3.'],
  [' \n', 'There is no JSON to read.'],
])('%j is refused with its cause', (text, message) => {
  expect(() => parseJson(text)).toThrow(message);
});

test('text cut at any point is called cut off', () => {
  const whole = '{"a": [1.5, true, null], "b": {"c": "x\\"\\u00e9}"}}';
  for (let length = 1; length < whole.length; length++) {
    expect(() => parseJson(whole.slice(0, length))).toThrow(
      'cut off at line 1',
    );
  }
});

test('nesting stops at 20 levels, in whole and in broken text', () => {
  expect(parseJson(nested(20))).toHaveLength(1);
  for (const text of [nested(21), nested(100_000), '['.repeat(100_000)]) {
    expect(() => parseJson(text)).toThrow('more than 20 levels');
  }
});
