// One NOTAM as a briefing writes it, before it is filed under an airport, and its times.
import type { Notam } from '../types';

type Validity = Pick<Notam, 'validFrom' | 'validTo' | 'permanent' | 'estimatedEnd'>;

export interface Notice extends Validity {
  number: string;
  locations: string[];
  text: string;
  /** The earlier NOTAM that a NOTAMR or NOTAMC ends. */
  ends: { number: string; how: 'Replaced' | 'Cancelled' } | null;
}

/** Ten digits, YYMMDDhhmm in UTC. NaN for a time that does not exist. */
function readTime(written: string): number {
  const [, year, month, day, hour, minute] = /^(\d\d)(\d\d)(\d\d)(\d\d)(\d\d)(?:Z|UTC)?$/.exec(written) ?? [];
  const date = `${Number(year) < 80 ? 20 : 19}${year}-${month}-${day}`;
  // Date.parse rolls 30 February over into March.
  return new Date(date).getUTCDate() === Number(day) ? Date.parse(`${date}T${hour}:${minute}Z`) : NaN;
}

const squeeze = (written: string): string => written.replace(/\s/g, '').toUpperCase();

/** Null unless both times make sense: a guessed end could hide a NOTAM that is in force. */
export function readValidity(from: string, to: string): Validity | null {
  const validFrom = readTime(squeeze(from));
  const end = squeeze(to);
  if (Number.isNaN(validFrom)) return null;
  if (['PERM', 'UFN', ''].includes(end))
    return { validFrom, validTo: null, permanent: end === 'PERM', estimatedEnd: false };
  const validTo = readTime(end.replace(/EST$/, ''));
  return validTo >= validFrom
    ? { validFrom, validTo, permanent: false, estimatedEnd: end.endsWith('EST') }
    : null;
}
