import fc from 'fast-check';
import { countJournal, hasAny } from '../../../src/domain/backup/counts';
import { mergeBackup } from '../../../src/domain/backup/merge';
import { COLLECTIONS } from '../../../src/domain/journal/collections';
import { contentsOf } from '../../../src/domain/journal/journal';
import { revise } from '../../../src/domain/records/revise';
import { anyJournal } from '../../support/anyJournal';
import { exportedAndImported } from '../../support/backups';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const perfume = aPerfume();
const perfumes = [perfume];
const wear = aWear(perfume, '2026-05-12T21:15:00+02:00');

function merge(local, backup) {
  const result = mergeBackup(aJournal(local), contentsOf(aJournal(backup)));
  return { ...result, ...contentsOf(result.journal) };
}

test.each([
  ['2026-06-01T09:00:00+02:00', '2026-06-01T09:00:01+02:00', 'backup'],
  ['2026-06-01T09:00:00-08:00', '2026-06-02T01:00:00+13:00', 'local'],
  ['2026-06-01T09:00:00+02:00', '2026-06-01T07:00:00Z', 'local'],
  [undefined, '1960-01-01T00:00:00Z', 'backup'],
  ['1960-01-01T00:00:00Z', undefined, 'local'],
  [undefined, undefined, 'local'],
])('local %s against the backup’s %s: %s wins', (ours, theirs, winner) => {
  const { wears, changed } = merge(
    { perfumes, wears: [{ ...wear, note: 'local', updatedAt: ours }] },
    { perfumes, wears: [{ ...wear, note: 'backup', updatedAt: theirs }] },
  );
  expect(wears.map(item => item.note)).toEqual([winner]);
  expect(changed.wears).toBe(winner === 'backup' ? 1 : 0);
});

test.each(['2026-06-01T09:00:00+02:00', '2027-01-01T00:00:00.750Z'])(
  'an edit beats the version of %s that it replaced',
  updatedAt => {
    const old = { ...perfume, updatedAt };
    const edited = revise(old, { memory: 'New' }, '2026-06-01T09:00:00+02:00');

    for (const [ours, theirs] of [
      [old, edited],
      [edited, old],
    ]) {
      expect(
        merge({ perfumes: [ours] }, { perfumes: [theirs] }).perfumes,
      ).toEqual([edited]);
    }
  },
);

test('a wear that moved to another month is there once', () => {
  const moved = {
    ...wear,
    wornAt: '2026-04-30T21:15:00+02:00',
    updatedAt: wear.wornAt,
  };
  const { wears } = merge(
    { perfumes, wears: [wear] },
    { perfumes, wears: [moved] },
  );
  expect(wears).toEqual([moved]);
});

test('deleted records return, and local records and settings stay', () => {
  const newer = aPerfume({ name: 'Fig & Salt' });
  const settings = { theme: 'dark' };
  const { journal, added } = merge(
    { perfumes: [newer], settings },
    { perfumes, wears: [wear], settings: { defaultCurrency: 'JPY' } },
  );
  expect(journal).toEqual(
    aJournal({ perfumes: [newer, perfume], wears: [wear], settings }),
  );
  expect(added).toEqual({ perfumes: 1, bottles: 0, wears: 1, tags: 0 });
});

describe('a wear whose later version has no bottle', () => {
  const bottle = aBottle(perfume);
  const linked = {
    perfumes,
    bottles: [bottle],
    wears: [{ ...wear, bottleId: bottle.id }],
  };
  const later = { ...wear, note: 'later', updatedAt: wear.wornAt };
  const withoutBottle = { perfumes, wears: [later] };

  test.each([
    ['the journal', withoutBottle, linked],
    ['the backup', linked, withoutBottle],
  ])('gets back one that %s had lost, once', (_, local, backup) => {
    const merged = merge(local, backup);

    expect(merged.wears).toEqual([{ ...later, bottleId: bottle.id }]);
    expect(hasAny(merge(merged, backup).changed)).toBe(false);
  });

  test('stays without one that was there all along', () => {
    expect(merge({ ...linked, wears: [later] }, linked).wears).toEqual([later]);
  });
});

test('tags match by kind and label, whatever their ids', () => {
  const { tags } = merge(
    { tags: [{ id: 't1', kind: 'note', label: 'Rose' }] },
    {
      tags: [
        { id: 't2', kind: 'note', label: 'ROSE' },
        { id: 't1', kind: 'scene', label: 'rose' },
      ],
    },
  );
  expect(tags.map(tag => `${tag.kind} ${tag.label}`).sort()).toEqual([
    'note Rose',
    'scene rose',
  ]);
});

test('any merge adds what it said, can be exported, and changes nothing a second time', () => {
  fc.assert(
    fc.property(anyJournal, anyJournal.map(contentsOf), (local, backup) => {
      const { journal, added } = mergeBackup(local, backup);
      COLLECTIONS.forEach(name =>
        expect(countJournal(journal)[name]).toBe(
          countJournal(local)[name] + added[name],
        ),
      );
      expect(exportedAndImported(journal)).toEqual(journal);

      const again = mergeBackup(journal, backup);
      expect(again.journal).toEqual(journal);
      expect([again.added, again.changed].some(hasAny)).toBe(false);
    }),
    { seed: 20260512, numRuns: 200 },
  );
});
