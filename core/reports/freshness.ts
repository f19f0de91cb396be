// How far an observation can still be trusted.
import { HOUR_MS, MINUTE_MS } from '../time/durations';

type Freshness = 'fresh' | 'stale' | 'tooOld';

export const STALE_AFTER_MS = 90 * MINUTE_MS;
export const TOO_OLD_AFTER_MS = 3 * HOUR_MS;

export function freshnessOf(observedAt: number, now: number): Freshness {
  const age = now - observedAt;
  if (age > TOO_OLD_AFTER_MS) return 'tooOld';
  return age > STALE_AFTER_MS ? 'stale' : 'fresh';
}
