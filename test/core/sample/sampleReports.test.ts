import { countBy, meanBy } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { rate } from '../../../core/category/rate';
import { SEVERITY, STANDARD_RULES } from '../../../core/category/rules';
import { decodeMetar } from '../../../core/reports/decode/decodeMetar';
import { decodeTaf } from '../../../core/reports/decode/decodeTaf';
import { readGroup } from '../../../core/reports/decode/groups/readGroup';
import { forecastAt } from '../../../core/reports/forecast';
import { freshnessOf } from '../../../core/reports/freshness';
import { hazardsOf } from '../../../core/reports/hazards';
import { HOUR_MS } from '../../../core/time/durations';
import { sampleReports } from '../../../dev/sample/sampleReports';
import { sampleWorld } from '../../../scripts/bench/reports';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';
import { contextAt } from '../reports/builders';

const WINTER = Date.UTC(2027, 0, 31, 19, 10);
const SUMMER = Date.UTC(2027, 6, 20, 7, 10);

const worldAt = (time) => sampleWorld(() => time);
const decoded = (texts, time, decode = decodeMetar) => texts.map(({ raw }) => decode(raw, contextAt(time)));
const share = (items, test) => items.filter(test).length / items.length;

describe.each([
  ['winter', WINTER],
  ['summer', SUMMER],
])('the world in %s', async (_, now) => {
  const world = worldAt(now);
  const metars = decoded(await world.metars('all'), now);
  const codes = metars.map(({ icao }) => icao);
  const tafs = decoded(await world.tafs(codes), now, decodeTaf);

  it('is written in groups that the decoder reads without mending', () => {
    const groupsOf = ({ raw }) =>
      raw
        .split(' RMK')[0]
        .match(/\b\d \d\/\dSM|\S+/g)
        .slice(2);
    expect([...metars, ...tafs].flatMap(groupsOf).filter((token) => readGroup(token) === null)).toEqual([]);
  });

  it('loses no value and no period in decoding', () => {
    const isWhole = ({ windKt, tempC, dewpointC, altimeterHpa }) =>
      ![windKt, tempC, dewpointC, altimeterHpa].includes(null) && dewpointC <= tempC;
    expect(metars.filter((report) => report.status !== 'nil' && !isWhole(report))).toEqual([]);
    expect(tafs.filter(({ raw, periods }) => periods.length !== raw.match(/ FM\d| \d{4}\//g).length)).toEqual(
      [],
    );
    expect(
      tafs.flatMap(({ periods }) => periods).filter((period) => rate(period, STANDARD_RULES).partial),
    ).toEqual([]);
  });

  it('has every large airport reporting afresh, and most fields silent', async () => {
    const large = await openBundledAirports().all("SELECT icao FROM airport WHERE type = 'large'");
    const fresh = new Set(
      metars.filter(({ observedAt }) => freshnessOf(observedAt, now) === 'fresh').map(({ icao }) => icao),
    );
    expect(large.filter(({ icao }) => !fresh.has(icao))).toEqual([]);
    expect(metars.length).toBeGreaterThan(4000);
    expect(metars.length).toBeLessThan(7000);
  });

  it('has a lifelike mix of categories', () => {
    const counts = countBy(metars, ({ category }) => category);
    expect(Math.abs(counts.VFR / metars.length - 0.8)).toBeLessThan(0.1);
    expect(counts.MVFR).toBeGreaterThan(counts.IFR);
    expect(Math.min(counts.IFR, counts.LIFR)).toBeGreaterThan(50);
  });

  it.each([
    ['stale', ({ observedAt }) => freshnessOf(observedAt, now) === 'stale'],
    ['too old', ({ observedAt }) => freshnessOf(observedAt, now) === 'tooOld'],
    ['partial', (report) => rate(report, STANDARD_RULES).partial],
    ['NIL', ({ status }) => status === 'nil'],
    ['hazardous', (report) => hazardsOf(report).length > 0],
  ])('has a few reports that are %s', (_name, test) => {
    expect(share(metars, test)).toBeGreaterThan(0);
    expect(share(metars, test)).toBeLessThan(0.1);
  });

  it('dates nothing in the future', () => {
    expect(
      Math.max(...metars.map(({ observedAt }) => observedAt), ...tafs.map(({ issuedAt }) => issuedAt)),
    ).toBeLessThanOrEqual(now);
  });

  it('forecasts with every kind of change', () => {
    expect(new Set(tafs.flatMap(({ periods }) => periods.map(({ change }) => change)))).toEqual(
      new Set(['FM', 'BECMG', 'TEMPO', 'PROB']),
    );
  });

  it('forecasts where the poor weather will have moved to', async () => {
    const later = now + 12 * HOUR_MS;
    const isPoor = ({ category }) => SEVERITY[category] >= SEVERITY.IFR;
    const poor = decoded(await worldAt(later).metars(tafs.map(({ icao }) => icao)), later).filter(isPoor);
    const of = (reports, icao) => reports.find((report) => report.icao === icao);
    expect(share(poor, ({ icao }) => isPoor(of(metars, icao)))).toBeLessThan(0.6);
    expect(
      share(poor, ({ icao, observedAt }) =>
        isPoor(forecastAt(of(tafs, icao), observedAt, STANDARD_RULES).worst.rating),
      ),
    ).toBeGreaterThan(0.8);
  });
});

describe('one airport', () => {
  const world = worldAt(WINTER);

  it.each([
    ['KJFK', /5\dZ \S+KT .*SM .* A\d{4} RMK AO2/],
    ['CYYZ', /00Z \S+KT .*SM .* A\d{4} RMK SLP/],
    ['EGLL', /[25]0Z \S+KT .* Q\d{4} (NOSIG|TEMPO)/],
    ['UUEE', /MPS .* Q\d{4}/],
    ['YSSY', /KT .* Q\d{4}$/],
  ])('%s writes in its national style', async (icao, style) => {
    expect((await world.metars([icao]))[0].raw).toMatch(style);
  });

  it('has 48 hours of history, each report as it was at the time', async () => {
    const history = await world.history(['KJFK'], 48);
    expect(history).toHaveLength(48);
    expect([history[0]]).toEqual(await world.metars(['KJFK']));
    expect([history[30]]).toEqual(await worldAt(WINTER - 30 * HOUR_MS).metars(['KJFK']));
  });

  it('is as warm as its latitude and season suggest', async () => {
    const meanC = async (icao, time) =>
      meanBy(decoded(await worldAt(time).history([icao], 48), time), ({ tempC }) => tempC);
    expect(await meanC('WSSS', WINTER)).toBeGreaterThan(23);
    expect(await meanC('EFHK', WINTER)).toBeLessThan(3);
    expect(await meanC('EFHK', SUMMER)).toBeGreaterThan(10);
    expect(await meanC('YMML', WINTER)).toBeGreaterThan(await meanC('YMML', SUMMER));
  });

  it('has NOTAMs of every kind', async () => {
    const kindOf = ({ permanent, estimatedEnd, validFrom, validTo }) => {
      if (permanent || estimatedEnd) return permanent ? 'permanent' : 'estimated';
      if (validFrom > WINTER) return 'upcoming';
      return validTo < WINTER ? 'expired' : 'active';
    };
    expect(new Set((await world.notams('EGLL')).map(kindOf)).size).toBe(5);
  });

  it('has departures and arrivals in order of time, none landed early', async () => {
    const movements = await world.movements('EGLL');
    const times = movements.map(({ scheduled }) => scheduled);
    expect(countBy(movements, ({ direction }) => direction)).toEqual({ departure: 12, arrival: 12 });
    expect(times).toEqual([...times].sort((a, b) => a - b));
    expect(
      movements.filter(({ scheduled, status }) => scheduled > WINTER && /Landed|Departed/.test(status)),
    ).toEqual([]);
  });

  it('has nothing when its code is unknown', async () => {
    const answers = [
      world.metars(['????']),
      world.history(['????'], 2),
      world.tafs(['????']),
      world.notams('????'),
      world.movements('????'),
    ];
    expect((await Promise.all(answers)).flat()).toEqual([]);
  });
});

it('asks for the stations once, and not before they are needed', async () => {
  const stations = vi.fn(async () => []);
  const reports = sampleReports(stations, () => WINTER);
  expect(stations).not.toHaveBeenCalled();
  await Promise.all([reports.metars('all'), reports.tafs(['EGLL'])]);
  expect(stations).toHaveBeenCalledOnce();
});
