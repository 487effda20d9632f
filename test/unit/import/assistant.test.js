import { hostOf } from '../../../src/domain/import/provider';
import { readReply } from '../../../src/domain/import/readReply';
import {
  selectPreview,
  sourceChanged,
} from '../../../src/state/slices/importerSlice';
import {
  readConnection,
  removeKey,
  saveConnection,
} from '../../../src/state/thunks/assistant';
import {
  extractDescription,
  previewJson,
} from '../../../src/state/thunks/importer';
import { deleteAllData, saveNow } from '../../../src/state/thunks/storage';
import { launch } from '../../support/launch';
import {
  diskError,
  memorySecrets,
  memoryStorage,
} from '../../support/memoryStorage';

const first = {
  endpoint: 'https://first.test/v1',
  model: 'test-model',
  key: 'key-for-first',
};
const second = { ...first, endpoint: 'https://second.test/v1', key: '' };

async function launchWithKey(services) {
  const storage = memoryStorage();
  const secrets = memorySecrets();
  const { dispatch, getState } = await launch(storage, {
    secrets,
    ...services,
  });
  await dispatch(saveConnection(first));
  await dispatch(saveNow());
  const restart = () => launch(memoryStorage(storage.dump()), { secrets });
  return { dispatch, getState, storage, secrets, restart };
}

describe('the endpoint', () => {
  test.each([
    [' HTTPS://First.test:443/v1/ ', 'first.test'],
    ['https://first.test:8443', 'first.test:8443'],
    ['http://first.test/v1', undefined],
    ['first.test/v1', undefined],
    ['https://first.test@second.test/v1', undefined],
    ['https://first.test\\.second.test/v1', undefined],
    ['https://first.test/v1?key=secret', undefined],
  ])('%j has the host %s', (endpoint, host) => {
    expect(hostOf(endpoint)).toBe(host);
  });

  test('is saved without the parts that we add', async () => {
    const { dispatch } = await launchWithKey();
    const endpoint = ` ${first.endpoint}/chat/completions/ `;
    await dispatch(saveConnection({ ...first, endpoint, key: '' }));
    expect(await dispatch(readConnection())).toEqual(first);
  });
});

describe('the key', () => {
  test('is in the keystore alone, and outlasts a restart', async () => {
    const { getState, storage, restart } = await launchWithKey();
    expect(JSON.stringify([getState(), storage.commits])).not.toContain(
      first.key,
    );
    expect(await (await restart()).dispatch(readConnection())).toEqual(first);
  });

  test.each([
    ['endpoint', 'http://second.test/v1'],
    ['model', ' '],
    ['key', 'Bearer key'],
  ])('stays when the %s is refused', async (field, typed) => {
    const { dispatch, getState } = await launchWithKey();
    await dispatch(saveConnection({ ...second, [field]: typed }));
    expect(Object.keys(getState().assistant.errors)).toEqual([field]);
    expect(await dispatch(readConnection())).toEqual(first);
  });

  test.each([
    ['the host changes', saveConnection(second)],
    ['it is removed', removeKey()],
  ])('leaves the keystore when %s', async (_, thunk) => {
    const { dispatch, getState, secrets } = await launchWithKey();
    expect(getState().assistant.aiKeyPresent).toBe(true);
    await dispatch(thunk);
    expect(await secrets.get()).toBeUndefined();
    expect(getState().assistant.aiKeyPresent).toBe(false);
  });

  test('never goes to the old host when the new one was not stored', async () => {
    const { dispatch, storage, restart } = await launchWithKey();
    storage.faults.write = diskError;
    await dispatch(saveConnection({ ...second, key: 'key-for-second' }));
    await dispatch(saveNow());

    const store = await restart();
    expect(store.getState().assistant.provider.endpoint).toBe(first.endpoint);
    expect(await store.dispatch(readConnection())).toBeUndefined();
  });

  test('counts as absent once the keystore has lost it', async () => {
    const connectExtractor = jest.fn();
    const app = await launchWithKey({ connectExtractor });
    await app.secrets.remove();
    await app.dispatch(extractDescription());

    const { assistant, importer } = app.getState();
    expect(assistant.aiKeyPresent).toBe(false);
    expect(importer.sources.description.problem).toContain('Settings');
    expect(connectExtractor).not.toHaveBeenCalled();
  });
});

describe('a slow extraction', () => {
  async function startExtracting() {
    let answer;
    const answered = new Promise(resolve => (answer = resolve));
    const extract = jest.fn(() => answered);
    const app = await launchWithKey({ connectExtractor: () => ({ extract }) });
    const extraction = app.dispatch(extractDescription());
    const finish = async () => {
      answer(readReply('{"name": "Late"}'));
      await extraction;
      return selectPreview(app.getState())?.values.name;
    };
    return { ...app, extract, finish };
  }

  test('is sent once for a double tap', async () => {
    const { dispatch, extract, finish } = await startExtracting();
    await dispatch(extractDescription());
    expect(await finish()).toBe('Late');
    expect(extract).toHaveBeenCalledTimes(1);
  });

  test('leaves alone a preview that was pasted meanwhile', async () => {
    const { dispatch, finish } = await startExtracting();
    dispatch(sourceChanged({ mode: 'json', text: '{"name": "Pasted"}' }));
    dispatch(previewJson());
    expect(await finish()).toBe('Pasted');
  });

  test('brings nothing back after Delete all data', async () => {
    const { dispatch, finish } = await startExtracting();
    await dispatch(deleteAllData());
    expect(await finish()).toBeUndefined();
  });
});
