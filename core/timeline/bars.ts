// The bars that show categories along a time scale: where each lies, what fits on it, and its hatching.
import { range } from 'es-toolkit';
import type { Rating } from '../category/rate';
import { ratedVerdict, verdictName } from '../category/verdict';
import type { Hazard } from '../reports/hazards';
import { nameHazards } from './periodWords';
import type { Interval } from './spans';
import { type TimeScale, xOf } from './timeScale';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export type Lane = Pick<Box, 'y' | 'height'>;

const MIN_BAR_PT = 1.5;
const CAPITAL_PT = 8.5;
const LETTER_PT = 6.5;
const HATCH_GAP_PT = 7;

/** Even a few minutes get a bar that can be seen. */
export function barBox({ from, to }: Interval, scale: TimeScale, lane: Lane): Box {
  const x = Math.min(xOf(from, scale), scale.right - MIN_BAR_PT);
  return { ...lane, x, width: Math.max(MIN_BAR_PT, xOf(to, scale) - x) };
}

/** The wider side of a box that a line at `lineX` may cut, so that its label is not struck out. */
export function clearOf(lineX: number | undefined, box: Box): Box {
  const right = box.x + box.width;
  if (lineX === undefined || lineX <= box.x || lineX >= right) return box;
  return lineX - box.x > right - lineX
    ? { ...box, width: lineX - box.x }
    : { ...box, x: lineX, width: right - lineX };
}

/** The category's name, or on a narrow bar its initial. */
export function barLabel(rating: Rating, width: number): string | undefined {
  const name = verdictName(ratedVerdict(rating));
  const initial = rating.category === 'UNKNOWN' ? '?' : name.replace(/\B\w/g, '');
  return [name, initial].find((label) => label.length * CAPITAL_PT <= width);
}

/** Every hazard's name, or the gravest and a count of the rest, or on a narrow bar a warning mark. */
export function hazardLabel(hazards: Hazard[], width: number): string {
  const labels = [nameHazards(hazards), `${nameHazards(hazards.slice(0, 1))} +${hazards.length - 1}`];
  return labels.find((label) => label.length * LETTER_PT <= width) ?? '!';
}

/** An SVG path of diagonal lines that end at the box's edges. */
export function hatchPath({ x, y, width, height }: Box): string {
  return range(HATCH_GAP_PT, Math.ceil(width + height), HATCH_GAP_PT)
    .map((reach) => {
      const across = Math.min(reach, width);
      const down = Math.min(reach, height);
      return `M${x + across} ${y + reach - across}L${x + reach - down} ${y + down}`;
    })
    .join('');
}
