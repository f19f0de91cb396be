// Cloud View's height scale. It favours low cloud, and stretches wherever two layers would otherwise touch.
import type { Settings } from '../settings/settings';
import { interpolate, type Knot } from '../timeline/interpolate';
import { METRES_PER_FT } from '../units/convert';

/** A height at which there is cloud, with the points of room that it needs on each side. */
export interface Level {
  ft: number;
  above: number;
  below: number;
}

interface HeightScale {
  /** Points above the ground. */
  riseOf(ft: number): number;
  topRise: number;
  /** Heights in feet that are round in the user's unit, from the ground up. */
  ticksFt: number[];
}

const UNSTRETCHED_PT = 290;
const MIN_TOP_FT = 5000;
/** Keeps the lowest layer's label above the airfield's buildings. */
const AIRFIELD_PT = 30;
const MIN_TICK_GAP_PT = 24;
/** Those named first win where two would be too close. */
const ROUND_HEIGHTS = [
  0, 1000, 10_000, 5000, 500, 3000, 2000, 20_000, 30_000, 100, 200, 15_000, 4000, 7000, 1500, 300, 50,
];

export function heightScale(levels: readonly Level[], unit: Settings['altUnit']): HeightScale {
  const topFt = Math.max(MIN_TOP_FT, ...levels.map(({ ft }) => ft));
  const knots: Knot[] = [[0, 0]];
  let last = { ft: 0, above: AIRFIELD_PT, rise: 0 };
  for (const { ft, above, below } of [...levels, { ft: topFt, above: 0, below: 0 }]) {
    if (ft === last.ft) {
      last.above = Math.max(last.above, above);
      continue;
    }
    const unstretched = (UNSTRETCHED_PT * (Math.sqrt(ft) - Math.sqrt(last.ft))) / Math.sqrt(topFt);
    last = { ft, above, rise: last.rise + Math.max(unstretched, last.above + below) };
    knots.push([Math.sqrt(ft), last.rise]);
  }
  const riseOf = (ft: number): number => interpolate(knots, Math.sqrt(ft));

  const ticksFt: number[] = [];
  for (const height of ROUND_HEIGHTS) {
    const ft = unit === 'm' ? height / METRES_PER_FT : height;
    const hasRoom = ticksFt.every((other) => Math.abs(riseOf(other) - riseOf(ft)) >= MIN_TICK_GAP_PT);
    if (ft <= topFt && hasRoom) ticksFt.push(ft);
  }
  return { riseOf, topRise: last.rise + last.above, ticksFt: ticksFt.sort((a, b) => a - b) };
}
