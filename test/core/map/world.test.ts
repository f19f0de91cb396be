// The whole way from a viewport to markers, on the bundled airports with sample weather.
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { AIRPORT_TYPES } from '../../../core/airports/types';
import { STANDARD_RULES } from '../../../core/category/rules';
import { areaOf, within } from '../../../core/map/area';
import { NO_FILTER } from '../../../core/map/filter';
import { listView } from '../../../core/map/inView';
import { latAt, mercatorY, worldPoints, wrapLongitude } from '../../../core/map/mercator';
import { admitAll, MAX_MARKERS } from '../../../core/map/plan';
import { sitesToAsk } from '../../../core/map/requests';
import { countSites, sitesIn, toMapSite } from '../../../core/map/sites';
import { MARKER_SIZES } from '../../../core/map/types';
import { WHOLE_WORLD } from '../../../core/refresh/downloads';
import { allAirports } from '../../../scripts/airports/sample';
import { emptyCache, fullCache, openMap, PHONE_FRAME } from '../../../scripts/bench/mapWorld';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';
import { closestPair, codes, ONLY_POOR } from './builders';

vi.setConfig({ testTimeout: 60_000 });

const airports = openBundledAirports();
const everyAirport = (await allAirports()).map(toMapSite);
const answered = { airports, cache: await fullCache() };
const unanswered = { airports, cache: emptyCache() };

const show = (camera, filter = NO_FILTER, databases = answered) =>
  openMap(databases, filter)({ ...PHONE_FRAME, ...camera });
const typesOf = ({ drawn }) => AIRPORT_TYPES.filter((type) => drawn.some((site) => site.type === type));

const places = fc.oneof(
  { weight: 3, arbitrary: fc.nat(everyAirport.length - 1).map((index) => everyAirport[index]) },
  fc.record({
    lat: fc.constantFrom(-90, -85, -17, 52, 85, 90),
    lon: fc.constantFrom(-180, -179.9, 0, 179.9),
  }),
);
const frames = fc.constantFrom(PHONE_FRAME, { width: 320, height: 568 }, { width: 1366, height: 1024 });
const viewports = fc
  .tuple(places, fc.noBias(fc.nat(100)), frames)
  .map(([{ lat, lon }, tenths, frame]) => ({ lat, lon, zoom: tenths / 10, ...frame }));
const filters = fc.constantFrom(
  NO_FILTER,
  NO_FILTER,
  ONLY_POOR,
  { ...NO_FILTER, categories: ['VFR'] },
  { ...NO_FILTER, types: ['small', 'heliport'] },
);
const forAny = (...args) => fc.assert(fc.asyncProperty(...args), { numRuns: 60 });

describe('in any view', () => {
  test('markers stay under the cap and never overlap', async () => {
    await forAny(viewports, filters, async (viewport, filter) => {
      const { drawn } = await show(viewport, filter);
      expect(drawn.length).toBeLessThan(MAX_MARKERS);
      expect(closestPair(drawn) * worldPoints(viewport.zoom)).toBeGreaterThan(MARKER_SIZES.large);
    });
  });

  test('a pan leaves every marker that both views share as the very same object', async () => {
    const pans = fc.integer({ min: -200, max: 200 });
    await forAny(viewports, filters, pans, pans, async (from, filter, right, down) => {
      const points = worldPoints(from.zoom);
      const to = {
        ...from,
        lat: latAt(mercatorY(from.lat) + down / points),
        lon: wrapLongitude(from.lon + (360 * right) / points),
      };
      const shared = ({ drawn, markers }) =>
        within(areaOf(from), within(areaOf(to), drawn)).map((site) => markers[drawn.indexOf(site)]);
      const map = openMap(answered, filter);
      const [before, after] = [shared(await map(from)), shared(await map(to))];
      expect(codes(after)).toEqual(codes(before));
      expect(after.every((marker, index) => marker === before[index])).toBe(true);
    });
  });

  test('the answer does not change what is asked for, which is three batches at most', async () => {
    await forAny(viewports, filters, async (viewport, filter) => {
      const [before, after] = [await show(viewport, filter, unanswered), await show(viewport, filter)];
      const asked = sitesToAsk('metar', before, before.drawn);
      expect(codes(sitesToAsk('metar', after, after.drawn)).sort()).toEqual(codes(asked).sort());
      expect(asked.flatMap(({ stationCodes }) => stationCodes).length).toBeLessThanOrEqual(1200);
    });
  });

  test('the database finds the same airports as a look at every one', async () => {
    await forAny(viewports, fc.subarray([...AIRPORT_TYPES]), async (viewport, types) => {
      const query = {
        area: areaOf({ ...viewport, zoom: viewport.zoom / 2 + 2 }),
        admission: admitAll(types),
      };
      const expected = within(query.area, everyAirport).filter(({ type }) => types.includes(type));
      expect(codes(await sitesIn(airports, query)).join()).toBe(codes(expected).join());
      expect(await countSites(airports, query)).toBe(expected.length);
    });
  });
});

test.each([
  [0, ['large']],
  [4.9, ['large']],
  [4.999, ['large', 'medium']],
  [6, ['large', 'medium', 'small']],
])('at zoom %s the types drawn are %j', async (zoom, types) => {
  expect(typesOf(await show({ lat: 41, lon: -90, zoom }))).toEqual(types);
});

test.each(AIRPORT_TYPES)(
  'every %s airport can be reached by zooming in, and its type alone fills the world view',
  async (type) => {
    const { icao, lat, lon } = everyAirport.findLast((airport) => airport.type === type);
    expect(codes((await show({ lat, lon, zoom: 14 })).drawn)).toContain(icao);
    expect(typesOf(await show({ lat: 30, lon: -90, zoom: 1 }, { ...NO_FILTER, types: [type] }))).toEqual([
      type,
    ]);
  },
);

test('"Only IFR/LIFR" shows small fields from afar by way of the bulk file, and asks by code when close', async () => {
  const wide = await show({ lat: 42, lon: -97, zoom: 3 }, ONLY_POOR);
  expect(typesOf(wide)).toContain('small');
  expect(sitesToAsk('metar', wide, wide.drawn)).toEqual([WHOLE_WORLD]);
  const close = await show({ lat: 37.6, lon: -122.2, zoom: 9 }, ONLY_POOR);
  expect(codes(sitesToAsk('metar', close, close.drawn))).toContain('KPAO');
});

describe.each([
  ['standard', STANDARD_RULES],
  ['custom', { ...STANDARD_RULES, IFR: { ...STANDARD_RULES.IFR, minCeilingFt: 2500 } }],
])('by %s rules, sieving reports in the database', (_, rules) => {
  test.each([
    ['IFR/LIFR', ONLY_POOR],
    ['hazards', { ...NO_FILTER, onlyHazards: true }],
    ['MVFR with hazards', { ...NO_FILTER, categories: ['MVFR'], onlyHazards: true }],
    ['LIFR or no data', { ...NO_FILTER, categories: ['LIFR', 'UNKNOWN'] }],
  ])('loses no match for %s', async (_, filter) => {
    const world = { lat: 0, lon: 0, zoom: 0, ...PHONE_FRAME };
    const sieved = await openMap(answered, filter, { rules })(world);
    const whole = await openMap(answered, { ...NO_FILTER, categories: ['VFR', 'UNKNOWN'] }, { rules })(world);
    const expected = codes(listView({ ...whole, filter }));
    expect(expected).not.toEqual([]);
    expect(codes(listView(sieved))).toEqual(expected);
  });
});

test('forecasts are asked for the drawn airports first', async () => {
  const view = await show({ lat: 30, lon: 0, zoom: 2 }, NO_FILTER, unanswered);
  expect(sitesToAsk('taf', view, view.drawn).slice(0, view.drawn.length)).toEqual(view.drawn);
});

test.each([179.99, -180])(
  'a view from longitude %s has airports on both sides of the date line',
  async (lon) => {
    expect(codes((await show({ lat: -16.6, lon, zoom: 9 })).drawn)).toEqual(
      expect.arrayContaining(['NFFR', 'NFNM']),
    );
  },
);

test('the airport at the South Pole is drawn on the edge of the map', async () => {
  expect(codes((await show({ lat: -85, lon: 0, zoom: 8 })).drawn)).toContain('NZSP');
});

test('markers are drawn grey when the cache cannot be read', async () => {
  const cache = { all: () => Promise.reject(new Error('disk I/O error')) };
  const { markers } = await show({ lat: 50, lon: 8, zoom: 5 }, NO_FILTER, { airports, cache });
  expect(markers.find(({ icao }) => icao === 'EDDF').label).toMatch(/Loading$/);
});
