// Every screen, through the phone's own components.
import { describe, expect, jest, test } from '@jest/globals';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../core/time/durations';
import { fixedReports } from '../../stand-ins/fixedReports';
import { timeGroup } from '../../stand-ins/reportTimes';
import { createStandInWeather } from '../../stand-ins/standInWeather';
import { BAY_AREA_MAP, openApp } from '../support/openApp';
import { expectIn, expectText, press, pressId, type } from '../support/user';

const AT_KSFO = { latitude: 37.62, longitude: -122.38 };

test('Search finds an airport, and the Dashboard shows its weather once starred', async () => {
  await openApp('/');
  await expectText('No favourites yet');
  await press('button', 'Search');
  await type('search-field', 'heathrow');
  await expectIn('airport-EGLL', /London Heathrow Airport/);
  await press('button', 'Add EGLL to favourites');
  await press('tab', 'Dashboard');
  await expectIn('airport-EGLL', /VFR.*9,000/);
});

describe('Map', () => {
  test('rates its markers, and leads through a callout to Detail', async () => {
    await openApp(BAY_AREA_MAP);
    await expectIn('marker-KSFO', /\bIFR/);
    await pressId('marker-KSFO');
    await expectIn('map-callout', /BKN008/);
    await pressId('airport-KSFO');
    await expectIn('detail-category', 'IFR');
  });

  test('has a legend, and filters by category', async () => {
    await openApp(BAY_AREA_MAP);
    await expectIn('marker-KOAK', /\bVFR/);
    await pressId('map-legend');
    await expectText('Seaplane base');
    await press('button', 'Done');
    await pressId('map-filter');
    await pressId('only-ifr');
    await press('button', 'Done');
    await expectIn('map', /^KSFO[^K]*IFR[^K]*$/);
  });

  test('lists a route, now and as forecast', async () => {
    await openApp(BAY_AREA_MAP);
    await pressId('map-route');
    await type('route-field', 'ksfo ktrk');
    await press('button', 'Show the route');
    await expectIn('route-headline', /3 airports · 1 stale · 1 partial/);
    await pressId('map-forecast');
    for (let hour = 0; hour < 2; hour++) await press('button', 'An hour later');
    await expectIn('marker-KSFO', /LIFR/);
  });

  test('without a key, says so and still lists airports', async () => {
    await openApp(BAY_AREA_MAP, { MapView: null });
    await expectText(/no Google Maps key/);
    await expectIn('airport-KSFO', /IFR/);
  });
});

describe('Nearby', () => {
  test('lists the airports around the phone', async () => {
    await openApp('/nearby', { location: AT_KSFO });
    await expectIn('airport-KSFO', /IFR/);
    await expectIn('airport-KOAK', /18 km.*VFR stale/);
  });

  test("leads to the system's settings when location is denied", async () => {
    const openSystemSettings = jest.fn(async () => {});
    await openApp('/nearby', { location: 'denied', openSystemSettings });
    await press('button', /Open.* settings/i);
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

test('Settings leads to the Category Editor, whose limits re-rate an airport', async () => {
  await openApp('/settings');
  expect(await screen.findByLabelText('Wind speed, kt')).toBeOnTheScreen();
  await fireEventAsync.press(screen.getByText('Category Editor'));
  await type('ceiling-IFR', '700');
  await pressId('save-rules');
  await press('tab', 'Search');
  await type('search-field', 'ksfo');
  await expectIn('airport-KSFO', /MVFR/);
});

describe('Airport Detail', () => {
  test.each([
    ['Weather', 'IFR: ceiling 800 ft is below 1,000 ft'],
    ['TAF', 'Vertical visibility 200 ft'],
    ['NOTAM', 'RWY 01L/19R CLSD'],
    ['Info', /10L.*28R/],
    ['Flights', /XC118 to Los Angeles/],
  ])('fills its %s tab', async (tab, content) => {
    await openApp('/airport/KSFO');
    await press('tab', tab);
    await expectText(content);
  });
});

test('Cloud View draws a band for each layer', async () => {
  await openApp('/airport/EGLL/clouds');
  await expectText('Scattered 4,500 ft, cumulonimbus');
  expect(screen.getAllByTestId('cloud-band', { includeHiddenElements: true })).toHaveLength(3);
});

test('History charts and lists past reports', async () => {
  const history = async () =>
    [1, 2, 3].map((hours) => ({
      icao: 'KSFO',
      raw: `KSFO ${timeGroup(Date.now() - hours * HOUR_MS)} 28012KT 10SM OVC00${hours} 20/14 A3001`,
    }));
  await openApp('/airport/KSFO/history', { weather: createStandInWeather({ ...fixedReports, history }) });
  await expectText(/OVC003/);
  expect(screen.getByTestId('history-chart')).toBeOnTheScreen();
});

test('a link that leads nowhere says so', async () => {
  await openApp('/hangar');
  await expectText('This link leads nowhere');
});
