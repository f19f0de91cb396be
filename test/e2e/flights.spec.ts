import { expect, openTab, test } from './support/test';

test('lists departures and arrivals in order of time', async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await openTab(page, 'Flights');
  await expect(page.getByTestId(/^flight-/)).toHaveText([
    /\d\d:15 UTCOn timeXC118 to Los Angeles \(KLAX\)/,
    /\d\d:20 UTCDelayedXC204 to New York \(KJFK\)/,
    /\d\d:35 UTCEn routeXC931 from London \(EGLL\)/,
  ]);
});

test('says "No schedule data" with NOAA as the source', async ({ page, noaa }) => {
  await page.goto(`/airport/KSFO?noaa=${noaa.url}`);
  await openTab(page, 'Flights');
  await expect(page.getByText('No schedule data')).toBeVisible();
});
