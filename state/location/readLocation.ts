// What the device says of its location. Nothing here shows a system dialog.
import { withTimeout } from 'es-toolkit';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Position } from '../../core/geo/greatCircle';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';

type LocationAccess = 'granted' | 'undetermined' | 'denied' | 'off';

const RECENT_MS = 5 * MINUTE_MS;
/** expo-location sets no limit of its own. */
const FIX_LIMIT_MS = 15 * SECOND_MS;

export async function readAccess(): Promise<LocationAccess> {
  // First, because iOS also calls the permission denied while location is off for the whole device.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  return (await Location.getForegroundPermissionsAsync()).status;
}

async function positionOf(reading: Promise<Location.LocationObject | null>): Promise<Position | null> {
  const location = await reading.catch(() => null);
  return location && { lat: location.coords.latitude, lon: location.coords.longitude };
}

export const readRecentPosition = (): Promise<Position | null> =>
  positionOf(Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }));

export function readFreshPosition(): Promise<Position | null> {
  const options: Location.LocationOptions & PositionOptions = {
    // Below High, Android leaves GPS off, and finds nothing at a field without a network.
    accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
    // For browsers, which would else repeat their first fix for good.
    maximumAge: 0,
  };
  return positionOf(withTimeout(() => Location.getCurrentPositionAsync(options), FIX_LIMIT_MS));
}
