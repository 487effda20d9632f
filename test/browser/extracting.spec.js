import { PROMPT } from '../../src/domain/import/prompt';
import {
  control,
  expect,
  field,
  goTo,
  heading,
  openApp,
  tap,
  test,
  text,
} from './support/app';
import { faultyStorage } from './support/faultyStorage';

const ENDPOINT = 'https://assistant.test/v1';
const KEY = 'test-key-0123456789';
const DESCRIPTION = 'Cedar Dusk opens with bergamot, for autumn evenings.';

const content =
  '{"name": "Cedar Dusk", "topNotes": ["Bergamot"], "seasons": ["Fall"]}';
const success = route =>
  route.fulfill({ json: { choices: [{ message: { content } }] } });

/** Answers each request with the next of `answers`, and gives the requests so far. */
async function playProvider(page, ...answers) {
  const requests = [];
  await page.route('https://**/*', route => {
    const answer = answers[requests.push(route.request()) - 1];
    return answer ? answer(route) : route.abort();
  });
  return requests;
}

async function saveAssistant(page, key = KEY) {
  await field(page, 'Endpoint').fill(ENDPOINT);
  await field(page, 'Model').fill('test-model');
  await field(page, 'AI key').fill(key);
  await tap(page, 'Save');
  await expect(text(page, 'A key for assistant.test')).toBeVisible();
}

async function openWithDescription(page, key) {
  await openApp(page);
  await goTo(page, 'Settings');
  await saveAssistant(page, key);
  await goTo(page, 'Library');
  await tap(page, 'Import');
  await field(page, 'Description').fill(DESCRIPTION);
}

test('Extract fills the fields for review, and saves nothing until the user does', async ({
  page,
}) => {
  const { keysHolding } = await faultyStorage(page);
  const requests = await playProvider(page, success);
  await openWithDescription(page);
  await expect(text(page, 'our prompt to assistant.test')).toBeVisible();
  expect(requests).toEqual([]);

  await tap(page, 'Extract');
  await expect(field(page, 'Name')).toHaveValue('Cedar Dusk');
  await expect(control(page, 'Autumn')).toBeChecked();
  expect(await keysHolding('Cedar Dusk')).toEqual([]);

  await tap(page, 'Continue', 'Save');
  await expect(heading(page, 'Cedar Dusk')).toBeVisible();
  await expect
    .poll(() => keysHolding('Cedar Dusk'))
    .toEqual([expect.stringContaining('journal/perfumes')]);
  expect(await keysHolding(KEY)).toEqual([]);
  expect(
    requests.map(request => [
      request.url(),
      request.headers().authorization,
      ...request.postDataJSON().messages.map(message => message.content),
    ]),
  ).toEqual([
    [`${ENDPOINT}/chat/completions`, `Bearer ${KEY}`, PROMPT, DESCRIPTION],
  ]);
});

test('in airplane mode Extract is disabled and pasted JSON works', async ({
  page,
  context,
}) => {
  const requests = await playProvider(page);
  await openWithDescription(page);
  await tap(page, 'Back');
  await context.setOffline(true);
  await tap(page, 'Import');

  await expect(text(page, 'You are offline')).toBeVisible();
  await expect(control(page, 'Extract')).toBeDisabled();
  await tap(page, 'Paste JSON instead');
  await field(page, 'JSON').fill(content);
  await tap(page, 'Preview', 'Continue', 'Save');
  await expect(heading(page, 'Cedar Dusk')).toBeVisible();
  expect(requests).toEqual([]);
});

test('with no key Extract says so, and the text waits while one is added', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Import');
  await field(page, 'Description').fill(DESCRIPTION);
  await expect(text(page, 'Extract needs a key')).toBeVisible();
  await expect(control(page, 'Extract')).toBeDisabled();

  await tap(page, 'Add a key in Settings');
  await saveAssistant(page, 'stand-in');
  await goTo(page, 'Library');
  await tap(page, 'Import');
  await expect(field(page, 'Description')).toHaveValue(DESCRIPTION);

  await tap(page, 'Extract');
  await expect(text(page, 'the stand-in’s fixed draft')).toBeVisible();
  await tap(page, 'Continue');
  await expect(heading(page, 'New perfume')).toBeVisible();
});

test('each failure says what happened, keeps the text and offers JSON', async ({
  page,
}) => {
  const failures = {
    'could not be reached': route => route.abort(),
    'did not accept your key': route =>
      route.fulfill({ status: 401, json: { error: { message: KEY } } }),
    'too many requests': route => route.fulfill({ status: 429 }),
    'within 20 seconds': () => page.clock.fastForward(20_000),
  };
  await playProvider(page, ...Object.values(failures), success);
  await openWithDescription(page);

  for (const words of Object.keys(failures)) {
    await tap(page, 'Extract');
    await expect(page.getByRole('alert')).toContainText(words);
    await expect(field(page, 'Description')).toHaveValue(DESCRIPTION);
    await expect(control(page, 'Paste JSON instead')).toBeVisible();
    expect(await page.content()).not.toContain(KEY);
  }
  await tap(page, 'Extract');
  await expect(field(page, 'Name')).toHaveValue('Cedar Dusk');
});

test('a key outlasts a restart, but never follows the user to another host', async ({
  page,
}) => {
  await openWithDescription(page);
  await page.reload();
  await goTo(page, 'Settings');
  await expect(text(page, 'A key for assistant.test')).toBeVisible();

  await field(page, 'AI key').fill('typed-for-the-old-host');
  await field(page, 'Endpoint').fill('http://other.test/v1');
  await tap(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('HTTPS');

  await field(page, 'Endpoint').fill('https://other.test/v1');
  await expect(text(page, 'removes that key')).toBeVisible();
  await tap(page, 'Save');
  await expect(text(page, 'No key is stored.')).toBeVisible();
});
