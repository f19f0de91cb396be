// The great circles between a route's airports, and the airports beside them.
import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import { range } from 'es-toolkit';
import { distanceKm, type Position, positionToward, toLonLat } from '../geo/greatCircle';
import { reachOf } from '../geo/reach';
import { wrapLongitude } from '../map/mercator';
import { type MapSite, selectSites } from '../map/sites';
import type { SqlDatabase } from '../storage/sql';
import { KM_PER_NM } from '../units/convert';

export const CORRIDOR_KM = 25 * KM_PER_NM;
const STEP_KM = 50;
/** Distances that differ by less are the same, as when a leg is flown out and back. */
export const SAME_KM = 0.01;

export type Leg = [from: MapSite, to: MapSite];

export interface Passing {
  site: MapSite;
  /** From the departure to where the route comes nearest. */
  alongKm: number;
  offKm: number;
}

/** Closely spaced points from one end of a leg to the other. */
export function legLine(from: Position, to: Position): Position[] {
  // No bearing leads anywhere in particular from a pole, so the line is laid from its other end.
  if (Math.abs(from.lat) > Math.abs(to.lat)) return legLine(to, from).reverse();
  const km = distanceKm(from, to);
  const steps = Math.max(1, Math.ceil(km / STEP_KM));
  const between = range(1, steps).map((step) => positionToward(from, to, (km * step) / steps));
  return [from, ...between, to].map(({ lat, lon }) => ({ lat, lon: wrapLongitude(lon) }));
}

const IN_BOXES = `airport WHERE rank IN (
  SELECT rank FROM json_each(?) CROSS JOIN airport
  WHERE lat BETWEEN value ->> 0 AND value ->> 1 AND lon BETWEEN value ->> 2 AND value ->> 3)`;

function sitesNear(db: SqlDatabase, line: readonly Position[]): Promise<MapSite[]> {
  const boxes = line.flatMap((point) => {
    const { latDeg, lonDeg } = reachOf(point, Math.hypot(CORRIDOR_KM, STEP_KM / 2));
    const { lat, lon } = point;
    const middles = Math.abs(lon) + lonDeg > 180 ? [lon, lon - 360 * Math.sign(lon)] : [lon];
    return middles.map((middle) => [lat - latDeg, lat + latDeg, middle - lonDeg, middle + lonDeg]);
  });
  return selectSites(db, IN_BOXES, [JSON.stringify(boxes)]);
}

/** Every airport within the corridor, once, in flying order. */
export async function corridorOf(db: SqlDatabase, legs: readonly Leg[]): Promise<Passing[]> {
  const nearest = new Map<string, Passing>();
  let flownKm = 0;
  for (const [from, to] of legs) {
    const leg = { type: 'LineString' as const, coordinates: [toLonLat(from), toLonLat(to)] };
    for (const site of await sitesNear(db, legLine(from, to))) {
      const { pointDistance: offKm, totalDistance } = nearestPointOnLine(leg, toLonLat(site)).properties;
      if (offKm <= CORRIDOR_KM && offKm < (nearest.get(site.icao)?.offKm ?? Infinity) - SAME_KM)
        nearest.set(site.icao, { site, alongKm: flownKm + totalDistance, offKm });
    }
    flownKm += distanceKm(from, to);
  }
  // Airports behind the departure follow it, and those beyond the destination precede it.
  return [...nearest.values()].sort(
    (a, b) => a.alongKm - b.alongKm || (a.alongKm > 0 ? b.offKm - a.offKm : a.offKm - b.offKm),
  );
}
