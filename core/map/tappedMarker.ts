// Finds the marker that a tap beside it was meant for.
import { minBy } from 'es-toolkit';
import type { Position } from '../geo/greatCircle';
import { mercatorY, worldPoints, wrapLongitude } from './mercator';

/** Half of a 44-point touch target. */
const REACH_POINTS = 22;

export function tappedMarker<Marker extends Position>(
  markers: readonly Marker[],
  tap: Position,
  zoom: number,
): Marker | null {
  const pointsAway = ({ lat, lon }: Position): number =>
    Math.hypot(wrapLongitude(lon - tap.lon) / 360, mercatorY(lat) - mercatorY(tap.lat)) * worldPoints(zoom);
  const nearest = minBy(markers, pointsAway);
  return nearest && pointsAway(nearest) <= REACH_POINTS ? nearest : null;
}
