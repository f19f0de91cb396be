import { addFavourites, expect, openTab, test } from './support/test';

async function choose(page, choices) {
  await openTab(page, 'Settings');
  for (const [name, label] of Object.entries(choices))
    await page.getByRole('combobox', { name }).selectOption({ label });
}

test('Acceptance check 8: Units', async ({ page }) => {
  await page.goto('/?weather=fixed');
  await addFavourites(page, ['KSFO']);
  await expect(page.getByText('20 °C')).toBeVisible();

  await choose(page, { Temperature: '°F' });
  await openTab(page, 'Dashboard');
  await expect(page.getByText('68 °F')).toBeVisible();
});

test('every unit and the time zone follow the settings after a restart', async ({ page, noaa }) => {
  noaa.now = () => Date.UTC(2027, 6, 1, 12);
  noaa.addMetar('EDDF', '24010KT 4000 BKN010 20/12 Q1015');
  await page.goto(`/settings?noaa=${noaa.url}`);
  await choose(page, {
    'Wind speed': 'km/h',
    Visibility: 'km/m',
    Altitude: 'm',
    Pressure: 'inHg',
    'Time display': 'Local',
  });
  // Changes are saved in order, so a favourite that shows vouches for those before it.
  await addFavourites(page, ['EDDF']);
  await expect(page.getByRole('button', { name: 'Reorder EDDF' })).toBeVisible();

  await page.goto('/airport/EDDF');
  for (const text of [
    '240° at 19 km/h',
    'visibility 4,000 m is below 4,828 m',
    'Broken 305 m',
    '29.97 inHg',
    'Elevation 111 m',
    '13:50 CEST',
  ]) {
    await expect(page.getByText(text).first()).toBeVisible();
  }
});

test('auto-refresh keeps its interval, only in the foreground, only for what is on screen, and not when off', async ({
  page,
  noaa,
}) => {
  let aheadMs = 0;
  noaa.now = () => Date.now() + aheadMs;
  const metarRequests = () => noaa.requests.filter(({ url }) => url.pathname.endsWith('/metar')).length;
  const requestsDuring = async (minutes) => {
    await page.waitForTimeout(1000);
    const before = metarRequests();
    aheadMs += minutes * 60_000;
    await page.clock.fastForward(minutes * 60_000);
    await page.waitForTimeout(1000);
    return metarRequests() - before;
  };
  const setVisibility = (value) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  const nextReport = (sky) => noaa.addMetar('KSFO', `28012KT 10SM ${sky} 20/14 A3001`, { minutesAgo: 0 });
  const badge = (name) => page.getByRole('img', { name, exact: true });

  nextReport('CLR');
  await page.clock.install();
  await page.goto(`/?noaa=${noaa.url}`);
  await addFavourites(page, ['KSFO']);
  await expect(badge('VFR')).toBeVisible();

  nextReport('BKN008');
  expect(await requestsDuring(8)).toBe(0);
  await requestsDuring(3);
  await expect(badge('IFR')).toBeVisible();

  nextReport('OVC002');
  await setVisibility('hidden');
  expect(await requestsDuring(11)).toBe(0);
  await setVisibility('visible');
  await expect(badge('LIFR')).toBeVisible();

  await openTab(page, 'Settings');
  expect(await requestsDuring(11)).toBe(0);
  nextReport('BKN020');
  await choose(page, { 'Auto-refresh': 'Off' });
  await openTab(page, 'Dashboard');
  await expect(badge('MVFR')).toBeVisible();
  expect(await requestsDuring(31)).toBe(0);
});
