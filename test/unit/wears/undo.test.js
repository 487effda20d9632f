import {
  perfumeDeleted,
  wearDeleted,
} from '../../../src/state/slices/journalSlice';
import { deleteBottle, updateLevel } from '../../../src/state/thunks/bottles';
import { aCollector } from '../../support/collector';
import { aBottle, aPerfume } from '../../support/records';

const cedar = aPerfume();
const sealed = aBottle(cedar);

let user;
beforeEach(() => {
  user = aCollector({ perfumes: [cedar], bottles: [sealed] });
  user.savesWear('w', { perfumeId: cedar.id, day: '2026-05-12' });
});

test('Undo of a new wear seals its bottle again', () => {
  user.undoes();

  expect(user.all().wears).toEqual([]);
  expect(user.all().bottles).toEqual([sealed]);
});

test('Undo of a deleted wear brings it back, and neither step changes the bottle', () => {
  const logged = user.all();
  user.does(wearDeleted(user.wear('w')));
  expect(user.all()).toEqual({ ...logged, wears: [] });

  user.undoes();
  expect(user.all()).toEqual(logged);
});

test.each([
  ['another wear', () => user.savesWear('later', { perfumeId: cedar.id })],
  ['an edit', () => user.savesWear('w', { note: 'Asked about twice' })],
  ['a new level', () => user.does(updateLevel(sealed.id, 80))],
  ['deleting the bottle', () => user.does(deleteBottle(sealed.id))],
  ['deleting the perfume', () => user.does(perfumeDeleted(cedar.id))],
])('an Undo from before %s changes nothing', (_, changes) => {
  changes();
  const changed = user.all();
  user.undoes(2);

  expect(user.all()).toEqual(changed);
});
