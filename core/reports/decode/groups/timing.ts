// Reads the groups that say when, and how likely: 221150Z, 2212/2318, FM221500, PROB30.
import type { DayTime, Group } from './types';

const TIME = /^(\d\d)(\d\d)(\d\d)Z$/;
/** With no possible day on either side, as in 9999/8000, it is not a window. */
const WINDOW = /^(?![4-9]...\/[4-9])(\d\d)(\d\d)\/(\d\d)(\d\d)$/;
/** Only six digits give a sure time: FM2215 may be 22:15, or the 22nd at 15:00. */
const FROM = /^FM(?:(\d\d)(\d\d)(\d\d)|\d{4,8})Z?$/;
const PROBABILITY = /^PROB0?(\d\d)$/;

function dayTime(day: string | undefined, hour: string | undefined, minute = '0'): DayTime {
  return { day: Number(day), hour: Number(hour), minute: Number(minute) };
}

export function readTime(token: string): Group | null {
  const match = TIME.exec(token);
  return match && { kind: 'time', time: dayTime(match[1], match[2], match[3]) };
}

export function readWindow(token: string): Group | null {
  const match = WINDOW.exec(token);
  return match && { kind: 'window', from: dayTime(match[1], match[2]), to: dayTime(match[3], match[4]) };
}

export function readFrom(token: string): Group | null {
  const match = FROM.exec(token);
  return match && { kind: 'from', time: match[1] ? dayTime(match[1], match[2], match[3]) : null };
}

export function readProbability(token: string): Group | null {
  const match = PROBABILITY.exec(token);
  return match && { kind: 'probability', percent: Number(match[1]) };
}
