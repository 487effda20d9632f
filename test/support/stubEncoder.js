/** An export folder in memory. Set `free` to say how much room the disk has. */
export function memoryFolder() {
  const folder = {
    files: new Map(),
    free: Infinity,
    uriOf: name => name,
    async writeBase64(name, base64) {
      folder.files.set(name, base64);
      return name;
    },
    remove: async name => folder.files.delete(name),
    clear: async () => folder.files.clear(),
    freeBytes: async () => folder.free,
  };
  return folder;
}

/** Writes a stub file, reports half of its work, and waits to be told how to end. */
export function stubEncoder(folder) {
  let reachHalfWay;
  const encoder = {
    halfWay: new Promise(resolve => (reachHalfWay = resolve)),
    cancel() {},
    encode: (request, onProgress) =>
      new Promise((resolve, reject) => {
        encoder.finish = () =>
          resolve({ outcome: 'finished', uri: request.outputUri });
        encoder.cancel = () => resolve({ outcome: 'cancelled' });
        encoder.fail = () => reject(new Error('The codec gave up.'));
        folder.files.set(request.outputUri, 'stub');
        onProgress(0.5);
        reachHalfWay(request);
      }),
  };
  return encoder;
}
