import type { Sharing } from '../../src/services/files';
import { download } from './download';

/** A browser has no photo library or share sheet for files, so both download. */
export const sharing: Sharing = {
  share: async ({ name, uri }) => download(name, uri),
  async saveToPhotos({ name, uri }) {
    download(name, uri);
    return 'saved';
  },
  openSystemSettings: async () => {},
};
