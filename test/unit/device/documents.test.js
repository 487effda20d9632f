import { fileURLToPath, pathToFileURL } from 'node:url';
import { loadOnPhone, rejecting } from '../../support/phone';
import { CACHE, phoneDisk } from '../../support/phoneDisk';

const TEXT = '{"name":"L’Eau d’Été 香"}';
const BYTES = Buffer.byteLength(TEXT);

let disk;

function withPicker(RNDocumentPicker) {
  disk = phoneDisk();
  const { ReactNativeFs } = disk;
  return loadOnPhone('documents', { ReactNativeFs, RNDocumentPicker });
}

/** A picker on which the user chooses TEXT, from a provider that gives this size. */
const choosing = size => ({
  pick: async () => [{ uri: 'content://provider/1', size }],
  keepLocalCopy: jest.fn(async ({ files: [{ fileName }] }) => {
    const path = `${CACHE}/0f3a/${fileName}`;
    disk.folders.add(`${CACHE}/0f3a`);
    disk.files.set(path, Buffer.from(TEXT));
    return [{ status: 'success', localUri: pathToFileURL(path).href }];
  }),
});

// Whatever happens, no copy of a journal stays behind.
afterEach(() => expect([...disk.files.keys()]).toEqual([]));

describe('picking a file', () => {
  test('reads one of just the greatest size, through its encoded address', async () => {
    const picked = await withPicker(choosing(BYTES)).pick(BYTES);

    expect(picked).toEqual({ outcome: 'picked', text: TEXT });
    expect([...disk.folders]).toEqual([CACHE]);
  });

  test('refuses one that is too large without copying it', async () => {
    const picker = choosing(BYTES);

    expect(await withPicker(picker).pick(BYTES - 1)).toEqual({
      outcome: 'tooLarge',
    });
    expect(picker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('measures one of unknown size before reading it', async () => {
    const picked = await withPicker(choosing(null)).pick(BYTES - 1);

    expect(picked).toEqual({ outcome: 'tooLarge' });
    expect(disk.ReactNativeFs.readFile).not.toHaveBeenCalled();
  });

  test('may be cancelled', async () => {
    const documents = withPicker({ pick: rejecting('OPERATION_CANCELED') });

    expect(await documents.pick(BYTES)).toEqual({ outcome: 'cancelled' });
  });

  test('fails when the copy resolves with an error', async () => {
    const documents = withPicker({
      ...choosing(BYTES),
      keepLocalCopy: async () => [{ status: 'error', copyError: 'Offline' }],
    });

    await expect(documents.pick(BYTES)).rejects.toThrow('Offline');
  });

  test('fails when the copy cannot be read', async () => {
    const documents = withPicker(choosing(BYTES));
    disk.ReactNativeFs.readFile.mockRejectedValue(new Error('EIO'));

    await expect(documents.pick(BYTES)).rejects.toThrow('EIO');
  });
});

describe('saving a file', () => {
  const saveWith = writeDocuments =>
    withPicker({ writeDocuments }).saveJson('my journal.json', TEXT);

  test('hands the system a copy, as JSON', async () => {
    let saved;
    const outcome = await saveWith(async ({ sourceUris, ...options }) => {
      const text = disk.files.get(fileURLToPath(sourceUris[0])).toString();
      saved = { ...options, text };
      return [{ error: null }];
    });

    expect(outcome).toBe('saved');
    expect(saved).toEqual({
      text: TEXT,
      fileName: 'my journal.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('may be cancelled', async () => {
    expect(await saveWith(rejecting('OPERATION_CANCELED'))).toBe('cancelled');
  });

  test.each([
    ['resolves with an error', async () => [{ error: 'Disk full' }]],
    ['rejects', rejecting('EUNSPECIFIED', 'Disk full')],
  ])('is no success when the picker %s', async (_, writeDocuments) => {
    await expect(saveWith(writeDocuments)).rejects.toThrow('Disk full');
  });
});
