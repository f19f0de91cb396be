// Web Mercator, and longitudes across the date line.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  latAt,
  lonAt,
  longitudeNear,
  mercatorX,
  mercatorY,
  worldPoints,
  wrapLongitude,
} from '../../../core/map/mercator';

const degrees = (limit: number) => fc.double({ min: -limit, max: limit, noNaN: true });
const turnsBetween = (a: number, b: number) => Math.abs(a - b) / 360;

test('puts Heathrow in the tile that web maps do', () => {
  const tile = (units: number) => Math.floor((units * worldPoints(10)) / 256);
  expect([tile(mercatorX(-0.4619)), tile(mercatorY(51.4706))]).toEqual([510, 340]);
});

test('projects back to where it started', () => {
  fc.assert(
    fc.property(degrees(85), degrees(540), (lat, lon) => {
      expect(latAt(mercatorY(lat))).toBeCloseTo(lat, 9);
      expect(lonAt(mercatorX(lon))).toBeCloseTo(lon, 9);
    }),
  );
});

test("keeps the poles on the map's edge", () => {
  expect(mercatorY(90)).toBeCloseTo(0, 12);
  expect(mercatorY(-90)).toBeCloseTo(1, 12);
});

test('wraps longitudes, leaving those in range exactly as they are', () => {
  expect([-122.375, 180, -180, 190, -190, 725].map(wrapLongitude)).toEqual([
    -122.375, -180, -180, -170, 170, 5,
  ]);
});

test('moves a longitude by whole turns to within half a turn of another', () => {
  fc.assert(
    fc.property(degrees(1000), degrees(1000), (lon, near) => {
      const moved = longitudeNear(lon, near);
      expect(turnsBetween(moved, near)).toBeLessThan(0.500001);
      expect(turnsBetween(moved, lon)).toBeCloseTo(Math.round(turnsBetween(moved, lon)), 9);
    }),
  );
});
