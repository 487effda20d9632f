import {
  deleteBottle,
  markEmpty,
  partWith,
  removeReading,
  reopenBottle,
  takeBack,
  updateLevel,
} from '../../../src/state/thunks/bottles';
import { applyUndo } from '../../../src/state/thunks/undo';
import { aCollector, TODAY } from '../../support/collector';
import { aBottle, aPerfume } from '../../support/records';

const fig = aPerfume();
const low = aBottle(fig, {
  status: 'in_use',
  remainingPct: 25,
  openedOn: '2025-08-09',
  readings: [
    { at: '2025-08-01T00:00:00+02:00', pct: 100 },
    { at: '2026-04-03T09:00:00+02:00', pct: 25 },
  ],
});
const backup = aBottle(fig);
const lastDrop = { perfumeId: fig.id, lastDropOf: low.id };
const touched = { updatedAt: expect.stringContaining(TODAY) };

let user;
beforeEach(() => {
  user = aCollector({ perfumes: [fig], bottles: [low, backup] });
});

test.each([
  ['Mark empty', () => user.does(markEmpty(low.id))],
  ['a level of 0', () => user.savesBottle(low.id, { remainingPct: '0' })],
  ['the status', () => user.savesBottle(low.id, { status: 'empty' })],
  ['the last drop', () => user.savesWear('w', lastDrop)],
])('%s empties the bottle, and Undo restores it exactly', (_, empties) => {
  empties();
  expect(user.bottle(low.id)).toMatchObject({
    status: 'empty',
    remainingPct: 0,
    emptiedOn: TODAY,
    readings: [...low.readings, { pct: 0 }],
    ...touched,
  });

  user.does(applyUndo(user.finishing().undo));
  expect(user.bottle(low.id)).toEqual(low);
  expect(user.finishing()).toBeUndefined();
});

test('every question can be skipped', () => {
  user.does(markEmpty(low.id));
  const emptied = user.all();
  user.answers();

  expect(user.all()).toEqual(emptied);
  expect(user.finishing()).toBeUndefined();
});

test('the answers are saved, and the backup is opened', () => {
  const answers = {
    emptiedOn: '2026-05-01',
    buyAgain: 'yes',
    finalNote: 'One whole summer.',
  };
  user.does(markEmpty(low.id));
  user.answers({ ...answers, openBackup: true });

  expect(user.bottle(low.id)).toMatchObject(answers);
  expect(user.bottle(low.id).readings.at(-1).at).toMatch('2026-05-01');
  expect(user.bottle(backup.id)).toMatchObject({
    status: 'in_use',
    openedOn: TODAY,
  });
});

test('a date out of order keeps the sheet open', () => {
  user.does(markEmpty(low.id));

  expect(user.answers({ emptiedOn: '2025-08-08' })).toEqual({
    emptiedOn: 'That is before it was opened, on 9 Aug 2025.',
  });
  expect(user.finishing()).toBeDefined();
});

test('a backdated last drop empties the bottle that day, until the wear is undone', () => {
  user.savesWear('w', { ...lastDrop, day: '2026-05-12' });
  expect(user.bottle(low.id).emptiedOn).toBe('2026-05-12');

  user.undoes();
  expect(user.bottle(low.id)).toEqual(low);
  expect(user.finishing()).toBeUndefined();
});

test('a tick for one bottle empties no other, when a new day changes the source', () => {
  const decant = {
    perfumeId: fig.id,
    status: 'in_use',
    acquiredOn: '2026-05-15',
  };
  user.savesBottle('decant', decant);
  user.savesWear('w', { ...lastDrop, lastDropOf: 'decant', day: '2026-05-14' });

  expect(user.wear('w').bottleId).toBe(low.id);
  expect(user.all().bottles.map(({ status }) => status)).not.toContain('empty');
});

test('only a wear with no later reading or wear can be the last drop', () => {
  user.savesWear('beforeReading', { ...lastDrop, day: '2026-03-01' });
  user.savesWear('now', { perfumeId: fig.id });
  user.savesWear('beforeWear', { ...lastDrop, time: '08:00' });
  expect(user.bottle(low.id).status).toBe('in_use');

  user.savesWear('secondsLater', lastDrop);
  expect(user.bottle(low.id).status).toBe('empty');
});

test('Undo in the sheet keeps the wear, and the bottle that it opened', () => {
  user.savesWear('w', {
    ...lastDrop,
    bottleId: backup.id,
    lastDropOf: backup.id,
  });
  user.does(applyUndo(user.finishing().undo));

  expect(user.wear('w').bottleId).toBe(backup.id);
  expect(user.bottle(backup.id).status).toBe('in_use');
});

test('Undo of a last drop is whole after skipped questions', () => {
  const before = user.all();
  user.savesWear('w', lastDrop);
  user.answers();
  user.undoes();

  expect(user.all()).toEqual(before);
});

test.each([{ buyAgain: 'yes' }, { openBackup: true }])(
  'Undo of a last drop does nothing after the answer %j',
  answers => {
    user.savesWear('w', lastDrop);
    user.answers(answers);
    const answered = user.all();
    user.undoes(2);

    expect(user.all()).toEqual(answered);
  },
);

test('a late Undo overwrites no edit, and brings back no deleted bottle', () => {
  user.does(markEmpty(low.id));
  const undo = applyUndo(user.finishing().undo);
  user.savesBottle(low.id, { price: '85' });
  user.does(undo);
  expect(user.bottle(low.id)).toMatchObject({ status: 'empty', price: 85 });

  user.does(deleteBottle(low.id));
  user.does(undo);
  expect(user.all().bottles).toEqual([backup]);
});

test.each([
  ['Reopening', () => reopenBottle(low.id)],
  ['Removing the 0 reading', () => removeReading(low.id, 2)],
])('%s clears the date and restores the level', (_, action) => {
  user.does(markEmpty(low.id));
  user.does(action());

  expect(user.bottle(low.id)).toEqual({ ...low, ...touched });
});

test('Update level always adds a reading, and a sole reading stays', () => {
  const levels = () => user.bottle(low.id).readings.map(({ pct }) => pct);
  user.does(updateLevel(low.id, 25));
  expect(levels()).toEqual([100, 25, 25]);

  [1, 1, 0].forEach(index => user.does(removeReading(low.id, index)));
  expect(levels()).toEqual([100]);
  expect(user.bottle(low.id).remainingPct).toBe(100);
});

test('a bottle parted with is not emptied, and can be taken back', () => {
  expect(
    user.does(partWith(low, { how: 'sold', on: '2025-01-01' })).on,
  ).toMatch('before it was opened');
  const parted = { how: 'sold', on: TODAY };
  user.does(partWith(low, parted));
  expect(user.savesBottle(low.id, { status: 'empty' }).status).toMatch(
    'Take it back',
  );
  expect(user.bottle(low.id)).toEqual({ ...low, parted, ...touched });

  user.does(takeBack(low.id));
  expect(user.bottle(low.id)).toEqual({ ...low, ...touched });
});
