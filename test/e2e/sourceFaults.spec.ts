import { FAULTS } from '../stand-ins/fakeNoaa';
import { expect, openTab, test } from './support/test';

test.use({ geolocation: { latitude: 37.62, longitude: -122.38 }, permissions: ['geolocation'] });

const SKIES = { IFR: 'BKN008', LIFR: 'OVC002' };
const retry = (page) => page.getByRole('button', { name: 'Retry' });
const spinners = (page) => page.locator('[role=progressbar]').filter({ visible: true });
const listed = (page, name) =>
  page.getByTestId('airport-KSFO').getByRole('img', { name, exact: true }).last();

/** How to reach each screen, and where it shows what it knows of KSFO. */
const SCREENS = {
  Map: {
    open: (page) => openTab(page, 'Map'),
    rating: (page, name) => page.locator(`[data-testid=marker-KSFO][aria-label$=", ${name}"]`),
  },
  Nearby: { open: (page) => openTab(page, 'Nearby'), rating: listed },
  Dashboard: { open: (page) => openTab(page, 'Dashboard'), rating: listed },
  Detail: {
    open: (page) => page.getByRole('button', { name: /^KSFO/ }).tap(),
    rating: (page, name) => page.getByTestId('detail-category').getByText(name, { exact: true }),
  },
};

async function starKsfo(page, noaa) {
  await page.goto(`/airport/KSFO?noaa=${noaa.url}`);
  await page.getByRole('button', { name: 'Add KSFO to favourites' }).tap();
}

for (const fault of FAULTS) {
  test(`when the source fails by "${fault}", each screen keeps its weather, offers a retry and recovers`, async ({
    page,
    noaa,
  }) => {
    let aheadMs = 0;
    noaa.now = () => Date.now() + aheadMs;
    const pass = (ms) => {
      aheadMs += ms;
      return page.clock.fastForward(ms);
    };
    let category = 'IFR';
    const report = () =>
      noaa.addMetar('KSFO', `28012KT 10SM ${SKIES[category]} 20/14 A3001`, { minutesAgo: 0 });
    report();
    await page.clock.install();
    await starKsfo(page, noaa);
    await expect(SCREENS.Detail.rating(page, category)).toBeVisible();

    for (const [name, { open, rating }] of Object.entries(SCREENS)) {
      await test.step(name, async () => {
        noaa.fault = fault;
        await pass(6 * 60_000);
        noaa.requests.length = 0;
        await open(page);
        await expect(rating(page, category)).toBeVisible();
        await expect.poll(() => noaa.requests.length).toBeGreaterThan(0);
        await expect(async () => {
          if (fault === 'hang') await pass(15_000);
          await expect(retry(page)).toBeVisible({ timeout: 2000 });
        }).toPass({ timeout: 30_000 });
        const banner = page.getByText(/^Offline – data from/).filter({ visible: true });
        await expect(banner).toHaveCount(['drop', '429', '500'].includes(fault) ? 1 : 0);
        await expect(spinners(page)).toHaveCount(0);
        await expect(rating(page, category)).toBeVisible();

        noaa.fault = null;
        category = category === 'IFR' ? 'LIFR' : 'IFR';
        report();
        await retry(page).tap();
        await expect(rating(page, category)).toBeVisible();
        await expect(retry(page)).toBeHidden();
        await expect(banner).toHaveCount(0);
      });
    }
  });
}

test('with nothing stored and a failing source, each screen says so and none keeps loading', async ({
  page,
  noaa,
}) => {
  noaa.fault = 'html';
  await starKsfo(page, noaa);
  for (const { open } of Object.values(SCREENS)) {
    await open(page);
    await expect(
      page.getByText('KSFO').or(page.getByTestId('marker-KSFO')).filter({ visible: true }).first(),
    ).toBeVisible();
    await expect(retry(page)).toBeVisible();
    await expect(page.getByLabel(/Loading|No report/).filter({ visible: true })).toHaveCount(0);
    await expect(spinners(page)).toHaveCount(0);
  }
});

for (const [hours, error] of [
  [-1, 'slow'],
  [1, 'fast'],
]) {
  test(`with a device clock an hour ${error}, ages stay true, also after a restart without the source`, async ({
    page,
    noaa,
  }) => {
    const now = Date.UTC(2027, 4, 20, 12, 0, 30);
    noaa.now = () => now;
    noaa.addMetar('KSFO', '28012KT 10SM BKN008 20/14 A3001', { minutesAgo: 40 });
    await page.clock.setFixedTime(now + hours * 3_600_000);
    await page.goto(`/airport/KSFO?noaa=${noaa.url}`);
    await expect(page.getByText('Observed 11:20 UTC · 40 min ago')).toBeVisible();

    noaa.fault = 'drop';
    await page.reload();
    await expect(page.getByText('Observed 11:20 UTC · 40 min ago')).toBeVisible();
    await expect(page.getByTestId('detail-category')).toHaveText('IFR');
  });
}
