// Which pre-rendered picture a map shows for a marker, and what lies on top of what.
import type { ImageRequireSource } from 'react-native';
import { AIRPORT_IMAGES } from '../../assets/markers';
import type { MapMarker, MarkerLook } from '../../core/map/types';

export const SIGN_LEVEL = 1;

/** Signs lie under every airport, so that they take no taps from one. */
export function markerLevel({ selected }: MapMarker): number {
  return SIGN_LEVEL + (selected ? 2 : 1);
}

/** For the phone's map. Anywhere else, use MarkerIcon. */
export function markerImage({ type, color, hollow }: MarkerLook): ImageRequireSource {
  return AIRPORT_IMAGES[color][type][hollow ? 1 : 0];
}
