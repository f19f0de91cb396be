// The two things that History plots, and how each is read from a report, limited and written.
import { ceilingOf } from '../category/ceiling';
import type { CategoryRule } from '../category/rules';
import type { MetarReport } from '../reports/types';
import type { Format } from '../units/format';

export interface Measurement {
  /** Infinity for an unlimited ceiling. */
  amount: number;
  /** False when the report gives only a bound, as in "10 km or more". */
  exact: boolean;
}

export interface Measure {
  name: string;
  /** The name of the row, above the scale, for an unlimited amount. */
  unlimited: string | null;
  read(report: MetarReport): Measurement | null;
  write(report: MetarReport, format: Format): string;
  limitOf(rule: CategoryRule): number;
  writeLimit(limit: number, format: Format): string;
}

const CEILING: Measure = {
  name: 'Ceiling',
  unlimited: 'None',
  read(report) {
    const { ft, known } = ceilingOf(report);
    return ft === Infinity && !known ? null : { amount: ft, exact: known && ft < Infinity };
  },
  write: (report, format) => format.ceiling(report).text,
  limitOf: ({ minCeilingFt }) => minCeilingFt,
  writeLimit: (ft, format) => format.height(ft).text,
};

const VISIBILITY: Measure = {
  name: 'Visibility',
  unlimited: null,
  read: ({ visibilitySm, visibilityBound }) =>
    visibilitySm === null ? null : { amount: visibilitySm, exact: visibilityBound === 'exact' },
  write: ({ visibilitySm, visibilityBound }, format) => format.visibility(visibilitySm, visibilityBound).text,
  limitOf: ({ minVisibilitySm }) => minVisibilitySm,
  writeLimit: (sm, format) => format.visibilityLimit(sm).text,
};

export const MEASURES = [CEILING, VISIBILITY];

/** The reports that put a figure to the measure, lowest first. Equal ones keep their order. */
export function rankedBy(
  measure: Measure,
  reports: readonly MetarReport[],
): { report: MetarReport; amount: number }[] {
  return reports
    .map((report) => ({ report, amount: measure.read(report)?.amount ?? Infinity }))
    .filter(({ amount }) => amount < Infinity)
    .sort((a, b) => a.amount - b.amount);
}
