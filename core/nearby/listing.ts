// Which of the airports around a place the Nearby screen lists.
import type { NearbyAirport } from '../airports/types';
import { type RadiusKm, RANGE_KM } from './area';

export const MAX_LISTED = 20;

export interface NearbyFilter {
  radiusKm: RadiusKm;
  withWeather: boolean;
  hideHeliports: boolean;
}

export const DEFAULT_FILTER: NearbyFilter = { radiusKm: RANGE_KM, withWeather: false, hideHeliports: false };

export const isHeliport = ({ airport }: NearbyAirport): boolean => airport.type === 'heliport';

/** Filters before it limits, so that further airports take the places of those left out. */
export function listed(
  nearestFirst: readonly NearbyAirport[],
  { radiusKm, hideHeliports }: NearbyFilter,
): NearbyAirport[] {
  return nearestFirst
    .filter((nearby) => nearby.distanceKm <= radiusKm && !(hideHeliports && isHeliport(nearby)))
    .slice(0, MAX_LISTED);
}
