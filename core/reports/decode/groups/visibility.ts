// Reads visibility in metres, kilometres and statute miles: 0800, 4000NE, 20KM, 1 3/4SM.
import { metresToSm } from '../../../units/convert';
import type { VisibilityBound } from '../../types';
import type { Group } from './types';

const METRES = /^([MP])?(\d{4}|\d{3}(?=M$))(?:M|NDV|\/\/|([NS][EW]?|[EW]))?$/;
const KILOMETRES = /^([MP])?(\d{1,2})KM$/;
/** A fraction's numerator is one digit, or 11 to 15 sixteenths, so `11/2SM` is one and a half. */
const MILES = /^([MP])?(?:(\d{1,3})|(?:(\d) ?)??(\d|1[135](?=\/16))\/(2|4|8|16))SM$/;

/** What 9999 and CAVOK vouch for. */
export const TEN_KM_IN_SM = metresToSm(10_000);
/** Automatic stations in the United States report no further. */
const SENSOR_LIMIT_SM = 10;

function visibility(visibilitySm: number, sign: string | undefined, direction: string | null = null): Group {
  let visibilityBound: VisibilityBound = 'exact';
  if (sign) visibilityBound = sign === 'P' ? 'orMore' : 'lessThan';
  return { kind: 'visibility', visibilitySm, visibilityBound, direction };
}

export function readMetres(token: string): Group | null {
  const match = METRES.exec(token);
  if (!match) return null;
  return match[2] === '9999'
    ? visibility(TEN_KM_IN_SM, 'P', match[3])
    : visibility(metresToSm(Number(match[2])), match[1], match[3]);
}

export function readKilometres(token: string): Group | null {
  const match = KILOMETRES.exec(token);
  return match && visibility(metresToSm(Number(match[2]) * 1000), match[1]);
}

export function readMiles(token: string): Group | null {
  const match = MILES.exec(token);
  if (!match) return null;
  const miles = match[2] ? Number(match[2]) : Number(match[3] ?? 0) + Number(match[4]) / Number(match[5]);
  return visibility(miles, match[1] ?? (miles === SENSOR_LIMIT_SM ? 'P' : undefined));
}
