// Places times along a chart, and picks the hours and days that label it.
import { clamp, range } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Format } from '../units/format';
import type { Interval } from './spans';

/** An interval drawn between two points. */
export interface TimeScale extends Interval {
  left: number;
  right: number;
}

interface TimeTick {
  x: number;
  hour: string;
  /** On the first tick of a day. */
  day: string | null;
}

const HOUR_STEPS = [1, 2, 3, 6, 12];
const MIN_HOUR_GAP_PT = 26;
const MIN_DAY_GAP_PT = 50;

export function xOf(time: number, { from, to, left, right }: TimeScale): number {
  return left + clamp((time - from) / (to - from), 0, 1) * (right - left);
}

/** Round hours on the user's clock, which may be a fraction of an hour off UTC. */
export function timeTicks(scale: TimeScale, format: Format): TimeTick[] {
  const { from, to, left, right } = scale;
  const hourPt = ((right - left) * HOUR_MS) / (to - from);
  const step = HOUR_STEPS.find((hours) => hours * hourPt >= MIN_HOUR_GAP_PT) ?? 24;
  const hourOf = (time: number): string => format.clock(time).slice(0, 2);
  const dayOf = (time: number): string => format.day(time, time);
  const pastHourMs = Number(format.clock(from).slice(3)) * MINUTE_MS + (from % MINUTE_MS);
  const times = range(from - pastHourMs, to + 1, HOUR_MS).filter(
    (time) => time >= from && Number(hourOf(time)) % step === 0,
  );

  const ticks = times.map((time, index): TimeTick => {
    const before = times[index - 1];
    const opensDay = before === undefined || dayOf(before) !== dayOf(time);
    return { x: xOf(time, scale), hour: hourOf(time), day: opensDay ? dayOf(time) : null };
  });
  const [firstDay, secondDay] = ticks.filter(({ day }) => day !== null);
  if (firstDay && secondDay && secondDay.x - firstDay.x < MIN_DAY_GAP_PT) firstDay.day = null;
  return ticks;
}
