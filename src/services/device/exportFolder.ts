import {
  CachesDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { ExportFolder } from '../files';

// Android's share sheet can read only from the cache.
const FOLDER = `${CachesDirectoryPath}/exports`;

// The file library takes plain paths. All the others take percent-encoded URIs.
const pathOf = (name: string) => `${FOLDER}/${name}`;
const uriOf = (name: string) =>
  `file://${encodeURI(FOLDER)}/${encodeURIComponent(name)}`;

async function removeIfThere(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export async function writeExport(
  name: string,
  content: string,
  encoding: 'utf8' | 'base64',
): Promise<string> {
  // The system may empty the cache at any time.
  await mkdir(FOLDER);
  await writeFile(pathOf(name), content, encoding);
  return uriOf(name);
}

export const exportFolder: ExportFolder = {
  uriOf,
  writeBase64: (name, base64) => writeExport(name, base64, 'base64'),
  remove: name => removeIfThere(pathOf(name)),
  clear: () => removeIfThere(FOLDER),
  freeBytes: async () => (await getFSInfo()).freeSpace,
};
