// Distance and direction between two places.
import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';

export interface Position {
  lat: number;
  lon: number;
}

export const toLonLat = ({ lon, lat }: Position): [number, number] => [lon, lat];

export function distanceKm(from: Position, to: Position): number {
  return distance(toLonLat(from), toLonLat(to));
}

/** The initial true bearing, in whole degrees from 0 to 359. */
export function bearingDeg(from: Position, to: Position): number {
  return Math.round(bearing(toLonLat(from), toLonLat(to)) + 360) % 360;
}

/** The place that lies `km` along the great circle from one place to another. Its longitude may pass ±180. */
export function positionToward(from: Position, to: Position, km: number): Position {
  const heading = bearing(toLonLat(from), toLonLat(to));
  const [lon, lat] = destination(toLonLat(from), km, heading).geometry.coordinates as [number, number];
  return { lat, lon };
}
