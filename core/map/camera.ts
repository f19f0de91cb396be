// Where to point the map so that things show between the controls that cover its top and bottom.
import { clamp } from 'es-toolkit';
import type { Position } from '../geo/greatCircle';
import { areaOf, project, within } from './area';
import { latAt, lonAt, longitudeNear, worldPoints, wrapLongitude } from './mercator';
import type { Camera, Viewport } from './types';

/** Close enough for every type of airport to be drawn. */
export const LOCAL_ZOOM = 8;
export const WORLD_CAMERA: Camera = { lat: 30, lon: 0, zoom: 2 };

const MAX_FITTED_ZOOM = 9;
const MARGIN_POINTS = 36;
/** However much is covered, there is this much to fit things into. */
const LEAST_ROOM_POINTS = 60;
const SLACK_POINTS = 8;
const SLACK_ZOOM = 0.1;

/** The map's size, and how much of it is covered, in points. */
export interface Frame extends Pick<Viewport, 'width' | 'height'> {
  top: number;
  bottom: number;
}

/** Each position is taken to lie within 180° of the one before, so a path may cross the date line. */
export function cameraFitting(path: readonly Position[], { width, height, top, bottom }: Frame): Camera {
  let lastLon = path[0]?.lon ?? 0;
  const points = path.map(({ lat, lon }) => project({ lat, lon: (lastLon = longitudeNear(lon, lastLon)) }));
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [west, east, north, south] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];
  const room = (points: number): number => Math.max(LEAST_ROOM_POINTS, points - 2 * MARGIN_POINTS);
  const fitting = Math.min(room(width) / (east - west), room(height - top - bottom) / (south - north));
  const zoom = clamp(Math.log2(fitting / worldPoints(0)), 0, MAX_FITTED_ZOOM);
  const y = (north + south + (bottom - top) / worldPoints(zoom)) / 2;
  return { lat: latAt(clamp(y, 0, 1)), lon: wrapLongitude(lonAt((west + east) / 2)), zoom };
}

/** A map comes to rest a hair off the camera that it was sent to. */
export function isSameView(one: Camera, other: Camera): boolean {
  const near = areaOf({ ...one, width: SLACK_POINTS, height: SLACK_POINTS });
  return Math.abs(one.zoom - other.zoom) < SLACK_ZOOM && within(near, [project(other)]).length > 0;
}

export const hasRoom = ({ height, top, bottom }: Frame): boolean =>
  height - top - bottom >= LEAST_ROOM_POINTS;

/** The least move up or down that uncovers a position. Null when it needs none, or the user has panned it away. */
export function cameraUncovering(
  position: Position,
  camera: Camera,
  { width, height, top, bottom }: Frame,
): Camera | null {
  const [point] = within(areaOf({ ...camera, width, height }), [project(position)]);
  if (!point) return null;
  const points = worldPoints(camera.zoom);
  const centreY = project(camera).y;
  const fromTop = height / 2 + (point.y - centreY) * points;
  const margin = Math.min(MARGIN_POINTS, (height - top - bottom) / 2);
  const shift = fromTop - clamp(fromTop, top + margin, height - bottom - margin);
  return Math.abs(shift) < 1
    ? null
    : { lat: latAt(centreY + shift / points), lon: camera.lon, zoom: camera.zoom };
}
