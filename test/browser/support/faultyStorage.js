import { expect } from './app';

/** Call before `openApp`. Faults and damage then last through a reload. */
export async function faultyStorage(page) {
  await page.addInitScript(() => {
    window.adjustServices = ({ storage }) => {
      window.realStorage = storage;
      const faulty = call => async argument => {
        while (sessionStorage.getItem(call) === 'stalls') {
          await new Promise(resume => setTimeout(resume, 50));
        }
        if (sessionStorage.getItem(call) === 'fails') {
          throw new Error('disk I/O error');
        }
        return storage[call](argument);
      };
      return {
        storage: {
          ...storage,
          getMany: faulty('getMany'),
          setMany: faulty('setMany'),
        },
      };
    };
  });

  const set = call => state =>
    page.evaluate(entry => sessionStorage.setItem(...entry), [call, state]);
  const rows = () =>
    page.evaluate(() =>
      window.realStorage.getAllKeys().then(window.realStorage.getMany),
    );
  const keysHolding = async words =>
    Object.entries(await rows())
      .filter(([, row]) => row.includes(words))
      .map(([key]) => key);

  return {
    /** Each takes `works`, `fails` or `stalls`. */
    reading: set('getMany'),
    writing: set('setMany'),
    rows,
    keysHolding,
    untilItHolds: words =>
      expect.poll(() => keysHolding(words)).not.toEqual([]),
    overwrite: damaged =>
      page.evaluate(entries => window.realStorage.setMany(entries), damaged),
  };
}
