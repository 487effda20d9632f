import { exportName } from '../../domain/share/fileName';
import type { ShareSubject } from '../../domain/share/subject';
import type { MediaFile } from '../../services/files';
import { now } from '../fresh';
import type { AppThunk } from '../store';

/** The file stays until the next launch, since another app may still be reading it. */
export const writeImage =
  ({ kind }: ShareSubject, png: string): AppThunk<Promise<MediaFile>> =>
  async (_, __, { exportFolder }) => {
    const name = `${exportName(kind, now())}.png`;
    return {
      name,
      type: 'image/png',
      uri: await exportFolder.writeBase64(name, png),
    };
  };
