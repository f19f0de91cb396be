// Removes METARs older than 48 hours at start, once the first screen has had its turn on the database.
import { delay, noop } from 'es-toolkit';
import { useEffect } from 'react';
import { pruneHistory } from '../../core/storage/cache/history';
import { useRuntime } from '../runtime';

const START_AFTER_MS = 1500;
const PAUSE_BETWEEN_CHUNKS_MS = 100;

export function usePruneHistory(): void {
  const { cache, clock } = useRuntime();
  useEffect(() => {
    const unmounted = new AbortController();
    const pause = (ms: number): Promise<void> => delay(ms, { signal: unmounted.signal });
    pause(START_AFTER_MS)
      .then(() => pruneHistory(cache, clock.now(), () => pause(PAUSE_BETWEEN_CHUNKS_MS)))
      // What is left is never shown, and the next start tries again.
      .catch(noop);
    return () => unmounted.abort();
  }, [cache, clock]);
}
