// Web Mercator, in world units: 0 to 1 from west to east and from north to south.
import { clamp } from 'es-toolkit';
import { RADIANS_PER_DEGREE } from '../units/convert';

/** The latitude at which the projected world is square. Maps show nothing beyond it. */
const EDGE_LAT = 85.0511287798066;
const WORLD_POINTS_AT_ZOOM_0 = 256;

/** A longitude past ±180 falls outside 0 to 1, on the next copy of the world. */
export function mercatorX(lon: number): number {
  return lon / 360 + 0.5;
}

export function mercatorY(lat: number): number {
  const sine = Math.sin(clamp(lat, -EDGE_LAT, EDGE_LAT) * RADIANS_PER_DEGREE);
  return clamp(0.5 - Math.atanh(sine) / (2 * Math.PI), 0, 1);
}

export function lonAt(x: number): number {
  return (x - 0.5) * 360;
}

export function latAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** The width and height of the whole world, in points. */
export function worldPoints(zoom: number): number {
  return WORLD_POINTS_AT_ZOOM_0 * 2 ** zoom;
}

/** The same meridian, from -180 up to but not including 180. */
export function wrapLongitude(lon: number): number {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** The same meridian, on the copy of the world where it is within 180° of `nearLon`. */
export function longitudeNear(lon: number, nearLon: number): number {
  return lon + 360 * Math.round((nearLon - lon) / 360);
}
