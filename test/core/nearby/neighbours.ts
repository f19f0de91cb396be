// A made-up airport at some distance.
import type { Airport, NearbyAirport } from '../../../core/airports/types';

export const neighbour = (
  distanceKm: number,
  airport: Partial<Airport> = {},
  bearingDeg = 0,
): NearbyAirport => ({
  airport: {
    icao: 'XAAA',
    name: 'Meadow',
    type: 'small',
    elevationFt: 500,
    longestRunwayFt: null,
    ...airport,
  } as Airport,
  distanceKm,
  bearingDeg,
});
