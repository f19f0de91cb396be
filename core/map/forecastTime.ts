// The times that the scrubber offers, and what to call the part of a TAF that colours a marker.
import { verdictName, ratedVerdict } from '../category/verdict';
import type { Forecast } from '../reports/forecast';
import { HOUR_MS } from '../time/durations';

export const MAX_HOURS_AHEAD = 24;

/** Step 0 is the present, which has no forecast time. The others are the coming whole hours, as TAFs count them. */
export function forecastTimeAt(step: number, now: number): number | null {
  return step === 0 ? null : (Math.floor(now / HOUR_MS) + step) * HOUR_MS;
}

/** "Temporary (TEMPO), otherwise VFR" */
export function describeBasis({ worst, prevailing }: Forecast): string {
  if (worst === prevailing) return 'Prevailing conditions';
  const { change, probability } = worst.period;
  const group = [probability === null ? '' : `PROB${probability}`, change === 'TEMPO' ? 'TEMPO' : '']
    .join(' ')
    .trim();
  const words = probability === null ? 'At times' : `${probability}% chance`;
  return `${words} (${group || change}), otherwise ${verdictName(ratedVerdict(prevailing.rating))}`;
}
