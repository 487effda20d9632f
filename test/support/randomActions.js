/* eslint-env jest */
import fc from 'fast-check';
import { wasOnHand } from '../../src/domain/bottles/onHand';
import { BOTTLE_STATUSES } from '../../src/domain/records/bottle';
import { shiftDay } from '../../src/domain/time/stamp';
import { wearDeleted } from '../../src/state/slices/journalSlice';
import {
  deleteBottle,
  partWith,
  removeReading,
  reopenBottle,
  takeBack,
  updateLevel,
} from '../../src/state/thunks/bottles';
import { TODAY } from './collector';
import { aPerfume } from './records';

export const PERFUMES = [aPerfume({ id: 'cedar' }), aPerfume({ id: 'fig' })];

const ACTIONS = {
  saveBottle(user, { bottleId, perfumeId, bottleFields }) {
    const owner = user.bottle(bottleId)?.perfumeId ?? perfumeId;
    user.savesBottle(bottleId, { ...bottleFields, perfumeId: owner });
  },
  saveWear(user, { wearId, perfumeId, wearFields }) {
    const isNew = !user.wear(wearId);
    user.savesWear(wearId, { ...wearFields, perfumeId });
    const bottle = user.bottle(user.wear(wearId)?.bottleId);
    if (isNew && bottle) {
      const day = wearFields.day ?? TODAY;
      expect(wasOnHand(bottle, user.perfume(perfumeId), day)).not.toBe('no');
      expect(bottle.status).not.toBe('unopened');
    }
  },
  logAndUndo(user, { perfumeId, wearFields }) {
    const before = user.all();
    const errors = user.savesWear('mistake', { ...wearFields, perfumeId });
    if (!errors) {
      user.undoes();
    }
    expect(user.all()).toEqual(before);
  },
  deleteWear: (user, { wearId }) =>
    user.wear(wearId) && user.does(wearDeleted(user.wear(wearId))),
  answer: (user, { day }) =>
    user.finishing() && user.answers({ emptiedOn: day, openBackup: true }),
  partWith(user, { bottleId, day }) {
    const bottle = user.bottle(bottleId);
    return bottle && user.does(partWith(bottle, { how: 'sold', on: day }));
  },
  undoLate: (user, { index }) => user.undoes(index),
  updateLevel: (user, { bottleId, pct }) =>
    user.does(updateLevel(bottleId, pct)),
  removeReading: (user, { bottleId, index }) =>
    user.does(removeReading(bottleId, index)),
  reopen: (user, { bottleId }) => user.does(reopenBottle(bottleId)),
  takeBack: (user, { bottleId }) => user.does(takeBack(bottleId)),
  deleteBottle: (user, { bottleId }) => user.does(deleteBottle(bottleId)),
};

const anyDay = fc
  .integer({ min: -6, max: 1 })
  .map(days => shiftDay(TODAY, days));
const anyLevel = fc.constantFrom(0, 1, 35, 80, 100);
const anyBottle = fc.constantFrom('a', 'b', 'c');
const someOf = fields => fc.record(fields, { requiredKeys: [] });

export const anyStep = fc.record({
  action: fc.oneof(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.constantFrom('saveBottle', 'saveWear', 'updateLevel'),
  ),
  perfumeId: fc.constantFrom('cedar', 'fig'),
  bottleId: anyBottle,
  wearId: fc.constantFrom('v', 'w', 'x', 'y', 'z'),
  index: fc.nat(3),
  pct: anyLevel,
  day: anyDay,
  bottleFields: someOf({
    sizeMl: fc.constantFrom('', '1,5', '50'),
    remainingPct: anyLevel.map(String),
    status: fc.constantFrom(...BOTTLE_STATUSES),
    acquiredOn: anyDay,
    openedOn: anyDay,
    emptiedOn: anyDay,
  }),
  wearFields: someOf({
    bottleId: anyBottle,
    day: anyDay,
    sprays: fc.constantFrom('', '2', '40'),
    lastDropOf: anyBottle,
  }),
});

export const perform = (user, step) => ACTIONS[step.action](user, step);
