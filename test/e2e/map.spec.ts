import { expect, openTab, test } from './support/test';
import { centreOf, dragFinger } from './support/touch';

const VFR = '24010KT 10SM FEW040 15/08 A3001';
const IFR = '24010KT 10SM BKN008 15/13 A3001';
const FOG = '00000KT 1/4SM FG VV001 09/09 A3001';
const BAY = 'lat=37.62&lon=-122.37&zoom=9';

const markers = (page) => page.getByTestId(/^marker-/);
const button = (page, name) => page.getByRole('button', { name, exact: true });
const expectMarker = (page, icao, words) =>
  expect(page.getByTestId(`marker-${icao}`)).toHaveAttribute('aria-label', new RegExp(`, ${words}$`));

async function showOnlyIfr(page) {
  await page.getByTestId('map-filter').tap();
  await page.getByTestId('only-ifr').tap();
  await button(page, 'Done').tap();
}

async function typeRoute(page, text) {
  await page.getByTestId('route-field').fill(text);
  await button(page, 'Show the route').tap();
}

/** The share of an element's pixels, as drawn on screen, that are red. */
async function redShare(locator) {
  const png = (await locator.screenshot()).toString('base64');
  return locator.evaluate(async (_, base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/png;base64,${base64}`)).blob());
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    const red = data.filter(
      (value, at) => at % 4 === 0 && value > 190 && data[at + 1] < 80 && data[at + 2] < 80,
    );
    return red.length / (data.length / 4);
  }, png);
}

test('Acceptance check 5: Default categories', async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await expect(page.getByText(/^METAR KSFO .* 10SM BKN008 /)).toBeVisible();
  await expect(page.getByTestId('detail-category')).toHaveText('IFR');
  expect(await redShare(page.getByTestId('detail-category'))).toBeGreaterThan(0.5);

  await page.goto(`/map?${BAY}`);
  await expectMarker(page, 'KSFO', 'IFR');
  await expect.poll(() => redShare(page.getByTestId('marker-KSFO'))).toBeGreaterThan(0.2);
});

test('a marker opens its callout, which stars and opens the airport, and links select it again', async ({
  page,
}) => {
  await page.goto(`/map?${BAY}&weather=fixed`);
  await expectMarker(page, 'KOAK', 'VFR, stale');
  await page.getByTestId('marker-KSFO').tap();
  const callout = page.getByTestId('map-callout');
  await expect(callout).toContainText(
    /San Francisco.*IFR: ceiling 800 ft is below 1,000 ft.*Observed.*METAR KSFO/,
  );
  await button(page, 'Add KSFO to favourites').tap();
  await expect(button(page, 'Remove KSFO from favourites')).toBeVisible();

  for (let visit = 0; visit < 2; visit++) {
    await (visit === 0 ? callout : page.getByTestId('map-list-panel')).getByTestId('airport-KSFO').tap();
    await page.getByRole('tab', { name: 'Info' }).tap();
    await button(page, 'Show on map').tap();
    await button(page, 'Close KSFO').tap();
    await page.getByTestId('map-list').tap();
  }
});

test('the world costs three requests at most, and reopens where it was left for none', async ({
  page,
  noaa,
}) => {
  noaa.addMetar('FACT', IFR);
  await page.goto(`/map?lat=20&lon=10&zoom=2&noaa=${noaa.url}`);
  await expectMarker(page, 'FACT', 'IFR');
  await expect(page.getByLabel(/, Loading$/)).toHaveCount(0);
  await page.getByTestId('map-list').tap();
  await expect(page.getByTestId(/^airport-/).first()).toContainText('FACT');
  expect(noaa.requests.length).toBeLessThanOrEqual(3);

  // Nothing on screen tells when the last batch is stored, and one that a restart cut short is asked for again.
  await expect(async () => {
    noaa.requests.length = 0;
    await page.goto('/map?lat=north&zoom=-3');
    await expectMarker(page, 'FACT', 'IFR');
    await openTab(page, 'Settings');
    expect(noaa.requests).toEqual([]);
  }).toPass({ timeout: 30_000 });
});

test('"Only IFR/LIFR" never reads as all clear after a failure, and then finds small fields', async ({
  page,
  noaa,
}) => {
  noaa.addMetar('KDEN', VFR);
  noaa.addMetar('KHAF', FOG);
  noaa.addMetar('KSFO', IFR);
  noaa.fault = '500';
  await page.goto(`/map?lat=40&lon=-100&zoom=3&noaa=${noaa.url}`);
  await showOnlyIfr(page);
  await expect(page.getByTestId('filter-status')).toContainText('Unknown: weather not loaded');

  noaa.fault = null;
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('filter-status')).toContainText(/1 of 2 shown$/);
  await expectMarker(page, 'KHAF', 'LIFR');
  await expect(markers(page)).toHaveCount(1);

  await button(page, 'Clear the filter').tap();
  await expectMarker(page, 'KDEN', 'VFR');
});

test('a filter without matches tells good weather from no reports', async ({ page, noaa }) => {
  noaa.addMetar('KDEN', VFR);
  await page.goto(`/map?lat=40&lon=-102&zoom=6&noaa=${noaa.url}`);
  await showOnlyIfr(page);
  await expect(page.getByTestId('filter-status')).toContainText('None among 1 report');
  await dragFinger(page, { x: 300, y: 300 }, { x: -150 });
  await expect(page.getByTestId('filter-status')).toContainText('Unknown: no reports in view');
});

test('a route is fitted and listed, and the scrubber recolours it from TAFs', async ({ page, noaa }) => {
  for (const icao of ['KPAO', 'KSCK', 'KTRK']) noaa.addMetar(icao, VFR);
  noaa.addMetar('KLVK', IFR, { minutesAgo: 100 });
  noaa.addTaf('KTRK', (hours) => `24010KT P6SM SKC TEMPO ${hours(9, 16)} 1/2SM FG VV002`);
  await page.goto(`/map?lat=50&lon=8&zoom=9&noaa=${noaa.url}`);
  await page.getByTestId('map-route').tap();
  await typeRoute(page, 'kpao qqq1');
  await expect(page.getByText('No airport has the code QQQ1.')).toBeVisible();
  await typeRoute(page, 'kpao-ktrk');

  const headline = page.getByTestId('route-headline');
  await expect(headline).toHaveText(/Worst on the way.*4 airports · 1 stale.*IFR stale/);
  const panelTop = (await page.getByTestId('route-panel').boundingBox()).y;
  await expect.poll(async () => (await centreOf(page.getByTestId('marker-KPAO'))).y).toBeLessThan(panelTop);
  await page.getByTestId('map-forecast').tap();
  const slider = await page.getByRole('slider').boundingBox();
  expect(noaa.requests.filter(({ url }) => url.pathname.endsWith('/taf'))).toEqual([]);

  await dragFinger(page, { x: slider.x + 11, y: slider.y + slider.height / 2 }, { x: slider.width / 2 - 11 });
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '12');
  await expect(headline).toHaveText(/Worst on the way.*Forecast for .*1 unknown.*LIFR/);
  await expectMarker(page, 'KPAO', 'No forecast');
  await page.getByTestId('marker-KTRK').tap();
  await expect(page.getByTestId('map-callout')).toContainText('LIFR at times (TEMPO), otherwise VFR');

  await button(page, 'Back to the present weather').tap();
  await expectMarker(page, 'KTRK', 'VFR');

  await page.getByTestId('map-list').tap();
  await dragFinger(page, { x: 340, y: 250 }, { x: -300 });
  await expect(page.getByTestId('marker-KPAO')).not.toBeInViewport();
  await page.getByTestId('map-route').tap();
  await expect(page.getByTestId('marker-KPAO')).toBeInViewport();
});

test('offline, the cache keeps its colours under the banner', async ({ page, context, noaa }) => {
  noaa.addMetar('KSFO', IFR);
  await page.goto(`/map?${BAY}&noaa=${noaa.url}`);
  await expectMarker(page, 'KSFO', 'IFR');
  await expect(button(page, 'Locate me')).toHaveCount(0);
  await context.setOffline(true);
  await dragFinger(page, { x: 300, y: 300 }, { x: -150 });
  await expect(page.getByLabel(/, Not loaded$/).first()).toBeAttached();
  await expect(page.getByText(/^Offline – data from /)).toBeVisible();
  await expectMarker(page, 'KSFO', 'IFR');
});

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { latitude: -33.9, longitude: 151.2 } });

  test('the first view is the position, and "Locate me" returns to it', async ({ page }) => {
    await page.goto('/map?weather=fixed');
    await expect(page.getByTestId('marker-YSSY')).toBeInViewport();
    await page.goto(`/map?${BAY}`);
    await expectMarker(page, 'KSFO', 'IFR');
    await button(page, 'Locate me').tap();
    await expect(page.getByTestId('marker-YSSY')).toBeInViewport();
  });
});
