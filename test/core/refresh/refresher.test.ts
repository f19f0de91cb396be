import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { WHOLE_WORLD } from '../../../core/refresh/downloads';
import { createRefresh } from '../../../core/refresh/refresher';
import { createNoaaSource } from '../../../core/sources/noaa/noaaSource';
import { readClockCheck } from '../../../core/storage/cache/clockCheck';
import { readHistory } from '../../../core/storage/cache/history';
import { readListing } from '../../../core/storage/cache/listings';
import { readLatest } from '../../../core/storage/cache/reports';
import { createClock } from '../../../core/time/clock';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { startFakeNoaa } from '../../stand-ins/fakeNoaa';
import { fixedReports } from '../../stand-ins/fixedReports';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';
import { createStandInWeather } from '../../stand-ins/standInWeather';
import { scratchStorage } from '../scratchStorage';

const NOW = Date.UTC(2027, 2, 10, 12);
const site = (icao, ...otherCodes) => ({ icao, stationCodes: [icao, ...otherCodes], lat: 37.6, lon: -122.4 });
const sites = (count, letter = 'Q') =>
  Array.from({ length: count }, (_, index) => site(letter + String(index).padStart(3, '0')));
const KSFO = site('KSFO');
const airports = openBundledAirports();
let noaa;

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: NOW });
  noaa = await startFakeNoaa();
  noaa.addMetar('KSFO', '10SM BKN008');
});

afterEach(() => {
  vi.useRealTimers();
  noaa.close();
});

function setUp(source = createNoaaSource({ origin: noaa.url, userAgent: 'test' })) {
  const { cache } = scratchStorage().launch();
  const clock = createClock(null);
  const onStored = vi.fn();
  const latestOf = async (icao) => (await readLatest(cache, 'metar', [icao])).get(icao);
  return {
    cache,
    clock,
    onStored,
    latestOf,
    refresh: createRefresh({ source, cache, airports, clock }, onStored),
  };
}

const codesAsked = () => noaa.requests.map(({ url }) => url.searchParams.get('ids')?.split(','));

test('asks again only after five minutes, also for an airport that had no report, unless forced', async () => {
  const { refresh, latestOf } = setUp();
  await refresh('metar', [KSFO, site('KHAF')]);
  expect(await latestOf('KHAF')).toEqual({ report: null, askedAt: NOW });

  vi.setSystemTime(NOW + 5 * MINUTE_MS - 1);
  await refresh('metar', [KSFO, site('KHAF'), site('KOAK')]);
  vi.setSystemTime(NOW + 5 * MINUTE_MS);
  await refresh('metar', [KSFO, site('KOAK')]);
  await refresh('metar', [KSFO], { force: true });

  expect(codesAsked()).toEqual([['KSFO', 'KHAF'], ['KOAK'], ['KSFO'], ['KSFO']]);
});

test('two screens that want the same airport share one request, and its failure', async () => {
  const { refresh } = setUp();
  noaa.fault = '500';
  expect(await Promise.all([refresh('metar', [KSFO]), refresh('metar', [KSFO])])).toEqual([
    'refused',
    'refused',
  ]);
  expect(noaa.requests).toHaveLength(1);
});

test("batches hold 400 codes at most, and never split an airport's codes", async () => {
  await setUp().refresh('metar', [...sites(399), site('KSFO', 'KOLD'), ...sites(400, 'X')]);
  expect(
    codesAsked()
      .map(({ length }) => length)
      .sort(),
  ).toEqual([2, 399, 400]);
});

test('when one batch fails the others stand, and only the failed one is asked for again', async () => {
  const { refresh, latestOf, onStored } = setUp();
  const wanted = [...sites(400), KSFO];
  noaa.fault = (url) => (url.search.includes('Q000') ? { status: 502, body: '' } : undefined);
  expect(await refresh('metar', wanted)).toBe('refused');
  expect((await latestOf('KSFO')).report.category).toBe('IFR');
  expect(await latestOf('Q000')).toBeUndefined();
  expect(onStored).toHaveBeenCalledOnce();

  noaa.fault = null;
  expect(await refresh('metar', wanted)).toBeNull();
  expect(codesAsked().at(-1)).toHaveLength(400);
});

test("a report under an airport's other code is that airport's", async () => {
  const { refresh, latestOf } = setUp();
  await refresh('metar', [site('KNEW', 'KSFO')]);
  expect((await latestOf('KNEW')).report.icao).toBe('KSFO');
});

test('a far-away station that shares the code is ignored', async () => {
  const { refresh, latestOf } = setUp();
  noaa.addMetar('KOAK', '10SM CLR', { lat: 38.2, lon: -122.4 });
  await refresh('metar', [site('KOAK')]);
  expect((await latestOf('KOAK')).report).toBeNull();
});

test.each([
  [5, 'VFR'],
  [6, 'IFR'],
])('after a report dated %i minutes ahead, the airport is %s', async (minutes, category) => {
  const { refresh, latestOf } = setUp();
  await refresh('metar', [KSFO]);
  noaa.addMetar('KSFO', '10SM CLR', { minutesAgo: -minutes });
  await refresh('metar', [KSFO], { force: true });
  expect((await latestOf('KSFO')).report.category).toBe(category);
});

test('a report that was dated ahead when NOAA received it does not turn fresh when its time comes', async () => {
  const { refresh, latestOf } = setUp();
  await refresh('metar', [KSFO]);
  const misdated = { icaoId: 'KSFO', rawOb: 'KSFO 101200Z 10SM CLR', obsTime: (NOW - 24 * HOUR_MS) / 1000 };
  noaa.fault = () => ({ status: 200, body: JSON.stringify([misdated]) });
  await refresh('history', [KSFO]);
  expect((await latestOf('KSFO')).report.category).toBe('IFR');
});

test('a station that drops out of an answer keeps its cached report', async () => {
  const { refresh, latestOf } = setUp();
  await refresh('metar', [KSFO]);
  noaa.fault = () => ({ status: 204, body: '' });
  await refresh('metar', [KSFO], { force: true });
  expect((await latestOf('KSFO')).report.category).toBe('IFR');
});

test.each([-1, 1])(
  "with a device clock off by %i hour, the app follows NOAA's, also after a restart",
  async (hours) => {
    const { refresh, latestOf, clock, cache } = setUp();
    noaa.now = () => NOW;
    vi.setSystemTime(NOW + hours * HOUR_MS);
    await refresh('metar', [KSFO]);

    expect(clock.now() - (await latestOf('KSFO')).report.observedAt).toBe(10 * MINUTE_MS);
    expect(createClock(await readClockCheck(cache)).now()).toBe(NOW);
  },
);

test('a phone that sleeps in the middle of a download wakes to true ages, and asks again', async () => {
  const source = createNoaaSource({ origin: noaa.url, userAgent: 'test' });
  const sleep = () => void vi.setSystemTime(NOW + 2 * HOUR_MS);
  const { refresh, latestOf, clock } = setUp({
    ...source,
    getAllMetars: () => source.getAllMetars().finally(sleep),
  });
  await refresh('metar', [WHOLE_WORLD]);

  expect(clock.now()).toBe(NOW + 2 * HOUR_MS);
  expect(await latestOf('KSFO')).toMatchObject({ report: { category: 'IFR' }, askedAt: NOW });
  await refresh('metar', [KSFO]);
  expect(noaa.requests).toHaveLength(2);
});

test('the bulk file answers for every airport for five minutes', async () => {
  const { refresh, latestOf } = setUp();
  await Promise.all([refresh('metar', [WHOLE_WORLD]), refresh('metar', [KSFO])]);
  await refresh('metar', [site('KHAF')]);

  expect(noaa.requests).toHaveLength(1);
  expect((await latestOf('KSFO')).report.category).toBe('IFR');
  expect(await latestOf('KHAF')).toEqual({ report: null, askedAt: NOW });
});

test('takes the bulk file, without waiting, when restless asking runs the budget low', async () => {
  const { refresh } = setUp();
  await Promise.all(sites(200).map((each) => refresh('metar', [each])));
  expect(noaa.requests.length).toBeLessThanOrEqual(15);
  expect(noaa.requests.filter(({ url }) => url.pathname.endsWith('.gz'))).toHaveLength(1);
});

test('never sends over 60 requests in a minute, and drops those that nobody waits for any more', async () => {
  vi.useRealTimers();
  vi.useFakeTimers({ now: NOW });
  const source = createStandInWeather(fixedReports);
  const { refresh } = setUp(source);
  const leaving = new AbortController();
  for (const each of sites(100)) refresh('taf', [each], { signal: leaving.signal });

  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  const sent = source.calls.length;
  leaving.abort();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(sent).toBeGreaterThan(55);
  expect(sent).toBeLessThanOrEqual(60);
  expect(source.calls).toHaveLength(sent);
});

test('history fills in the past without counting as the current METAR having been asked for', async () => {
  const { refresh, cache } = setUp();
  noaa.addMetar('KSFO', '10SM CLR', { minutesAgo: 47 * 60 });
  await refresh('history', [KSFO]);
  await refresh('metar', [KSFO]);
  expect(noaa.requests.map(({ url }) => url.searchParams.get('hours'))).toEqual(['48', null]);
  expect(await readHistory(cache, 'KSFO', NOW)).toHaveLength(2);
});

test('a listing tells not asked, not offered and none apart', async () => {
  const { refresh, cache } = setUp(createStandInWeather(fixedReports));
  expect(await readListing(cache, 'notams', 'EGLL')).toBeNull();
  await refresh('notams', [site('EGLL')]);
  await refresh('movements', [site('EGLL')]);
  expect((await readListing(cache, 'notams', 'EGLL')).items).toBeNull();
  expect((await readListing(cache, 'movements', 'EGLL')).items).toEqual([]);
});

test('a full disk is a failure of its own kind', async () => {
  const { refresh, cache } = setUp();
  await cache.exec('PRAGMA max_page_count = 1');
  expect(await refresh('metar', sites(400))).toBe('storage');
});
