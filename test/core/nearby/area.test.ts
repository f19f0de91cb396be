import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nearbyAirports } from '../../../core/airports/nearby';
import { airportsOfArea, cellOf, inRangeOf, RANGE_KM } from '../../../core/nearby/area';
import { MAX_CODES_PER_REQUEST } from '../../../core/sources/weatherSource';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const db = openBundledAirports();
const places = await db.all<{ lat: number; lon: number }>('SELECT lat, lon FROM airport');
const anyPlace = fc.nat(places.length - 1).map((index) => places[index]!);
const AWKWARD = [
  { lat: -90, lon: 0 },
  { lat: -89.2, lon: 179.9 },
  { lat: -16.7, lon: 179.99 },
  { lat: -16.7, lon: -179.99 },
  { lat: 0.124, lon: 32.374 },
];

test("a cell's area holds every airport in range of any place in it", () =>
  fc.assert(
    fc.asyncProperty(anyPlace, async (place) => {
      const viaCell = inRangeOf(place, await airportsOfArea(db, cellOf(place)));
      const direct = await nearbyAirports(db, place, { radiusKm: RANGE_KM });
      expect(viaCell.map(({ distanceKm }) => distanceKm)).toEqual(direct.map(({ distanceKm }) => distanceKm));
    }),
    { numRuns: 50, examples: AWKWARD.map((place) => [place]) },
  ));

test('places 25 km apart can share a cell, and so ask for the same weather', () => {
  expect(cellOf({ lat: 51.41, lon: -1.11 })).toEqual({ lat: 51.5, lon: -1 });
  expect(cellOf({ lat: 51.6, lon: -0.9 })).toEqual({ lat: 51.5, lon: -1 });
});

test('the fullest areas, in the Low Countries, fit in one request', async () => {
  const cells = [4, 4.5, 5, 5.5, 6].flatMap((lon) =>
    [51, 51.5, 52].map((lat) => airportsOfArea(db, { lat, lon })),
  );
  const codeCounts = (await Promise.all(cells)).map(
    (area) => area.flatMap(({ stationCodes }) => stationCodes).length,
  );
  expect(Math.max(...codeCounts)).toBeGreaterThan(250);
  expect(Math.max(...codeCounts)).toBeLessThanOrEqual(MAX_CODES_PER_REQUEST);
});
