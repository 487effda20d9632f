import { seededChance } from '../../../dev/sample/chance';
import { generateJournal } from '../../../dev/sample/generateJournal';
import {
  contentsOf,
  editJournal,
  journalOf,
} from '../../../src/domain/journal/journal';
import { shiftDay } from '../../../src/domain/time/stamp';
import {
  selectCollectionSummary,
  selectTopList,
} from '../../../src/state/selectors/collectionStats';
import {
  selectRanking,
  selectSceneBars,
  selectSeasonBars,
} from '../../../src/state/selectors/wearStats';

const DAYS = { month: 30, quarter: 90, year: 365, all: 99_999 };
const SEASONS = ['Winter', 'Spring', 'Summer', 'Autumn', 'Winter'];

const byCount = values =>
  [...new Set(values)]
    .map(value => [value, values.filter(other => other === value).length])
    .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1));

/** The figures, worked out the slow and obvious way. */
function recounted({ journal, today }, period) {
  const { perfumes, bottles, wears: allWears } = contentsOf(journal);
  const first = shiftDay(today, 1 - DAYS[period]);
  const wears = allWears.filter(({ wornAt }) => wornAt >= first);
  const perfume = id => perfumes.find(other => other.id === id);
  const latest = id =>
    Math.max(
      ...wears
        .filter(wear => wear.perfumeId === id)
        .map(wear => Date.parse(wear.wornAt)),
    );
  const bars = labelOf =>
    byCount(wears.map(labelOf)).map(([label, count]) => {
      const types = wears
        .filter(wear => labelOf(wear) === label)
        .flatMap(wear => perfume(wear.perfumeId).scentTypes);
      return [label, count, byCount(types)[0]?.[0]];
    });

  return {
    ranking: byCount(wears.map(wear => wear.perfumeId))
      .map(([id, count]) => [perfume(id).name, count, latest(id)])
      .sort((a, b) => b[1] - a[1] || b[2] - a[2] || a[0].localeCompare(b[0]))
      .slice(0, 10)
      .map(([name, count]) => [name, count]),
    bars: [
      ...bars(wear => SEASONS[Math.floor(wear.wornAt.slice(5, 7) / 3)]),
      ...bars(wear => wear.scene ?? 'No scene'),
    ].sort(),
    scentTypes: byCount(
      perfumes
        .filter(({ ownership }) => ownership !== 'wishlist')
        .flatMap(({ scentTypes }) => scentTypes),
    ).slice(0, 10),
    cents: bottles
      .filter(({ currency }) => currency === 'EUR')
      .reduce((sum, { price = 0 }) => sum + Math.round(price * 100), 0),
  };
}

const shown = (state, period) => ({
  ranking: selectRanking(state, period, 10).map(({ perfume, wears }) => [
    perfume.name,
    wears,
  ]),
  bars: [...selectSeasonBars(state, period), ...selectSceneBars(state, period)]
    .filter(({ wears }) => wears > 0)
    .map(({ label, wears, scentType }) => [label, wears, scentType])
    .sort(),
  scentTypes: selectTopList(state, 'scentTypes').map(Object.values),
  cents: Math.round(selectCollectionSummary(state).spent[0].amount * 100),
});

function randomEdit({ pick, between, id }, { journal, today }) {
  const { perfumes, bottles, wears } = contentsOf(journal);
  const [perfume, bottle, wear] = [perfumes, bottles, wears].map(pick);
  const wornAt = `${shiftDay(today, -between(0, 100))}T12:00:00+05:45`;
  const itsOwn = record => record.perfumeId === perfume.id;
  const { scentTypes, ownership } = pick(perfumes);

  return pick([
    { wears: { put: [{ ...wear, id: id(), wornAt }] } },
    { wears: { put: [{ ...wear, scene: 'Opera', wornAt }], remove: [wear] } },
    { wears: { remove: [wears.at(-1)] } },
    { perfumes: { put: [{ ...perfume, scentTypes, ownership }] } },
    { bottles: { put: [{ ...bottle, price: pick(bottles).price }] } },
    {
      perfumes: { remove: [perfume] },
      bottles: { remove: bottles.filter(itsOwn) },
      wears: { remove: wears.filter(itsOwn) },
    },
  ]);
}

it.each([1, 2, 3])('agrees with a recount after any edits (seed %i)', seed => {
  const chance = seededChance(seed);
  const today = '2026-05-19';
  const contents = generateJournal({
    seed,
    today,
    perfumes: 40,
    bottles: 60,
    wears: 500,
  });
  const history = [{ today, journal: journalOf(contents) }];

  while (history.length <= 80) {
    const last = history.at(-1);
    history.push({
      journal: editJournal(last.journal, randomEdit(chance, last)),
      today: shiftDay(last.today, chance.between(0, 2)),
    });
    // A hidden tab can ask about an older state at any time.
    const state = chance.odds(0.8) ? history.at(-1) : chance.pick(history);
    const period = chance.pick(Object.keys(DAYS));

    expect(shown(state, period)).toEqual(recounted(state, period));
  }
});
