import fc from 'fast-check';
import { journalOf } from '../../src/domain/journal/journal';
import {
  BOTTLE_KINDS,
  BUY_AGAIN_ANSWERS,
  PARTINGS,
} from '../../src/domain/records/bottle';
import {
  CONCENTRATIONS,
  OWNERSHIPS,
  SEASONS,
  TIMES_OF_DAY,
} from '../../src/domain/records/perfume';
import { HEMISPHERES, THEME_CHOICES } from '../../src/domain/records/settings';
import { tagKey } from '../../src/domain/records/tag';

const oneOf = values => fc.constantFrom(...values);
const few = item => fc.array(item, { maxLength: 3 });
const record = (required, optional) =>
  fc.record(
    { ...required, ...optional },
    { requiredKeys: Object.keys(required), noNullPrototype: true },
  );

const AWKWARD = [
  '__proto__',
  'null',
  '"},\n{"',
  'a\r\nb',
  '\\',
  '\0',
  '\ud83c',
  'a\u2028b',
];
const text = fc.oneof(fc.string({ unit: 'binary' }), oneOf(AWKWARD));
const label = text.map(value => value.trim()).filter(Boolean);

const moment = fc
  .date({ min: new Date('1999'), max: new Date('2040'), noInvalidDate: true })
  .map(date => date.toISOString().slice(0, 19));
const day = moment.map(value => value.slice(0, 10));
const stamp = fc
  .tuple(moment, oneOf(['+00:00', '+05:45', '+13:00', '-08:00', '.250Z']))
  .map(parts => parts.join(''));
const currency = oneOf(['EUR', 'JPY', 'KWD']);
const level = fc.integer({ min: 0, max: 100 });

// Ids come from a small pool, so that two journals have records in common.
const id = oneOf(['a', 'b', 'c', 'd', 'e', 'f', 'constructor', '__proto__']);
const listOf = (item, minLength) =>
  fc.uniqueArray(item, {
    selector: value => value.id,
    minLength,
    maxLength: 6,
  });

const perfume = record(
  {
    id,
    name: label,
    topNotes: few(label),
    middleNotes: few(label),
    baseNotes: few(label),
    scentTypes: few(label),
    seasons: fc.subarray([...SEASONS]),
    timesOfDay: fc.subarray([...TIMES_OF_DAY]),
    scenes: few(label),
    ownership: oneOf(OWNERSHIPS),
    createdAt: stamp,
    updatedAt: stamp,
  },
  {
    brand: label,
    perfumer: label,
    concentration: oneOf(CONCENTRATIONS),
    rating: fc.integer({ min: 1, max: 10 }).map(halves => halves / 2),
    memory: text,
  },
);

const statusAt = pct => ({ 0: 'empty', 100: 'unopened' })[pct] ?? 'in_use';

const bottleOf = perfumeId =>
  record(
    { id, perfumeId, remainingPct: level, currency },
    {
      kind: oneOf(BOTTLE_KINDS),
      sizeMl: fc.integer({ min: 1, max: 2000 }).map(tenths => tenths / 10),
      acquiredOn: day,
      price: fc.nat(99_999_999).map(thousandths => thousandths / 1000),
      source: label,
      openedOn: day,
      emptiedOn: day,
      readings: few(record({ at: stamp, pct: level })),
      buyAgain: oneOf(BUY_AGAIN_ANSWERS),
      finalNote: text,
      parted: record({ how: oneOf(PARTINGS) }, { on: day }),
      updatedAt: stamp,
    },
  ).map(bottle => {
    const remainingPct = bottle.readings?.at(-1)?.pct ?? bottle.remainingPct;
    return { ...bottle, remainingPct, status: statusAt(remainingPct) };
  });

const wear = record(
  { id, wornAt: stamp, timeOfDay: oneOf(TIMES_OF_DAY) },
  {
    scene: label,
    sprays: fc.integer({ min: 1, max: 99 }),
    note: text,
    updatedAt: stamp,
  },
);

function wearOf(perfumes, bottles) {
  const source = oneOf([
    ...perfumes.map(item => ({ perfumeId: item.id })),
    ...bottles.map(item => ({ perfumeId: item.perfumeId, bottleId: item.id })),
  ]);
  return fc.tuple(wear, source).map(parts => Object.assign({}, ...parts));
}

const tags = listOf(
  record({ id, kind: oneOf(['scentType', 'scene', 'note']), label }),
).filter(list => new Set(list.map(tagKey)).size === list.length);

const settings = record({
  defaultCurrency: currency,
  theme: oneOf(THEME_CHOICES),
  hemisphere: oneOf(HEMISPHERES),
});

/** Any valid journal, with every field both present and absent. */
export const anyJournal = listOf(perfume, 1).chain(perfumes =>
  listOf(bottleOf(oneOf(perfumes.map(item => item.id)))).chain(bottles =>
    record({ wears: listOf(wearOf(perfumes, bottles)), tags, settings }).map(
      rest => journalOf({ perfumes, bottles, ...rest }),
    ),
  ),
);
