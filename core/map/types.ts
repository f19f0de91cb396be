// What the app tells a map to draw, and what a map tells the app.
import type { AirportType } from '../airports/types';
import type { CategoryColor } from '../category/swatches';
import type { Position } from '../geo/greatCircle';

/** The centre of the map's whole frame. At `zoom`, the world is 256 × 2^zoom points wide. */
export interface Camera extends Position {
  zoom: number;
}

/** A camera, with its longitude within ±180, and the size of the map's frame in points. */
export interface Viewport extends Camera {
  width: number;
  height: number;
}

export interface MarkerLook {
  type: AirportType;
  color: CategoryColor;
  /** The weather is stale or partial. */
  hollow: boolean;
}

/** A marker that has not changed stays the same object, so a map can skip it by identity. */
export interface MapMarker extends Position, MarkerLook {
  icao: string;
  selected: boolean;
  /** For screen readers: code, name and category. */
  label: string;
}

/** Diameters in points, by which markers are both drawn and kept apart. */
export const MARKER_SIZES: Record<AirportType, number> = {
  large: 26,
  medium: 23,
  small: 20,
  heliport: 20,
  seaplane: 20,
};
