// Mounts a newly installed app at a route, on real SQLite files, the list map and the fixed reports.
import { jest } from '@jest/globals';
import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import type { Services } from '../../../state/services';
import { AppProviders } from '../../../ui/shell/AppProviders';
import { fixedReports } from '../../stand-ins/fixedReports';
import { ListMap } from '../../stand-ins/ListMap';
import { createStandInWeather } from '../../stand-ins/standInWeather';
import { type DevicePlace, placeDevice } from './deviceLocation';
import { createDisk } from './disk';

// The router's test library swaps in a Reanimated that lacks hooks which the lists use. The real one runs here.
jest.dontMock('react-native-reanimated');

// The list map's size. In Jest's larger window, a route would be fitted past the map's edges.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

export const BAY_AREA_MAP = '/map?lat=37.6&lon=-122.3&zoom=9';

type Setup = Partial<Services> & { location?: DevicePlace };

/** With no route, the router asks the system for the link that launched the app. */
export async function mountApp(route: string | null, services: Services) {
  renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export async function openApp(
  route: string | null,
  { location = 'denied', databases = createDisk().databases, ...overrides }: Setup = {},
) {
  placeDevice(location);
  const services: Services = {
    weather: createStandInWeather(fixedReports),
    MapView: ListMap,
    databases,
    openSystemSettings: async () => {},
    ...overrides,
  };
  await mountApp(route, services);
  return services;
}
