/* eslint-env jest */

/** A space and an accent, so that a path and its URI differ. */
export const CACHE = '/Users/Thé Fumé/Caches';

/** The native side of the file library, in memory. Like it, this decodes no path. */
export function phoneDisk() {
  const files = new Map();
  const folders = new Set([CACHE]);
  const exists = path => files.has(path) || folders.has(path);
  const demand = path => {
    if (!exists(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
    return files.get(path);
  };

  const ReactNativeFs = {
    getConstants: () => ({ CachesDirectoryPath: CACHE }),
    getFSInfo: async () => ({ totalSpace: 9000, freeSpace: 4000 }),
    exists: async path => exists(path),
    mkdir: async path => folders.add(path),
    stat: async path => ({ size: demand(path).length }),
    readFile: jest.fn(async path => demand(path).toString('base64')),
    async writeFile(path, base64) {
      demand(path.slice(0, path.lastIndexOf('/')));
      files.set(path, Buffer.from(base64, 'base64'));
    },
    async unlink(path) {
      demand(path);
      folders.delete(path);
      for (const file of files.keys()) {
        if (`${file}/`.startsWith(`${path}/`)) {
          files.delete(file);
        }
      }
    },
  };

  return { files, folders, ReactNativeFs };
}
