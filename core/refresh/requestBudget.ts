// Keeps the app to 60 requests in any minute, a burst of 15 and 45 spread evenly. NOAA blocks a client at 100.
import { MINUTE_MS } from '../time/durations';

const BURST_REQUESTS = 15;
const REFILL_MS = MINUTE_MS / 45;

interface RequestBudget {
  /** How many requests could go at once. */
  available(): number;
  /** Spends one request and returns 0, or returns how many milliseconds to wait for one. */
  spend(): number;
}

export function createRequestBudget(): RequestBudget {
  // Monotonic time, which setting the device's clock cannot disturb.
  let fullAt = performance.now();
  const available = (): number => BURST_REQUESTS - Math.max(0, fullAt - performance.now()) / REFILL_MS;
  return {
    available,
    spend() {
      const lacking = 1 - available();
      if (lacking > 0) return Math.ceil(lacking * REFILL_MS);
      fullAt = Math.max(fullAt, performance.now()) + REFILL_MS;
      return 0;
    },
  };
}
