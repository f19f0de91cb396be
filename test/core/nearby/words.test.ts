import { expect, test } from 'vitest';
import { borrowingCaveats, heightDifference, landingWords, whereabouts } from '../../../core/nearby/words';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { createFormat } from '../../../core/units/format';
import { neighbour } from './neighbours';

const format = createFormat(DEFAULT_SETTINGS);
const other = createFormat({ ...DEFAULT_SETTINGS, distUnit: 'NM', altUnit: 'm' });

test("says where a neighbour lies, in the user's unit", () => {
  expect(whereabouts(neighbour(18.52, {}, 47), format)).toBe('19 km north-east (047° true)');
  expect(whereabouts(neighbour(18.52, {}, 0), other)).toBe('10 NM north (360° true)');
});

test.each([
  [100, 1440, '1,340 ft higher'],
  [0, -11, '11 ft lower'],
  [83, 83, 'Same height'],
  [null, 0, 'Height difference unknown'],
  [0, null, 'Height difference unknown'],
])('from %s ft, a neighbour at %s ft is "%s"', (from, to, words) => {
  expect(heightDifference({ elevationFt: from }, { elevationFt: to }, format)).toBe(words);
});

test('a difference that rounds to nothing is the same height', () => {
  expect(heightDifference({ elevationFt: 1 }, { elevationFt: 2 }, other)).toBe('Same height');
});

test('warns of a neighbour that is far away or at another height', () => {
  expect(borrowingCaveats(neighbour(50), Infinity, { elevationFt: 1499 })).toBe('');
  expect(borrowingCaveats(neighbour(51), Infinity)).toMatch(/^XAAA is far away, so/);
  expect(borrowingCaveats(neighbour(90), Infinity, { elevationFt: 1500 })).toMatch(/far away and much lower/);
});

test('a stored report is not passed off as the nearest before closer airports have answered', () => {
  expect(borrowingCaveats(neighbour(30), 8)).toBe('A closer airport may have a report that has not loaded.');
});

test('names the longest runway, or what there is instead', () => {
  const words = (airport: object, withRunway = true) =>
    landingWords(neighbour(1, airport).airport, withRunway, other);
  expect(words({ longestRunwayFt: 10_000 })).toBe('Longest runway 3,048 m');
  expect(words({})).toBe('Longest runway unknown');
  expect(words({ longestRunwayFt: 10_000 }, false)).toBeNull();
  expect(words({ type: 'heliport' }, false)).toBe('Heliport');
  expect(words({ type: 'heliport', name: 'Pier 6 Heliport' })).toBeNull();
  expect(words({ type: 'seaplane' })).toBe('Seaplane base');
});
