import fc from 'fast-check';
import { contentsOf } from '../../../src/domain/journal/journal';
import { bottleSchema } from '../../../src/domain/records/bottle';
import { perfumeSchema } from '../../../src/domain/records/perfume';
import { wearSchema } from '../../../src/domain/records/wear';
import { anyJournal } from '../../support/anyJournal';
import { exportedAndImported } from '../../support/backups';
import { launch, storageWith } from '../../support/launch';
import { aJournal } from '../../support/records';

const RUNS = { seed: 20260512, numRuns: 200, examples: [[aJournal()]] };

jest.useFakeTimers();

test('export then import gives back any journal', () => {
  fc.assert(
    fc.property(anyJournal, journal => {
      expect(exportedAndImported(journal)).toStrictEqual(journal);
    }),
    RUNS,
  );
});

test('storage gives back any journal', () =>
  fc.assert(
    fc.asyncProperty(anyJournal, async journal => {
      const store = await launch(await storageWith(journal));
      expect(store.getState().journal).toEqual(journal);
    }),
    RUNS,
  ));

test.each([
  ['perfumes', perfumeSchema],
  ['bottles', bottleSchema],
  ['wears', wearSchema],
])('those journals use every field of %s', (collection, schema) => {
  const used = fc
    .sample(anyJournal, { seed: RUNS.seed })
    .flatMap(journal => contentsOf(journal)[collection])
    .flatMap(Object.keys);
  expect(new Set(used)).toEqual(new Set(Object.keys(schema.shape)));
});
