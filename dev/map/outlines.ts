// Natural Earth's coasts and borders, projected once into world units.
import { once } from 'es-toolkit';
import type { Position as LonLat } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import { longitudeNear, mercatorX, mercatorY } from '../../core/map/mercator';

export interface Outline {
  /** x and y in turn. An outline that crosses the date line runs on past 0 or 1. */
  points: Float64Array;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Outlines {
  coasts: Outline[];
  borders: Outline[];
}

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

const POLE_LAT = -89;
/** Below the map's edge, which the lowest tiles lap over. */
const POLE_Y = 2;

function project(line: LonLat[]): Outline {
  const points = new Float64Array(line.length * 2);
  const outline = { points, left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  let lon = 0;
  line.forEach((place, index) => {
    lon = longitudeNear(place[0]!, lon);
    const x = (points[index * 2] = mercatorX(lon));
    const y = (points[index * 2 + 1] = place[1]! < POLE_LAT ? POLE_Y : mercatorY(place[1]!));
    outline.left = Math.min(outline.left, x);
    outline.right = Math.max(outline.right, x);
    outline.top = Math.min(outline.top, y);
    outline.bottom = Math.max(outline.bottom, y);
  });
  return outline;
}

/** Antarctica's coast goes round the world, so on a flat map it closes by way of the pole. */
function projectCoast(ring: LonLat[]): Outline {
  const outline = project(ring);
  const circlesPole = Math.abs(outline.points[0]! - outline.points.at(-2)!) > 0.5;
  const pole = [ring[0]![0]!, -90];
  return circlesPole ? project([pole, ...ring, pole]) : outline;
}

export const worldOutlines = once((): Outlines => {
  // Required here, so that its 750 KB are not evaluated at launch.
  const atlas: Atlas = require('world-atlas/countries-50m.json');
  const rings = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [],
  );
  const borders = mesh(atlas, atlas.objects.countries, (one, other) => one !== other);
  return { coasts: rings.map(projectCoast), borders: borders.coordinates.map(project) };
});
