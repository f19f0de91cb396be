// Which NOTAMs are in force, and the order in which they are listed.
import { differenceBy, sortBy } from 'es-toolkit';
import type { Notam } from './types';

export type NotamStatus = 'active' | 'upcoming' | 'expired';

export const isPastEnd = ({ validTo }: Notam, now: number): boolean => validTo !== null && validTo < now;

function statusOf(notam: Notam, now: number): NotamStatus {
  // One that was cancelled before its start never comes into force.
  const neverInForce = notam.validTo !== null && notam.validTo < notam.validFrom;
  if (!notam.estimatedEnd && (neverInForce || isPastEnd(notam, now))) return 'expired';
  return notam.validFrom > now ? 'upcoming' : 'active';
}

/** The newest active one comes first, then the next to start, then the last to have expired. */
export function groupNotams(notams: readonly Notam[], now: number): Record<NotamStatus, Notam[]> {
  const group = (status: NotamStatus, order: (notam: Notam) => number): Notam[] =>
    sortBy(
      notams.filter((notam) => statusOf(notam, now) === status),
      [order, 'number', 'text'],
    );
  return {
    active: group('active', ({ validFrom }) => -validFrom),
    upcoming: group('upcoming', ({ validFrom }) => validFrom),
    expired: group('expired', ({ validTo }) => -(validTo ?? 0)),
  };
}

/** A NOTAM that is in both is listed once, as the source has it, since that copy is kept up to date. */
export function mergeNotams(fromSource: readonly Notam[], pasted: readonly Notam[]): Notam[] {
  return [...fromSource, ...differenceBy(pasted, fromSource, ({ number }) => number)];
}
