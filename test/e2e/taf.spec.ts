import { expect, openTab, test } from './support/test';

test('shows an amended TAF as a timeline, as raw text and period by period', async ({ page }) => {
  await page.goto('/airport/EGLL?weather=fixed');
  await openTab(page, 'TAF');

  await expect(page.getByText('Amended', { exact: true })).toBeVisible();
  const timeline = page.getByRole('img', {
    name: /Prevailing: VFR .*; MVFR .* possible: IFR .* Hazards: Thunderstorm/,
  });
  await expect(timeline.getByText('Now')).toBeVisible();
  await expect(
    page.getByText(/^TAF AMD EGLL .* SCT045\sPROB30 TEMPO \S+ 4000 TSRA BKN012CB\sBECMG/),
  ).toBeVisible();
  await expect(page.getByTestId('taf-period')).toHaveText([
    /^PrevailingNowVFRFrom .*Wind240° at 10 ktVisibility6\+ SMCloudScattered 4,500 ft$/,
    /^30% chance, temporarilyIFR.*Thunderstorm.*Broken 1,200 ft, cumulonimbus$/,
    /^Becoming.*MVFR.*Broken 2,000 ft$/,
  ]);
});

test('a cancelled TAF says so and forecasts nothing', async ({ page }) => {
  await page.goto('/airport/KJFK?weather=fixed');
  await openTab(page, 'TAF');
  await expect(page.getByText('TAF cancelled')).toBeVisible();
  await expect(page.getByText(/^No airport within .* has a current TAF/)).toBeVisible();
  await expect(page.getByTestId('taf-timeline')).toHaveCount(0);
});

test('an airport without a TAF points to the nearest', async ({ page }) => {
  await page.goto('/airport/KOAK?weather=fixed');
  await openTab(page, 'TAF');
  await expect(page.getByText('No TAF', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /KSFO/ }).tap();
  await expect(page).toHaveURL(/\/airport\/KSFO/);
});

test('a TAF that failed to load can be retried, and expires on an open screen', async ({ page, noaa }) => {
  noaa.addTaf('EDDF', () => '24010KT CAVOK');
  noaa.fault = 'drop';
  await page.clock.install();
  await page.goto(`/airport/EDDF?noaa=${noaa.url}`);
  await openTab(page, 'TAF');
  await expect(page.getByText('Forecast not loaded')).toBeVisible();

  noaa.fault = null;
  await page.getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByTestId('now-mark')).toBeVisible();

  noaa.fault = 'drop';
  await page.clock.fastForward('24:00:00');
  await expect(page.getByText('TAF expired')).toBeVisible();
  await expect(page.getByText(/^Offline – data from/)).toBeVisible();
  await expect(page.getByTestId('now-mark')).toHaveCount(0);
});
