// The airports around a place, nearest first.
import { bearingDeg, distanceKm, type Position } from '../geo/greatCircle';
import { reachOf } from '../geo/reach';
import type { SqlDatabase } from '../storage/sql';
import { AIRPORT_COLUMNS, type AirportRow, toAirport } from './rows';
import type { Airport, NearbyAirport } from './types';

const NO_LIMIT = -1;

// The inner query reads only the index. It sorts by the haversine, which grows with distance.
const NEAREST_IN_BOX = `
  SELECT ${AIRPORT_COLUMNS} FROM (
    SELECT rank, pow(sin(radians(lat - ?) / 2), 2)
      + cos(radians(lat)) * cos(radians(?)) * pow(sin(radians(lon - ?) / 2), 2) AS haversine
    FROM airport
    WHERE lat BETWEEN ? AND ? AND (lon BETWEEN ? AND ? OR lon BETWEEN ? AND ?)
    ORDER BY haversine, rank LIMIT ?
  ) JOIN airport USING (rank) ORDER BY haversine, rank`;

const around = (middle: number, reach: number): number[] => [middle - reach, middle + reach];

/** Each with its distance and bearing from the centre, in the order given. */
export function withinRadius(
  centre: Position,
  airports: readonly Airport[],
  radiusKm: number,
): NearbyAirport[] {
  return airports
    .map((airport) => ({
      airport,
      distanceKm: distanceKm(centre, airport),
      bearingDeg: bearingDeg(centre, airport),
    }))
    .filter((nearby) => nearby.distanceKm <= radiusKm);
}

export async function nearbyAirports(
  db: SqlDatabase,
  centre: Position,
  { radiusKm, limit = NO_LIMIT }: { radiusKm: number; limit?: number },
): Promise<NearbyAirport[]> {
  const { latDeg, lonDeg } = reachOf(centre, radiusKm);
  const { lat, lon } = centre;
  // The same meridian as seen from the other side of the date line.
  const wrappedLon = lon < 0 ? lon + 360 : lon - 360;
  const box = [...around(lat, latDeg), ...around(lon, lonDeg), ...around(wrappedLon, lonDeg)];
  const rows = await db.all<AirportRow>(NEAREST_IN_BOX, [lat, lat, lon, ...box, limit]);
  return withinRadius(centre, rows.map(toAirport), radiusKm);
}
