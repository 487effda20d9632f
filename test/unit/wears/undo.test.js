import {
  perfumeDeleted,
  wearDeleted,
  wearRestored,
  wearUndone,
} from '../../../src/state/slices/journalSlice';
import { deleteBottle, updateLevel } from '../../../src/state/thunks/bottles';
import { aCollector, TODAY } from '../../support/collector';
import { aBottle, aPerfume } from '../../support/records';

const cedar = aPerfume();
const sealed = aBottle(cedar);

let user;
let logged;
beforeEach(() => {
  user = aCollector({ perfumes: [cedar], bottles: [sealed] });
  user.savesWear('w', { perfumeId: cedar.id, day: '2026-05-12' }, result => {
    logged = result;
  });
});

describe('Undo of a new wear', () => {
  test('seals its bottle again', () => {
    user.does(wearUndone(logged));

    expect(user.all().wears).toEqual([]);
    expect(user.all().bottles).toEqual([sealed]);
  });

  test('keeps the bottle open for a wear logged since', () => {
    user.savesWear('later', { perfumeId: cedar.id });
    user.does(wearUndone(logged));

    expect(user.bottle(sealed.id)).toMatchObject({
      status: 'in_use',
      openedOn: TODAY,
    });
  });

  test('keeps a level set since', () => {
    user.does(updateLevel(sealed.id, 80));
    user.does(wearUndone(logged));

    expect(user.all()).toMatchObject({
      wears: [],
      bottles: [{ remainingPct: 80 }],
    });
  });

  test('keeps a wear edited since', () => {
    user.savesWear('w', { note: 'Asked about twice' });
    user.does(wearUndone(logged));

    expect(user.wear('w').note).toBe('Asked about twice');
  });
});

describe('Undo of a deleted wear', () => {
  beforeEach(() => {
    user.does(wearDeleted(logged.wear));
  });

  test('brings it back, and neither step changes the bottle', () => {
    expect(user.all().wears).toEqual([]);
    user.does(wearRestored(logged.wear));

    expect(user.all().wears).toEqual([logged.wear]);
    expect(user.bottle(sealed.id)).toBe(logged.bottle.after);
  });

  test('does not point it at a bottle deleted since', () => {
    user.does(deleteBottle(sealed.id));
    user.does(wearRestored(logged.wear));

    expect(user.wear('w').bottleId).toBeUndefined();
  });

  test('does nothing once its perfume is deleted', () => {
    user.does(perfumeDeleted(cedar.id));
    user.does(wearRestored(logged.wear));

    expect(user.all().wears).toEqual([]);
  });
});
