// Reads the parameters of a link to the map. One that makes no sense is ignored, and the others stand.
import * as v from 'valibot';
import type { Position } from '../geo/greatCircle';
import { LOCAL_ZOOM } from './camera';
import { wrapLongitude } from './mercator';
import type { Camera } from './types';

const MAX_ZOOM = 22;

const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.minValue(least), v.maxValue(most));

export const CAMERA_SCHEMA = v.object({
  lat: between(-90, 90),
  lon: between(-360, 360),
  zoom: between(0, MAX_ZOOM),
});

const DECIMAL = v.pipe(
  v.string(),
  v.trim(),
  v.transform((text) => text.replace(',', '.')),
  v.decimal(),
  v.transform(Number),
);
const CODE = v.pipe(v.string(), v.trim(), v.toUpperCase(), v.regex(/^[A-Z0-9]{3,4}$/));

export interface MapLink {
  centre: Position | null;
  zoom: number | null;
  airport: string | null;
}

function read<Value>(schema: v.GenericSchema<string, Value>, input: unknown): Value | null {
  const result = v.safeParse(schema, String(input ?? ''));
  return result.success ? result.output : null;
}

export function readMapLink(params: Record<string, unknown>): MapLink {
  const number = (name: keyof Camera): number | null =>
    read(v.pipe(DECIMAL, CAMERA_SCHEMA.entries[name]), params[name]);
  const [lat, lon] = [number('lat'), number('lon')];
  return {
    centre: lat === null || lon === null ? null : { lat, lon: wrapLongitude(lon) },
    zoom: number('zoom'),
    airport: read(CODE, params.airport),
  };
}

/** Where a link leads from the present view. Null when it names no place and there is none to zoom on. */
export function linkedCamera({ centre, zoom }: MapLink, present: Camera | null): Camera | null {
  if (centre) return { lat: centre.lat, lon: centre.lon, zoom: zoom ?? LOCAL_ZOOM };
  return present && { lat: present.lat, lon: present.lon, zoom: zoom ?? present.zoom };
}
