// A first view of a country: where most of its airports are, without its far islands.
import { clamp } from 'es-toolkit';
import type { Position } from '../geo/greatCircle';
import { selectJson } from '../storage/records';
import type { SqlDatabase } from '../storage/sql';
import { cameraFitting, type Frame, LOCAL_ZOOM, WORLD_CAMERA } from './camera';
import { longitudeNear } from './mercator';
import type { Camera } from './types';

const LEADING_AIRPORTS = 60;
const OUTLYING_SHARE = 0.1;
/** Brings back the nearer of the outliers. */
const ZOOM_OUT = 0.5;

/** The least, the middle and the greatest of the values that are not outliers. */
function core(values: number[]): number[] {
  const outliers = Math.floor(values.length * OUTLYING_SHARE);
  values.sort((a, b) => a - b);
  return [outliers, values.length >> 1, values.length - 1 - outliers].map((index) => values[index]!);
}

/** The world, for a country without airports. */
export async function countryCamera(db: SqlDatabase, country: string | null, frame: Frame): Promise<Camera> {
  const airports = await selectJson<Position>(
    db,
    "json_object('lat', lat, 'lon', lon)",
    '(SELECT lat, lon FROM airport WHERE country = ? ORDER BY rank LIMIT ?)',
    [country, LEADING_AIRPORTS],
  );
  const [first] = airports;
  if (!first) return WORLD_CAMERA;
  const lats = core(airports.map(({ lat }) => lat));
  const lons = core(airports.map(({ lon }) => longitudeNear(lon, first.lon)));
  const camera = cameraFitting(
    lons.map((lon, index) => ({ lon, lat: lats[index]! })),
    frame,
  );
  return { ...camera, zoom: clamp(camera.zoom - ZOOM_OUT, 0, LOCAL_ZOOM) };
}
