import { expect, openTab, test } from './support/test';

test('a link to an unknown airport or screen says so, as text, and leads on', async ({ page }) => {
  for (const [path, message] of [
    ['/airport/qqqq?weather=fixed', 'No airport has the code QQQQ'],
    [`/airport/${encodeURIComponent("<b>' OR 1=1")}/clouds`, "No airport has the code <B>' OR 1=1"],
    [`/airport/${'x'.repeat(3000)}/history`, 'No airport has the code XXXXXXXXXXXX'],
    ['/runway/27', 'This link leads nowhere'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: message, exact: true })).toBeVisible();
  }
  await page.getByRole('button', { name: 'Search airports' }).tap();
  await expect(page.getByTestId('search-field')).toBeVisible();
});

test('nonsense parameters leave a screen usable', async ({ page }) => {
  await page.goto('/map?lat=NaN&lat=1e999&lon=%00&zoom=99999&airport=%25&weather=fixed');
  await expect(page.getByTestId(/^marker-/).first()).toBeAttached();
  await page.goto('/nearby?from=%27%22&from=');
  await expect(page.getByText(/^No airport has the code/)).toBeVisible();
});

test('leaving an airport for a tab returns to the one set of tabs, and passes its parameters on', async ({
  page,
}) => {
  await page.goto('/airport/KSFO/clouds?weather=fixed');
  await openTab(page, 'Search');
  await page.getByTestId('search-field').fill('egll');
  for (const way of ['Nearby', 'Show on map']) {
    await page.getByRole('button', { name: /^EGLL/ }).tap();
    await openTab(page, 'Info');
    await page.getByRole('button', { name: way }).tap();
    await expect(page.getByTestId(way === 'Nearby' ? 'airport-EGWU' : 'map-callout')).toBeVisible();
    await openTab(page, 'Search');
    await expect(page.getByTestId('search-field')).toHaveValue('egll');
  }
  await expect(page.getByText('No favourites yet')).toHaveCount(1);
});
