// Where the lanes of a TAF's timeline lie, and its mark at now. Lengths are points.
import { clamp } from 'es-toolkit';
import type { TafReport } from '../reports/types';
import type { Box, Lane } from './bars';
import type { TafTimeline } from './tafTimeline';
import { type TimeScale, xOf } from './timeScale';

export interface NowMark {
  x: number;
  flag: Box;
}

interface TimelineLayout {
  scale: TimeScale;
  /** An empty lane has no height. */
  lanes: Record<keyof TafTimeline, Lane>;
  axisY: number;
  /** Null once the TAF has expired. */
  nowMark: NowMark | null;
}

const FLAG = { y: 0, width: 38, height: 18 };
const LANE_HEIGHTS: Record<keyof TafTimeline, number> = { prevailing: 38, temporary: 28, hazards: 18 };
const LANE_GAP = 5;
const EDGE = 1;

function nowMarkAt(x: number, width: number): NowMark {
  return { x, flag: { ...FLAG, x: clamp(x - FLAG.width / 2, 0, width - FLAG.width) } };
}

export function timelineLayout(
  taf: TafReport,
  timeline: TafTimeline,
  now: number,
  width: number,
): TimelineLayout {
  const scale = { from: Math.min(now, taf.validFrom), to: taf.validTo, left: EDGE, right: width - EDGE };
  const nowMark = now < taf.validTo ? nowMarkAt(xOf(now, scale), width) : null;
  let y = nowMark ? FLAG.height + LANE_GAP : EDGE;
  const nextLane = (name: keyof TafTimeline): Lane => {
    const lane = { y, height: timeline[name].length > 0 ? LANE_HEIGHTS[name] : 0 };
    if (lane.height > 0) y += lane.height + LANE_GAP;
    return lane;
  };
  const lanes = {
    prevailing: nextLane('prevailing'),
    temporary: nextLane('temporary'),
    hazards: nextLane('hazards'),
  };
  return { scale, lanes, axisY: y, nowMark };
}
