import type { Documents } from '../../src/services/files';
import { download } from './download';

const chooseFile = () =>
  new Promise<File | undefined>(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

export const documents: Documents = {
  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return { outcome: 'cancelled' };
    }
    return file.size > maxBytes
      ? { outcome: 'tooLarge' }
      : { outcome: 'picked', text: await file.text() };
  },

  async saveJson(name, text) {
    download(
      name,
      URL.createObjectURL(new Blob([text], { type: 'application/json' })),
    );
    return 'saved';
  },
};
