import { aPerfume, aWear } from '../support/records';
import {
  control,
  expect,
  field,
  goTo,
  heading,
  openApp,
  pick,
  tap,
  test,
} from './support/app';
import { faultyStorage } from './support/faultyStorage';

const cedar = aPerfume();

async function openCalendar(page, { now, wears = [] } = {}) {
  await openApp(page, { now, journal: { perfumes: [cedar], wears } });
  await goTo(page, 'Calendar');
}

test.describe('on a journey', () => {
  // Chromium takes one time zone override at a time, and this test sets its own.
  test.use({ timezoneId: '' });

  test('00:30 in Auckland stays on its day in Kathmandu', async ({ page }) => {
    const devTools = await page.context().newCDPSession(page);
    const flyTo = timezoneId =>
      devTools.send('Emulation.setTimezoneOverride', { timezoneId });
    const storage = await faultyStorage(page);
    await flyTo('Pacific/Auckland');
    await openCalendar(page, { now: '2026-06-01T00:30:00+12:00' });
    await tap(page, 'Add wear', 'Cedar Dusk', 'Save', '1 June 2026, 1 entry');
    await storage.untilItHolds('"wornAt":"2026-06-01T00:3');
    await expect.poll(() => storage.keysHolding('initial')).toEqual([]);

    await flyTo('Asia/Kathmandu');
    await page.reload();
    await goTo(page, 'Calendar');
    await expect(heading(page, 'Sunday 31 May')).toBeVisible();
    await expect(control(page, '31 May 2026, 0 entries')).toBeVisible();
    await tap(page, 'Next month', '1 June 2026, 1 entry');
    await expect(control(page, /^Cedar Dusk, 00:3\d · Night/)).toBeVisible();
  });
});

test('opening an entry and saving it changes neither its day nor its time', async ({
  page,
}) => {
  const storage = await faultyStorage(page);
  await openCalendar(page, {
    wears: [aWear(cedar, '2026-05-12T00:30:45+12:00')],
  });
  await tap(page, '12 May 2026, 1 entry', /^Options for/, 'Edit', 'Save');
  await tap(page, 'Options for Cedar Dusk, 00:30', 'Edit');
  await field(page, 'Note').fill('On the ferry');
  await tap(page, 'Save');

  await expect(control(page, '12 May 2026, 1 entry')).toBeVisible();
  await expect(
    control(page, 'Cedar Dusk, 00:30 · Day, On the ferry'),
  ).toBeVisible();
  await expect
    .poll(async () => Object.values(await storage.rows()).join('\n'))
    .toMatch(/2026-05-12T00:30:45\+12:00.*On the ferry/);
});

test('21:15 backdated across a clock change is still 21:15, in a month with every day once', async ({
  page,
}) => {
  const storage = await faultyStorage(page);
  await openCalendar(page, { now: '2026-04-02T22:00:00+02:00' });
  await tap(page, 'Add wear', 'Cedar Dusk');
  await pick(page, 'Time', '21:15');
  await pick(page, 'Date', '2026-03-28');
  await tap(page, 'Save', 'Previous month', '28 March 2026, 1 entry');

  await expect(control(page, 'Cedar Dusk, 21:15 · Night')).toBeVisible();
  await storage.untilItHolds('2026-03-28T21:15:00+01:00');
  await expect(control(page, /March 2026, /)).toHaveText(
    Array.from({ length: 31 }, (_, index) => String(index + 1)),
  );
});

for (const offset of ['+02:00', '+01:00']) {
  test(`in the hour that autumn repeats, 02:30${offset} keeps its offset`, async ({
    page,
  }) => {
    const storage = await faultyStorage(page);
    await openCalendar(page, { now: `2026-10-25T02:30:00${offset}` });
    await tap(page, 'Add wear', 'Cedar Dusk', 'Save');
    await storage.untilItHolds('wornAt');

    const [wear] = JSON.parse(
      (await storage.rows())['journal/wears/2026-10/000'],
    );
    expect(wear.wornAt).toContain(offset);
  });
}

test('left open overnight, the calendar moves on, unless another day is open', async ({
  page,
}) => {
  await page.clock.install();
  await openCalendar(page, { now: '2026-05-31T23:00:00+02:00' });
  await expect(heading(page, 'Sunday 31 May')).toBeVisible();
  await page.clock.fastForward('09:00:00');
  await expect(heading(page, 'Monday 1 June')).toBeVisible();
  await tap(page, 'Log wear', 'Cedar Dusk', 'Save');
  await expect(control(page, '1 June 2026, 1 entry')).toBeVisible();

  await tap(page, '2 June 2026, 0 entries');
  await page.clock.fastForward('48:00:00');
  await expect(control(page, 'Add wear')).toBeVisible();
  await expect(heading(page, 'Tuesday 2 June')).toBeVisible();
  await tap(page, 'Today');
  await expect(heading(page, 'Wednesday 3 June')).toBeVisible();
});

for (const { locale, weekday, date, time } of [
  { locale: 'en-US', weekday: 'Sunday', date: 17, time: '9:15 PM' },
  { locale: 'de-DE', weekday: 'Monday', date: 18, time: '21:15' },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`weeks start on ${weekday}, and the clock reads ${time}`, async ({
      page,
    }) => {
      await openCalendar(page, {
        wears: [aWear(cedar, `2026-05-${date}T21:15:00+02:00`)],
      });
      const firstColumn = page.getByRole('img', { name: /day$/ }).first();
      const day = control(page, `${date} May 2026, 1 entry`);
      await day.click();

      await expect(firstColumn).toHaveAccessibleName(weekday);
      expect((await day.boundingBox()).x).toBe(
        (await firstColumn.boundingBox()).x,
      );
      await tap(page, `Options for Cedar Dusk, ${time}`, 'Edit');
      await expect(control(page, `Time: ${time}`)).toBeVisible();
    });
  });
}
