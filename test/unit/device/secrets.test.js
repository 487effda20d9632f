import { loadOnPhone } from '../../support/phone';

let keychain, secrets;

beforeEach(() => {
  const items = new Map();
  keychain = {
    getGenericPasswordForOptions: async ({ service }) =>
      items.get(service) ?? false,
    setGenericPasswordForOptions: jest.fn(async ({ service }, _, password) => {
      items.set(service, { password });
      return { service };
    }),
    resetGenericPasswordForOptions: async ({ service }) =>
      items.delete(service),
  };
  secrets = loadOnPhone('secrets', { RNKeychainManager: keychain });
});

test('a key is absent, then kept, then absent again', async () => {
  expect(await secrets.get()).toBeUndefined();
  await secrets.set('test-key');
  expect(await secrets.get()).toBe('test-key');
  await secrets.remove();
  expect(await secrets.get()).toBeUndefined();
});

test('a key stays on this phone, and needs no fingerprint', async () => {
  await secrets.set('test-key');

  expect(keychain.setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('a key that was not stored is a failure', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(secrets.set('test-key')).rejects.toThrow('did not take the key');
});
