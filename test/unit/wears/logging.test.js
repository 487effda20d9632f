import { wearValues } from '../../../src/domain/forms/wearForm';
import { stampAt } from '../../../src/domain/time/stamp';
import { suggestedTimeOfDay } from '../../../src/domain/wears/wearTime';
import { now } from '../../../src/state/fresh';
import { saveWear } from '../../../src/state/thunks/wears';
import { aCollector } from '../../support/collector';
import { aPerfume, aWear } from '../../support/records';

const cedar = aPerfume();
const perfumeId = cedar.id;
const inAuckland = aWear(cedar, '2026-01-12T00:30:45+13:00');

let user;
beforeEach(() => {
  user = aCollector({ perfumes: [cedar], wears: [inAuckland] });
});

test('an untouched date and time mean now, to the second', () => {
  user.savesWear('w', { perfumeId, scene: ' Work ', sprays: '4' });

  expect(user.wear('w')).toEqual({
    id: 'w',
    perfumeId,
    wornAt: now(),
    timeOfDay: 'morning',
    scene: 'Work',
    sprays: 4,
    updatedAt: now(),
  });
  expect(user.all().tags).toMatchObject([{ kind: 'scene', label: 'Work' }]);
});

test('a form saved hours later keeps the time that it shows', () => {
  const initial = wearValues({ wornAt: now(), perfumeId });
  jest.advanceTimersByTime(9 * 3_600_000);
  user.does(saveWear('w', { initial, values: initial }));

  expect(user.wear('w').wornAt).toMatch('2026-05-19T09:41:00');
  expect(user.wear('w').timeOfDay).toBe('morning');
});

test('a form opened on a calendar day logs on that day', () => {
  const initial = {
    ...wearValues({ wornAt: now(), perfumeId }),
    day: '2026-05-12',
  };
  user.does(saveWear('w', { initial, values: initial }));

  expect(user.wear('w').wornAt).toMatch('2026-05-12T09:41:00');
});

test('a double tap on Save logs once', () => {
  const initial = wearValues({ wornAt: now() });
  const form = { initial, values: { ...initial, perfumeId } };
  user.does(saveWear('w', form));
  const { journal } = user.state();
  user.does(saveWear('w', form));

  expect(user.state().journal).toBe(journal);
});

test('21:15 backdated across a clock change is still 21:15', () => {
  user.savesWear('w', { perfumeId, day: '2026-01-15', time: '21:15' });

  const { wornAt, timeOfDay } = user.wear('w');
  expect(wornAt).toMatch('2026-01-15T21:15:00');
  expect(new Date(wornAt)).toEqual(new Date(2026, 0, 15, 21, 15));
  expect(timeOfDay).toBe('night');
});

test('an entry from another zone keeps its day and time when it is saved', () => {
  user.savesWear(inAuckland.id);
  expect(user.wear(inAuckland.id)).toBe(inAuckland);

  user.savesWear(inAuckland.id, { note: 'Late ferry' });
  expect(user.wear(inAuckland.id).wornAt).toBe(inAuckland.wornAt);
});

test('it keeps its offset for a corrected time, but not on another day', () => {
  user.savesWear(inAuckland.id, { time: '01:15' });
  expect(user.wear(inAuckland.id).wornAt).toBe('2026-01-12T01:15:00+13:00');

  user.savesWear(inAuckland.id, { day: '2026-05-02' });
  expect(user.all().wears).toMatchObject([
    { wornAt: stampAt('2026-05-02', '01:15') },
  ]);
});

test.each([
  [{ perfumeId: undefined }, 'Choose a perfume.'],
  [{ day: '2026-05-20' }, 'Choose a date that is not in the future.'],
  [{ time: '09:42' }, 'Choose a time that is not in the future.'],
  [{ sprays: '0' }, 'Enter 1 to 99 sprays, or leave it blank.'],
  [{ sprays: '2.5' }, 'Enter 1 to 99 sprays, or leave it blank.'],
  [{ sprays: 'lots' }, 'Enter a number of sprays, or leave it blank.'],
  [{ scene: 'x'.repeat(41) }, 'Use 40 characters or fewer.'],
])('%j is refused', (typed, message) => {
  const [field] = Object.keys(typed);

  expect(user.savesWear('w', { perfumeId, ...typed })).toEqual({
    [field]: message,
  });
  expect(user.wear('w')).toBeUndefined();
});

test('a future entry from a backup can still be given a note', () => {
  const future = aWear(cedar, '2030-01-01T09:00:00Z');
  user = aCollector({ perfumes: [cedar], wears: [future] });

  expect(user.savesWear(future.id, { note: 'Soon' })).toBeUndefined();
});

test.each([
  ['05:00', '10:59', 'morning'],
  ['11:00', '16:59', 'day'],
  ['17:00', '20:59', 'evening'],
  ['21:00', '04:59', 'night'],
])('%s to %s suggests %s', (from, to, timeOfDay) => {
  expect([from, to].map(suggestedTimeOfDay)).toEqual([timeOfDay, timeOfDay]);
});
