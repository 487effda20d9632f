import { aBackup, aPerfume } from '../../support/records';
import { field, tap } from './app';
import { pickFile } from './backups';

const cedar = /^Cedar Dusk/;
const bottle = ['Bottles', /^Fig & Salt.*About/];
const typing = (name, words) => page => field(page, name).fill(words);
const drawn = page =>
  page.locator('img[src^="data:"]').first().waitFor({ state: 'attached' });

/** Every screen and sheet, and the way to it in the sample: controls to tap, or steps to take. */
export const TOUR = {
  library: [],
  grid: ['Show as grid'],
  filters: ['Filter'],
  sorts: ['Sort'],
  perfume: [cedar],
  'perfume editor': [cedar, 'Edit'],
  'delete question': [cedar, 'More', 'Delete'],
  history: [cedar, /^Full history/],
  'log wear': ['Log wear', 'Cedar Dusk'],
  'perfume picker': ['Log wear', 'Other'],
  bottles: ['Bottles'],
  bottle,
  'bottle editor': [...bottle, 'Edit bottle'],
  'update level': [...bottle, 'Update level'],
  finishing: [...bottle, 'Mark empty'],
  'part with': [...bottle, 'Part with'],
  empties: ['Empties'],
  'a year’s bottles': ['Empties', /^Acquired/],
  'shopping list': ['Empties', 'Would buy again'],
  'past empty': ['Empties', 'Add a past empty', typing('Name', 'Night Ferry')],
  calendar: ['Calendar', /^18 May 2026/],
  acquisitions: ['Calendar', 'Acquisitions'],
  'month picker': ['Calendar', 'May 2026'],
  stats: ['Stats'],
  ranking: ['Stats', 'Full ranking'],
  season: ['Stats', /^Spring: /],
  settings: ['Settings'],
  currencies: ['Settings', /^Default currency/],
  'backup import': [
    'Settings',
    page =>
      pickFile(page, 'Import backup', aBackup({ perfumes: [aPerfume()] })),
    page => page.getByRole('dialog').waitFor(),
  ],
  'delete all data': ['Settings', 'Delete all data'],
  import: ['Import'],
  'import preview': [
    'Import',
    'Paste JSON',
    typing('JSON', '{"name": "Night Ferry", "notes": ["Tar"]}'),
    'Preview',
  ],
  'share image': [cedar, 'Share image', drawn],
  'make video': [cedar, 'More', 'Make video', drawn],
};

export async function follow(page, steps) {
  for (const step of steps) {
    await (typeof step === 'function' ? step(page) : tap(page, step));
  }
  await page.mouse.move(0, 0);
}
