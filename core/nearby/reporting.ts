// Which of the airports around a place have a current report, and whose best stands in for the place.
import type { NearbyAirport } from '../airports/types';
import { freshnessOf } from '../reports/freshness';
import type { Latest, MetarReport, TafReport } from '../reports/types';

export type AnyReport = MetarReport | TafReport;

export interface Reporting<Report> extends NearbyAirport {
  report: Report;
}

/** A sound report this much further away tells more than a stale or unrated one. */
const ABOUT_AS_NEAR_KM = 40;

function isCurrent(report: AnyReport, now: number): boolean {
  if (report.status !== 'decoded') return false;
  return 'observedAt' in report ? freshnessOf(report.observedAt, now) !== 'tooOld' : now < report.validTo;
}

function isSound(report: AnyReport, now: number): boolean {
  return 'observedAt' in report
    ? freshnessOf(report.observedAt, now) === 'fresh' && report.category !== 'UNKNOWN'
    : report.validFrom <= now;
}

/** In the order given. */
export function reportingAmong<Report extends AnyReport>(
  around: readonly NearbyAirport[],
  latest: ReadonlyMap<string, Latest<Report>>,
  now: number,
): Reporting<Report>[] {
  return around.flatMap((nearby) => {
    const report = latest.get(nearby.airport.icao)?.report;
    return report && isCurrent(report, now) ? [{ ...nearby, report }] : [];
  });
}

/** The distance of the nearest airport that the source has not answered for lately. `around` is nearest first. */
export function firstUncheckedKm(
  around: readonly NearbyAirport[],
  latest: ReadonlyMap<string, Latest<unknown>>,
  now: number,
): number {
  const unchecked = around.find(
    ({ airport }) => freshnessOf(latest.get(airport.icao)?.askedAt ?? -Infinity, now) !== 'fresh',
  );
  return unchecked?.distanceKm ?? Infinity;
}

/** `reporting` is nearest first. */
export function bestNearby<Report extends AnyReport>(
  reporting: readonly Reporting<Report>[],
  now: number,
): Reporting<Report> | null {
  const [nearest] = reporting;
  if (!nearest) return null;
  const sound = reporting.find(({ report }) => isSound(report, now));
  return sound && sound.distanceKm <= nearest.distanceKm + ABOUT_AS_NEAR_KM ? sound : nearest;
}
