// The source often gives a large airport the suburb that it stands in: Taoyuan, not Taipei.
import { uniq } from 'es-toolkit';
import type { Airport } from '../../core/airports/types';
import { distanceKm } from '../../core/geo/greatCircle';
import { partsOf } from './names';

const SAME_CITY_KM = 50;

/** The cities of the airline airports around a large one, except those that it is already named for. */
export function servedCities(airport: Airport, airlineAirports: readonly Airport[]): string[] {
  if (airport.type !== 'large') return [];
  const cities = airlineAirports
    .filter((other) => other.country === airport.country && distanceKm(airport, other) <= SAME_CITY_KM)
    .flatMap((other) => partsOf(other.city ?? '')[0] ?? []);
  return uniq(cities).filter((city) => !`${airport.name} ${airport.city}`.includes(city));
}
