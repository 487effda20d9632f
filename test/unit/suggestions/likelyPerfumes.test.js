import { usualScenes, wearsUpTo } from '../../../src/domain/suggestions/habits';
import { likelyPerfumes } from '../../../src/domain/suggestions/likelyPerfumes';
import { shiftDay } from '../../../src/domain/time/stamp';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const TODAY = '2026-05-19';

const [cedar, fig] = ['Cedar', 'Fig'].map(name => aPerfume({ name }));

const worn = (perfume, daysAgo, fields) =>
  daysAgo.map(days =>
    aWear(perfume, `${shiftDay(TODAY, -days)}T12:00:00+02:00`, fields),
  );

const offered = (contents, { day = TODAY, timeOfDay = 'day' } = {}) =>
  likelyPerfumes(
    aJournal({ perfumes: [cedar, fig], ...contents }),
    day,
    timeOfDay,
  ).map(({ name }) => name);

test('a habit beats one wear yesterday, which beats an old habit', () => {
  const yesterday = worn(cedar, [1]);
  expect(offered({ wears: [...yesterday, ...worn(fig, [3, 5, 8])] })).toEqual([
    'Fig',
    'Cedar',
  ]);
  expect(
    offered({ wears: [...yesterday, ...worn(fig, [90, 95, 98])] }),
  ).toEqual(['Cedar', 'Fig']);
});

test('the evening perfume comes first in the evening', () => {
  const wears = [
    ...worn(cedar, [1]),
    ...worn(fig, [2], { timeOfDay: 'evening' }),
  ];
  expect(offered({ wears })[0]).toBe('Cedar');
  expect(offered({ wears }, { timeOfDay: 'evening' })[0]).toBe('Fig');
});

test('what was worn this time last year comes back', () => {
  const wears = [...worn(cedar, [180, 181]), ...worn(fig, [366])];
  expect(offered({ wears })[0]).toBe('Fig');
});

test.each([
  ['northern', 'spring'],
  ['southern', 'autumn'],
])('in a %s May, a perfume for %s leads', (hemisphere, season) => {
  const perfumes = ['spring', 'autumn'].map(name =>
    aPerfume({ name, seasons: [name] }),
  );
  const wears = perfumes.flatMap(perfume => worn(perfume, [1]));
  expect(offered({ perfumes, wears, settings: { hemisphere } })[0]).toBe(
    season,
  );
});

test('a finished favourite comes last, except on a day when there was some left', () => {
  const contents = {
    wears: [...worn(cedar, [5, 6, 7]), ...worn(fig, [30])],
    bottles: [
      aBottle(cedar, {
        status: 'empty',
        remainingPct: 0,
        emptiedOn: '2026-05-16',
      }),
    ],
  };
  expect(offered(contents)).toEqual(['Fig', 'Cedar']);
  expect(offered(contents, { day: '2026-05-15' })).toEqual(['Cedar', 'Fig']);
});

test('a new arrival is offered before its first wear, but a new wish is not', () => {
  const createdAt = `${TODAY}T08:00:00+02:00`;
  const regulars = ['A', 'B', 'C', 'D'].map(name => aPerfume({ name }));
  const perfumes = [
    ...regulars,
    aPerfume({ name: 'New', createdAt }),
    aPerfume({ name: 'Wish', createdAt, ownership: 'wishlist' }),
  ];
  const wears = regulars.flatMap((perfume, days) => worn(perfume, [days]));
  expect(offered({ perfumes, wears })).toEqual(['New', 'A', 'B', 'C']);
});

test('habits are read from the latest wears only, however long the journal', () => {
  const wears = worn(cedar, [...Array(1000).keys()]);
  expect(wearsUpTo(aJournal({ wears }).wears, shiftDay(TODAY, -3))).toEqual(
    wears.slice(3, 123),
  );
});

test('usual scenes go by how often they were logged, in any spelling', () => {
  const wears = ['constructor', 'Work', undefined, 'work', 'Work'].flatMap(
    scene => worn(cedar, [1], { scene }),
  );
  expect(usualScenes(aJournal({ wears }).wears, TODAY)).toEqual([
    'Work',
    'constructor',
  ]);
});
