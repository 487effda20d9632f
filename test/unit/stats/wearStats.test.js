import { editJournal } from '../../../src/domain/journal/journal';
import {
  selectRanking,
  selectSceneBars,
  selectSeasonBars,
  selectTaste,
  selectWearCount,
} from '../../../src/state/selectors/wearStats';
import { aJournal, aPerfume, aWear } from '../../support/records';

const today = '2026-05-19';

const cedar = aPerfume({
  name: 'Cedar Dusk',
  scentTypes: ['Woody'],
  topNotes: ['Bergamot'],
  baseNotes: ['Cedar', 'bergamot'],
});
const fig = aPerfume({
  name: 'Fig & Salt',
  scentTypes: ['Green', 'Fresh'],
  baseNotes: ['Cedar'],
});
const ete = aPerfume({ name: 'Été' });

const worn = (perfume, day, fields) =>
  aWear(perfume, `${day}T09:00:00+02:00`, fields);

const stateWith = (wears, settings) => ({
  today,
  journal: aJournal({ perfumes: [cedar, fig, ete], wears, settings }),
});

const edited = (state, edit) => ({
  ...state,
  journal: editJournal(state.journal, edit),
});

const ranked = rows => rows.map(({ perfume, wears }) => [perfume.name, wears]);
const read = bars => bars.map(bar => [bar.label, bar.wears, bar.scentType]);

describe('a period', () => {
  it.each([
    ['month', '2026-04-20', '2026-04-19'],
    ['quarter', '2026-02-19', '2026-02-18'],
    ['year', '2025-05-20', '2025-05-19'],
  ])('%s starts on %s and ends today', (period, first, dayBefore) => {
    const state = stateWith([
      aWear(cedar, `${dayBefore}T23:59:00-10:00`),
      aWear(fig, `${first}T00:00:00+13:00`),
      aWear(fig, `${today}T23:59:00-10:00`),
      aWear(cedar, '2026-05-20T00:30:00+12:00'),
    ]);

    expect(ranked(selectRanking(state, period, 5))).toEqual([[fig.name, 2]]);
    expect(selectWearCount(state, 'all')).toBe(4);
  });

  it('lets its oldest day go at midnight', () => {
    const state = stateWith([worn(cedar, '2026-04-20'), worn(fig, today)]);

    expect(selectWearCount(state, 'month')).toBe(2);
    expect(selectWearCount({ ...state, today: '2026-05-20' }, 'month')).toBe(1);
  });
});

describe('the ranking', () => {
  it('breaks a tie by the latest instant, whatever the clock said', () => {
    const state = stateWith([
      aWear(cedar, '2026-05-12T09:00:00+12:00'),
      aWear(fig, '2026-05-11T23:30:00+02:00'),
    ]);

    expect(ranked(selectRanking(state, 'all', 1))).toEqual([[fig.name, 1]]);
  });

  it('then goes by name, with no regard to accents', () => {
    const state = stateWith([fig, ete, cedar].map(one => worn(one, today)));

    expect(ranked(selectRanking(state, 'all', Infinity))).toEqual([
      [cedar.name, 1],
      [ete.name, 1],
      [fig.name, 1],
    ]);
  });
});

describe('the seasons', () => {
  const wears = [
    aWear(fig, '2026-03-01T00:30:00+13:00'),
    aWear(cedar, '2026-02-28T23:30:00-08:00'),
    worn(cedar, '2025-12-01'),
    worn(fig, '2025-12-02'),
    worn(ete, '2025-11-30'),
  ];

  it('follow the month written in each wear, and name a scent type', () => {
    expect(read(selectSeasonBars(stateWith(wears), 'all'))).toEqual([
      ['Spring', 1, 'Fresh'],
      ['Summer', 0, undefined],
      ['Autumn', 1, undefined],
      ['Winter', 3, 'Woody'],
    ]);
  });

  it('turn over in the southern hemisphere', () => {
    const state = stateWith(wears, { hemisphere: 'southern' });

    expect(read(selectSeasonBars(state, 'all'))).toEqual([
      ['Spring', 1, undefined],
      ['Summer', 3, 'Woody'],
      ['Autumn', 1, 'Fresh'],
      ['Winter', 0, undefined],
    ]);
  });

  it('follow a change to a perfume’s scent types', () => {
    const before = stateWith(wears);
    selectSeasonBars(before, 'all');
    const after = edited(before, {
      perfumes: { put: [{ ...cedar, scentTypes: ['Smoky'] }] },
    });

    expect(selectSeasonBars(after, 'all')[3].scentType).toBe('Smoky');
  });

  it('open onto their own perfumes and notes', () => {
    const state = stateWith(wears);
    const winter = selectTaste(state, selectSeasonBars(state, 'all')[3]);

    expect(ranked(winter.perfumes)).toEqual([
      [cedar.name, 2],
      [fig.name, 1],
    ]);
    expect(winter.notes).toEqual([
      { label: 'Cedar', count: 3 },
      { label: 'Bergamot', count: 2 },
    ]);
  });
});

describe('the scenes', () => {
  const at = (scene, perfume = cedar) => worn(perfume, today, { scene });

  it('join spellings, take any name, and end with "No scene"', () => {
    const state = stateWith([
      ...[undefined, undefined, '__proto__', 'work'].map(scene => at(scene)),
      at('Work', fig),
      at('Work', fig),
    ]);

    expect(read(selectSceneBars(state, 'month'))).toEqual([
      ['Work', 3, 'Fresh'],
      ['__proto__', 1, 'Woody'],
      ['No scene', 2, 'Woody'],
    ]);
  });

  it('lose a bar with its last wear', () => {
    const party = at('Party');
    const before = stateWith([at('Work'), party]);
    selectSceneBars(before, 'all');
    const after = edited(before, { wears: { remove: [party] } });

    expect(read(selectSceneBars(after, 'all'))).toEqual([['Work', 1, 'Woody']]);
    expect(selectSceneBars(before, 'all')).toHaveLength(2);
  });
});
