import { fileURLToPath } from 'node:url';
import { loadOnPhone } from '../../support/phone';
import { CACHE, phoneDisk } from '../../support/phoneDisk';

let disk, folder;

beforeEach(() => {
  disk = phoneDisk();
  folder = loadOnPhone('exportFolder', { ReactNativeFs: disk.ReactNativeFs });
});

test.each(['may.png', 'Thé Fumé.png', '100% #1?.png'])(
  'the address of %s leads to the file',
  async name => {
    const uri = await folder.writeBase64(name, btoa('picture'));

    expect(uri).toBe(folder.uriOf(name));
    expect(uri).toBe(new URL(uri).href);
    expect(disk.files.get(fileURLToPath(uri)).toString()).toBe('picture');
  },
);

test('removing what is not there is no error', async () => {
  await expect(folder.remove('never.mp4')).resolves.toBeUndefined();
  await expect(folder.clear()).resolves.toBeUndefined();
});

test('clearing spares the rest of the cache, and writing works afterwards', async () => {
  disk.files.set(`${CACHE}/other`, Buffer.from('kept'));
  await folder.writeBase64('old.png', '');
  await folder.clear();
  await folder.writeBase64('new.png', '');

  expect([...disk.files.keys()]).toEqual([
    `${CACHE}/other`,
    `${CACHE}/exports/new.png`,
  ]);
});

test('it reports the room that is free', async () => {
  expect(await folder.freeBytes()).toBe(4000);
});
