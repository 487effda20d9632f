import { perfumeValues } from '../../../src/domain/forms/perfumeForm';
import {
  duplicateWarning,
  notOwnedWarning,
} from '../../../src/domain/perfumes/warnings';
import { OWNERSHIPS } from '../../../src/domain/records/perfume';
import { draftChanged } from '../../../src/state/slices/draftsSlice';
import {
  journalReplaced,
  perfumeDeleted,
} from '../../../src/state/slices/journalSlice';
import { savePerfume } from '../../../src/state/thunks/perfumes';
import { aCollector } from '../../support/collector';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const cedar = aPerfume({ name: 'L’Été Cedar', brand: 'Maison Orée' });

test('text left in a chip box is saved, and each label becomes one tag', () => {
  const user = aCollector();
  user.savesPerfume('a', {
    name: ' Fig & Salt ',
    topNotes: ['Fig'],
    topNotesText: 'fig, sea salt',
    scenesText: '__proto__',
  });
  user.savesPerfume('b', { name: 'Other', baseNotes: ['FIG'] });

  expect(user.perfume('a')).toMatchObject({
    name: 'Fig & Salt',
    topNotes: ['Fig', 'sea salt'],
    ownership: 'owned',
  });
  expect(
    user
      .all()
      .tags.map(tag => `${tag.kind} ${tag.label}`)
      .sort(),
  ).toEqual(['note Fig', 'note sea salt', 'scene __proto__']);
});

test('each broken limit is reported under its field, and nothing is saved', () => {
  const user = aCollector();
  const errors = user.savesPerfume('a', {
    name: '  ',
    topNotesText: 'x'.repeat(41),
    baseNotes: Array.from({ length: 31 }, (_, index) => `note ${index}`),
    memory: '🌲'.repeat(2000),
  });

  expect(errors).toEqual({
    name: 'Name is required.',
    topNotes: 'Use 40 characters or fewer.',
    baseNotes: 'Keep to 30 or fewer.',
  });
  expect(user.all().perfumes).toEqual([]);
});

test('Save applies only the fields that changed in the form', () => {
  const user = aCollector({ perfumes: [cedar] });
  const initial = perfumeValues(cedar);
  user.savesPerfume(cedar.id);
  expect(user.perfume(cedar.id)).toBe(cedar);

  user.savesPerfume(cedar.id, { ownership: 'sold' });
  user.does(
    savePerfume(cedar.id, { initial, values: { ...initial, brand: '' } }),
  );

  expect(user.perfume(cedar.id)).toEqual({
    ...cedar,
    ownership: 'sold',
    brand: undefined,
    updatedAt: expect.stringContaining('2026-05-19T09:41:03'),
  });
});

test('a second perfume with the same name and brand warns', () => {
  const journal = aJournal({ perfumes: [cedar] });
  const twin = { id: 'new', name: "l'ete cedar ", brand: 'MAISON OREE' };

  expect(duplicateWarning(journal, twin)).toMatch('already have');
  expect(duplicateWarning(journal, { ...twin, brand: '' })).toBeUndefined();
  expect(duplicateWarning(journal, cedar)).toBeUndefined();
});

test('"not owned" is for the wishlist, and what was sold or given away', () => {
  expect(
    OWNERSHIPS.filter(ownership => notOwnedWarning({ ownership })),
  ).toEqual(['wishlist', 'sold', 'gifted_away']);
});

test('deleting a perfume takes its bottles, wears and drafts, and Replace every draft', () => {
  const fig = aPerfume();
  const figWear = aWear(fig, '2026-05-01T09:00:00+02:00');
  const user = aCollector({
    perfumes: [cedar, fig],
    bottles: [aBottle(cedar)],
    wears: [aWear(cedar, '2026-05-02T09:00:00+02:00'), figWear],
  });
  for (const [kind, id, perfumeId] of [
    ['perfume', cedar.id],
    ['bottle', 'b', cedar.id],
    ['wear', 'w', cedar.id],
    ['wear', 'kept', fig.id],
  ]) {
    user.does(draftChanged({ kind, id, initial: {}, values: { perfumeId } }));
  }

  user.does(perfumeDeleted(cedar.id));
  expect(user.all()).toMatchObject({
    perfumes: [fig],
    bottles: [],
    wears: [figWear],
  });
  expect(Object.keys(user.state().drafts)).toEqual(['wear:kept']);

  user.does(journalReplaced(aJournal()));
  expect(user.state().drafts).toEqual({});
});
