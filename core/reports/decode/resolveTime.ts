// Gives a report's times the month and year that they leave out.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import type { DayTime } from './groups/types';

/** The nearest moment to `reference`, before or after, that fits. Null for a time that no calendar has. */
export function resolveTime({ day, hour, minute }: DayTime, reference: number): number | null {
  const sinceMidnight = hour * HOUR_MS + minute * MINUTE_MS;
  if (minute > 59 || sinceMidnight > DAY_MS) return null;

  const date = new Date(reference);
  if (day === date.getUTCDate()) return Math.floor(reference / DAY_MS) * DAY_MS + sinceMidnight;

  const year = date.getUTCFullYear();
  let nearest: number | null = null;
  for (let month = date.getUTCMonth() - 1; month <= date.getUTCMonth() + 1; month++) {
    const midnight = Date.UTC(year, month, day);
    if (day < 1 || midnight >= Date.UTC(year, month + 1, 1)) continue;
    const time = midnight + sinceMidnight;
    if (nearest === null || Math.abs(time - reference) < Math.abs(nearest - reference)) nearest = time;
  }
  return nearest;
}
