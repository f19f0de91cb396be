// The preview chart's zones and axes, in points from the plot's top left: visibility to the right, ceiling up.
import { limitOf, MAX_LIMIT, type Measure } from '../limits';
import type { CategoryRules, FlightCategory } from '../rules';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export type Box = Point & Size;

/** From feet to y, and from statute miles to x. */
type Scales = Record<Measure, (value: number) => number>;

interface Zone {
  category: FlightCategory;
  outline: Point[];
  /** Its border with the worse zones, or with the axes. */
  edge: Point[];
  /** Where its name goes; null when the zone is too narrow for it. */
  nameBox: Box | null;
}

interface Tick {
  /** Infinity for the lane at the axis's end. */
  value: number;
  at: number;
}

/** Each axis ends in a lane for everything beyond its scale: no ceiling, or unrestricted visibility. */
const LANE_PT = 22;
/** The scale grows in steps, so that zones move against a steady axis while a limit is typed. */
const CEILING_SCALES_FT = [6000, 12_000];
const TICK_SPACING_PT: Record<Measure, number> = { ceiling: 11, visibility: 32 };
const LETTER: Size = { width: 8.5, height: 12 };

export const labelSize = (text: string): Size => ({ ...LETTER, width: text.length * LETTER.width });

/** A square-root scale, which gives the low limits room and still has a zero. */
function along(length: number, max: number, value: number): number {
  return value > max ? length - LANE_PT / 2 : Math.sqrt(Math.max(0, value) / max) * (length - LANE_PT);
}

export function scalesFor(rules: CategoryRules, { width, height }: Size): Scales {
  const topFt = Math.max(...Object.values(rules).map(({ minCeilingFt }) => minCeilingFt));
  const maxFt = CEILING_SCALES_FT.find((ft) => ft >= topFt) ?? MAX_LIMIT.ceiling;
  return {
    ceiling: (ft) => height - along(height, maxFt, ft),
    visibility: (sm) => along(width, MAX_LIMIT.visibility, sm),
  };
}

/** In the upright arm of the zone's L, or else in its level arm. */
function placeName(name: Size, outer: Point, inner: Point, width: number): Box | null {
  if (inner.x - outer.x >= name.width && outer.y >= name.height) {
    return { ...name, x: (outer.x + inner.x - name.width) / 2, y: Math.min(LANE_PT, outer.y - name.height) };
  }
  if (outer.y - inner.y < name.height || width - outer.x < name.width) return null;
  return { ...name, x: (outer.x + width - name.width) / 2, y: (outer.y + inner.y - name.height) / 2 };
}

/** The L between two corners, each the bottom left of a rectangle that reaches the plot's top right. */
function zoneBetween(category: FlightCategory, outer: Point, inner: Point, width: number): Zone {
  const around = (corner: Point): Point[] => [{ x: corner.x, y: 0 }, corner, { x: width, y: corner.y }];
  return {
    category,
    outline: [...around(outer), ...around(inner).reverse()],
    edge: around(outer),
    nameBox: placeName(labelSize(category), outer, inner, width),
  };
}

/** Worst first. Where limits are out of order the worse category wins, as it does in rating. */
export function zonesOf(rules: CategoryRules, size: Size): Zone[] {
  const scales = scalesFor(rules, size);
  const cornerAt = (category: FlightCategory, worse: Point): Point => ({
    x: Math.max(worse.x, scales.visibility(rules[category].minVisibilitySm)),
    y: Math.min(worse.y, scales.ceiling(rules[category].minCeilingFt)),
  });
  const origin = { x: 0, y: size.height };
  const lifrEnd = cornerAt('LIFR', origin);
  const ifrEnd = cornerAt('IFR', lifrEnd);
  const mvfrEnd = cornerAt('VFR', ifrEnd);
  return [
    zoneBetween('LIFR', origin, lifrEnd, size.width),
    zoneBetween('IFR', lifrEnd, ifrEnd, size.width),
    zoneBetween('MVFR', ifrEnd, mvfrEnd, size.width),
    zoneBetween('VFR', mvfrEnd, { x: size.width, y: 0 }, size.width),
  ];
}

/** A tick at each limit and one for the lane, leaving out any that would touch an earlier one. */
export function ticksOf(rules: CategoryRules, measure: Measure, size: Size): Tick[] {
  const scale = scalesFor(rules, size)[measure];
  const limits = (['IFR', 'VFR', 'LIFR'] as const).map((category) => limitOf(rules, category, measure));
  const ticks: Tick[] = [];
  for (const value of [...limits, Infinity]) {
    const at = scale(value);
    // The axis's name stands there.
    if (measure === 'visibility' && at < TICK_SPACING_PT.visibility) continue;
    if (ticks.every((tick) => Math.abs(tick.at - at) >= TICK_SPACING_PT[measure])) ticks.push({ value, at });
  }
  return ticks;
}
