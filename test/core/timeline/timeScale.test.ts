import { afterEach, expect, test, vi } from 'vitest';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { barBox, barLabel, clearOf, hatchPath, hazardLabel } from '../../../core/timeline/bars';
import { timeTicks } from '../../../core/timeline/timeScale';
import { createFormat } from '../../../core/units/format';
import { march } from '../reports/builders';

const scale = (from, to) => ({ from, to, left: 0, right: 300 });
const ticks = (from, to, settings = {}) =>
  timeTicks(scale(from, to), createFormat({ ...DEFAULT_SETTINGS, ...settings }));
const labels = (found) => found.map(({ hour, day }) => (day ? `${hour} ${day}` : hour));

afterEach(() => vi.unstubAllEnvs());

test('labels as many round hours as fit, and each day once', () => {
  expect(labels(ticks(march(15, 12), march(15, 15)))).toEqual(['12 15 Mar', '13', '14', '15']);
  expect(labels(ticks(march(15, 10, 20), march(17, 2)))).toEqual([
    '12 15 Mar',
    '18',
    '00 16 Mar',
    '06',
    '12',
    '18',
    '00 17 Mar',
  ]);
});

test('drops the first day where it would run into the second', () => {
  expect(labels(ticks(march(15, 21), march(17, 3))).slice(0, 2)).toEqual(['21', '00 16 Mar']);
});

test('ticks fall on local hours in a zone that is 45 minutes off', () => {
  vi.stubEnv('TZ', 'Asia/Kathmandu');
  expect(ticks(march(15, 12), march(15, 15), { timeZoneMode: 'local' })[0]).toEqual({
    x: 25,
    hour: '18',
    day: '15 Mar',
  });
});

test('a bar of one minute can be seen, even at the very end of the scale', () => {
  const day = scale(march(15, 0), march(16, 0));
  const { x, width } = barBox({ from: day.to, to: march(16, 0, 1) }, day, { y: 0, height: 9 });
  expect(width).toBeGreaterThan(1);
  expect(x + width).toBe(300);
});

test('a label shortens with its bar, and never sheds the doubt of a partial rating', () => {
  const at = (partial) => [60, 20, 10].map((width) => barLabel({ category: 'MVFR', partial }, width));
  expect(at(false)).toEqual(['MVFR', 'M', 'M']);
  expect(at(true)).toEqual(['MVFR?', 'M?', undefined]);
  expect([200, 100, 30].map((width) => hazardLabel(['thunderstorm', 'strongGusts'], width))).toEqual([
    'Thunderstorm, Strong gusts',
    'Thunderstorm +1',
    '!',
  ]);
});

test('a label moves to the wider side of the mark at now', () => {
  const box = { x: 100, y: 0, width: 100, height: 9 };
  expect([50, 130, 180].map((lineX) => clearOf(lineX, box))).toMatchObject([
    box,
    { x: 130, width: 70 },
    { x: 100, width: 80 },
  ]);
});

test('hatching ends at the edges of its box', () => {
  expect(hatchPath({ x: 100, y: 50, width: 10, height: 8 })).toBe('M107 50L100 57M110 54L106 58');
});
