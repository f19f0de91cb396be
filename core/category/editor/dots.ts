// Places airports on the preview chart, and their codes where they cover nothing.
import { groupBy, sortBy } from 'es-toolkit';
import { ceilingOf } from '../ceiling';
import { comparedVisibilitySm } from '../rate';
import type { CategoryRules } from '../rules';
import type { Verdict } from '../verdict';
import type { Effect } from './effects';
import { type Box, labelSize, type Point, scalesFor, type Size } from './zones';

export const DOT_RADIUS_PT = 5;
const LABEL_OFFSET_PT = DOT_RADIUS_PT + 3;

/** One airport, or several with the same weather. */
export interface Dot extends Point {
  /** "EGLL", or "EGLL +2". */
  label: string;
  /** Null where there is no room. */
  labelBox: Box | null;
  verdict: Verdict;
  changed: boolean;
}

const overlap = (a: Box, b: Box): boolean =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

function freeBoxBeside({ x, y }: Point, label: string, plot: Size, taken: readonly Box[]): Box | null {
  const { width, height } = labelSize(label);
  const centredX = Math.min(x - width / 2, plot.width - width);
  const corners = [
    { x: x - LABEL_OFFSET_PT - width, y: y - height / 2 },
    { x: x + LABEL_OFFSET_PT, y: y - height / 2 },
    { x: centredX, y: y - LABEL_OFFSET_PT - height },
    { x: centredX, y: y + LABEL_OFFSET_PT },
  ];
  const inPlot = (box: Box): boolean =>
    box.x >= 0 && box.y >= 0 && box.x + width <= plot.width && box.y + height <= plot.height;
  const boxes = corners.map((corner) => ({ ...corner, width, height }));
  return boxes.find((box) => inPlot(box) && !taken.some((other) => overlap(box, other))) ?? null;
}

/** A report that lacks its ceiling or its visibility has no place: any would claim more than it says. */
const hasBothMeasures = ({ report }: Effect): boolean =>
  ceilingOf(report).known && report.visibilitySm !== null;

/** Airports that would change come first, and have first pick of the room. `reserved` holds other writing. */
export function dotsOf(
  effects: readonly Effect[],
  rules: CategoryRules,
  plot: Size,
  reserved: readonly Box[],
): Dot[] {
  const scales = scalesFor(rules, plot);
  const placed = sortBy(effects.filter(hasBothMeasures), [({ changed }) => !changed]).map((effect) => ({
    ...effect,
    x: scales.visibility(comparedVisibilitySm(effect.report)),
    y: scales.ceiling(ceilingOf(effect.report).ft),
  }));
  const diameter = 2 * DOT_RADIUS_PT;
  const taken = [
    ...reserved,
    ...placed.map(({ x, y }) => ({
      x: x - DOT_RADIUS_PT,
      y: y - DOT_RADIUS_PT,
      width: diameter,
      height: diameter,
    })),
  ];
  return Object.values(groupBy(placed, ({ x, y }) => `${x} ${y}`)).flatMap(([first, ...others]) => {
    if (!first) return [];
    const { icao, x, y, after: verdict, changed } = first;
    const label = others.length > 0 ? `${icao} +${others.length}` : icao;
    const labelBox = freeBoxBeside(first, label, plot, taken);
    if (labelBox) taken.push(labelBox);
    return { x, y, label, labelBox, verdict, changed };
  });
}
