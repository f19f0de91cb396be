// A screen's one refreshing query: when the screen opens, at the user's interval, and on demand.
import { hashKey, type QueryClient, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';
import type { WeatherSite } from '../../core/airports/types';
import type { RefreshFailure } from '../../core/refresh/refresher';
import type { Subject } from '../../core/storage/cache/asked';
import { MINUTE_MS } from '../../core/time/durations';
import { useIsOnline } from '../device';
import { useRuntime } from '../runtime';
import { useSettings } from '../user/useSettings';

const RETRY_AFTER_MIN = 1;

export interface Feed {
  refreshing: boolean;
  /** Why the last refresh failed. It stays while the next is under way. */
  failure: RefreshFailure | null;
  offline: boolean;
  /** When what is on screen was last fetched. */
  dataFrom: number | null;
  /** Asks the source for everything on the screen, however recent the cache is. */
  refreshNow(): Promise<void>;
}

/** What the screen has from the cache. */
interface Shown {
  dataFrom: number | null;
  readFailed: boolean;
}

export const sitesKey = (sites: readonly WeatherSite[]): string =>
  sites
    .map(({ icao }) => icao)
    .sort()
    .join();

/** The refresh queries whose next run ignores the five-minute rule. */
const forced = new Set<string>();

async function refreshScreen(queryClient: QueryClient): Promise<void> {
  const showing = { queryKey: ['refresh'], type: 'active' } as const;
  for (const { queryHash } of queryClient.getQueryCache().findAll(showing)) forced.add(queryHash);
  void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
  await queryClient.refetchQueries(showing);
}

export function useFeed(
  subject: Subject,
  sites: readonly WeatherSite[],
  { dataFrom, readFailed }: Shown = { dataFrom: null, readFailed: false },
): Feed {
  const { refresh, queryClient } = useRuntime();
  const { refreshMin } = useSettings();
  const online = useIsOnline();
  const focused = useIsFocused();

  const { data, isFetching } = useQuery({
    queryKey: ['refresh', subject, useMemo(() => sitesKey(sites), [sites])],
    queryFn: ({ queryKey, signal }) =>
      refresh(subject, sites, { force: forced.delete(hashKey(queryKey)), signal }),
    enabled: focused && sites.length > 0,
    // The five-minute rule is kept for each airport in SQLite, so every occasion may ask.
    staleTime: 0,
    gcTime: 0,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => refreshMin > 0 && (state.data ? RETRY_AFTER_MIN : refreshMin) * MINUTE_MS,
  });

  const refreshNow = useCallback(() => refreshScreen(queryClient), [queryClient]);
  const failure = readFailed ? 'storage' : (data ?? null);
  const offline = !online || failure === 'unreachable' || failure === 'refused';
  return useMemo(
    () => ({ refreshing: isFetching, failure, offline, dataFrom, refreshNow }),
    [isFetching, failure, offline, dataFrom, refreshNow],
  );
}
