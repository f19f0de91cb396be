import axe from 'axe-core';
import { expect, openTab, test } from './support/test';

test.use({ geolocation: { latitude: 37.62, longitude: -122.38 }, permissions: ['geolocation'] });

const tap = (page, name) => page.getByRole('button', { name }).first().tap();

/** Audits the screen in light and dark, once it shows `text`. */
async function audit(page, text) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  // A sheet takes its role once it has faded in.
  await expect(page.locator('[aria-modal]:not([role])')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    const serious = await page.evaluate(async () => {
      await new Promise(requestIdleCallback);
      const { violations } = await window.axe.run({ resultTypes: ['violations'] });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
    });
    expect.soft(serious, `${text} in ${colorScheme}`).toEqual([]);
  }
}

test.beforeEach(({ page }) => page.addInitScript(axe.source));

test("axe finds nothing serious on an airport's screens", async ({ page }) => {
  await page.goto('/airport/KSFO?weather=fixed');
  await audit(page, 'Raw METAR');
  for (const [tab, text] of Object.entries({
    TAF: 'Raw TAF',
    Info: 'Frequencies',
    Flights: 'Departures',
    NOTAM: 'A0103/27',
  })) {
    await openTab(page, tab);
    await audit(page, text);
  }
  await openTab(page, 'Weather');
  await tap(page, 'Cloud View');
  await audit(page, 'Layers');
  await tap(page, 'Back');
  await tap(page, 'History');
  await audit(page, 'Last 48 hours');

  await page.goto('/airport/KHAF');
  await audit(page, /KSFO/);
  await openTab(page, 'NOTAM');
  await tap(page, 'Paste NOTAMs');
  await audit(page, 'Paste NOTAMs');
});

test('axe finds nothing serious on the Dashboard, Search, Nearby and Settings', async ({ page, context }) => {
  await page.goto('/?weather=fixed');
  await audit(page, 'No favourites yet');
  await openTab(page, 'Search');
  await page.getByTestId('search-field').fill('denver');
  await tap(page, 'Add KDEN to favourites');
  await audit(page, 'VFR');
  await openTab(page, 'Nearby');
  await audit(page, /^Observed/);
  await context.setOffline(true);
  await openTab(page, 'Dashboard');
  await audit(page, 'Thunderstorm');
  await tap(page, 'Reorder KDEN');
  await audit(page, 'Remove');
  await tap(page, 'Done');
  await openTab(page, 'Settings');
  await audit(page, 'Temperature');
  await tap(page, 'Category Editor');
  await page.getByTestId('ceiling-MVFR').fill('4000');
  await page.getByTestId('save-rules').tap();
  await audit(page, 'Raise VFR too');
});

test('axe finds nothing serious on the map and its sheets', async ({ page }) => {
  await page.goto('/map?lat=37.62&lon=-122.37&zoom=9&airport=KSFO&weather=fixed');
  await audit(page, /^METAR KSFO/);
  for (const tool of ['map-filter', 'map-legend']) {
    await page.getByTestId(tool).tap();
    // A sheet takes its role only once it has faded in.
    await page.getByRole('dialog').waitFor();
    await audit(page, 'Seaplane base');
    await tap(page, 'Done');
  }
  await page.getByTestId('map-list').tap();
  await audit(page, 'KOAK');
  await page.getByTestId('map-route').tap();
  await page.getByTestId('route-field').fill('ksfo ktrk');
  await audit(page, 'Show the route');
  await tap(page, 'Show the route');
  await page.getByTestId('map-forecast').tap();
  await tap(page, 'An hour later');
  await audit(page, 'No forecast');
});
