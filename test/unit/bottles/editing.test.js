import { placeAmongItsKind } from '../../../src/domain/bottles/order';
import { bottleValues } from '../../../src/domain/forms/bottleForm';
import { BLANK_PAST_EMPTY } from '../../../src/domain/forms/pastEmptyForm';
import { stampAt } from '../../../src/domain/time/stamp';
import { now } from '../../../src/state/fresh';
import { saveBottle, savePastEmpty } from '../../../src/state/thunks/bottles';
import { aCollector, TODAY } from '../../support/collector';
import { aBottle, aPerfume } from '../../support/records';

const cedar = aPerfume({ ownership: 'wishlist' });
const perfumeId = cedar.id;

let user;
beforeEach(() => {
  user = aCollector({ perfumes: [cedar] });
});

const stateOf = ({ status, remainingPct, readings }) =>
  `${status} ${remainingPct}: ${readings.map(({ pct }) => pct).join(' ')}`;

test.each([
  [[{}], 'unopened 100: 100'],
  [[{ remainingPct: '60' }], 'in_use 60: 60'],
  [[{ remainingPct: '0' }], 'empty 0: 0'],
  [[{ status: 'empty' }], 'empty 0: 0'],
  [[{}, { source: 'Market' }], 'unopened 100: 100'],
  [[{}, { status: 'in_use' }], 'in_use 100: 100'],
  [[{}, { remainingPct: '60' }], 'in_use 60: 100 60'],
  [[{}, { remainingPct: '0', status: 'in_use' }], 'empty 0: 100 0'],
  [[{}, { remainingPct: '', status: 'empty' }], 'empty 0: 100 0'],
  [[{ remainingPct: '60' }, { remainingPct: '60%' }], 'in_use 60: 60'],
  [[{ remainingPct: '60' }, { remainingPct: '100' }], 'in_use 100: 60 100'],
  [[{ remainingPct: '60' }, { status: 'unopened' }], 'unopened 100: 60 100'],
  [[{}, { status: 'empty' }, { remainingPct: '5' }], 'in_use 5: 100 5'],
  [
    [{ remainingPct: '60' }, { status: 'empty' }, { status: 'in_use' }],
    'in_use 60: 60',
  ],
])('saving %j gives %s', (saves, state) => {
  for (const typed of saves) {
    expect(user.savesBottle('b', { perfumeId, ...typed })).toBeUndefined();
  }
  expect(stateOf(user.bottle('b'))).toBe(state);
});

test('a blank level is not 0', () => {
  user.savesBottle('b', { perfumeId, remainingPct: '60' });

  expect(user.savesBottle('b', { remainingPct: '' })).toEqual({
    remainingPct: 'Enter a whole number from 0 to 100.',
  });
  expect(user.bottle('b').remainingPct).toBe(60);
});

test('a bottle added empty needs a level to be in use again', () => {
  user.savesBottle('b', { perfumeId, status: 'empty' });

  expect(user.savesBottle('b', { status: 'in_use' })).toEqual({
    remainingPct: 'Enter how much is left in it.',
  });
});

test('a full bottle is read on the day it came, and any other now', () => {
  const acquiredOn = '2026-02-01';
  user.savesBottle('used', { perfumeId, acquiredOn, remainingPct: '70' });
  expect(user.bottle('used').readings).toEqual([{ at: now(), pct: 70 }]);

  for (const day of [acquiredOn, '2025-02-01']) {
    user.savesBottle('full', { perfumeId, acquiredOn: day });
    expect(user.bottle('full').readings).toEqual([
      { at: stampAt(day, '00:00'), pct: 100 },
    ]);
  }
});

test('93,5 is 93.50, and reopens and saves again unchanged', () => {
  user.savesBottle('b', { perfumeId, price: '93,5', sizeMl: '1,5' });
  const saved = user.bottle('b');
  expect(saved).toMatchObject({ price: 93.5, sizeMl: 1.5 });
  expect(bottleValues(saved)).toMatchObject({ price: '93.50', sizeMl: '1.5' });

  user.savesBottle('b');
  expect(user.bottle('b')).toBe(saved);
});

test('a price of 0 is a price, and blank is none', () => {
  user.savesBottle('b', { perfumeId, price: '0' });
  expect(user.bottle('b').price).toBe(0);

  user.savesBottle('b', { price: '' });
  expect(user.bottle('b').price).toBeUndefined();
});

test.each([
  ['emptiedOn', '2026-05-20', 'Choose a date that is not in the future.'],
  ['emptiedOn', '2026-02-28', 'That is before it was opened, on 1 Mar 2026.'],
  ['openedOn', '2026-01-31', 'That is before it was acquired, on 1 Feb 2026.'],
  ['acquiredOn', '2026-03-02', 'That is after it was opened, on 1 Mar 2026.'],
])('%s of %s is refused', (field, day, message) => {
  user.savesBottle('b', {
    perfumeId,
    status: 'empty',
    acquiredOn: '2026-02-01',
    openedOn: '2026-03-01',
  });

  expect(user.savesBottle('b', { [field]: day })).toEqual({ [field]: message });
});

test('oddities from a backup block no other edit, and survive it', () => {
  const odd = aBottle(cedar, {
    status: 'in_use',
    price: 85.555,
    acquiredOn: '2030-01-01',
    openedOn: '2020-01-01',
  });
  user = aCollector({ perfumes: [cedar], bottles: [odd] });
  user.savesBottle(odd.id, { source: 'Market' });

  expect(user.bottle(odd.id)).toEqual({
    ...odd,
    source: 'Market',
    updatedAt: now(),
  });
});

test('a bottle opened while its editor was open stays open', () => {
  user.savesBottle('b', { perfumeId });
  const initial = bottleValues(user.bottle('b'));
  user.savesWear('w', { perfumeId });
  user.does(saveBottle('b', { initial, values: { ...initial, price: '80' } }));

  expect(user.bottle('b')).toMatchObject({
    price: 80,
    status: 'in_use',
    openedOn: TODAY,
  });
});

test.each([
  [{}, 'owned'],
  [{ markOwned: false }, 'wishlist'],
  [{ status: 'empty' }, 'wishlist'],
])('adding %j to a wishlist perfume leaves it %s', (typed, ownership) => {
  user.savesBottle('b', { perfumeId, ...typed });

  expect(user.perfume(perfumeId).ownership).toBe(ownership);
});

test.each([
  ['sold', 'sold'],
  ['gifted_away', 'gifted'],
])(
  'buying a %s perfume again brings back none of its old bottles',
  (ownership, how) => {
    const fig = aPerfume({ ownership });
    const unfinished = aBottle(fig, { status: 'in_use', remainingPct: 60 });
    const others = [
      aBottle(fig, { status: 'empty', remainingPct: 0 }),
      aBottle(fig, { parted: { how: 'lost', on: '2025-03-01' } }),
    ];
    user = aCollector({ perfumes: [fig], bottles: [unfinished, ...others] });
    user.savesBottle('new', { perfumeId: fig.id });
    user.savesWear('w', { perfumeId: fig.id });

    expect(user.bottle(unfinished.id).parted).toEqual({ how });
    expect(others.map(({ id }) => user.bottle(id))).toEqual(others);
    expect(user.wear('w').bottleId).toBe('new');
  },
);

test('bottles are numbered by the best-known start of their life', () => {
  const lives = {
    rebought: {},
    opened: { status: 'in_use', openedOn: '2026-01-01' },
    acquired: { acquiredOn: '2025-01-01' },
    emptied: { status: 'empty', emptiedOn: '2024-01-01' },
    forgotten: { status: 'empty' },
  };
  const ids = Object.keys(lives);
  ids.forEach(id => user.savesBottle(id, { perfumeId, ...lives[id] }));

  expect(
    ids.map(id => placeAmongItsKind(user.state().journal, user.bottle(id))),
  ).toEqual([5, 4, 3, 2, 1]);
});

describe('a past empty', () => {
  const adds = typed =>
    user.does(savePastEmpty('b', { ...BLANK_PAST_EMPTY, ...typed }));

  test('needs only a perfume, and is given no date', () => {
    adds({ perfumeId });

    expect(user.bottle('b')).toMatchObject({
      status: 'empty',
      remainingPct: 0,
      emptiedOn: undefined,
    });
    expect(user.finishing()).toBeUndefined();
  });

  test('can create its perfume, once the user says whether it is owned', () => {
    expect(adds({})).toEqual({
      name: 'Name is required.',
      ownership: 'Say whether you own it now.',
    });
    const perfume = { name: 'Thé Fumé', ownership: 'sampled' };
    adds(perfume);
    adds(perfume);

    expect(user.perfume(user.bottle('b').perfumeId)).toMatchObject(perfume);
    expect(user.all().perfumes).toHaveLength(2);
  });
});
