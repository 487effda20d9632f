import { deleteBottle } from '../../../src/state/thunks/bottles';
import { aCollector, TODAY } from '../../support/collector';
import { aBottle, aPerfume, aWear } from '../../support/records';

const cedar = aPerfume();
const perfumeId = cedar.id;
const DAY = '2026-03-10';

const sealed = (id, fields) => aBottle(cedar, { id, ...fields });
const open = (id, openedOn, fields) =>
  sealed(id, { status: 'in_use', openedOn, ...fields });
const empty = (id, emptiedOn) =>
  sealed(id, { status: 'empty', remainingPct: 0, emptiedOn });
const owning = (bottles, wears = []) =>
  aCollector({ perfumes: [cedar], bottles, wears });
const wornFrom = (bottleId, day) =>
  aWear(cedar, `${day}T09:00:00+01:00`, { bottleId });

test.each([
  ['one acquired that day', [sealed('chosen', { acquiredOn: DAY })]],
  ['one emptied that day', [sealed('a'), empty('chosen', DAY)]],
  ['one open that day', [open('a', '2026-04-01'), open('chosen', DAY)]],
  [
    'one opened later, before a sealed one',
    [sealed('a'), open('chosen', '2026-04-01')],
  ],
  [
    'the oldest sealed one',
    [
      sealed('a', { acquiredOn: '2026-02-01' }),
      sealed('chosen', { acquiredOn: '2026-01-01' }),
    ],
  ],
  [
    'one sold since',
    [open('chosen', DAY, { parted: { how: 'sold', on: DAY } })],
  ],
])('a wear comes from %s', (_, bottles) => {
  const user = owning(bottles);
  user.savesWear('w', { perfumeId, day: DAY });

  expect(user.wear('w').bottleId).toBe('chosen');
});

test('a wear is logged with no bottle when none is known to have been on hand', () => {
  const user = owning([
    sealed('later', { acquiredOn: '2026-03-11' }),
    empty('earlier', '2026-03-09'),
    empty('undated'),
    sealed('lost', { parted: { how: 'lost' } }),
  ]);
  user.savesWear('w', { perfumeId, day: DAY });
  expect(user.wear('w').bottleId).toBeUndefined();

  user.savesWear('w', { bottleId: 'undated' });
  expect(user.wear('w').bottleId).toBe('undated');
});

test('the bottle of a sold perfume is not on hand', () => {
  const user = owning([sealed('a')]);
  user.savesPerfume(perfumeId, { ownership: 'sold' });
  user.savesWear('w', { perfumeId });

  expect(user.wear('w').bottleId).toBeUndefined();
});

test('of several open bottles, the last worn is chosen', () => {
  const user = owning(
    [open('a', DAY), open('b', DAY), open('c', DAY)],
    [wornFrom('a', '2026-04-01'), wornFrom('b', '2026-04-02')],
  );
  user.savesWear('w', { perfumeId });

  expect(user.wear('w').bottleId).toBe('b');
});

test('a bottle finished today gives way to the backup opened after it', () => {
  const user = owning(
    [empty('a', TODAY), open('backup', TODAY)],
    [wornFrom('a', DAY)],
  );
  user.savesWear('w', { perfumeId });

  expect(user.wear('w').bottleId).toBe('backup');
});

test('a sealed backup stays sealed until the user picks it', () => {
  const user = owning([sealed('backup'), open('current', DAY)]);
  user.savesWear('first', { perfumeId });
  expect(user.bottle('backup').status).toBe('unopened');

  user.savesWear('second', { perfumeId, bottleId: 'backup' });
  expect(user.bottle('backup')).toMatchObject({
    status: 'in_use',
    remainingPct: 100,
    openedOn: TODAY,
    updatedAt: user.wear('second').updatedAt,
  });
});

test('a wear before the opening moves it back', () => {
  const user = owning([open('a', '2026-04-01')]);
  user.savesWear('w', { perfumeId, day: DAY });

  expect(user.bottle('a').openedOn).toBe(DAY);
});

test('a new day or perfume chooses again, unless the bottle still fits', () => {
  const fig = aPerfume();
  const wear = wornFrom('old', '2026-02-01');
  const user = aCollector({
    perfumes: [cedar, fig],
    bottles: [
      empty('old', DAY),
      open('new', '2026-01-01'),
      aBottle(fig, { id: 'fig' }),
    ],
    wears: [wear, wornFrom('new', '2026-02-02')],
  });
  const bottleAfter = typed => {
    user.savesWear(wear.id, typed);
    return user.wear(wear.id).bottleId;
  };

  expect(bottleAfter({ day: DAY })).toBe('old');
  expect(bottleAfter({ day: '2026-03-11' })).toBe('new');
  expect(bottleAfter({ perfumeId: fig.id })).toBe('fig');
  expect(user.all().wears).toHaveLength(2);
});

test('the wears of a deleted bottle stay, and editing one opens no other', () => {
  const wear = wornFrom('a', DAY);
  const user = owning([open('a', DAY), sealed('b')], [wear]);
  user.does(deleteBottle('a'));
  expect(user.wear(wear.id)).toMatchObject({
    bottleId: undefined,
    updatedAt: expect.stringContaining(TODAY),
  });

  user.savesWear(wear.id, { note: 'Still lovely' });
  expect(user.all().bottles).toEqual([sealed('b')]);
});
