// Whether app.config.ts found a Google Maps key for this platform. Without one, mounting the map crashes.
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export function hasMapKey(): boolean {
  return Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
}
