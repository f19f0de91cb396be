// What an entry point hands to the app: the real services on a phone, stand-ins elsewhere.
import type { ComponentType, Ref } from 'react';
import type { Position } from '../core/geo/greatCircle';
import type { Camera, MapMarker, Viewport } from '../core/map/types';
import type { WeatherSource } from '../core/sources/weatherSource';
import type { DatabaseOpener } from '../core/storage/sql';

export interface MapHandle {
  moveTo(camera: Camera): void;
}

/** The app's own map interface. A map fills its parent, follows the theme, and neither rotates nor tilts. */
export interface MapProps {
  ref?: Ref<MapHandle>;
  initialCamera: Camera;
  markers: readonly MapMarker[];
  /** A line through closely spaced points whose longitudes are within ±180. Empty when there is none. */
  route: readonly Position[];
  userPosition: Position | null;
  /** Points at the bottom that the app covers. The provider's logo and credits stay above them. */
  bottomInset: number;
  /** Called once the map is first laid out, and whenever it comes to rest. */
  onRest(viewport: Viewport): void;
  onMarkerPress(icao: string): void;
  onBackgroundPress(): void;
}

export interface Services {
  weather: WeatherSource;
  /** Null in a build that has no map key. */
  MapView: ComponentType<MapProps> | null;
  databases: DatabaseOpener;
  openSystemSettings(): Promise<void>;
}
