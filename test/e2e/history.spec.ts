import { MINUTE_MS } from '../../core/time/durations';
import { expect, test } from './support/test';

test('Acceptance check 12: History pruning', async ({ page, noaa }) => {
  const now = Date.UTC(2027, 2, 15, 12, 30);
  const earlier = now - 130 * MINUTE_MS;
  const reports = page.getByTestId('past-report');
  const letPruningRun = () => page.clock.runFor('00:10');
  async function startAt(time: number) {
    noaa.now = () => time;
    await page.goto('about:blank');
    await page.clock.setSystemTime(time);
    await page.goto(`/airport/EGLL/history?noaa=${noaa.url}`);
  }

  // The app stores the older report while it is under 48 hours old, and stays open to store the newer.
  noaa.now = () => now;
  noaa.addMetar('EGLL', '24010KT 9999 OVC050 12/08 Q1015', { minutesAgo: 50 * 60 });
  await startAt(earlier);
  await expect(reports).toHaveText([/OVC050/]);
  await letPruningRun();
  noaa.now = () => now;
  noaa.addMetar('EGLL', '24010KT 9999 OVC001 12/08 Q1015', { minutesAgo: 60 });
  await page.clock.setSystemTime(now);
  await page.getByRole('button', { name: 'Refresh' }).tap();
  await expect(reports.first()).toContainText('OVC001');

  // With the clock set back, whatever is stored is listed: both reports, until a restart has pruned one.
  noaa.fault = 'drop';
  await startAt(earlier);
  await expect(reports).toHaveText([/OVC001/, /OVC050/]);

  // Pruning shows nothing on screen, so a restart may cut it short.
  await expect(async () => {
    await startAt(now);
    await expect(reports).toHaveText([/OVC001/]);
    await letPruningRun();

    await startAt(earlier);
    expect(await page.getByRole('heading', { name: /^\d+ report/ }).textContent()).toBe('1 report');
    await expect(reports).toHaveText([/OVC001/]);
  }).toPass();
});

test('opening History fills in the past with one request, newest first, and keeps it offline', async ({
  page,
  noaa,
}) => {
  noaa.addMetar('EDDF', '00000KT 0200 FG VV001 08/08 Q1020', { minutesAgo: 30 * 60 });
  noaa.addMetar('EDDF', '24005KT CAVOK 15/08 Q1020', { minutesAgo: 20 });
  noaa.addMetar('EDDF', '24005KT 4000 BR BKN008 10/08 Q1020', { minutesAgo: 5 * 60 });
  await page.goto(`/airport/EDDF/history?noaa=${noaa.url}`);

  const badges = page.getByTestId('past-report').getByRole('img');
  await expect(badges).toHaveText(['VFR', 'IFR', 'LIFR']);
  await expect(page.getByRole('img', { name: /Lowest ceiling 100 ft.*has no report/ })).toBeVisible();
  expect(noaa.requests.map(({ url }) => url.searchParams.get('hours'))).toEqual(['48']);

  noaa.fault = 'drop';
  await page.getByRole('button', { name: 'Refresh' }).tap();
  await expect(page.getByText(/^Offline – data from/)).toBeVisible();
  await expect(badges).toHaveCount(3);
});

test('says when there is no history', async ({ page }) => {
  await page.goto('/airport/KSFO/history?weather=fixed');
  await expect(page.getByText('No history stored yet')).toBeVisible();
});
