import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';
import { postersOf } from './postersOf';

const cedar = aPerfume({
  name: 'Cedar Dusk',
  topNotes: ['bergamot'],
  memory: 'A private memory',
});
const fig = aPerfume({ name: 'Fig & Salt' });
const empty = aBottle(cedar, {
  status: 'empty',
  remainingPct: 0,
  sizeMl: 50,
  price: 93.5,
  source: 'A private seller',
  acquiredOn: '2026-03-01',
  openedOn: '2026-03-10',
  emptiedOn: '2026-05-12',
  finalNote: 'A private farewell',
});
const from = { bottleId: empty.id, note: 'A private evening' };
const journal = aJournal({
  perfumes: [cedar, fig],
  bottles: [empty],
  wears: [
    aWear(cedar, '2026-04-02T09:00:00+02:00', from),
    aWear(cedar, '2026-05-12T09:00:00+02:00', { ...from, scene: 'Work' }),
    aWear(fig, '2026-05-12T23:30:00+02:00'),
  ],
});

const posters = postersOf(journal, cedar.id);
const withPrices = postersOf(journal, cedar.id, { prices: true });

const mentioning = (all, words) =>
  Object.keys(all).filter(name => words.test(JSON.stringify(all[name])));

test('memories and notes reach no image', () => {
  expect(mentioning(posters, /private/)).toEqual([]);
  expect(mentioning(withPrices, /private/)).toEqual([]);
});

test('money shows only with Show prices', () => {
  const money = /€|93\.5|46\.75/;

  expect(mentioning(posters, money)).toEqual([]);
  expect(mentioning(withPrices, money)).toEqual([
    'perfume',
    'bottle',
    'summary',
    'empties',
  ]);
});

test('a finished bottle tells how long it lasted and what it cost', () => {
  expect(withPrices.bottle.blocks[0].figures).toEqual([
    { value: '2 months', label: 'lasted' },
    { value: '2', label: 'wears' },
    { value: '€93.50', label: 'paid' },
    { value: '€46.75', label: 'a wear' },
  ]);
});

test('a year’s shelf holds its empties', () => {
  expect(posters.shelf.blocks[0].items).toMatchObject([
    { label: 'Cedar Dusk', caption: 'May · 2 wears' },
  ]);
  expect(posters.shelf.blocks[1].figures).toContainEqual({
    label: 'Emptied · 50 ml',
    value: '1',
  });
});

test('the ranking has the figures of Stats', () => {
  expect(posters.ranking.subtitle).toBe('3 wears in the last year');
  expect(posters.ranking.blocks[0].items).toMatchObject([
    { label: 'Cedar Dusk', value: '2 wears' },
    { label: 'Fig & Salt', value: '1 wear' },
  ]);
});

test('history counts each month and lists the latest wear first', () => {
  const [{ columns }, { items }] = posters.history.blocks;

  expect(
    columns.slice(-3).map(({ label, parts }) => [label, parts[0].count]),
  ).toEqual([
    ['Mar', 0],
    ['Apr', 1],
    ['May', 1],
  ]);
  expect(items[0]).toEqual({ label: '12 May 2026', value: 'Day · Work' });
});

test('a month marks each entry on its day', () => {
  const twelfthOf = poster => poster.blocks[0].weeks[2][1];

  expect(twelfthOf(posters.wear)).toMatchObject({ label: '12', total: 2 });
  expect(twelfthOf(posters.acquisitions).items).toMatchObject([
    { bottle: { level: 0 } },
  ]);
});

test('a perfume’s image shows the open bottle that was last worn', () => {
  const bottles = [60, 15].map(remainingPct =>
    aBottle(cedar, { status: 'in_use', remainingPct }),
  );
  const wears = [
    aWear(cedar, '2026-05-12T09:00:00+02:00', { bottleId: bottles[1].id }),
  ];
  const { perfume } = postersOf(
    aJournal({ perfumes: [cedar], bottles: [empty, ...bottles], wears }),
    cedar.id,
  );

  expect(JSON.stringify(perfume)).toContain('15%');
});
