import type { ExportFolder } from '../../src/services/files';

const blobUrls = new Map<string, string>();

function forget(name: string): void {
  URL.revokeObjectURL(blobUrls.get(name) ?? '');
  blobUrls.delete(name);
}

/** Returns the address from which a page can show, play or download the file. */
export function keepBlob(name: string, blob: Blob): string {
  forget(name);
  const url = URL.createObjectURL(blob);
  blobUrls.set(name, url);
  return url;
}

/** Files are blobs in memory. */
export const exportFolder: ExportFolder = {
  uriOf: name => name,
  async writeBase64(name, base64) {
    const response = await fetch(
      `data:application/octet-stream;base64,${base64}`,
    );
    return keepBlob(name, await response.blob());
  },
  remove: async name => forget(name),
  clear: async () => [...blobUrls.keys()].forEach(forget),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
