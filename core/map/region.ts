// Between the app's camera, which is the centre of the whole frame, and Google's, which leaves out the padding.
import type { Position } from '../geo/greatCircle';
import { latAt, mercatorY, worldPoints, wrapLongitude } from './mercator';
import type { Camera, Viewport } from './types';

/** What a phone's map shows above its padding. Its latitude is halfway between the edges in degrees, not on screen. */
interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export type Frame = Pick<Viewport, 'width' | 'height'>;

/** A region is built from its corners, which cannot tell a span of over 180° from the rest of the world. */
const WIDEST_REGION_DEG = 175;

const zoomSpanning = (degrees: number, width: number): number =>
  Math.log2((width * 360) / degrees / worldPoints(0));

export function lowestZoom(width: number): number {
  return zoomSpanning(WIDEST_REGION_DEG, width);
}

/** Measures from the top edge, which no padding moves. */
export function cameraOfRegion(region: Region, { width, height }: Frame): Camera {
  // Across the date line, Android's span is 360° short and iOS's centre can pass 180°.
  const zoom = zoomSpanning(region.longitudeDelta + (region.longitudeDelta > 0 ? 0 : 360), width);
  const top = mercatorY(region.latitude + region.latitudeDelta / 2);
  return { lat: latAt(top + height / 2 / worldPoints(zoom)), lon: wrapLongitude(region.longitude), zoom };
}

/** Google centres its target in the part of the frame above the padding. */
export function paddedTarget({ lat, lon, zoom }: Camera, bottomInset: number): Position {
  return { lat: latAt(mercatorY(lat) - bottomInset / 2 / worldPoints(zoom)), lon };
}
