// Names the queries that read the weather cache, so that a download can have them read again.
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Subject } from '../../core/storage/cache/asked';

/** Current METARs and history fill each other's tables. */
export const cacheKey = (subject: Subject): QueryKey => ['cache', subject === 'history' ? 'metar' : subject];

export async function rereadCache(queryClient: QueryClient, subject: Subject): Promise<void> {
  const queryKey = cacheKey(subject);
  // Invalidating alone would let a first read that began before the download stand.
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
