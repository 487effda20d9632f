import fc from 'fast-check';
import { levelOf } from '../../../src/domain/bottles/estimate';
import { bottleSchema } from '../../../src/domain/records/bottle';
import { aCollector, TODAY } from '../../support/collector';
import { anyStep, perform, PERFUMES } from '../../support/randomActions';

function expectSoundBottle(bottle, journal) {
  const {
    status,
    remainingPct,
    readings,
    acquiredOn,
    openedOn,
    emptiedOn,
    parted,
  } = bottleSchema.parse(bottle);
  const instants = readings.map(({ at }) => Date.parse(at));
  const days = [acquiredOn, openedOn, emptiedOn, parted?.on, TODAY].filter(
    Boolean,
  );
  const { pct } = levelOf(journal, bottle);

  const rules = {
    'is empty at 0% only': (status === 'empty') === (remainingPct === 0),
    'is full and never opened while sealed':
      status !== 'unopened' || (remainingPct === 100 && !openedOn),
    'is either emptied or parted with':
      status === 'empty' ? !parted : !emptiedOn,
    'is at its last reading': readings.at(-1).pct === remainingPct,
    'has no earlier 0 reading': readings
      .slice(0, -1)
      .every(reading => reading.pct > 0),
    'has its readings in order':
      String(instants) === String([...instants].sort()),
    'has its dates in order': String(days) === String([...days].sort()),
    'is estimated between 1% and its level':
      pct <= remainingPct && pct >= Math.min(1, remainingPct),
  };
  expect(Object.keys(rules).filter(rule => !rules[rule])).toEqual([]);
}

test('the rules hold after any sequence of bottle and wear actions', () => {
  fc.assert(
    fc.property(fc.array(anyStep, { maxLength: 60, size: 'max' }), steps => {
      const user = aCollector({ perfumes: PERFUMES });
      for (const step of steps) {
        perform(user, step);

        const { bottles, wears } = user.all();
        bottles.forEach(bottle =>
          expectSoundBottle(bottle, user.state().journal),
        );
        const strays = wears.filter(
          ({ bottleId, perfumeId }) =>
            bottleId && user.bottle(bottleId)?.perfumeId !== perfumeId,
        );
        expect(strays).toEqual([]);
        expect(new Set(wears.map(({ id }) => id)).size).toBe(wears.length);
      }
    }),
    { seed: 1, numRuns: 100 },
  );
});
