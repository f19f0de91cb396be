// Everything that lives as long as the app does, and how it starts.
import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createRefresh, type Refresh } from '../core/refresh/refresher';
import { createAirportStore } from '../core/storage/airportStore';
import { createCacheStore } from '../core/storage/cache/cacheStore';
import { readClockCheck } from '../core/storage/cache/clockCheck';
import type { Store } from '../core/storage/store';
import { createUserStore } from '../core/storage/user/userStore';
import { type Clock, createClock } from '../core/time/clock';
import { type Flags, loadFlags } from './flags';
import type { Services } from './services';
import { rereadCache } from './weather/cacheKeys';

export interface Runtime {
  services: Services;
  queryClient: QueryClient;
  airports: Store;
  user: Store;
  cache: Store;
  clock: Clock;
  flags: Flags;
  refresh: Refresh;
}

export async function createRuntime(services: Services): Promise<Runtime> {
  // Most queries read SQLite: they work offline, gain nothing from retries, and change only when invalidated.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const airports = createAirportStore(services.databases);
  const user = createUserStore(services.databases);
  const cache = createCacheStore(services.databases);
  const [flags, clockCheck] = await Promise.all([loadFlags(), readClockCheck(cache).catch(() => null)]);
  const clock = createClock(clockCheck);
  const refresh = createRefresh({ source: services.weather, cache, airports, clock }, (subject) =>
    rereadCache(queryClient, subject),
  );
  return { services, queryClient, airports, user, cache, clock, flags, refresh };
}

export const RuntimeContext = createContext<Runtime | null>(null);

/** For the hooks in state/. Screens use those hooks. */
export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('Used outside the app');
  return runtime;
}
