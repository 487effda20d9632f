/**
 * Rows in a Map. Set a hook in `faults` to delay a call or to make it reject:
 * `read`, `write` (before the rows land) and `afterWrite` (once they have).
 */
export function memoryStorage(initialRows = {}) {
  const rows = new Map(Object.entries(initialRows));
  const storage = {
    rows,
    commits: [],
    faults: {},
    dump: () => Object.fromEntries(rows),
    async getAllKeys() {
      await storage.faults.read?.([]);
      return [...rows.keys()];
    },
    async getMany(keys) {
      await storage.faults.read?.(keys);
      return Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null]));
    },
    async setMany(entries) {
      await storage.faults.write?.(entries);
      Object.entries(entries).forEach(([key, text]) => rows.set(key, text));
      storage.commits.push(entries);
      await storage.faults.afterWrite?.(entries);
    },
    async removeMany(keys) {
      keys.forEach(key => rows.delete(key));
    },
  };
  return storage;
}

export const diskError = () => Promise.reject(new Error('disk I/O error'));

export function memorySecrets(secret) {
  return {
    get: async () => secret,
    async set(next) {
      secret = next;
    },
    async remove() {
      secret = undefined;
    },
  };
}
