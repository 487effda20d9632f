import { emptyJournal, journalOf } from '../../src/domain/journal/journal';

let serial = 0;
const nextId = kind => `${kind}-${String(++serial).padStart(6, '0')}`;

export const aPerfume = fields => ({
  id: nextId('perfume'),
  name: 'Cedar Dusk',
  topNotes: [],
  middleNotes: [],
  baseNotes: [],
  scentTypes: [],
  seasons: [],
  timesOfDay: [],
  scenes: [],
  ownership: 'owned',
  createdAt: '2025-01-01T09:00:00+01:00',
  updatedAt: '2025-01-01T09:00:00+01:00',
  ...fields,
});

export const aBottle = (perfume, fields) => ({
  id: nextId('bottle'),
  perfumeId: perfume.id,
  remainingPct: 100,
  status: 'unopened',
  currency: 'EUR',
  ...fields,
});

export const aWear = (perfume, wornAt, fields) => ({
  id: nextId('wear'),
  perfumeId: perfume.id,
  wornAt,
  timeOfDay: 'day',
  ...fields,
});

const filledIn = contents => ({
  perfumes: [],
  bottles: [],
  wears: [],
  tags: [],
  ...contents,
  settings: { ...emptyJournal('EUR').settings, ...contents?.settings },
});

export const aJournal = contents => journalOf(filledIn(contents));

export function aBackup(contents) {
  const { wears, ...rest } = filledIn(contents);
  return {
    format: 'lastdrop-backup',
    schemaVersion: 1,
    exportedAt: '2026-05-19T09:00:00+02:00',
    ...rest,
    wearEntries: wears,
  };
}
