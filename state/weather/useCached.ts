// A screen's one query on the weather cache. It reads again after each download, while the screen is showing.
import { keepPreviousData, type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Subject } from '../../core/storage/cache/asked';
import { type Runtime, useRuntime } from '../runtime';
import { cacheKey } from './cacheKeys';

export interface CachedQuery<Data> {
  subject: Subject;
  /** Names what `read` reads. When it changes, the last data stays until the new is in. */
  key: string;
  read(runtime: Runtime): Promise<Data>;
  /** The same data, where another query has it already. */
  recall?(runtime: Runtime): Data | undefined;
  enabled?: boolean;
}

function queryOf<Data>(
  { subject, key, read }: CachedQuery<Data>,
  runtime: Runtime,
): { queryKey: QueryKey; queryFn(): Promise<Data> } {
  return { queryKey: [...cacheKey(subject), key], queryFn: () => read(runtime) };
}

/** Reads ahead for a screen that is about to mount, so that its first frame has the data. */
export function preloadCached<Data>(query: CachedQuery<Data>, runtime: Runtime): Promise<void> {
  return runtime.queryClient.prefetchQuery(queryOf(query, runtime));
}

export function useCached<Data>({ enabled = true, ...query }: CachedQuery<Data>): UseQueryResult<Data> {
  const runtime = useRuntime();
  const focused = useIsFocused();
  return useQuery({
    ...queryOf(query, runtime),
    enabled: enabled && focused,
    initialData: () => query.recall?.(runtime),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // SQLite is the cache. Keeping each past view's rows as well would grow with every pan.
    gcTime: 0,
  });
}
