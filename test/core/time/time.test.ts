import { afterEach, expect, test, vi } from 'vitest';
import { createClock } from '../../../core/time/clock';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { formatAge, formatTime } from '../../../core/time/formatTime';

const NOW = Date.UTC(2027, 0, 1, 20, 5);

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('a time has its date only when it is not today, and its year only when it is not this one', () => {
  expect([0, 24, -24].map((hours) => formatTime(NOW + hours * HOUR_MS, NOW, 'UTC'))).toEqual([
    '20:05 UTC',
    '2 Jan 20:05 UTC',
    '31 Dec 2026 20:05 UTC',
  ]);
});

test("local time names the device's zone, and today is the local day", () => {
  vi.stubEnv('TZ', 'Asia/Kolkata');
  expect(formatTime(NOW, NOW, 'local')).toMatch(/^01:35 (IST|(GMT|UTC)\+5:30)$/);
  expect(formatTime(NOW - 2 * HOUR_MS, NOW, 'local')).toMatch(/^1 Jan 23:35 /);
});

test.each([
  [-3, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [125, '2 h 5 min ago'],
  [30 * 60 + 5, '30 h ago'],
  [72 * 60, '3 days ago'],
])('an age of %i minutes is "%s"', (minutes, text) => {
  expect(formatAge(NOW - minutes * MINUTE_MS, NOW)).toBe(text);
});

test("the clock is the device's until that is over five minutes from the source's", () => {
  vi.setSystemTime(NOW);
  const clock = createClock(null);
  clock.compareWith(NOW - 5 * MINUTE_MS);
  expect(clock.now()).toBe(NOW);
  clock.compareWith(NOW - 6 * MINUTE_MS);
  vi.setSystemTime(NOW + HOUR_MS);
  expect(clock.now()).toBe(NOW + 54 * MINUTE_MS);
});

test('a fast device clock that is then set right is not corrected twice', () => {
  const clock = createClock({ sourceTime: NOW, deviceTime: NOW + HOUR_MS });
  vi.setSystemTime(NOW + 10 * MINUTE_MS);
  expect(clock.now()).toBe(NOW + 10 * MINUTE_MS);
  vi.setSystemTime(NOW + 2 * HOUR_MS);
  expect(clock.now()).toBe(NOW + 2 * HOUR_MS);
});
