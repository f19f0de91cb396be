import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceKm, positionToward } from '../../../core/geo/greatCircle';
import { describePlace } from '../../../core/route/briefing';
import { CORRIDOR_KM } from '../../../core/route/corridor';
import { planRoute, routeName } from '../../../core/route/planRoute';
import { allAirports } from '../../../scripts/airports/sample';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';
import { imperialFormat } from '../category/builders';
import { codes } from '../map/builders';

const db = openBundledAirports();
const everyAirport = await allAirports();
const plan = (text) => planRoute(db, text);
const passed = ({ passings }) => passings.map(({ site }) => site.icao);

test('lists the airports on the way in flying order, from departure to destination', async () => {
  const route = await plan('kpao ktrk');
  const known = ['KPAO', 'KSFO', 'KLVK', 'KMHR', 'KPVF', 'KRNO', 'KTRK'];
  expect(passed(route).filter((icao) => [...known, 'KFAT'].includes(icao))).toEqual(known);
  expect([passed(route)[0], passed(route).at(-1)]).toEqual(['KPAO', 'KTRK']);
  expect(route.lengthKm).toBeCloseTo(269, -1);
});

test.each(['EDDF LOWS', 'NFFN NFTF', 'PASY PADK', 'NZSP NZWD', 'ENSB CYLT'])(
  'the corridor of %s holds just the airports within 25 NM',
  async (text) => {
    const route = await plan(text);
    const [from, to] = route.waypoints;
    const track = Array.from({ length: 501 }, (_, step) =>
      positionToward(to, from, (route.lengthKm * step) / 500),
    );
    const near = everyAirport.filter(
      (airport) =>
        distanceKm(from, airport) + distanceKm(airport, to) < route.lengthKm + 2 * CORRIDOR_KM &&
        track.some((point) => distanceKm(point, airport) <= CORRIDOR_KM),
    );
    expect(passed(route).sort()).toEqual(codes(near).sort());
  },
);

test.each(['RJTT KSFO', 'NZSP NZWD', 'NZWD NZSP', 'OMDB KSEA'])(
  'the line of %s is the shortest way, in short steps',
  async (text) => {
    const { line, lengthKm } = await plan(text);
    const steps = line.slice(1).map((point, index) => distanceKm(line[index], point));
    expect(steps.reduce((sum, km) => sum + km)).toBeCloseTo(lengthKm, 0);
    expect(Math.max(...steps)).toBeLessThan(51);
    expect(line.every(({ lon }) => Math.abs(lon) <= 180)).toBe(true);
  },
);

test('out and back lists each airport once', async () => {
  expect(passed(await plan('KPAO KTRK KPAO'))).toEqual(passed(await plan('KPAO KTRK')));
});

test('takes IATA codes, and skips an airport typed twice running', async () => {
  expect(routeName(await plan('lhr EGLL fra jfk'))).toBe('EGLL – EDDF – KJFK');
  expect((await plan('SFO KSFO')).problem).toMatch(/two different airports/);
});

test('names every unknown code once', async () => {
  expect(await plan('KPAO qqq1 KTRK qqq2 qqq1')).toEqual({
    problem: 'No airport has the code QQQ1 or QQQ2.',
  });
});

test('asks which airport is meant when a short code would lead across the world past a near one', async () => {
  expect((await plan('pao trk')).problem).toMatch(/^TRK could be KTRK \(Truckee.* or WAQQ/);
  expect(routeName(await plan('cgk trk'))).toBe('WIII – WAQQ');
});

test('any text gives a route of two to ten airports, or a short reason', async () => {
  const word = fc.oneof(
    fc.constantFrom('kpao', 'SQL', 'KOAK', 'dct', "'; DROP TABLE code", '%'),
    fc.string({ unit: 'binary' }),
  );
  const texts = fc.array(word, { maxLength: 12 }).map((words) => words.join(' '));
  await fc.assert(
    fc.asyncProperty(texts, async (text) => {
      const { problem, waypoints } = await plan(text);
      return problem ? problem.length < 250 : waypoints.length >= 2 && waypoints.length <= 10;
    }),
    { numRuns: 300 },
  );
});

test.each([
  ['KPAO', /^Departure$/],
  ['KSFO', /^29 km from KPAO$/],
  ['KLVK', /^3\d km along, [\d.]+ km off$/],
  ['KRNO', /^3\d km from KTRK$/],
  ['KTRK', /^269 km · Destination$/],
])('says where %s lies on the route', async (icao, words) => {
  const route = await plan('kpao ktrk');
  const passing = route.passings.find(({ site }) => site.icao === icao);
  expect(describePlace(passing, route, imperialFormat)).toMatch(words);
});
