// Taps that land beside a marker.
import { expect, test } from 'vitest';
import { tappedMarker } from '../../../core/map/tappedMarker';

/** A degree of longitude is 10 points. */
const ZOOM = Math.log2(3600 / 256);
const at = (lon: number, lat = 0) => ({ lat, lon });

test('a marker takes taps within 22 points', () => {
  expect(tappedMarker([at(0)], at(2.1), ZOOM)).toEqual(at(0));
  expect(tappedMarker([at(0)], at(2.3), ZOOM)).toBeNull();
  expect(tappedMarker([], at(0), ZOOM)).toBeNull();
});

test('the closer of two markers wins, also across the date line', () => {
  expect(tappedMarker([at(178), at(-179.5)], at(179.5), ZOOM)).toEqual(at(-179.5));
});

test('reach is measured on screen, where a degree of latitude grows towards the poles', () => {
  expect(tappedMarker([at(0, 0)], at(0, 1), ZOOM)).not.toBeNull();
  expect(tappedMarker([at(0, 70)], at(0, 71), ZOOM)).toBeNull();
});
