// Where a neighbour lies and what it offers, in words.
import { compact } from 'es-toolkit';
import { type Airport, AIRPORT_TYPE_NAMES, type NearbyAirport } from '../airports/types';
import { compassPoint } from '../units/compass';
import type { Format } from '../units/format';
import { formatDirection } from '../units/quantities';

type Elevated = Pick<Airport, 'elevationFt'>;

const FAR_KM = 50;
/** Enough to turn a VFR ceiling at one airport into an MVFR or IFR one at the other. */
const FAR_APART_FT = 1000;

const riseFt = (from: Elevated, to: Elevated): number | null =>
  from.elevationFt === null || to.elevationFt === null ? null : to.elevationFt - from.elevationFt;

/** "12 km north-east (047° true)" */
export function whereabouts({ distanceKm, bearingDeg }: NearbyAirport, format: Format): string {
  return `${format.distance(distanceKm).text} ${compassPoint(bearingDeg)} (${formatDirection(bearingDeg)} true)`;
}

/** "340 ft higher": the neighbour, as seen from the airport. */
export function heightDifference(from: Elevated, neighbour: Elevated, format: Format): string {
  const rise = riseFt(from, neighbour);
  if (rise === null) return 'Height difference unknown';
  const { value, text } = format.height(Math.abs(rise));
  return value === '0' ? 'Same height' : `${text} ${rise > 0 ? 'higher' : 'lower'}`;
}

/** Why a neighbour's report may mislead more than usual. Empty when there is no such reason. */
export function borrowingCaveats(
  { airport, distanceKm }: NearbyAirport,
  answeredWithinKm: number,
  from?: Elevated,
): string {
  const rise = (from && riseFt(from, airport)) ?? 0;
  const gaps = compact([
    distanceKm > FAR_KM && 'far away',
    Math.abs(rise) >= FAR_APART_FT && `much ${rise > 0 ? 'higher' : 'lower'}`,
  ]);
  return compact([
    gaps.length > 0 && `${airport.icao} is ${gaps.join(' and ')}, so the weather here may be very different.`,
    answeredWithinKm < distanceKm && 'A closer airport may have a report that has not loaded.',
  ]).join(' ');
}

/** What there is to land on. Null where the name says it, and for an airfield whose runway is not wanted. */
export function landingWords(
  { type, name, longestRunwayFt }: Airport,
  withRunway: boolean,
  format: Format,
): string | null {
  if (type === 'heliport' || type === 'seaplane') {
    return name.toLowerCase().includes(type) ? null : AIRPORT_TYPE_NAMES[type];
  }
  if (!withRunway) return null;
  return `Longest runway ${longestRunwayFt === null ? 'unknown' : format.height(longestRunwayFt).text}`;
}
