import { describeSpan } from '../../../src/domain/bottles/wording';
import { levelUnits } from '../../../src/domain/forms/levelUnits';
import { ordinalWord } from '../../../src/domain/text/ordinal';

test('a span is given in the unit that people would use', () => {
  expect([1, 13, 42, 335, 900].map(describeSpan)).toEqual([
    '1 day',
    '13 days',
    '6 weeks',
    '11 months',
    '2.5 years',
  ]);
});

test('bottles are numbered in words, and later in figures', () => {
  expect([2, 7, 11, 21, 23, 112].map(ordinalWord).join(' ')).toBe(
    'Second 7th 11th 21st 23rd 112th',
  );
});

test.each([0.7, 1.5, 30, 125])(
  'every level of %s ml reads back from its ml',
  size => {
    const { read, write } = levelUnits(size).ml;
    for (let pct = 0; pct <= 100; pct++) {
      expect(read(write(pct))).toEqual({ value: pct });
    }
  },
);
