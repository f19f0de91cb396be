// The airports whose weather is asked for on behalf of a place, chosen so that the request does not give the place away.
import { nearbyAirports, withinRadius } from '../airports/nearby';
import type { Airport, NearbyAirport } from '../airports/types';
import { distanceKm, type Position } from '../geo/greatCircle';
import type { SqlDatabase } from '../storage/sql';

export const RADII_KM = [50, 100, 200] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const RANGE_KM: RadiusKm = 200;

const CELL_DEG = 0.25;
const CELL_REACH_KM = distanceKm({ lat: 0, lon: 0 }, { lat: CELL_DEG / 2, lon: CELL_DEG / 2 });

const snap = (degrees: number): number => Math.round(degrees / CELL_DEG) * CELL_DEG;

/** The middle of the grid cell that holds a place. A circle around the place itself would pinpoint it by its rim. */
export const cellOf = ({ lat, lon }: Position): Position => ({ lat: snap(lat), lon: snap(lon) });

/** Every airport that is in range from anywhere in the cell. */
export async function airportsOfArea(db: SqlDatabase, cell: Position): Promise<Airport[]> {
  const found = await nearbyAirports(db, cell, { radiusKm: RANGE_KM + CELL_REACH_KM });
  return found.map(({ airport }) => airport);
}

/** Nearest first. */
export function inRangeOf(centre: Position, airports: readonly Airport[]): NearbyAirport[] {
  return withinRadius(centre, airports, RANGE_KM).sort((a, b) => a.distanceKm - b.distanceKm);
}
