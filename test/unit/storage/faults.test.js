import { isDeepStrictEqual } from 'node:util';
import fc from 'fast-check';
import { mergeBackup } from '../../../src/domain/backup/merge';
import { contentsOf } from '../../../src/domain/journal/journal';
import { shiftDay } from '../../../src/domain/time/stamp';
import {
  backupMerged,
  journalReplaced,
  perfumeDeleted,
  settingsChanged,
} from '../../../src/state/slices/journalSlice';
import {
  selectLoadStatus,
  selectSaveFailed,
} from '../../../src/state/slices/storageSlice';
import { loadJournal } from '../../../src/state/thunks/storage';
import { exportedAndImported } from '../../support/backups';
import { TODAY, userOf } from '../../support/collector';
import { launch, storageWith } from '../../support/launch';
import { diskError, memoryStorage } from '../../support/memoryStorage';
import { anyStep, PERFUMES, perform } from '../../support/randomActions';
import { aJournal } from '../../support/records';

// What the bottle and wear steps leave out: other months, and whole-journal changes.
const WIDER_ACTIONS = [
  (user, { perfumeId }, n) =>
    user.savesWear(`w${n}`, { perfumeId, day: shiftDay(TODAY, -n) }),
  (user, { perfumeId }, n) =>
    user.savesPerfume(perfumeId, { name: `No. ${n}`, topNotesText: `${n}` }),
  (user, { perfumeId }, n) =>
    n % 3 === 0 && user.does(perfumeDeleted(perfumeId)),
  (user, _, n) =>
    user.does(settingsChanged({ theme: n % 2 ? 'dark' : 'light' })),
  (user, _, n, backup) =>
    user.does(
      n % 3 === 0
        ? journalReplaced(backup)
        : backupMerged(
            mergeBackup(user.state().journal, contentsOf(backup)).journal,
          ),
    ),
];

const WRITE_FAULTS = [{ write: diskError }, { afterWrite: diskError }];

const sometimes = (oneIn, ...values) =>
  fc.oneof(
    { weight: oneIn - 1, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.constantFrom(...values) },
  );

const anyTurn = fc.record({
  steps: fc.array(anyStep, { minLength: 1, maxLength: 3 }),
  wider: sometimes(2, ...WIDER_ACTIONS),
  n: fc.nat(400),
  faults: sometimes(3, ...WRITE_FAULTS),
  restart: sometimes(8, 'plain', 'after a failed read'),
});

async function restarted(storage, how) {
  storage.faults.read = how === 'plain' ? undefined : diskError;
  const store = await launch(storage);
  if (how !== 'plain') {
    store.dispatch(settingsChanged({ defaultCurrency: 'JPY' }));
    await jest.advanceTimersByTimeAsync(50);
    storage.faults = {};
    await store.dispatch(loadJournal());
  }
  expect(selectLoadStatus(store.getState())).toBe('ready');
  return store;
}

test.each([1, 2])(
  'through thousands of actions and faults, each restart finds the last save (seed %i)',
  async seed => {
    jest.useFakeTimers({ now: new Date(`${TODAY}T09:41:00`) });
    let saved = aJournal({ perfumes: PERFUMES });
    let backup = saved;
    let storage = await storageWith(saved);
    let user = userOf(await launch(storage));
    let restartsWithUnsavedChanges = 0;

    for (const turn of fc.sample(anyTurn, { seed, numRuns: 1200 })) {
      const before = user.state().journal;
      storage.faults = turn.faults ?? {};
      storage.commits = [];
      turn.steps.forEach(step => perform(user, step));
      turn.wider?.(user, turn.steps[0], turn.n, backup);
      await jest.advanceTimersByTimeAsync(50);

      const { journal } = user.state();
      if (storage.commits.length > 0) {
        saved = journal;
      }
      if (!isDeepStrictEqual(journal, before)) {
        expect(selectSaveFailed(user.state())).toBe(Boolean(turn.faults));
      }

      if (turn.restart) {
        restartsWithUnsavedChanges += Number(journal !== saved);
        storage = memoryStorage(storage.dump());
        user = userOf(await restarted(storage, turn.restart));
        expect(user.state().journal).toEqual(saved);

        backup = exportedAndImported(journal);
        expect(backup).toEqual(journal);
      }
    }
    expect(restartsWithUnsavedChanges).toBeGreaterThan(10);
  },
  60_000,
);
