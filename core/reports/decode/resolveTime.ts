// Gives a report's times the month and year that they leave out.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/durations';
import type { DayTime } from './groups/types';

/** No two times in one TAF lie further apart, even when one has the wrong day. */
const TAF_SPAN_MS = 4 * DAY_MS;
const SHORTEST_MONTH_DAYS = 28;

function nearestTime({ day, hour, minute }: DayTime, reference: number, rollsOver: boolean): number | null {
  const sinceMidnight = hour * HOUR_MS + minute * MINUTE_MS;
  if (minute > 59 || sinceMidnight > DAY_MS) return null;

  const date = new Date(reference);
  const daysAhead = day - date.getUTCDate();
  const isThisMonth = day >= 1 && day <= SHORTEST_MONTH_DAYS && Math.abs(daysAhead) < SHORTEST_MONTH_DAYS / 2;
  if (isThisMonth) return (Math.floor(reference / DAY_MS) + daysAhead) * DAY_MS + sinceMidnight;

  const year = date.getUTCFullYear();
  let nearest: number | null = null;
  for (let month = date.getUTCMonth() - 2; month <= date.getUTCMonth() + 1; month++) {
    const midnight = Date.UTC(year, month, day);
    if (!rollsOver && (day < 1 || midnight >= Date.UTC(year, month + 1, 1))) continue;
    const time = midnight + sinceMidnight;
    if (nearest === null || Math.abs(time - reference) < Math.abs(nearest - reference)) nearest = time;
  }
  return nearest;
}

/** The nearest moment to `reference`, before or after, that fits. Null for a time that no calendar has. */
export function resolveTime(written: DayTime | null, reference: number): number | null {
  return written && nearestTime(written, reference, false);
}

/** A TAF's time against another of its times. Forecasters overlook a month's end: their 31 April is 1 May. */
export function resolveForecastTime(written: DayTime | null, reference: number): number | null {
  const time = written && nearestTime(written, reference, true);
  return time !== null && Math.abs(time - reference) <= TAF_SPAN_MS ? time : null;
}
