import { BOTTLE_KINDS } from '../../../src/domain/records/bottle';
import { SEASONS, TIMES_OF_DAY } from '../../../src/domain/records/perfume';
import { shiftDay } from '../../../src/domain/time/stamp';
import { aBottle, aJournal, aPerfume, aWear } from '../../support/records';

const SCRIPTS = ['L’Été Où Œillets Fanés ', '白檀と金木犀の夕暮れ', 'W'];
const CURRENCIES = ['EUR', 'USD', 'JPY', 'GBP', 'CHF', 'KWD'];

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));

/** Text of exactly this length, in one of three scripts. */
const text = (length, n) => String(n).padStart(length, SCRIPTS[n % 3]);

const labels = times(30, n => text(40, n));

/** Every field is at its limit. */
export const crowdedPerfumes = times(40, n =>
  aPerfume({
    name: text(80, n),
    brand: text(200, n),
    perfumer: text(200, n),
    concentration: 'edt',
    topNotes: times(30, note => `note ${note}`),
    middleNotes: labels,
    baseNotes: labels.slice(1),
    scentTypes: labels.slice(n % 3),
    scenes: labels,
    seasons: SEASONS,
    timesOfDay: TIMES_OF_DAY,
    rating: 3.5,
  }),
);

const bottles = crowdedPerfumes.flatMap((perfume, n) => {
  const bought = {
    kind: BOTTLE_KINDS[n % 3],
    sizeMl: 9999.5,
    price: 999_999_999,
    currency: CURRENCIES[n % 6],
    openedOn: '2012-01-01',
  };
  return [
    aBottle(perfume, {
      ...bought,
      id: `empty-${n}`,
      status: 'empty',
      remainingPct: 0,
      emptiedOn: `${Math.min(2026, 2054 - n)}-05-18`,
      buyAgain: 'no',
    }),
    aBottle(perfume, { ...bought, status: 'in_use', acquiredOn: '2026-05-02' }),
  ];
});

export const crowdedJournal = aJournal({
  perfumes: crowdedPerfumes,
  bottles,
  wears: times(1200, n =>
    aWear(
      crowdedPerfumes[n % 40],
      `${shiftDay('2026-05-18', -Math.floor(n / 4))}T09:00:00+02:00`,
      {
        bottleId: `empty-${n % 40}`,
        scene: labels[n % 30],
        sprays: 99,
      },
    ),
  ),
});
