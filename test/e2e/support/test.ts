// Playwright's test, with a fake NOAA at hand. A test fails on an uncaught error or a request to an outside host.
import { test as base, expect, type Page } from '@playwright/test';
import { type FakeNoaa, startFakeNoaa } from '../../stand-ins/fakeNoaa';

const LOOPBACK = /^(blob:|data:|https?:\/\/(127\.0\.0\.1|localhost)[:/])/;

export const test = base.extend<{ noaa: FakeNoaa }>({
  // A fresh profile on disk: SQLite writes up to 20 times more slowly in Playwright's usual incognito context.
  context: async ({ playwright }, provide) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await provide(context);
    await context.close();
  },
  page: async ({ context }, provide) => {
    const page = context.pages()[0]!;
    const problems: string[] = [];
    page.on('pageerror', (error) => {
      problems.push(error.stack ?? error.message);
      void page.close();
    });
    page.on('request', (request) => LOOPBACK.test(request.url()) || problems.push(request.url()));
    await provide(page);
    expect(problems).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  noaa: async ({}, provide) => {
    const noaa = await startFakeNoaa();
    await provide(noaa);
    noaa.close();
  },
});

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).tap();

/** Stars airports from Search, and ends on the Dashboard. */
export async function addFavourites(page: Page, codes: readonly string[]) {
  await openTab(page, 'Search');
  for (const code of codes) {
    await page.getByTestId('search-field').fill(code);
    await page.getByRole('button', { name: `Add ${code} to favourites` }).tap();
  }
  await page.getByTestId('search-field').clear();
  await openTab(page, 'Dashboard');
}

export { expect };
