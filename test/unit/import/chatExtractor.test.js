import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { PROMPT } from '../../../src/domain/import/prompt';
import { connectChatExtractor } from '../../../src/services/device/chatExtractor';

const KEY = 'test-key-0123456789';
const TEXT = 'Cedar Dusk opens with bergamot.';
const PERFUME = '{"name": "Cedar Dusk", "top_notes": "Bergamot", "rating": 5}';

let server;
let answer;

beforeAll(async () => {
  server = createServer((request, response) => answer(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

afterEach(() => jest.useRealTimers());

const extract = (text = TEXT, key = KEY) =>
  connectChatExtractor({
    endpoint: `http://127.0.0.1:${server.address().port}/v1`,
    model: 'test-model',
    key,
  }).extract(text);

const messageOf = extraction =>
  extraction.then(
    () => 'It succeeded.',
    error => error.message,
  );

const sending = (status, body) => (_, response) =>
  response
    .writeHead(status)
    .end(typeof body === 'string' ? body : JSON.stringify(body));

const reply = (message, ending = 'stop') => ({
  choices: [{ message, finish_reason: ending }],
});

const failure = details => ({ error: { message: `Key ${KEY}`, ...details } });

test('sends our prompt, the text and the key, and nothing else', async () => {
  let sent;
  answer = async (request, response) => {
    const { method, url, headers } = request;
    sent = [method, url, headers.authorization, await json(request)];
    sending(200, reply({ content: PERFUME }))(request, response);
  };
  await extract();
  expect(sent).toEqual([
    'POST',
    '/v1/chat/completions',
    `Bearer ${KEY}`,
    {
      model: 'test-model',
      messages: [
        { role: 'system', content: PROMPT },
        { role: 'user', content: TEXT },
      ],
      max_completion_tokens: 4096,
    },
  ]);
});

test.each([
  ['a string', `Here it is:\n\`\`\`json\n${PERFUME}\n\`\`\``],
  [
    'parts',
    [
      { type: 'reasoning', text: '{"name": "A first guess"}' },
      { type: 'text', text: PERFUME.slice(0, 14) },
      { type: 'text', text: PERFUME.slice(14) },
    ],
  ],
])('reads a reply that comes as %s', async (_, content) => {
  answer = sending(200, reply({ content, refusal: null }));
  const drafts = await extract();
  expect(drafts).toMatchObject([
    { name: 'Cedar Dusk', topNotes: ['Bergamot'], sourceText: TEXT },
  ]);
  expect(drafts[0]).not.toHaveProperty('rating');
});

test.each([
  [401, 'did not accept your key', failure({ code: 'invalid_api_key' })],
  [
    400,
    'did not accept your key',
    [failure({ code: 400, details: [{ reason: 'API_KEY_INVALID' }] })],
  ],
  [402, 'no credit', failure({ code: 402 })],
  [429, 'no credit', failure({ code: 'insufficient_quota' })],
  [429, 'too many requests', failure({ code: 'rate_limit_exceeded' })],
  [403, 'does not allow', failure()],
  [404, 'Check the model', failure({ code: 'model_not_found' })],
  [413, 'too long', ''],
  [502, 'problem of its own', '<html>Bad gateway</html>'],
  [200, 'no credit', failure({ code: 402 })],
  [200, 'too many requests', failure({ code: 429 })],
  [200, 'problem of its own', failure()],
  [200, 'not an assistant’s reply', '<html>Sign in to the Wi-Fi</html>'],
  [200, 'declined', reply({ content: null, refusal: `No, ${KEY}.` })],
  [200, 'declined', reply(undefined, 'content_filter')],
  [200, 'cut off before its end', reply({ content: PERFUME }, 'length')],
  [200, 'cut off before its end', reply({ content: null }, 'length')],
  [200, 'empty reply', reply({ content: null })],
  [200, 'No perfume was found', reply({ content: `I only see ${KEY}.` })],
  [200, 'line 3', reply({ content: `Here:\n{"name": "Fig"\n"${KEY}": 1}` })],
])('a %i that means “%s” says so, without the key', async (...row) => {
  const [status, words, body] = row;
  answer = sending(status, body);
  const message = await messageOf(extract());
  expect(message).toContain(words);
  expect(message).not.toContain(KEY);
});

test('a dropped connection is a network failure', async () => {
  answer = request => request.socket.destroy();
  await expect(extract()).rejects.toThrow('could not be reached');
});

test('a key that fetch refuses is not quoted', async () => {
  const message = await messageOf(extract(TEXT, `${KEY}\n${KEY}`));
  expect(message).toContain('could not be reached');
  expect(message).not.toContain(KEY);
});

test('a text over 1 MB is never sent', async () => {
  answer = jest.fn();
  await expect(extract('a'.repeat(1_100_000))).rejects.toThrow('1 MB');
  expect(answer).not.toHaveBeenCalled();
});

test.each([
  ['says nothing', () => {}],
  ['stalls in mid-body', response => response.write('{"choices": [')],
])('gives up after 20 seconds on a provider that %s', async (_, begin) => {
  const realTimeout = setTimeout;
  const settle = () => new Promise(done => realTimeout(done, 50, 'Waiting.'));
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  answer = (__, response) => begin(response);

  const message = messageOf(extract());
  await once(server, 'request');
  await settle();
  jest.advanceTimersByTime(19_999);
  expect(await Promise.race([message, settle()])).toBe('Waiting.');
  jest.advanceTimersByTime(1);
  expect(await message).toContain('within 20 seconds');
});
