import fc from 'fast-check';
import { editJournal } from '../../../src/domain/journal/journal';
import { wearsOf } from '../../../src/domain/journal/lookups';
import {
  filterPerfumes,
  NO_FILTERS,
} from '../../../src/domain/library/filters';
import { searchPerfumes } from '../../../src/domain/library/search';
import { sortedPerfumes } from '../../../src/domain/library/sorting';
import { howLongAgo } from '../../../src/domain/time/relative';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const names = perfumes => perfumes.map(({ name }) => name);

const summer = aPerfume({
  name: "L'Eau d'Été",
  brand: 'Calanque',
  rating: 3,
  scentTypes: ['Citrus'],
  seasons: ['summer'],
  timesOfDay: ['day'],
});
const heart = aPerfume({
  name: 'Cœur No. 19',
  perfumer: 'Studio Lys',
  rating: 4.5,
  scentTypes: ['woody'],
  seasons: ['winter'],
  scenes: ['Work'],
});
const five = aPerfume({
  name: 'Cœur No. 5',
  baseNotes: ['ヒノキ', 'Musk'],
  ownership: 'wishlist',
  scentTypes: ['Woody'],
  seasons: ['summer'],
});
const perfumes = [summer, heart, five];

test.each([
  ['l’eau d’ete', [summer]],
  ['ÉTÉ  calanque', [summer]],
  ['ｃａｌａｎｑｕｅ', [summer]],
  ['lys coeur', [heart]],
  ['ﾋﾉｷ', [five]],
  ['musk calanque', []],
  ['.*', []],
  ['undefined', []],
  ['  ', perfumes],
])('searching for "%s"', (search, found) => {
  expect(searchPerfumes(perfumes, search)).toEqual(found);
});

test.each([
  [{ scentTypes: ['Woody'] }, [heart, five]],
  [{ scentTypes: ['Woody', 'Citrus'], seasons: ['summer'] }, [summer, five]],
  [{ ownership: ['owned'], seasons: ['summer'] }, [summer]],
  [{ timesOfDay: ['day'], scenes: ['Work'] }, []],
])('filtering by %j', (filters, found) => {
  expect(filterPerfumes(perfumes, { ...NO_FILTERS, ...filters })).toEqual(
    found,
  );
});

test.each([
  ['name', [five, heart, summer]],
  ['rating', [heart, summer, five]],
  ['lastWorn', [heart, summer, five]],
  ['wearCount', [summer, heart, five]],
  ['acquired', [summer, heart, five]],
])('sorting by %s puts missing values last', (sort, order) => {
  const journal = aJournal({
    perfumes,
    bottles: [
      aBottle(summer, { acquiredOn: '1968-01-01' }),
      aBottle(summer, { acquiredOn: '2026-01-01' }),
      aBottle(heart, { acquiredOn: '1969-01-01' }),
      aBottle(five),
    ],
    wears: [
      aWear(summer, '2026-04-01T09:00:00+02:00'),
      aWear(summer, '2026-05-02T01:00:00+12:00'),
      aWear(heart, '2026-05-01T20:00:00+02:00'),
    ],
  });
  expect(names(sortedPerfumes(journal, sort))).toEqual(names(order));
});

test('an order that is kept up change by change equals one sorted afresh', () => {
  const step = fc.record({
    index: fc.nat(19),
    rename: fc.option(fc.constantFrom('a', 'm', 'z'), { freq: 2 }),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 30 }), steps => {
      const shelf = [...'bcdefghijklnopqrstuv'].map(name => aPerfume({ name }));
      let journal = aJournal({ perfumes: shelf });
      for (const { index, rename } of steps) {
        shelf[index] = rename
          ? { ...shelf[index], name: rename + shelf[index].name }
          : shelf[index];
        journal = editJournal(
          journal,
          rename
            ? { perfumes: { put: [shelf[index]] } }
            : {
                wears: {
                  put: [aWear(shelf[index], '2026-05-01T09:00:00+02:00')],
                },
              },
        );
        const wears = ({ id }) => wearsOf(journal, id).length;
        expect(sortedPerfumes(journal, 'wearCount')).toEqual(
          [...shelf].sort(
            (a, b) => wears(b) - wears(a) || a.name.localeCompare(b.name),
          ),
        );
      }
    }),
    { seed: 2, numRuns: 40 },
  );
});

test.each([
  ['2026-05-20', 'Today'],
  ['2026-05-18', 'Yesterday'],
  ['2026-05-13', '6 days ago'],
  ['2026-05-12', 'Last week'],
  ['2026-04-20', '4 weeks ago'],
  ['2026-03-28', 'In March'],
  ['2025-05-30', 'In 2025'],
])('on 19 May 2026, a wear on %s was "%s"', (day, words) => {
  expect(howLongAgo(day, '2026-05-19')).toBe(words);
});
