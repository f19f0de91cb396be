// Decides which airport each report of an answer belongs to, and rejects those that cannot be right.
import type { WeatherSite } from '../airports/types';
import { distanceKm } from '../geo/greatCircle';
import type { MetarReport, TafReport } from '../reports/types';
import type { StationReport } from '../sources/weatherSource';
import type { Filed } from '../storage/cache/reports';
import { CLOCK_TOLERANCE_MS } from '../time/clock';

/** A station further than this from the airport only shares its code. */
const MAX_STATION_DISTANCE_KM = 50;

const timeOf = (report: MetarReport | TafReport): number =>
  'observedAt' in report ? report.observedAt : report.issuedAt;

export function fileReports<Report extends MetarReport | TafReport>(
  reports: readonly StationReport<Report>[],
  sitesByCode: ReadonlyMap<string, WeatherSite>,
  now: number,
): Filed<Report>[] {
  return reports.flatMap(({ report, position }) => {
    const site = sitesByCode.get(report.icao);
    if (!site || timeOf(report) > now + CLOCK_TOLERANCE_MS) return [];
    if (position && distanceKm(site, position) > MAX_STATION_DISTANCE_KM) return [];
    return [{ ...report, airport: site.icao }];
  });
}
