import type { Locator, Page } from '@playwright/test';
import { expect, openTab, test } from './support/test';

const MANHATTAN = { latitude: 40.75812, longitude: -73.98554 };
const FINE = '18008KT 10SM FEW050 22/12 A3001';

const rows = (page: Page) => page.getByTestId(/^airport-/);
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const pill = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Where a row's arrow points on screen, clockwise from the top: from its middle to its heavier end. */
const arrowDirection = (row: Locator) =>
  row
    .getByTestId('bearing-arrow')
    .locator('path')
    .evaluate((path: SVGPathElement) => {
      const { a, b, c, d } = path.getScreenCTM()!;
      let [right, down] = [0, 0];
      for (let x = -128; x <= 128; x += 8) {
        for (let y = -128; y <= 128; y += 8) {
          if (!path.isPointInFill(new DOMPoint(x + 128, y + 128))) continue;
          right += a * x + c * y;
          down += b * x + d * y;
        }
      }
      return ((Math.atan2(right, -down) * 180) / Math.PI + 360) % 360;
    });

test('Acceptance check 11: Location denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/?weather=fixed');
  await openTab(page, 'Nearby');

  await expect(page.getByText('Location permission denied')).toBeVisible();
  await expect(page.getByText(/uses your location to list the airports around you/)).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
});

test('without permission an airport can be the centre, and permission given later is noticed', async ({
  page,
  context,
}) => {
  await page.goto('/nearby?weather=fixed');
  await button(page, 'Choose an airport').tap();
  await page.getByRole('searchbox').fill('gatwick');
  await page.getByTestId('choose-EGKK').tap();

  await expect(page).toHaveURL(/from=EGKK/);
  await expect(page.getByTestId('airport-EGLL')).toContainText(/VFR.*Longest runway 12,\d{3} ft/);
  await expect(rows(page)).toHaveCount(20);
  await expect(page.getByTestId('airport-EGKK')).toHaveCount(0);

  await pill(page, 'Near me').tap();
  await expect(page.getByText('Location permission denied')).toBeVisible();
  await context.setGeolocation(MANHATTAN);
  await context.grantPermissions(['geolocation']);
  await expect(page.getByTestId('airport-KLGA')).toBeVisible();
});

test('an unknown centre and an empty ocean say so', async ({ page }) => {
  await page.goto('/nearby?weather=fixed&from=q%27%25x');
  await expect(page.getByText("No airport has the code Q'%X")).toBeVisible();
  await button(page, 'Choose an airport').tap();
  await page.getByRole('searchbox').fill('SCIP');
  await page.getByTestId('choose-SCIP').tap();
  await expect(page.getByText('No airports within 200 km')).toBeVisible();
});

test.describe('with permission', () => {
  test.use({ permissions: ['geolocation'], geolocation: MANHATTAN });

  test('lists the 20 closest under the nearest fresh weather, in one request without the position', async ({
    page,
    noaa,
  }) => {
    noaa.addMetar('KLGA', FINE, { minutesAgo: 100 });
    noaa.addMetar('KTEB', '22006KT 2SM -RA OVC008 14/13 A2990');
    noaa.addMetar('KPHL', FINE);
    const sent: string[] = [];
    page.on('request', (request) =>
      sent.push(request.url() + request.postData() + JSON.stringify(request.headers())),
    );
    await page.goto(`/nearby?noaa=${noaa.url}`);

    await expect(page.getByTestId('nearest-weather')).toContainText(
      /Overcast with light rain, 14 °C and a light wind from the south-west\..*1[01] min ago.*KTEB.*12 km north-west/,
    );
    await expect(rows(page)).toHaveCount(20);
    await expect(page.getByTestId('airport-KTEB')).toContainText(/328°.*12 km.*IFR/);
    expect(await arrowDirection(page.getByTestId('airport-KTEB'))).toBeCloseTo(328, -1);
    await pill(page, '50 km').tap();
    await expect(rows(page).last()).toContainText(/4\d km/);
    await page.getByRole('switch', { name: 'With weather' }).tap();
    await expect(rows(page)).toHaveText([/KLGA.*VFR stale/, /KTEB/]);
    await pill(page, '200 km').tap();
    await expect(rows(page)).toHaveText([/KLGA/, /KTEB/, /KPHL/]);

    expect(noaa.requests).toHaveLength(1);
    const stored = await page.evaluate(() => JSON.stringify(localStorage));
    expect([...sent, stored].filter((text) => /40\.7|73\.9|74\.0/.test(text))).toEqual([]);
  });

  test('a failed source leaves the list, and the stored weather once there is some', async ({
    page,
    noaa,
  }) => {
    noaa.addMetar('KLGA', FINE);
    noaa.fault = '500';
    await page.goto(`/nearby?noaa=${noaa.url}`);
    await expect(page.getByText('Offline – no data stored')).toBeVisible();
    await expect(rows(page)).toHaveCount(20);
    await page.getByRole('switch', { name: 'With weather' }).tap();
    await expect(page.getByText('No current weather stored')).toBeVisible();

    noaa.fault = null;
    await button(page, 'Retry').tap();
    await expect(rows(page)).toHaveText([/KLGA.*VFR/]);
    noaa.fault = 'drop';
    await button(page, 'Refresh').tap();
    await expect(page.getByText(/^Offline – data from/)).toBeVisible();
    await expect(page.getByTestId('nearest-weather')).toContainText('KLGA');
  });

  test('after no fix, trying again finds airports on both sides of the date line', async ({
    page,
    context,
  }) => {
    await context.setGeolocation(null);
    await page.goto('/nearby?weather=fixed');
    await expect(page.getByText('Could not find your position')).toBeVisible();

    await context.setGeolocation({ latitude: -16.7, longitude: 179.99 });
    await button(page, 'Retry').tap();
    await expect(rows(page).nth(0)).toContainText(/086°.*NFNM.*14 km/);
    await expect(rows(page).nth(1)).toContainText(/355°.*NFFR.*19 km/);
    expect(await arrowDirection(rows(page).nth(0))).toBeCloseTo(86, -1);

    await context.setGeolocation(MANHATTAN);
    await button(page, 'Refresh').tap();
    await expect(page.getByTestId('airport-KLGA')).toBeVisible();
  });
});

test("an airport without a METAR shows its neighbour's, and takes no colour from it", async ({
  page,
  noaa,
}) => {
  noaa.addMetar('EGLL', '24010KT 3000 BR OVC006 09/08 Q1015');
  noaa.fault = (url) => (url.search.includes('EGLL') ? { status: 500, body: '' } : undefined);
  await page.goto(`/airport/EGLD?noaa=${noaa.url}`);
  await expect(page.getByText('Could not check the airports nearby')).toBeVisible();

  noaa.fault = null;
  await button(page, 'Retry').tap();
  await expect(page.getByTestId('neighbour-weather')).toContainText(
    /EGLL.*1\d km south \(16\d° true\).*1\d\d ft lower.*IFR.*at EGLL.*another airport’s weather/,
  );
  await expect(page.getByTestId('detail-category')).toHaveText('No report');
  await page.getByTestId('neighbour').tap();
  await expect(page).toHaveURL(/airport\/EGLL/);
});

test('a fogged-in airport leads to alternates that report, with their hazards, and leaves the switch as it was', async ({
  page,
  noaa,
}) => {
  noaa.addMetar('EGLL', '00000KT 0200 FG VV001 09/09 Q1025');
  noaa.addMetar('EGKK', '24005KT 9999 TS FEW040CB 12/08 Q1025');
  await page.goto(`/airport/EGLL?noaa=${noaa.url}`);
  await button(page, 'Find an alternate').tap();
  await expect(rows(page)).toHaveText([/EGKK.*VFR.*Longest runway.*Thunderstorm/]);

  await rows(page).tap();
  await expect(page.getByTestId('detail-category')).toHaveText('VFR');
  await expect(button(page, 'Find an alternate')).toHaveCount(0);
  await openTab(page, 'Info');
  await button(page, 'Nearby').tap();
  await expect(rows(page)).toHaveCount(20);
  await page.getByTestId('nearest-weather').tap();
  await expect(page).toHaveURL(/airport\/EGKK/);
});
