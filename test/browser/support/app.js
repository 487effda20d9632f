import { test as base, expect } from '@playwright/test';
import { contentsOf } from '../../../src/domain/journal/journal';
import { aJournal } from '../../support/records';

export { expect };

/** Fails on any error that the page throws. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error));
    await run(page);
    expect(errors).toEqual([]);
  },
});

/** A Tuesday morning in Berlin. The clock runs on from here. */
const NOW = '2026-05-19T09:41:00+02:00';

/** Opens a fresh install: empty, with `journal`'s records, or with the sample. */
export async function openApp(page, { journal, sample, now = NOW } = {}) {
  await page.clock.setSystemTime(new Date(now));
  if (journal) {
    await page.addInitScript(
      contents => {
        if (!sessionStorage.getItem('started')) {
          sessionStorage.setItem('started', 'yes');
          window.startingJournal = contents;
        }
      },
      contentsOf(aJournal(journal)),
    );
  }
  await page.goto(sample ? '/?sample' : '/');
  await page.getByRole('heading').first().waitFor();
}

/** A button, choice or check box by its exact name, or by a pattern. */
export const control = (scope, name) =>
  ['button', 'radio', 'checkbox']
    .map(role => scope.getByRole(role, { name, exact: true }))
    .reduce((either, other) => either.or(other));

/** Taps each named control in turn. */
export async function tap(scope, ...names) {
  for (const name of names) {
    await control(scope, name).click();
  }
}

export const field = (scope, name) =>
  scope.getByRole('textbox', { name, exact: true });

export const heading = (scope, name) =>
  scope.getByRole('heading', { name, exact: true });

/** Text that the user can see. Hidden tabs and covered panes stay in the page. */
export const text = (page, words) =>
  page.getByText(words).and(page.locator(':not([inert] *):visible'));

/** A tab, or the raised Log wear button. */
export const goTo = (page, name) => tap(page.getByRole('navigation'), name);

/** Sets a date (`2026-05-12`) or a time (`21:15`) through its picker. */
export async function pick(page, label, value) {
  await tap(page, new RegExp(`^${label}: `));
  await field(page, label).fill(value);
  await field(page, label).press('Enter');
}
