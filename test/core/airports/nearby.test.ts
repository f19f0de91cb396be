import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findAirport } from '../../../core/airports/lookup';
import { nearbyAirports } from '../../../core/airports/nearby';
import { allAirports } from '../../../scripts/airports/sample';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const db = openBundledAirports();
const airports = await allAirports();
const codesOf = (nearby) => nearby.map(({ airport }) => airport.icao);

/** By the chord between two unit vectors, which shares nothing with the app's haversine. */
function chordKm(from, to) {
  const [a, b] = [from, to].map(({ lat, lon }) => {
    const [north, east] = [(lat * Math.PI) / 180, (lon * Math.PI) / 180];
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  });
  return 2 * 6371.0088 * Math.asin(Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]) / 2);
}

describe('nearby airports', () => {
  it('reach across the date line in both directions', async () => {
    const [west, east] = await Promise.all(['NFFR', 'NFNM'].map((code) => findAirport(db, code)));
    expect(codesOf(await nearbyAirports(db, west, { radiusKm: 50 }))).toContain('NFNM');
    expect(codesOf(await nearbyAirports(db, east, { radiusKm: 50 }))).toContain('NFFR');
  });

  it('find the South Pole due south from any longitude', async () => {
    expect(await nearbyAirports(db, { lat: -89.5, lon: -140 }, { radiusKm: 100 })).toMatchObject([
      { airport: { icao: 'NZSP' }, bearingDeg: 180, distanceKm: expect.closeTo(55.6, 1) },
    ]);
  });

  it('are none in mid-ocean', async () => {
    expect(await nearbyAirports(db, { lat: -48.9, lon: -123.4 }, { radiusKm: 200 })).toEqual([]);
  });

  it('agree with a scan of every airport', async () => {
    const degrees = (min, max) =>
      fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);
    const centres = fc.oneof(
      fc.noBias(fc.nat(airports.length - 1)).map((index) => airports[index]),
      fc.record({ lat: degrees(-90, 90), lon: degrees(-180, 180) }),
      fc.record({ lat: degrees(-45, 70), lon: fc.oneof(degrees(178, 180), degrees(-180, -178)) }),
      fc.record({ lat: fc.oneof(degrees(-90, -80), degrees(80, 90)), lon: degrees(-180, 180) }),
    );
    const options = fc.record({
      radiusKm: fc.constantFrom(50, 100, 200, 1500),
      limit: fc.constantFrom(1, 20, undefined),
    });

    await fc.assert(
      fc.asyncProperty(centres, options, async (centre, { radiusKm, limit }) => {
        const scanned = airports
          .map((airport) => ({ airport, km: chordKm(centre, airport) }))
          .filter(({ km }) => km <= radiusKm)
          .sort((a, b) => a.km - b.km)
          .slice(0, limit);
        const found = await nearbyAirports(db, centre, { radiusKm, limit });
        expect(codesOf(found)).toEqual(codesOf(scanned));
        found.forEach(({ distanceKm }, index) => expect(distanceKm).toBeCloseTo(scanned[index].km, 4));
      }),
      { numRuns: 150 },
    );
  });
});
