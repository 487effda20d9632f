import {
  CONCENTRATIONS,
  SEASONS,
  TIMES_OF_DAY,
} from '../../src/domain/records/perfume';
import { times, type Chance } from './chance';
import type { PerfumeFacts } from './plans';
import { SAMPLE_SHELF } from './sampleShelf';
import { list, SCENES } from './words';

const SUBJECTS = list(
  'Ambre, Fig, Iris, Cedar, Rose, Thé, Neroli, Vétiver, Oud, Linen, Moss, Plum, Saffron, Violet, Juniper, Quince, Hay, Daphne, Yuzu, Birch',
);
const MOODS = list(
  "Atlas, Noon, Papier, Lent, Fumé, Harbour, Letter, Nocturne, d'Été, Veil, Orchard, Ember, Rain, Dusk, Sonnet, Window, Parade",
);
const HOUSES = list('Maison, Atelier, Parfums, Officina, Casa, House of');
const PLACES = list(
  'Orée, Nove, Calanque, Vesper, Lys, Brume, Selva, Tarn, Aubier, Kiri, Dune, Ferro',
);

const everyOne = (
  field: 'topNotes' | 'middleNotes' | 'baseNotes' | 'scentTypes',
) => [...new Set(SAMPLE_SHELF.flatMap(perfume => perfume[field]))];

const TOP_NOTES = everyOne('topNotes');
const MIDDLE_NOTES = everyOne('middleNotes');
const BASE_NOTES = everyOne('baseNotes');
const SCENT_TYPES = everyOne('scentTypes');
const MEMORIES = SAMPLE_SHELF.flatMap(perfume => perfume.memory ?? []);

// The two lists share no factor in length, so every pairing comes up in turn.
function nameFor(index: number): string {
  const name = `${SUBJECTS[index % SUBJECTS.length]} ${MOODS[index % MOODS.length]}`;
  const round = Math.floor(index / (SUBJECTS.length * MOODS.length));
  return round === 0 ? name : `${name} No. ${round + 1}`;
}

export function inventPerfume(
  chance: Chance,
  index: number,
): Omit<PerfumeFacts, 'ownership'> {
  const some = <Item>(items: readonly Item[], most: number) => [
    ...new Set(times(chance.between(2, most), () => chance.favour(items))),
  ];
  return {
    name: nameFor(index),
    brand: `${chance.favour(HOUSES)} ${chance.favour(PLACES)}`,
    concentration: chance.pick(CONCENTRATIONS),
    topNotes: some(TOP_NOTES, 4),
    middleNotes: some(MIDDLE_NOTES, 4),
    baseNotes: some(BASE_NOTES, 5),
    scentTypes: some(SCENT_TYPES, 3),
    seasons: some(SEASONS, 3),
    timesOfDay: some(TIMES_OF_DAY, 2),
    scenes: some(SCENES, 2),
    ...(chance.odds(0.6) && { perfumer: `Studio ${chance.favour(PLACES)}` }),
    ...(chance.odds(0.8) && { rating: chance.between(4, 10) / 2 }),
    ...(chance.odds(0.2) && { memory: chance.pick(MEMORIES) }),
  };
}
