import { expect, openTab, test } from './support/test';

test('shows a real METAR with its category, cause, plain words and decoded table', async ({ page, noaa }) => {
  noaa.addMetar('EDDF', 'COR AUTO 24018G32KT 210V280 3000 1200NE +TSRA BKN008CB 14/13 Q1002', {
    minutesAgo: 25,
  });
  await page.goto(`/airport/eddf?noaa=${noaa.url}`);

  await expect(page.getByTestId('detail-category')).toHaveText('IFR');
  for (const text of [
    'IFR: ceiling 800 ft is below 1,000 ft, and visibility 1.8 SM is below 3 SM',
    /Mostly cloudy with .*, 14 °C and a fresh wind from the south-west, gusting to 32 kt\./,
    /Observed .* UTC · 2[56] min ago/,
    /^METAR EDDF \d{6}Z COR AUTO 24018G32KT/,
    '210° to 280°',
    '0.74 SM to the NE',
    'Thunderstorm',
    'AUTO',
    'COR',
  ]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
});

for (const { icao, state, badge, says } of [
  { icao: 'KOAK', state: 'stale', badge: 'VFR stale', says: 'Stale' },
  { icao: 'KTRK', state: 'partial', badge: 'VFR?', says: /The ceiling was not reported/ },
  { icao: 'LOWS', state: 'NIL', badge: 'No report', says: 'LOWS has no current METAR.' },
  { icao: 'LSZH', state: 'undecodable', badge: 'Unknown', says: 'Could not decode' },
]) {
  test(`says when a report is ${state}`, async ({ page }) => {
    await page.goto(`/airport/${icao}?weather=fixed`);
    await expect(page.getByTestId('detail-category')).toHaveText(badge);
    await expect(page.getByText(says, { exact: true })).toBeVisible();
  });
}

test('a report turns stale, then grey, as time passes on an open screen', async ({ page, noaa }) => {
  noaa.addMetar('EGLL', '24010KT CAVOK 20/12 Q1015', { minutesAgo: 80 });
  await page.clock.install();
  await page.goto(`/airport/EGLL?noaa=${noaa.url}`);
  await expect(page.getByTestId('detail-category')).toHaveText('VFR');
  await expect(page.getByRole('button', { name: 'Refresh' })).not.toHaveAttribute('aria-busy', 'true');

  noaa.fault = 'drop';
  await page.clock.fastForward('15:00');
  await expect(page.getByTestId('detail-category')).toHaveText('VFR stale');
  await page.clock.fastForward('01:30:00');
  await expect(page.getByTestId('detail-category')).toHaveText('Too old');
  await expect(page.getByText(/^METAR EGLL/)).toBeVisible();
});

test('a tab closes the airport above it, and the last tab is restored at a bare launch', async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await openTab(page, 'Settings');
  await expect(page).toHaveURL(/\/settings$/);
  await expect(page.getByTestId('detail-category')).toHaveCount(0);

  await page.goto('/search');
  await expect(page.getByRole('tab', { name: 'Search', selected: true })).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Settings', selected: true })).toBeVisible();
});
