// How far a circle on the globe reaches from its centre, in degrees.
import { RADIANS_PER_DEGREE } from '../units/convert';
import { distanceKm, type Position } from './greatCircle';

const KM_PER_DEGREE = distanceKm({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** A circle that holds a pole reaches every longitude. */
export function reachOf({ lat }: Position, radiusKm: number): { latDeg: number; lonDeg: number } {
  const latDeg = radiusKm / KM_PER_DEGREE;
  if (Math.abs(lat) + latDeg >= 90) return { latDeg, lonDeg: 180 };
  const sine = Math.sin(latDeg * RADIANS_PER_DEGREE) / Math.cos(lat * RADIANS_PER_DEGREE);
  return { latDeg, lonDeg: Math.asin(Math.min(sine, 1)) / RADIANS_PER_DEGREE };
}
