import { PROMPT } from '../../src/domain/import/prompt';
import {
  control,
  expect,
  field,
  heading,
  openApp,
  tap,
  test,
  text,
} from './support/app';
import { faultyStorage } from './support/faultyStorage';

const cedarDusk = {
  name: 'Cedar Dusk',
  brand: 'Maison Orée',
  concentration: 'Eau de Parfum',
  top_notes: 'Bergamot, bergamot',
  memory: 'Made up',
};

async function openPasteJson(page) {
  await openApp(page);
  await tap(page, 'Import', 'Paste JSON');
}

async function preview(page, value) {
  await field(page, 'JSON').fill(JSON.stringify(value));
  await tap(page, 'Preview');
}

async function chooseFile(page, contents) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose file');
  const file = { name: 'reply.txt', mimeType: 'text/plain' };
  await (await chooser).setFiles({ ...file, buffer: Buffer.from(contents) });
}

test('an import reaches the journal only on Save, with the edits', async ({
  page,
}) => {
  const { keysHolding } = await faultyStorage(page);
  await openPasteJson(page);
  await preview(page, cedarDusk);

  await expect(field(page, 'Name')).toBeInViewport();
  await expect(control(page, 'Eau de parfum')).toBeChecked();
  await field(page, 'Base notes').fill('Musk');
  expect(await keysHolding('Bergamot')).toEqual([]);

  await tap(page, 'Continue');
  await expect(heading(page, 'New perfume')).toBeVisible();
  await expect(field(page, 'Memory')).toHaveValue('');
  // Like any unsaved form, it can be continued if the app is killed.
  await expect.poll(() => keysHolding('Bergamot')).toEqual(['device/drafts']);

  await tap(page, 'Save');
  await expect(text(page, /^TopBergamot$/)).toBeVisible();
  await expect(text(page, /^BaseMusk$/)).toBeVisible();
  await expect
    .poll(() => keysHolding('Bergamot'))
    .toContainEqual(expect.stringContaining('journal/tags'));
});

test('discarding an import in the editor leaves nothing behind', async ({
  page,
}) => {
  const { keysHolding } = await faultyStorage(page);
  await openPasteJson(page);
  await preview(page, cedarDusk);
  await tap(page, 'Continue', 'Back', 'Discard');

  await expect(heading(page, 'Your library is empty')).toBeVisible();
  await expect.poll(() => keysHolding('Bergamot')).toEqual([]);
});

test('the prompt is copied with the text that was already pasted', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await tap(page, 'Import');
  await field(page, 'Description').fill('Cedar at dusk.');
  await tap(page, 'Paste JSON instead', 'Copy prompt');

  await expect(text(page, 'Prompt copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    `${PROMPT}Cedar at dusk.`,
  );
});

test('broken JSON names its line and stays there to be mended', async ({
  page,
}) => {
  const broken = 'Here it is:\n{"name": "Cedar Dusk"\n"brand": "Maison Orée"}';
  await openPasteJson(page);
  await field(page, 'JSON').fill(broken);
  await tap(page, 'Preview');

  await expect(page.getByRole('alert')).toHaveText(
    'A comma is missing at line 3.',
  );
  await expect(field(page, 'JSON')).toHaveValue(broken);
  await expect(control(page, 'Continue')).toHaveCount(0);
});

test('a picked file is previewed with its warnings, unless it is too large', async ({
  page,
}) => {
  await openPasteJson(page);
  await chooseFile(page, ' '.repeat(1_100_000));
  await expect(page.getByRole('alert')).toContainText('over 1 MB');

  await chooseFile(page, '\uFEFF{\r\n“name”: “Thé Fumé”, "notes": ["Tea",]}');
  await expect(field(page, 'Name')).toHaveValue('Thé Fumé');
  await expect(control(page, 'Remove Tea')).toBeVisible();
  await expect(text(page, 'no layers were given')).toBeVisible();
});

test('of several perfumes the user picks one, and comes back for the next', async ({
  page,
}) => {
  const others = [1, 2, 3, 4, 5].map(number => ({ name: `Étude ${number}` }));
  await openPasteJson(page);
  await preview(page, [...others, cedarDusk]);
  await expect(heading(page, 'Choose one of 6 perfumes')).toBeVisible();
  await expect(control(page, 'Continue')).toHaveCount(0);

  await tap(page, 'Étude 2');
  await field(page, 'Brand').fill('Calanque');
  await tap(page, 'Étude 1', 'Étude 2', 'Continue', 'Save', 'Back');
  await expect(control(page, /^Étude/)).toHaveAccessibleName(
    /^Étude 2, Calanque/,
  );

  await tap(page, 'Import');
  await page.getByLabel('Search', { exact: true }).last().fill('oree');
  await tap(page, 'Cedar Dusk');
  await expect(field(page, 'Name')).toHaveValue('Cedar Dusk');
});

test('unfolding, rotating and splitting keep a half-typed note', async ({
  page,
}) => {
  await openPasteJson(page);
  await preview(page, cedarDusk);
  await field(page, 'Base notes').click();

  for (const [width, height, letters] of [
    [841, 701, 'vet'],
    [882, 344, 'iv'],
    [320, 700, 'er'],
  ]) {
    await page.keyboard.type(letters);
    await page.setViewportSize({ width, height });
    await expect(field(page, 'Base notes')).toBeInViewport();
  }
  await expect(field(page, 'Base notes')).toHaveValue('vetiver');
  await expect(field(page, 'Base notes')).toBeFocused();
});
