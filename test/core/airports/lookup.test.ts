import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import manifest from '../../../assets/airports.json';
import { airportsByStationCode, findAirport, sitesByStationCode } from '../../../core/airports/lookup';
import { allAirports } from '../../../scripts/airports/sample';
import { AIRPORTS_FILE, openBundledAirports } from '../../stand-ins/nodeDatabase';
import { builtDatabase, field } from './sourceFiles';

const db = openBundledAirports();

describe('the bundled database', () => {
  it('holds over 23,000 airports in at most 12 MB, under the version that names its copy', async () => {
    const file = readFileSync(AIRPORTS_FILE);
    expect((await allAirports()).length).toBeGreaterThan(23_000);
    expect(file.length).toBeLessThanOrEqual(12_000_000);
    expect(createHash('sha256').update(file).digest('hex').slice(0, 10)).toBe(manifest.version);
  });
});

describe('finding an airport by a typed code', () => {
  it.each([
    ['EGLL', 'EGLL'],
    [' eg ll\n', 'EGLL'],
    ['ｃｄｇ', 'LFPG'],
    ['uafm', 'UCFM'],
    ['1e2', 'K1E2'],
  ])('reads %j as %s', async (typed, icao) => {
    expect(await findAirport(db, typed)).toMatchObject({ icao });
  });

  it.each(['', 'EG', 'UK', 'EGL_', "' OR 1=1 --"])('finds nothing for %j', async (typed) => {
    expect(await findAirport(db, typed)).toBeNull();
  });
});

describe('finding airports by station code', () => {
  it('keys them by the code asked, and leaves out unknown and IATA codes', async () => {
    const found = await airportsByStationCode(db, ['UAFM', 'EHAM', 'QQQQ', 'AMS']);
    expect([...found].map(([code, { icao }]) => [code, icao])).toEqual([
      ['UAFM', 'UCFM'],
      ['EHAM', 'EHAM'],
    ]);
  });

  it('follows a code that lives on only as a keyword, but takes no weather under it', async () => {
    const newer = builtDatabase({ airports: [field(1, 'FYNW', { keywords: 'FYOL' })] });
    expect((await airportsByStationCode(newer, ['FYOL'])).get('FYOL')).toMatchObject({ icao: 'FYNW' });
    expect((await sitesByStationCode(newer, ['FYOL'])).size).toBe(0);
  });

  it('leads from every station code to its one airport, in one query', async () => {
    const owners = (await allAirports()).flatMap(({ icao, stationCodes }) =>
      stationCodes.map((code) => [code, icao]),
    );
    const sites = await sitesByStationCode(
      db,
      owners.map(([code]) => code),
    );
    expect(owners.filter(([code, icao]) => sites.get(code)?.icao !== icao)).toEqual([]);
  });
});
