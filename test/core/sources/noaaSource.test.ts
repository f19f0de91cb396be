import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createNoaaSource } from '../../../core/sources/noaa/noaaSource';
import { startPassThrough } from '../../../dev/live/passThrough';
import { startFakeNoaa } from '../../stand-ins/fakeNoaa';

const NOW = Date.UTC(2027, 2, 1, 0, 5);
let noaa, source;

beforeEach(async () => {
  noaa = await startFakeNoaa();
  noaa.now = () => NOW;
  noaa.addMetar('KSFO', '28012KT 10SM BKN008 20/14 A3001', { lat: 37.6, lon: -122.4 });
  source = createNoaaSource({ origin: noaa.url, userAgent: 'Ceilo/test' });
});

afterEach(() => {
  vi.useRealTimers();
  noaa.close();
});

const replyWith = (value) => (noaa.fault = () => ({ status: 200, body: JSON.stringify(value) }));

test("names itself, asks for JSON and decodes the raw text in the month of NOAA's own time", async () => {
  const answer = await source.getMetars(['KSFO']);
  expect(noaa.requests).toMatchObject([
    { userAgent: 'Ceilo/test', url: { search: '?ids=KSFO&format=json' } },
  ]);
  expect(answer).toMatchObject({
    sourceTime: NOW,
    reports: [
      {
        position: { lat: 37.6, lon: -122.4 },
        report: { category: 'IFR', observedAt: Date.UTC(2027, 1, 28, 23, 55) },
      },
    ],
  });
});

test('sends only well-formed codes, and no request when there are none', async () => {
  await source.getMetars([' ksfo ', 'US-1', 'A B', 'K42J', 'X&hours=9', '']);
  await source.getTaf('US-1');
  expect(noaa.requests.map(({ url }) => url.search)).toEqual(['?ids=KSFO,K42J&format=json']);
});

test('refuses more than 400 codes', async () => {
  await expect(source.getMetars(Array(401).fill('KSFO'))).rejects.toThrow(RangeError);
});

test('asks for history in whole hours', async () => {
  await source.getMetarHistory(['KSFO'], 1.5);
  expect(noaa.requests[0].url.searchParams.get('hours')).toBe('2');
});

test('a 204 and an empty list both mean no reports', async () => {
  expect((await source.getMetars(['KOAK'])).reports).toEqual([]);
  expect((await source.getTaf('KOAK')).reports).toEqual([]);
});

test('one bad record does not cost the rest of its batch', async () => {
  replyWith([
    null,
    'text',
    { rawOb: 'METAR KOAK 282355Z 10SM CLR' },
    { icaoId: 'KSJC', rawOb: 42 },
    { icaoId: 'KPAO', rawOb: '???', obsTime: NOW / 1000 },
    { icaoId: 'KSFO', rawOb: 'METAR KSFO 282355Z 10SM CLR', obsTime: 'soon', lat: -99.99, lon: -99.99 },
    { icaoId: 'KHWD', rawOb: 'METAR KHWD 282355Z 10SM CLR', lat: 0, lon: 0 },
  ]);
  expect((await source.getMetars(['KSFO'])).reports).toMatchObject([
    { report: { icao: 'KPAO', status: 'undecodable', raw: '???', observedAt: NOW } },
    { report: { icao: 'KSFO', category: 'VFR' }, position: null },
    { report: { icao: 'KHWD', category: 'VFR' }, position: null },
  ]);
});

test('an amendment that NOAA marks only in its remarks is still an amendment', async () => {
  replyWith([{ icaoId: 'KSFO', rawTAF: 'TAF KSFO 010002Z 0100/0206 28012KT P6SM SKC', remarks: ' AMD' }]);
  expect((await source.getTaf('KSFO')).reports[0].report).toMatchObject({ status: 'decoded', amended: true });
});

test('reads the bulk file by its column names, and drops a row that lacks columns', async () => {
  const csv =
    'station_id,temp_c,raw_text,observation_time,latitude,longitude\r\nKSFO,9,"KSFO 282355Z 1SM OVC002 RMK A,B",2027-02-28T23:55:00Z,37.6,-122.4\r\nKOAK,9,"KOAK 282355Z 10SM';
  noaa.fault = () => ({ status: 200, body: gzipSync(csv) });
  expect((await source.getAllMetars()).reports).toMatchObject([
    { report: { icao: 'KSFO', category: 'LIFR' }, position: { lat: 37.6 } },
  ]);
});

test.each([
  ['drop', 'unreachable'],
  ['429', 'refused'],
  ['500', 'refused'],
  ['html', 'garbled'],
  ['cut', 'garbled'],
  [() => ({ status: 200, body: '' }), 'garbled'],
])('the fault %s fails as %s', async (fault, failure) => {
  noaa.fault = fault;
  await expect(source.getMetars(['KSFO'])).rejects.toMatchObject({ failure });
  await expect(source.getAllMetars()).rejects.toMatchObject({ failure });
});

test('an error object under status 200 is a refusal', async () => {
  replyWith({ status: 'error', error: 'No' });
  await expect(source.getMetars(['KSFO'])).rejects.toMatchObject({ failure: 'refused' });
});

test('a bulk answer without reports is a failure, not a world in which no station reports', async () => {
  noaa.fault = () => ({ status: 204, body: '' });
  await expect(source.getAllMetars()).rejects.toMatchObject({ failure: 'garbled' });
});

test.each([
  ['no answer', 'hang'],
  ['a body that stalls', () => ({ status: 200, body: '[{', stall: true })],
])('%s times out after 15 seconds', async (_, fault) => {
  noaa.fault = fault;
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const failed = vi.fn();
  const answer = source.getMetars(['KSFO']).catch(failed);
  while (noaa.requests.length === 0) await new Promise(setImmediate);

  await vi.advanceTimersByTimeAsync(14_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await answer;
  expect(failed.mock.calls).toMatchObject([[{ failure: 'timeout' }]]);
});

test('says that it offers no NOTAMs or schedules, without a request', async () => {
  expect([await source.getNotams('KSFO'), await source.getMovements('KSFO'), noaa.requests]).toEqual([
    null,
    null,
    [],
  ]);
});

test("the browser's pass-through relays reports and NOAA's time, and no other path", async ({
  onTestFinished,
}) => {
  const relay = await startPassThrough(noaa.url);
  onTestFinished(() => relay.close().closeAllConnections());
  const origin = `http://127.0.0.1:${relay.address().port}`;
  expect(await createNoaaSource({ origin, userAgent: '' }).getAllMetars()).toEqual(
    await source.getAllMetars(),
  );
  expect((await fetch(`${origin}/elsewhere`)).status).toBe(404);
});
