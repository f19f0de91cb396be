import { expect, openTab, test } from './support/test';

test('Info shows the facts, frequencies and runways offline, and leads to Nearby and the map', async ({
  page,
  context,
}) => {
  await page.goto('/airport/EGLL?weather=fixed');
  await expect(page.getByTestId('detail-category')).toHaveText('VFR');
  await context.setOffline(true);
  await openTab(page, 'Info');

  for (const text of [
    /^51\.47\d\d° N, 0\.4\d{3}° W/,
    '83 ft',
    'Large airport',
    'London',
    'United Kingdom',
    'Heathrow Delivery',
    '121.975 MHz',
    '09L/27R',
    /^Data of \d+ \w{3} 20\d\d from OurAirports/,
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }

  await page.getByRole('button', { name: 'Nearby' }).tap();
  await expect(page).toHaveURL(/\/nearby\?.*from=EGLL/);
  await expect(page.getByTestId('nearest-weather')).toContainText('Weather at EGLL');
  await page.getByTestId('airport-EGWU').tap();
  await openTab(page, 'Info');
  await context.setOffline(false);
  await page.getByRole('button', { name: 'Show on map' }).tap();
  await expect(page.getByTestId('map-callout')).toContainText('EGWU');
  await expect(page.getByTestId('marker-EGWU')).toBeInViewport();
});
