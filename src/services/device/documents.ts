import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type { Documents, PickedDocument } from '../files';
import { exportFolder, writeExport } from './exportFolder';
import { hasCode } from './nativeError';

/** Resolves with the path of a copy, which is alone in a new folder. */
async function copyToCache(uri: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

async function pickAndRead(maxBytes: number): Promise<PickedDocument> {
  // Any type of file, because providers disagree on what JSON is called.
  const [{ uri, size }] = await pick();
  if (size !== null && size > maxBytes) {
    return { outcome: 'tooLarge' };
  }
  const path = await copyToCache(uri);
  try {
    // A provider need not tell the size beforehand.
    return (await stat(path)).size > maxBytes
      ? { outcome: 'tooLarge' }
      : { outcome: 'picked', text: await readFile(path, 'utf8') };
  } finally {
    await unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

async function writeAndSave(name: string, text: string): Promise<'saved'> {
  try {
    const [{ error }] = await saveDocuments({
      sourceUris: [await writeExport(name, text, 'utf8')],
      fileName: name,
      mimeType: 'application/json',
      copy: true,
    });
    if (error) {
      throw new Error(error);
    }
    return 'saved';
  } finally {
    await exportFolder.remove(name);
  }
}

const whenCancelled =
  <const Result>(result: Result) =>
  (error: unknown) => {
    if (hasCode(error, errorCodes.OPERATION_CANCELED)) {
      return result;
    }
    throw error;
  };

export const documents: Documents = {
  pick: maxBytes =>
    pickAndRead(maxBytes).catch(whenCancelled({ outcome: 'cancelled' })),
  saveJson: (name, text) =>
    writeAndSave(name, text).catch(whenCancelled('cancelled')),
};
