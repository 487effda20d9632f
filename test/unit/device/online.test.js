import { emitOnPhone, loadOnPhone } from '../../support/phone';

let online;

beforeEach(async () => {
  jest.useFakeTimers();
  jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
  online = loadOnPhone('online', {
    RNCNetInfo: {
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
      configure() {},
      addListener() {},
      removeListeners() {},
    },
  });
  await jest.advanceTimersByTimeAsync(5 * 60_000);
});

test('an iPhone left open for minutes pings nobody', () => {
  expect(online.get()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  [false, false],
  [null, true],
])('when connected is %s, online is %s', (isConnected, expected) => {
  emitOnPhone('netInfo.networkStatusDidChange', { isConnected });

  expect(online.get()).toBe(expected);
});
