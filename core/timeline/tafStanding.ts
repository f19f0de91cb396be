// Whether a TAF can be used at present, and if not, why.
import type { TafReport } from '../reports/types';
import type { Format } from '../units/format';

export interface TafStanding {
  state: 'absent' | 'nil' | 'undecodable' | 'cancelled' | 'expired' | 'notYetValid';
  title: string;
  detail: string;
}

/** Null for a TAF that is in force. */
export function tafStanding(
  icao: string,
  taf: TafReport | null,
  now: number,
  format: Format,
): TafStanding | null {
  if (taf === null) return { state: 'absent', title: 'No TAF', detail: `${icao} has no current forecast.` };
  const at = (time: number): string => format.time(time, now);
  switch (taf.status) {
    case 'nil':
      return { state: 'nil', title: 'No report', detail: `${icao} sent NIL in place of a forecast.` };
    case 'undecodable':
      return {
        state: 'undecodable',
        title: 'Could not decode',
        detail: 'The TAF is shown below as it was issued.',
      };
    case 'cancelled':
      return {
        state: 'cancelled',
        title: 'TAF cancelled',
        detail: `The forecast was withdrawn at ${at(taf.issuedAt)}.`,
      };
    case 'decoded':
      if (now >= taf.validTo)
        return {
          state: 'expired',
          title: 'TAF expired',
          detail: `This forecast ended at ${at(taf.validTo)}.`,
        };
      return now < taf.validFrom
        ? {
            state: 'notYetValid',
            title: 'Not yet valid',
            detail: `This forecast begins at ${at(taf.validFrom)}.`,
          }
        : null;
  }
}
