import fc from 'fast-check';
import { levelOf } from '../../../src/domain/bottles/estimate';
import { isOnHand } from '../../../src/domain/bottles/onHand';
import { editJournal } from '../../../src/domain/journal/journal';
import { paceUpTo } from '../../../src/domain/shelf/pace';
import { perfumeByPerfume } from '../../../src/domain/journal/perfumeByPerfume';
import {
  selectInAndOut,
  selectShownShelves,
} from '../../../src/state/selectors/empties';
import {
  selectHoldings,
  selectPace,
  selectSupply,
} from '../../../src/state/selectors/supply';
import { perfumeDeleted } from '../../../src/state/slices/journalSlice';
import { aCollector, TODAY } from '../../support/collector';
import { anyStep, perform, PERFUMES } from '../../support/randomActions';
import { aJournal, aWear } from '../../support/records';
import { anEmpty, anOpenBottle, dailyWears } from '../../support/shelf';

const [cedar, fig] = PERFUMES;

const contents = {
  perfumes: PERFUMES,
  bottles: [
    anOpenBottle(cedar, 50, { sizeMl: 10 }),
    anOpenBottle(fig, 80, { sizeMl: 10 }),
    anEmpty(cedar, '2026-01-01'),
  ],
};

const holdingsIn = state => selectHoldings(state).flatMap(({ items }) => items);

test('a logged wear works out its own perfume again, and no other', () => {
  const visited = [];
  const visit = perfumeByPerfume((_, { id }) => [visited.push(id)], 0, Number);
  const journal = aJournal(contents);
  visit(journal);
  visited.length = 0;

  const wear = aWear(fig, '2026-05-01T08:00:00+02:00');
  visit(editJournal(journal, { wears: { put: [wear] } }));

  expect(visited).toEqual([fig.id]);
});

test('a logged wear leaves other bottles and the shelves as the same objects', () => {
  const user = aCollector(contents);
  const before = holdingsIn(user.state());
  const shelves = selectShownShelves(user.state());

  user.savesWear('today', { perfumeId: cedar.id, sprays: '6' });

  const after = holdingsIn(user.state());
  expect(after[0].level.pct).toBe(45);
  expect(after[1]).toBe(before[1]);
  expect(selectShownShelves(user.state())).toBe(shelves);
});

test('a hidden view, still on an older journal, reads that journal’s figures', () => {
  const user = aCollector(contents);
  const older = user.state();
  user.does(perfumeDeleted(fig.id));

  expect(selectSupply(user.state()).sums.microlitres).toBe(5000);
  expect(selectSupply(older).sums.microlitres).toBe(13000);

  user.savesWear('today', { perfumeId: cedar.id, sprays: '6' });
  expect(selectSupply(user.state()).sums.microlitres).toBe(4500);
});

function expectFreshFigures(user) {
  const state = user.state();
  const { bottles } = user.all();
  const pctOf = bottle => levelOf(state.journal, bottle).pct;
  const onHand = bottles.filter(bottle =>
    isOnHand(bottle, user.perfume(bottle.perfumeId)),
  );

  expect(holdingsIn(state).map(({ level }) => level.pct)).toEqual(
    onHand.map(pctOf).sort((a, b) => a - b),
  );
  expect(selectSupply(state).sums.microlitres).toBe(
    onHand.reduce(
      (sum, bottle) => sum + (bottle.sizeMl ?? 0) * pctOf(bottle) * 10,
      0,
    ),
  );
  expect(selectPace(state)).toEqual(paceUpTo(TODAY)(state.journal));
  expect(
    new Set(selectShownShelves(state).flatMap(({ items }) => items)),
  ).toEqual(new Set(bottles.filter(({ status }) => status === 'empty')));
  expect(selectInAndOut(state, 2026).parted.count).toBe(
    bottles.filter(({ parted }) => parted?.on).length,
  );
}

test('after any actions, the running figures equal ones worked out afresh', () => {
  const [worn] = contents.bottles;
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 40, size: 'max' }), steps => {
      const user = aCollector({
        ...contents,
        wears: dailyWears(worn, 5, '2026-02-01'),
      });
      for (const step of steps) {
        perform(user, step);
        expectFreshFigures(user);
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
