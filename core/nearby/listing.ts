// Which of the airports around a place the Nearby screen lists.
import type { NearbyAirport } from '../airports/types';
import { type RadiusKm, RANGE_KM } from './area';

export const MAX_LISTED = 20;

export interface NearbyFilter {
  radiusKm: RadiusKm;
  withWeather: boolean;
}

export const DEFAULT_FILTER: NearbyFilter = { radiusKm: RANGE_KM, withWeather: false };

export function listed(nearestFirst: readonly NearbyAirport[], radiusKm: RadiusKm): NearbyAirport[] {
  return nearestFirst.filter(({ distanceKm }) => distanceKm <= radiusKm).slice(0, MAX_LISTED);
}
