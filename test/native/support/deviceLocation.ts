// Sets what expo-location says of the phone's permission and position.
import { jest } from '@jest/globals';

export type DevicePlace = { latitude: number; longitude: number } | 'denied';

export function placeDevice(coords: DevicePlace) {
  const granted = coords !== 'denied';
  const permission = { granted, status: granted ? 'granted' : 'denied' };
  const answers = {
    hasServicesEnabledAsync: true,
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: permission,
    getLastKnownPositionAsync: null,
    getCurrentPositionAsync: { coords },
  };
  for (const [name, answer] of Object.entries(answers))
    jest.requireMock<any>('expo-location')[name].mockResolvedValue(answer);
}
