// The app's one clock: the device's, unless the weather source shows it to be wrong.
import { MINUTE_MS } from './durations';

/** How far two honest clocks may differ, and so how far ahead a report may be dated. */
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** What the two clocks read at the same moment. */
export interface ClockCheck {
  sourceTime: number;
  deviceTime: number;
}

export interface Clock {
  now(): number;
  /** Takes note of the time on the source's latest good answer. */
  compareWith(sourceTime: number): ClockCheck;
}

export function createClock(storedCheck: ClockCheck | null): Clock {
  let check = storedCheck;
  return {
    now() {
      const deviceTime = Date.now();
      // A device that now reads earlier than at the check has been set since, which voids the check.
      if (check && deviceTime < check.deviceTime - CLOCK_TOLERANCE_MS) check = null;
      const errorMs = check ? check.deviceTime - check.sourceTime : 0;
      return Math.abs(errorMs) > CLOCK_TOLERANCE_MS ? deviceTime - errorMs : deviceTime;
    },
    compareWith: (sourceTime) => (check = { sourceTime, deviceTime: Date.now() }),
  };
}
