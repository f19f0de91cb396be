// Where a neighbour lies, in words.
import type { Airport, NearbyAirport } from '../airports/types';
import { compassPoint } from '../units/compass';
import type { Format } from '../units/format';
import { formatDirection } from '../units/quantities';

type Elevated = Pick<Airport, 'elevationFt'>;

/** "12 km north-east (047° true)" */
export function whereabouts({ distanceKm, bearingDeg }: NearbyAirport, format: Format): string {
  return `${format.distance(distanceKm).text} ${compassPoint(bearingDeg)} (${formatDirection(bearingDeg)} true)`;
}

/** "340 ft higher": the neighbour, as seen from the airport. */
export function heightDifference(from: Elevated, neighbour: Elevated, format: Format): string {
  if (from.elevationFt === null || neighbour.elevationFt === null) return 'height difference unknown';
  const riseFt = neighbour.elevationFt - from.elevationFt;
  const { value, text } = format.height(Math.abs(riseFt));
  return value === '0' ? 'same height' : `${text} ${riseFt > 0 ? 'higher' : 'lower'}`;
}
