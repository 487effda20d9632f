/** Call before `openApp`. Gives a function that reads the stored rows under a prefix. */
export async function watchRows(page) {
  await page.addInitScript(() => {
    window.adjustServices = ({ storage }) => {
      window.rowStorage = storage;
      return {};
    };
  });
  return (prefix = '') =>
    page.evaluate(async start => {
      const keys = await window.rowStorage.getAllKeys();
      const rows = await window.rowStorage.getMany(
        keys.filter(key => key.startsWith(start)),
      );
      return Object.values(rows).join('');
    }, prefix);
}
