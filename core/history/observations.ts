// The stretch of time that each stored METAR speaks for.
import { STALE_AFTER_MS } from '../reports/freshness';
import type { MetarReport } from '../reports/types';
import { HISTORY_HOURS } from '../storage/cache/history';
import { HOUR_MS } from '../time/durations';
import type { Interval, Span } from '../timeline/spans';

export const historyWindow = (now: number): Interval => ({ from: now - HISTORY_HOURS * HOUR_MS, to: now });

/** Earliest first. A report holds until the next or until it is stale; a NIL or unreadable one leaves a gap. */
export function observedSpans(newestFirst: readonly MetarReport[]): Span<MetarReport>[] {
  return newestFirst
    .map((report, index) => ({
      from: report.observedAt,
      to: Math.min(report.observedAt + STALE_AFTER_MS, newestFirst[index - 1]?.observedAt ?? Infinity),
      value: report,
    }))
    .filter(({ value }) => value.status === 'decoded')
    .reverse();
}
