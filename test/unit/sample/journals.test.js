import { generateJournal } from '../../../dev/sample/generateJournal';
import { sampleJournal } from '../../../dev/sample/sampleJournal';
import { bottleSchema } from '../../../src/domain/records/bottle';
import { perfumeSchema } from '../../../src/domain/records/perfume';
import { tagSchema } from '../../../src/domain/records/tag';
import { wearSchema } from '../../../src/domain/records/wear';
import { dayOf, instantOf } from '../../../src/domain/time/stamp';

const today = '2026-05-19';
const recipe = { seed: 7, perfumes: 60, bottles: 96, wears: 1000, today };

const isAscending = values =>
  values
    .filter(value => value !== undefined)
    .every((value, index, known) => index === 0 || known[index - 1] <= value);

describe.each([
  ['the sample journal', () => sampleJournal(today)],
  ['a generated journal', () => generateJournal(recipe)],
])('%s', (_, build) => {
  const journal = build();
  const { perfumes, bottles, wears, tags } = journal;

  it('is the same every time', () => {
    expect(build()).toEqual(journal);
  });

  it('holds only valid records, each with an id of its own', () => {
    expect(perfumeSchema.array().parse(perfumes)).toEqual(perfumes);
    expect(bottleSchema.array().parse(bottles)).toEqual(bottles);
    expect(wearSchema.array().parse(wears)).toEqual(wears);
    expect(tagSchema.array().parse(tags)).toEqual(tags);

    const ids = [perfumes, bottles, wears, tags].flat().map(({ id }) => id);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it('keeps each level, status and reading in step', () => {
    for (const { status, remainingPct, readings } of bottles) {
      expect(status === 'empty').toBe(remainingPct === 0);
      expect(status !== 'unopened' || remainingPct === 100).toBe(true);
      expect(readings.at(-1).pct).toBe(remainingPct);
      expect(isAscending(readings.map(({ at }) => instantOf(at)))).toBe(true);
      expect(isAscending(readings.map(({ pct }) => -pct))).toBe(true);
    }
  });

  it('takes each wear from a bottle that was open that day', () => {
    const misplaced = wears.filter(wear => {
      const bottle = bottles.find(({ id }) => id === wear.bottleId);
      const { acquiredOn, openedOn, emptiedOn, parted } = bottle;
      const gone = emptiedOn ?? parted?.on;
      return (
        bottle.perfumeId !== wear.perfumeId ||
        bottle.status === 'unopened' ||
        !isAscending([acquiredOn, openedOn, dayOf(wear.wornAt), gone, today])
      );
    });
    expect(misplaced).toEqual([]);
  });
});

it('generates as many records as asked, and others for another seed', () => {
  const journal = generateJournal(recipe);

  expect(journal.perfumes).toHaveLength(60);
  expect(journal.bottles).toHaveLength(96);
  expect(journal.wears).toHaveLength(1000);
  expect(generateJournal({ ...recipe, seed: 8 })).not.toEqual(journal);
});
