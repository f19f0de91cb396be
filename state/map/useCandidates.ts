// The airports that could be drawn, and what the cache has of their weather.
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import type { Candidates } from '../../core/map/choose';
import { type PoolQuery, readPool } from '../../core/map/pool';
import { type MapSite, toMapSite } from '../../core/map/sites';
import { readStoredWeather, type ReportKind, type StoredWeather } from '../../core/map/storedWeather';
import type { Route } from '../../core/route/planRoute';
import { useFavourites } from '../user/useFavourites';
import { useCached } from '../weather/useCached';
import { sitesKey } from '../weather/useFeed';

export interface ReadCandidates {
  candidates: Candidates;
  reads: readonly StoredWeather[];
  /** False while the pool is still that of the view or the kind of report before. */
  current: boolean;
  cacheFailed: boolean;
  /** Set when the airports could not be read. */
  retryAirports: (() => unknown) | null;
}

const NONE: readonly MapSite[] = [];

export function useCandidates(
  query: PoolQuery | null,
  kind: ReportKind,
  route: Route | null,
  selected: MapSite | null,
): ReadCandidates {
  const pool = useCached({
    subject: kind,
    key: `map pool ${JSON.stringify(query)}`,
    read: (runtime) => readPool(runtime, query!),
    enabled: query !== null,
  });

  const starred = useFavourites().data;
  const favourites = useMemo(
    () => starred?.flatMap(({ airport }) => (airport ? toMapSite(airport) : [])) ?? NONE,
    [starred],
  );
  const corridor = useMemo(() => route?.passings.map(({ site }) => site) ?? NONE, [route]);
  const pinned = useMemo(() => compact([selected, ...(route?.waypoints ?? [])]), [selected, route]);
  const beyondPool = useMemo(() => pinned.concat(favourites, corridor), [pinned, favourites, corridor]);
  const others = useCached({
    subject: kind,
    key: useMemo(() => `map others ${sitesKey(beyondPool)}`, [beyondPool]),
    read: ({ cache }) => readStoredWeather(cache, kind, beyondPool),
  });

  const { sites = NONE, stored } = pool.data ?? {};
  return {
    candidates: useMemo(
      () => ({ pool: sites, corridor, favourites, pinned }),
      [sites, corridor, favourites, pinned],
    ),
    reads: useMemo(() => compact([stored, others.data]), [stored, others.data]),
    current: pool.isSuccess && !pool.isPlaceholderData,
    cacheFailed: stored === null || others.isError,
    retryAirports: pool.isError ? pool.refetch : null,
  };
}
