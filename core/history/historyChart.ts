// Lays out History's chart, and says what it shows. Lengths are points.
import { compact } from 'es-toolkit';
import { rate, type Rating } from '../category/rate';
import type { CategoryRules } from '../category/rules';
import { STALE_AFTER_MS } from '../reports/freshness';
import type { MetarReport } from '../reports/types';
import { HISTORY_HOURS } from '../storage/cache/history';
import type { Lane } from '../timeline/bars';
import { type Interval, type Span, spansOf } from '../timeline/spans';
import type { TimeScale } from '../timeline/timeScale';
import type { Format } from '../units/format';
import { MEASURES, rankedBy } from './measures';
import { historyWindow, observedSpans } from './observations';
import { type Panel, panelOf } from './panel';

export interface HistoryChart {
  scale: TimeScale;
  /** Each report's category, along the top. */
  ratings: Span<Rating>[];
  ratingsLane: Lane;
  /** The times that have a report. The zones are coloured only there. */
  reported: Interval[];
  hasGaps: boolean;
  panels: Panel[];
  axisY: number;
  description: string;
}

const LIMITS_GUTTER = 56;
const NAMES_GUTTER = 35;
const RATINGS_LANE = { y: 1, height: 20 };

function describeLowest(reports: readonly MetarReport[], now: number, format: Format): string[] {
  return MEASURES.map((measure) => {
    const name = measure.name.toLowerCase();
    const lowest = rankedBy(measure, reports)[0]?.report;
    return lowest
      ? `Lowest ${name} ${measure.write(lowest, format)}, at ${format.time(lowest.observedAt, now)}.`
      : `No ${name} was reported.`;
  });
}

export function historyChart(
  newestFirst: readonly MetarReport[],
  { width, now, rules, format }: { width: number; now: number; rules: CategoryRules; format: Format },
): HistoryChart {
  const scale = { ...historyWindow(now), left: LIMITS_GUTTER, right: width - NAMES_GUTTER };
  const observed = observedSpans(newestFirst);
  const reported = spansOf(observed, () => true);
  // The report that covered the window's first minutes has been pruned, which is no gap.
  const hasGaps = !reported.some(({ from, to }) => from <= scale.from + STALE_AFTER_MS && to >= now);
  let axisY = RATINGS_LANE.y + RATINGS_LANE.height;
  const panels = MEASURES.map((measure) => {
    const panel = panelOf(measure, axisY, { observed, scale, rules, format });
    axisY = panel.bottom;
    return panel;
  });
  return {
    scale,
    ratings: spansOf(observed, (report) => rate(report, rules)),
    ratingsLane: RATINGS_LANE,
    reported,
    hasGaps,
    panels,
    axisY,
    description: compact([
      `Chart of ceiling and visibility over the last ${HISTORY_HOURS} hours.`,
      ...describeLowest(newestFirst, now, format),
      hasGaps && 'Part of that time has no report.',
    ]).join(' '),
  };
}
