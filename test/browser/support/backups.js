import { readFile } from 'node:fs/promises';
import { tap } from './app';

/** Taps `button`, and picks a file that holds `content`: text, or a value as JSON. */
export async function pickFile(page, button, content) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (
    await chooser
  ).setFiles({
    name: 'picked.json',
    mimeType: 'application/json',
    buffer: Buffer.from(
      typeof content === 'string' ? content : JSON.stringify(content),
    ),
  });
}

/** Taps `button`, and gives the backup that it saves. */
export async function savedBackup(page, button = 'Export backup') {
  const download = page.waitForEvent('download');
  await tap(page, button);
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}
