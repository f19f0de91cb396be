import { addFavourites, expect, openTab, test } from './support/test';
import { centreOf, dragFinger } from './support/touch';

const handle = (page, icao) => page.getByRole('button', { name: `Reorder ${icao}` });
const card = (page, icao) => page.getByTestId(`airport-${icao}`).filter({ has: handle(page, icao) });
const expectOrder = (page, codes) =>
  expect(page.getByTestId(/^airport-/).filter({ has: handle(page, '') })).toHaveText(
    codes.map((code) => new RegExp(`^${code}`)),
  );

test('Acceptance check 1: Fresh install', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('No favourites yet')).toBeVisible();

  await page.getByRole('button', { name: 'Search' }).tap();
  await expect(page.getByTestId('search-field')).toBeVisible();
  await openTab(page, 'Dashboard');
  await page.getByRole('button', { name: 'Map' }).tap();
  await expect(page).toHaveURL(/\/map/);
});

test('Acceptance check 3: Add a favourite', async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await page.getByRole('button', { name: 'Add KSFO to favourites' }).tap();
  await openTab(page, 'Dashboard');

  await expect(card(page, 'KSFO').getByRole('img', { name: 'IFR' })).toBeVisible();
  await expect(card(page, 'KSFO')).toHaveText(
    /(min ago|just now)San Francisco.*280° 12 kt.*10\+ SM.*800 ft.*20 °C/,
  );
  await card(page, 'KSFO').tap();
  await expect(page.getByTestId('detail-category')).toHaveText('IFR');
});

test('Acceptance check 4: Reorder favourites', async ({ page }) => {
  await page.goto('/?weather=fixed');
  await addFavourites(page, ['KSFO', 'EGLL', 'KJFK']);
  await expect(card(page, 'KJFK')).toContainText('MVFR');

  const [first, last] = [await centreOf(handle(page, 'KSFO')), await centreOf(handle(page, 'KJFK'))];
  await dragFinger(page, last, { y: first.y - last.y, holdMs: 200 });
  await expectOrder(page, ['KJFK', 'KSFO', 'EGLL']);
  await page.reload();
  await expectOrder(page, ['KJFK', 'KSFO', 'EGLL']);
});

test('Acceptance check 10: Offline', async ({ page, context, noaa }) => {
  noaa.addMetar('KSFO', '28012KT 10SM BKN008 20/14 A3001');
  noaa.addTaf('KSFO', () => '28012KT P6SM OVC004');
  await page.goto(`/?noaa=${noaa.url}`);
  await addFavourites(page, ['KSFO']);
  await expect(card(page, 'KSFO')).toContainText('IFR');
  await expect.poll(() => noaa.requests.map(({ url }) => url.pathname)).toContain('/api/data/taf');

  await context.setOffline(true);
  await card(page, 'KSFO').tap();
  await expect(page.getByTestId('detail-category')).toHaveText('IFR');
  await expect(
    page.getByText(/^Offline – data from .*\d\d:\d\d UTC$/).filter({ visible: true }),
  ).toBeVisible();
  await expect(page.getByText(/^Observed .* min ago$/)).toBeVisible();
  await openTab(page, 'TAF');
  await expect(page.getByText(/P6SM OVC004/)).toBeVisible();

  await openTab(page, 'Search');
  await page.getByTestId('search-field').fill('heathrow');
  await expect(page.getByTestId('airport-EGLL')).toBeVisible();
});

test('a swipe removes a card, a short one does not, and Undo puts it back in its place', async ({ page }) => {
  await page.goto('/?weather=fixed');
  await addFavourites(page, ['KSFO', 'EGLL', 'KJFK']);

  await dragFinger(page, await centreOf(card(page, 'KSFO')), { x: -60 });
  await dragFinger(page, await centreOf(card(page, 'EGLL')), { x: -180 });
  await expectOrder(page, ['KSFO', 'KJFK']);
  await page.getByRole('button', { name: 'Undo' }).tap();
  await expectOrder(page, ['KSFO', 'EGLL', 'KJFK']);
  await expect(card(page, 'EGLL').getByText('EGLL')).toBeInViewport();
});

test('a card held anywhere can be dragged, and a swipe with a mouse does not open it', async ({ page }) => {
  await page.goto('/?weather=fixed');
  await addFavourites(page, ['KSFO', 'EGLL']);
  await expect(card(page, 'EGLL')).toContainText('VFR');

  const [first, last] = [await centreOf(card(page, 'KSFO')), await centreOf(card(page, 'EGLL'))];
  await dragFinger(page, last, { y: first.y - last.y, holdMs: 900 });
  await expectOrder(page, ['EGLL', 'KSFO']);

  await page.mouse.move(last.x, last.y);
  await page.mouse.down();
  await page.mouse.move(last.x - 180, last.y, { steps: 8 });
  await page.mouse.up();
  await expectOrder(page, ['EGLL']);
});

test("a tap on a card's handle offers moving and removing without gestures", async ({ page }) => {
  await page.goto('/?weather=fixed');
  await addFavourites(page, ['KSFO', 'EGLL']);

  await handle(page, 'EGLL').tap();
  await page.getByRole('button', { name: 'Move up' }).tap();
  await expectOrder(page, ['EGLL', 'KSFO']);
  await handle(page, 'KSFO').tap();
  await page.getByRole('button', { name: 'Remove', exact: true }).tap();
  await expectOrder(page, ['EGLL']);
});

test('fifty favourites are the most, scroll by touch, and cost one METAR and one TAF request', async ({
  page,
  noaa,
}) => {
  await page.setViewportSize({ width: 390, height: 3200 });
  await page.goto(`/search?noaa=${noaa.url}`);
  const star = (prefix) => page.locator(`[aria-label^="Add ${prefix}"]`).first().dispatchEvent('click');
  for (const [prefix, first] of [
    ['ED', 'EDDF'],
    ['LF', 'LFPG'],
  ]) {
    await page.getByTestId('search-field').fill(prefix);
    await expect(page.getByTestId(`airport-${first}`)).toBeVisible();
    for (let count = 1; count <= 25; count++) {
      await star(prefix);
      await expect(page.locator(`[aria-label^="Remove ${prefix}"]`)).toHaveCount(count);
    }
  }
  await star('LF');
  await expect(page.getByText('Favourites full')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await page.clock.install({ time: Date.now() + 6 * 60_000 });
  noaa.requests.length = 0;
  await page.goto('/');
  await expect
    .poll(() =>
      noaa.requests
        .map(({ url }) => [url.pathname, url.searchParams.get('ids').split(',').length >= 50])
        .sort(),
    )
    .toEqual([
      ['/api/data/metar', true],
      ['/api/data/taf', true],
    ]);

  await dragFinger(page, { x: 150, y: 650 }, { y: -450 });
  await expect(page.getByTestId(/^airport-/).first()).not.toBeInViewport();
  expect(noaa.requests).toHaveLength(2);
});
