// One panel of History's chart: a zone for each of the user's categories, and a stepped line. Lengths are points.
import type { CategoryRules, FlightCategory } from '../category/rules';
import type { MetarReport } from '../reports/types';
import { barBox, type Lane } from '../timeline/bars';
import { interpolate, type Knot } from '../timeline/interpolate';
import { type Span, spansOf } from '../timeline/spans';
import type { TimeScale } from '../timeline/timeScale';
import type { Format } from '../units/format';
import { type Measure, type Measurement, rankedBy } from './measures';

/** SVG paths: the levels that were measured, those that are only a bound, and the steps between them. */
type Trace = Record<'exact' | 'bounded' | 'risers', string>;

export interface Panel {
  name: string;
  titleY: number;
  bottom: number;
  zones: (Lane & { category: FlightCategory })[];
  ticks: { y: number; label: string }[];
  trace: Trace;
}

interface PanelInput {
  observed: Span<MetarReport>[];
  scale: TimeScale;
  rules: CategoryRules;
  format: Format;
}

const TITLE_HEIGHT = 28;
const ZONE_HEIGHT = 17;
const VFR_RISE = 22;
const UNLIMITED_RISE = 15;
const HEADROOM = 8;

/** From the bottom up, each with the category whose limit is its top. MVFR runs all the way up to VFR. */
const LOWER_ZONES = [
  ['LIFR', 'LIFR'],
  ['IFR', 'IFR'],
  ['MVFR', 'VFR'],
] as const;

function traceOf(levels: Span<Measurement>[], scale: TimeScale, yOf: (amount: number) => number): Trace {
  const trace = { exact: '', bounded: '', risers: '' };
  levels.forEach((level, index) => {
    const { x, y, width } = barBox(level, scale, { y: yOf(level.value.amount), height: 0 });
    trace[level.value.exact ? 'exact' : 'bounded'] += `M${x} ${y}h${width}`;
    const before = levels[index - 1];
    if (before?.to === level.from) trace.risers += `M${x} ${yOf(before.value.amount)}V${y}`;
  });
  return trace;
}

/** The lower zones are equally tall, so that 200 and 400 ft stay apart on a day that also had 25,000. */
export function panelOf(
  measure: Measure,
  top: number,
  { observed, scale, rules, format }: PanelInput,
): Panel {
  const lower = LOWER_ZONES.map(([category, upTo]) => ({
    category,
    limit: measure.limitOf(rules[upTo]),
  })).filter(({ limit }) => limit > 0);
  const plotTop = top + TITLE_HEIGHT;
  const unlimitedY = plotTop + HEADROOM;
  const highestY = unlimitedY + (measure.unlimited ? UNLIMITED_RISE : 0);
  const vfrBottom = highestY + VFR_RISE;
  const bottom = vfrBottom + lower.length * ZONE_HEIGHT;

  const zones = lower.map((zone, index) => ({
    ...zone,
    y: bottom - (index + 1) * ZONE_HEIGHT,
    height: ZONE_HEIGHT,
  }));
  const knots: Knot[] = [[0, bottom], ...zones.map(({ limit, y }): Knot => [limit, y])];
  const ticks = zones.map(({ limit, y }) => ({ y, label: measure.writeLimit(limit, format) }));
  const reports = observed.map(({ value }) => value);
  const highest = rankedBy(measure, reports).at(-1);
  if (highest && highest.amount > measure.limitOf(rules.VFR)) {
    knots.push([highest.amount, highestY]);
    ticks.push({ y: highestY, label: measure.write(highest.report, format) });
  }
  if (measure.unlimited) ticks.push({ y: unlimitedY, label: measure.unlimited });

  const yOf = (amount: number): number => (amount === Infinity ? unlimitedY : interpolate(knots, amount));
  return {
    name: measure.name,
    titleY: top + TITLE_HEIGHT * 0.6,
    bottom,
    zones: [...zones, { category: 'VFR', y: plotTop, height: vfrBottom - plotTop }],
    ticks,
    trace: traceOf(spansOf(observed, measure.read), scale, yOf),
  };
}
