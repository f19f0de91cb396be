// A screen's one query on the weather cache. It reads again after each download, while the screen is showing.
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import type { Subject } from '../../core/storage/cache/asked';
import { type Runtime, useRuntime } from '../runtime';
import { cacheKey } from './cacheKeys';

interface CachedQuery<Data> {
  subject: Subject;
  /** Names what `read` reads. When it changes, the last data stays until the new is in. */
  key: string;
  read(runtime: Runtime): Promise<Data>;
  enabled?: boolean;
}

export function useCached<Data>({
  subject,
  key,
  read,
  enabled = true,
}: CachedQuery<Data>): UseQueryResult<Data> {
  const runtime = useRuntime();
  const focused = useIsFocused();
  return useQuery({
    queryKey: [...cacheKey(subject), key],
    queryFn: () => read(runtime),
    enabled: enabled && focused,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    // SQLite is the cache. Keeping each past view's rows as well would grow with every pan.
    gcTime: 0,
  });
}
