import { describe, expect, it } from 'vitest';
import { facilitiesOf } from '../../../core/airports/facilities';
import { findAirport } from '../../../core/airports/lookup';
import { builtDatabase, field, frequency, runway } from './sourceFiles';

const TEXAS = { iso_country: 'US', iso_region: 'US-TX' };
const keysOf = async (db) => (await db.all('SELECT icao FROM airport ORDER BY icao')).map((row) => row.icao);

describe('the airports kept', () => {
  it('leave out closed, withdrawn, uncoded and private fields', async () => {
    const airports = [
      field(1, '01AA'),
      field(2, 'FYWP', { name: 'Waspam Airport' }),
      field(3, '03AA'),
      field(4, 'FYCL', { type: 'closed' }),
      field(5, 'FYBA', { type: 'balloonport' }),
      field(6, 'FYDU', { name: '(Duplicate) Field' }),
      field(7, 'FYZZ', { iso_country: 'ZZ' }),
      field(8, 'NA-0008', { type: 'large_airport' }),
      field(9, 'SDHP', { type: 'heliport', iso_country: 'BR' }),
      field(10, 'NA-0010', { gps_code: 'XXXX' }),
    ];
    expect(await keysOf(builtDatabase({ airports }))).toEqual(['01AA', 'FYWP']);
  });

  it("never lose an ICAO code to another field's old ident", async () => {
    const db = builtDatabase({
      airports: [field(1, 'FYAA', { gps_code: 'FYBB' }), field(2, 'FYCC', { icao_code: 'FYAA' })],
    });
    expect(await findAirport(db, 'FYAA')).toMatchObject({ name: 'Field 2', stationCodes: ['FYAA', 'FYCC'] });
    expect(await findAirport(db, 'FYBB')).toMatchObject({ name: 'Field 1', stationCodes: ['FYBB'] });
  });

  it('get a K code in the contiguous United States only, even from a code that looks like a number', async () => {
    const airports = [
      field(2, '1E2', { ...TEXAS, local_code: '1E2' }),
      field(3, 'Z13', { ...TEXAS, iso_region: 'US-AK', local_code: 'Z13' }),
    ];
    expect(await keysOf(builtDatabase({ airports }))).toEqual(['K1E2']);
  });

  it('tell unknown from sea level', async () => {
    const db = builtDatabase({ airports: [field(1, 'FYAA'), field(2, 'FYBB', { elevation_ft: 0 })] });
    expect(await findAirport(db, 'FYAA')).toMatchObject({
      elevationFt: null,
      city: null,
      region: null,
      countryName: 'Namibia',
    });
    expect(await findAirport(db, 'FYBB')).toMatchObject({ elevationFt: 0 });
  });

  it('are likely to report when they broadcast their weather', async () => {
    const db = builtDatabase({
      airports: [field(1, 'FYAA'), field(2, 'FYBB')],
      frequencies: [frequency('AWOS-3', 119.025)],
    });
    expect(await findAirport(db, 'FYAA')).toMatchObject({ reportChance: 89 });
    expect(await findAirport(db, 'FYBB')).toMatchObject({ reportChance: 5 });
  });
});

describe('facilities', () => {
  it('list each usable frequency once, in the order that a pilot uses them', async () => {
    const frequencies = [
      frequency('A/D', 124.35, 'Desert Approach'),
      frequency('Twr', 118.105),
      frequency('Tower', 118.105, 'Desert Tower'),
      frequency('MISC', 121.9, 'Ground'),
      frequency('A/G', 122.7, 'Air/Ground'),
      frequency('D-ATIS', 127.8),
      frequency('', 130),
      frequency('TWR', 11810),
      frequency('RDO', 5.68),
    ];
    expect((await facilitiesOf(builtDatabase({ frequencies }), 'FYAA')).frequencies).toEqual([
      { kind: 'ATIS', label: 'D-ATIS', mhz: 127.8 },
      { kind: 'GND', label: 'Ground', mhz: 121.9 },
      { kind: 'TWR', label: 'Desert Tower', mhz: 118.105 },
      { kind: 'RADIO', label: 'Air/Ground', mhz: 122.7 },
      { kind: 'APP/DEP', label: 'Desert Approach', mhz: 124.35 },
      { kind: 'OTHER', label: 'Other', mhz: 130 },
    ]);
  });

  it('list open runways longest first, and count neither water nor a closed one as the longest', async () => {
    const db = builtDatabase({
      runways: [
        runway('H1', 'H1', 0, 'X'),
        runway('04', '22', 2500, 'ASPH-TURF-G'),
        runway('09L', '27R', 6000, 'Asphalt/Concrete', { lighted: 1, width_ft: 100 }),
        runway('09W', '27W', 8000, 'WATER'),
        runway('18', '36', 9000, 'CON', { closed: 1 }),
      ],
    });
    expect((await facilitiesOf(db, 'FYAA')).runways).toMatchObject([
      { name: '09W/27W', surface: 'water' },
      { name: '09L/27R', lengthFt: 6000, widthFt: 100, surface: 'asphalt', lighted: true },
      { name: '04/22', widthFt: null, surface: 'mixed', lighted: false },
      { name: 'H1', lengthFt: null, surface: null },
    ]);
    expect(await findAirport(db, 'FYAA')).toMatchObject({ longestRunwayFt: 6000 });
  });

  it('are empty for an unknown code', async () => {
    expect(await facilitiesOf(builtDatabase(), 'QQQQ')).toEqual({ frequencies: [], runways: [] });
  });
});
