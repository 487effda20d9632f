import { secondsOf, timelineOf } from '../../../src/domain/video/timeline';
import { aPerfume } from '../../support/records';

const cedar = aPerfume({
  name: 'Cedar Dusk',
  brand: 'Maison Orée',
  scentTypes: ['Woody'],
  topNotes: ['bergamot'],
  baseNotes: ['musk'],
  memory: 'The night train to Trieste',
});
const bare = aPerfume({ name: 'Blank Page' });

const durationsOf = timeline => timeline.map(scene => scene.durationMs);

test('an introduction shows each perfume, then its notes', () => {
  const timeline = timelineOf('introduce', [cedar, bare]);

  expect(durationsOf(timeline)).toEqual([3000, 3000, 3000]);
  expect(
    timeline.map(({ poster }) => [poster.title, poster.blocks[0]?.kind]),
  ).toEqual([
    ['Cedar Dusk', undefined],
    ['Cedar Dusk', 'pyramid'],
    ['Blank Page', undefined],
  ]);
});

test('a quiz asks for 3 s and reveals for 2 s, and skips a perfume with no notes', () => {
  const timeline = timelineOf('quiz', [bare, cedar]);

  expect(durationsOf(timeline)).toEqual([3000, 2000]);
  expect(timeline[0].poster.blocks[0].notes.topNotes).toEqual(['bergamot']);
  expect(timeline[1].poster).toMatchObject({
    title: 'Cedar Dusk',
    subtitle: 'Maison Orée',
  });
});

test('a question depends on nothing but the notes', () => {
  const other = {
    ...cedar,
    name: 'Iris Papier',
    brand: 'Tarn',
    scentTypes: ['Floral'],
    rating: 5,
  };

  expect(timelineOf('quiz', [other])[0]).toEqual(
    timelineOf('quiz', [cedar])[0],
  );
});

test.each([
  [{ name: 'Vétiver' }, 'Haitian vetiver', '(secret)'],
  [{ name: 'Orange Blossom' }, 'orange-blossom', '(secret)'],
  [{ brand: 'Tarn' }, 'Tarn accord', '(secret)'],
  [{ name: '白檀' }, 'インド白檀', '(secret)'],
  [{ name: 'Rose' }, 'rosemary', 'rosemary'],
  [{ name: 'Cedar Dusk' }, 'cedar', 'cedar'],
])('a question about %j shows the note %s as %s', (fields, note, shown) => {
  const [question] = timelineOf('quiz', [
    aPerfume({ ...fields, topNotes: [note] }),
  ]);

  expect(question.poster.blocks[0].notes.topNotes).toEqual([shown]);
});

test.each([
  ['introduce', 30],
  ['quiz', 25],
])(
  '%s stops at five perfumes and %i s, and holds no memory',
  (kind, seconds) => {
    const timeline = timelineOf(kind, Array(8).fill(cedar));

    expect(secondsOf(timeline)).toBe(seconds);
    expect(JSON.stringify(timeline)).not.toContain('Trieste');
  },
);
