// What a badge or a marker says of an airport: its rating, or why it has none.
import { freshnessOf } from '../reports/freshness';
import type { MetarReport, Sky, Visibility } from '../reports/types';
import { rate, type Rating } from './rate';
import type { CategoryRules } from './rules';

const GAP_NAMES = {
  loading: 'Loading',
  notLoaded: 'Not loaded',
  noReport: 'No report',
  noForecast: 'No forecast',
  tooOld: 'Too old',
  unrated: 'Unknown',
} as const;

export type Gap = keyof typeof GAP_NAMES;

export interface Verdict extends Rating {
  stale: boolean;
  /** Why the category is UNKNOWN; null when it is not. */
  gap: Gap | null;
}

export type Observation = Sky & Visibility & Pick<MetarReport, 'status' | 'observedAt'>;

export function gapVerdict(gap: Gap): Verdict {
  return { category: 'UNKNOWN', partial: false, stale: false, gap };
}

export function ratedVerdict({ category, partial }: Rating, stale = false): Verdict {
  return { category, partial, stale, gap: category === 'UNKNOWN' ? 'unrated' : null };
}

/** `report` is null when the source has none for the airport. */
export function metarVerdict(report: Observation | null, rules: CategoryRules, now: number): Verdict {
  if (report === null || report.status === 'nil') return gapVerdict('noReport');
  const freshness = freshnessOf(report.observedAt, now);
  return freshness === 'tooOld'
    ? gapVerdict('tooOld')
    : ratedVerdict(rate(report, rules), freshness === 'stale');
}

/** As on a badge: "IFR", "VFR?", "No report". */
export function verdictName({ category, partial, gap }: Verdict): string {
  if (gap) return GAP_NAMES[gap];
  return partial ? `${category}?` : category;
}

/** As a screen reader says it: "VFR, partial report, stale". */
export function spokenVerdict({ category, partial, stale, gap }: Verdict): string {
  if (gap) return GAP_NAMES[gap];
  return `${category}${partial ? ', partial report' : ''}${stale ? ', stale' : ''}`;
}
