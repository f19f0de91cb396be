// Reads the airports that compete for a marker, with what the cache has of their weather.
import type { SqlDatabase } from '../storage/sql';
import type { Plan } from './plan';
import { type Admission, type MapSite, sitesAnywhere, sitesIn, TAF_TYPES } from './sites';
import { airportsWithReports, readStoredWeather, type ReportKind, type StoredWeather } from './storedWeather';

interface Pool {
  /** Most important first. */
  sites: readonly MapSite[];
  /** Null when the cache could not be read, which leaves the markers grey. */
  stored: StoredWeather | null;
}

/** The source has no bulk file of TAFs, so the airports that are likely to have one join the pool to be asked. */
const ASKED_ONE_BY_ONE: Record<ReportKind, Admission> = { metar: {}, taf: TAF_TYPES };

export async function readPool(
  { airports, cache }: { airports: SqlDatabase; cache: SqlDatabase },
  query: Plan['pool'],
  kind: ReportKind,
): Promise<Pool> {
  const sites =
    query === 'reporting'
      ? await sitesAnywhere(
          airports,
          ASKED_ONE_BY_ONE[kind],
          await airportsWithReports(cache, kind).catch(() => []),
        )
      : await sitesIn(airports, query);
  return { sites, stored: await readStoredWeather(cache, kind, sites).catch(() => null) };
}
