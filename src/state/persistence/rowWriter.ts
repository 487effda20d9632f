import type { RowStorage } from '../../services/storage';
import { commitRows, type Rows } from './rows';

/**
 * Commits rows in order, one transaction at a time. The rows of a commit that
 * failed go out again with the next, whether or not they reached the disk.
 */
export function createRowWriter(storage: RowStorage) {
  let waiting: Rows = new Map();
  let lastCommit = Promise.resolve(true);
  let isQueued = false;

  async function commit(): Promise<boolean> {
    const rows = waiting;
    waiting = new Map();
    isQueued = false;
    try {
      await commitRows(storage, rows);
      return true;
    } catch {
      waiting = new Map([...rows, ...waiting]);
      return false;
    }
  }

  /** Resolves with whether these rows, and all before them, were saved. */
  return function write(rows: Rows): Promise<boolean> {
    rows.forEach((text, key) => waiting.set(key, text));
    if (!isQueued) {
      isQueued = true;
      lastCommit = lastCommit.then(commit);
    }
    return lastCommit;
  };
}
