// The latest METARs or TAFs of some airports: the cache at once, then whatever a refresh brings.
import { useCallback, useMemo } from 'react';
import type { WeatherSite } from '../../core/airports/types';
import { gapVerdict, metarVerdict, type Verdict } from '../../core/category/verdict';
import type { Latest, MetarReport, TafReport } from '../../core/reports/types';
import { readLatest, type ReportKinds } from '../../core/storage/cache/reports';
import { useNow } from '../useNow';
import { useRules } from '../user/useRules';
import { cacheKey } from './cacheKeys';
import { type CachedQuery, useCached } from './useCached';
import { type Feed, sitesKey, useFeed } from './useFeed';

export interface LatestReports<Report> {
  /** By airport key. An airport is absent until the source has answered for it. */
  latest: ReadonlyMap<string, Latest<Report>>;
  feed: Feed;
}

const NOTHING_YET = new Map<string, never>();

export function latestQuery<Kind extends keyof ReportKinds>(
  kind: Kind,
  sites: readonly WeatherSite[],
): CachedQuery<Map<string, Latest<ReportKinds[Kind]>>> {
  const airports = sites.map(({ icao }) => icao);
  return {
    subject: kind,
    key: `latest ${sitesKey(sites)}`,
    read: ({ cache }) => readLatest(cache, kind, airports),
    // An airport opened from a list has that list's weather in its first frame.
    recall({ queryClient }) {
      const held = queryClient
        .getQueriesData<Map<string, Latest<ReportKinds[Kind]>>>({
          queryKey: cacheKey(kind),
          predicate: ({ queryKey, state }) =>
            !state.isInvalidated && String(queryKey.at(-1)).startsWith('latest '),
        })
        .find(([, latest]) => latest && airports.every((icao) => latest.has(icao)))?.[1];
      return held && new Map(airports.map((icao) => [icao, held.get(icao)!]));
    },
  };
}

function useLatest<Kind extends keyof ReportKinds>(
  kind: Kind,
  sites: readonly WeatherSite[],
): LatestReports<ReportKinds[Kind]> {
  const { data: latest = NOTHING_YET, isError } = useCached(
    useMemo(() => latestQuery(kind, sites), [kind, sites]),
  );
  const dataFrom = useMemo(
    () => Math.max(0, ...Array.from(latest.values(), ({ askedAt }) => askedAt)) || null,
    [latest],
  );
  return { latest, feed: useFeed(kind, sites, { dataFrom, readFailed: isError }) };
}

export const useTafs = (sites: readonly WeatherSite[]): LatestReports<TafReport> => useLatest('taf', sites);

export interface Metars extends LatestReports<MetarReport> {
  /** By the user's rules, as of now. */
  verdictOf(icao: string): Verdict;
}

export function useMetars(sites: readonly WeatherSite[]): Metars {
  const { latest, feed } = useLatest('metar', sites);
  const rules = useRules();
  const now = useNow();
  const failed = feed.failure !== null;
  const verdictOf = useCallback(
    (icao: string) => {
      const known = latest.get(icao);
      return known ? metarVerdict(known.report, rules, now) : gapVerdict(failed ? 'notLoaded' : 'loading');
    },
    [latest, rules, now, failed],
  );
  return { latest, feed, verdictOf };
}
