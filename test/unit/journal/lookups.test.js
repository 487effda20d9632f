import fc from 'fast-check';
import { contentsOf, editJournal } from '../../../src/domain/journal/journal';
import { wearsOf } from '../../../src/domain/journal/lookups';
import { aJournal, aPerfume, aWear } from '../../support/records';

const perfumes = [aPerfume(), aPerfume(), aPerfume()];
const [cedar, fig] = perfumes;

test('a new wear leaves other perfumes and other months as they were', () => {
  const before = aJournal({
    perfumes,
    wears: [
      aWear(fig, '2026-04-02T09:00:00+02:00'),
      aWear(fig, '2026-05-02T09:00:00+02:00'),
    ],
  });
  const figWears = wearsOf(before, fig.id);

  const wear = aWear(cedar, '2026-05-12T09:00:00+02:00');
  const after = editJournal(before, { wears: { put: [wear] } });

  expect(wearsOf(after, cedar.id)).toEqual([wear]);
  expect(wearsOf(after, fig.id)).toBe(figWears);
  expect(after.wears['2026-04']).toBe(before.wears['2026-04']);
});

test('every version of a journal lists its own wears, by instant', () => {
  const step = fc.record({
    perfume: fc.constantFrom(...perfumes),
    day: fc.constantFrom('2026-04-30', '2026-05-01', '2026-06-15'),
    time: fc.constantFrom('00:30', '12:00', '23:30'),
    offset: fc.constantFrom('+13:00', '+05:45', '-08:00'),
    removeAt: fc.nat(8),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 25 }), steps => {
      const versions = [aJournal({ perfumes })];
      for (const { perfume, day, time, offset, removeAt } of steps) {
        const journal = versions.at(-1);
        const remove = wearsOf(journal, cedar.id).slice(removeAt, removeAt + 1);
        const put = [aWear(perfume, `${day}T${time}:00${offset}`)];
        versions.push(editJournal(journal, { wears: { put, remove } }));
      }
      for (const journal of versions) {
        const expected = contentsOf(journal)
          .wears.filter(wear => wear.perfumeId === cedar.id)
          .sort(
            (a, b) =>
              Date.parse(a.wornAt) - Date.parse(b.wornAt) ||
              a.id.localeCompare(b.id),
          );
        expect(wearsOf(journal, cedar.id)).toEqual(expected);
      }
    }),
    { seed: 1 },
  );
});
