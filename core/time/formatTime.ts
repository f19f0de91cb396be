// Writes times in UTC or the device's zone, and ages in words.
import type { Settings } from '../settings/settings';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';

type Mode = Settings['timeZoneMode'];

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** A date whose UTC fields read as the wall clock does in the chosen zone. */
function wallClock(time: number, mode: Mode): Date {
  return new Date(mode === 'UTC' ? time : time - new Date(time).getTimezoneOffset() * MINUTE_MS);
}

// Building a DateTimeFormat is slow on Hermes, and a kept one would miss the phone changing zone.
const zoneNamesByOffset = new Map<number, string>();

export function zoneName(time: number, mode: Mode): string {
  if (mode === 'UTC') return 'UTC';
  const offset = new Date(time).getTimezoneOffset();
  const name =
    zoneNamesByOffset.get(offset) ??
    new Intl.DateTimeFormat(undefined, { timeZoneName: 'short' })
      .formatToParts(time)
      .find(({ type }) => type === 'timeZoneName')?.value ??
    'local';
  zoneNamesByOffset.set(offset, name);
  return name;
}

/** "14:05" */
export function formatClock(time: number, mode: Mode): string {
  return wallClock(time, mode).toISOString().slice(11, 16);
}

/** "22 Aug", with the year when it is not this one. */
export function formatDay(time: number, now: number, mode: Mode): string {
  const date = wallClock(time, mode);
  const day = `${date.getUTCDate()} ${MONTHS[date.getUTCMonth()]}`;
  return date.getUTCFullYear() === wallClock(now, mode).getUTCFullYear()
    ? day
    : `${day} ${date.getUTCFullYear()}`;
}

/** "14:05 UTC", with the date when it is not today. */
export function formatTime(time: number, now: number, mode: Mode): string {
  const day = formatDay(time, now, mode);
  const clock = `${formatClock(time, mode)} ${zoneName(time, mode)}`;
  return day === formatDay(now, now, mode) ? clock : `${day} ${clock}`;
}

/** "just now", "25 min ago", "2 h 5 min ago", "3 days ago" */
export function formatAge(time: number, now: number): string {
  const age = now - time;
  if (age < MINUTE_MS) return 'just now';
  if (age >= 2 * DAY_MS) return `${Math.floor(age / DAY_MS)} days ago`;
  const hours = Math.floor(age / HOUR_MS);
  const minutes = Math.floor((age % HOUR_MS) / MINUTE_MS);
  return `${hours ? `${hours} h ` : ''}${minutes && hours < 10 ? `${minutes} min ` : ''}ago`;
}
