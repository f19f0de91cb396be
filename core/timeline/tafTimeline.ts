// A TAF from start to end: what prevails, what may pass through, and when there are hazards.
import { range, uniq } from 'es-toolkit';
import type { Rating } from '../category/rate';
import type { CategoryRules } from '../category/rules';
import { type Forecast, forecastAt } from '../reports/forecast';
import type { Hazard } from '../reports/hazards';
import type { TafReport } from '../reports/types';
import { HOUR_MS } from '../time/durations';
import { type Span, spansOf } from './spans';

export interface TafTimeline {
  prevailing: Span<Rating>[];
  temporary: Span<Rating>[];
  hazards: Span<Hazard[]>[];
}

/** A forecast changes only on the hour or at the edge of a period. */
export function forecastSpans(taf: TafReport, rules: CategoryRules): Span<Forecast>[] {
  const { validFrom, validTo, periods } = taf;
  const starts = uniq([
    ...range(validFrom, validTo, HOUR_MS),
    ...periods.flatMap(({ from, to }) => [from, to]),
  ])
    .filter((time) => time < validTo)
    .sort((a, b) => a - b);
  return starts.flatMap((from, index) => {
    const value = forecastAt(taf, from, rules);
    return value ? { from, to: starts[index + 1] ?? validTo, value } : [];
  });
}

export function tafTimeline(taf: TafReport, rules: CategoryRules): TafTimeline {
  const forecasts = forecastSpans(taf, rules);
  return {
    prevailing: spansOf(forecasts, ({ prevailing }) => prevailing.rating),
    temporary: spansOf(forecasts, ({ temporary }) => temporary?.rating ?? null),
    hazards: spansOf(forecasts, ({ hazards }) => (hazards.length > 0 ? hazards : null)),
  };
}
