import { expect, openTab, test } from './support/test';

const fieldOf = (page) => page.getByTestId('search-field');
const rowsOf = (page) => page.getByTestId(/^airport-/).filter({ visible: true });

test('Acceptance check 2: Search by IATA code', async ({ page }) => {
  await page.goto('/search?weather=fixed');
  await fieldOf(page).pressSequentially('lhr');

  const first = rowsOf(page).first();
  await expect(first).toContainText('EGLL · LHR');
  await expect(first).toContainText('London Heathrow Airport');
  await expect(first).toContainText('London, United Kingdom');
});

test('a result shows its match and category, can be starred, and once opened is listed as recent', async ({
  page,
}) => {
  await page.goto('/search?weather=fixed');
  await fieldOf(page).fill('idlewild');
  const row = rowsOf(page).first();
  await expect(row.getByTestId('match')).toHaveText('Idlewild');
  await expect(row).toContainText('MVFR');
  await row.getByRole('button', { name: 'Add KJFK to favourites' }).tap();
  await expect(row.getByRole('button', { name: 'Remove KJFK from favourites' })).toBeVisible();

  await row.getByText('Kennedy').tap();
  await expect(page.getByTestId('detail-category')).toHaveText('MVFR');
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(fieldOf(page)).toHaveValue('idlewild');
  await page.getByRole('button', { name: 'Clear search' }).tap();
  await expect(page.getByText('Recently opened')).toBeVisible();

  await page.reload();
  await expect(rowsOf(page)).toHaveText([/KJFK/]);
  await page.getByRole('button', { name: 'Clear recently opened airports' }).tap();
  await expect(page.getByText('Find an airport')).toBeVisible();
});

test('waits for two characters and a pause of 250 ms', async ({ page }) => {
  await page.clock.install();
  await page.goto('/search?weather=fixed');
  await fieldOf(page).fill('eddf');
  await expect(rowsOf(page).first()).toContainText('EDDF');
  await page.clock.pauseAt(Date.now() + 60_000);

  await fieldOf(page).fill('e');
  await page.clock.runFor(1000);
  await expect(page.getByText('Find an airport')).toBeVisible();

  // This answer is remembered, so only the pause holds it back.
  await fieldOf(page).fill('eddf');
  await page.clock.runFor(240);
  await expect(rowsOf(page)).toHaveCount(0);
  await page.clock.runFor(20);
  await expect(rowsOf(page).first()).toContainText('EDDF');
});

test('a slow answer to an older query never shows for a newer one', async ({ page }) => {
  // Holds back any request to the SQLite worker that names Iceland.
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      const send = () => post.call(this, message, ...rest);
      if (JSON.stringify(message).includes('iceland')) window.release = send;
      else send();
    };
    new MutationObserver(() => {
      window.sawIceland ||= document.querySelector('[data-testid="airport-BIKF"]') !== null;
    }).observe(document, { subtree: true, childList: true });
  });
  await page.goto('/search?weather=fixed');
  await fieldOf(page).fill('iceland');
  await page.waitForFunction(() => Boolean(window.release));
  await expect(page.getByLabel('Searching')).toBeVisible();
  await fieldOf(page).fill('schiphol');
  await fieldOf(page).press('Enter');

  await page.evaluate(() => window.release());
  await expect(rowsOf(page)).toHaveText([/EHAM/]);
  expect(await page.evaluate(() => window.sawIceland)).toBe(false);
});

test('offers a close spelling when nothing matches', async ({ page }) => {
  await page.goto('/search?weather=fixed');
  await fieldOf(page).fill('%'.repeat(120));
  await expect(fieldOf(page)).toHaveValue('%'.repeat(100));
  await expect(page.getByText('No airport matches')).toBeVisible();
  await expect(rowsOf(page)).toHaveCount(0);

  await fieldOf(page).fill('heathorw');
  await page.getByRole('button', { name: 'Heathrow', exact: true }).tap();
  await expect(fieldOf(page)).toHaveValue('Heathrow');
  await expect(page.getByText('No airport matches')).toBeHidden();
  await expect(rowsOf(page).first()).toContainText('EGLL');
});

test('a long list loads more as it scrolls, and a new query starts at the top', async ({ page }) => {
  await page.goto('/search?weather=fixed');
  await fieldOf(page).fill('norway');
  await rowsOf(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 700);
    await expect(page.getByText(/Heliport|Helipad/).first()).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });

  await fieldOf(page).fill('sweden');
  await expect(page.getByTestId('airport-ESSA')).toBeInViewport();
  await expect(rowsOf(page).first()).toContainText('ESSA');
  await expect(fieldOf(page)).toBeFocused();
});

test('works offline, with the categories that are stored', async ({ page, context, noaa }) => {
  noaa.addMetar('ENTC', '20008KT 9999 BKN008 03/01 Q1004');
  await page.goto(`/airport/ENTC?noaa=${noaa.url}`);
  await expect(page.getByTestId('detail-category')).toHaveText('IFR');

  await context.setOffline(true);
  await openTab(page, 'Search');
  await fieldOf(page).fill('troms');
  await expect(rowsOf(page).first()).toContainText(/ENTC.*IFR.*Tromsø/);
  await expect(page.getByText(/^Offline – data from/).filter({ visible: true })).toBeVisible();
});

test("rows are read in the order of the newest query, not an earlier one's", async ({ page }) => {
  await page.goto('/search?weather=fixed');
  await page.getByTestId('search-field').fill('london');
  await expect(page.getByTestId('airport-EGSS')).toBeVisible();
  await page.getByTestId('search-field').fill('stn');
  await expect(page.getByTestId('airport-EGLL')).toHaveCount(0);
  await expect(page.getByTestId(/^airport-/).first()).toContainText('Stansted');
});
