// The times that the scrubber offers, and what to call the part of a TAF that colours a marker.
import { verdictName, ratedVerdict } from '../category/verdict';
import type { Forecast } from '../reports/forecast';
import { HOUR_MS } from '../time/durations';

export const MAX_HOURS_AHEAD = 24;

/** Step 0 is the present, which has no forecast time. The others are the coming whole hours, as TAFs count them. */
export function forecastTimeAt(step: number, now: number): number | null {
  return step === 0 ? null : (Math.floor(now / HOUR_MS) + step) * HOUR_MS;
}

/** "IFR at times (TEMPO), otherwise VFR" */
export function describeBasis({ worst, prevailing }: Forecast): string {
  const [passing, usual] = [worst, prevailing].map(({ rating }) => verdictName(ratedVerdict(rating)));
  if (worst === prevailing) return `${usual} prevailing`;
  const { change, probability } = worst.period;
  const group = probability === null ? change : `PROB${probability}${change === 'TEMPO' ? ' TEMPO' : ''}`;
  if (passing === usual) return `${usual} prevailing, and in the ${group}`;
  const words = probability === null ? `${passing} at times` : `${probability}% chance of ${passing}`;
  return `${words} (${group}), otherwise ${usual}`;
}
