// The browser's own map: its pictures, its taps and its place in the page.
import { expect, openTab, test } from './support/test';
import { centreOf } from './support/touch';

test('markers show their pictures, take a tap beside them, and stay put while the tab is hidden', async ({
  page,
}) => {
  await page.goto('/map?lat=37.62&lon=-122.38&zoom=12.5&weather=fixed');
  const marker = page.getByTestId('marker-KSFO');
  await expect(marker).toHaveCSS('width', '26px');
  const place = await centreOf(marker);

  await openTab(page, 'Settings');
  await openTab(page, 'Map');
  await expect(marker).toBeVisible();
  expect(await centreOf(marker)).toEqual(place);

  await page.mouse.click(place.x + 20, place.y);
  await expect(marker).toHaveAttribute('aria-pressed', 'true');
});

test('land and markers are drawn when the map is first opened offline', async ({ page, context }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await expect(page.getByTestId('detail-category')).toHaveText('IFR');
  await context.setOffline(true);
  await openTab(page, 'Map');
  await expect(page.getByTestId(/^marker-/).first()).toHaveCSS('background-image', /^url\("data:image/);
  await expect(page.getByTestId('map').locator('canvas').first()).toBeVisible();
});
