// Mounts a newly installed app at a route, on real SQLite files, the list map and the fixed reports.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter } from 'expo-router/testing-library';
import type { Services } from '../../../state/services';
import { AppProviders } from '../../../ui/shell/AppProviders';
import { fixedReports } from '../../stand-ins/fixedReports';
import { ListMap } from '../../stand-ins/ListMap';
import { createNodeDatabases } from '../../stand-ins/nodeDatabases';
import { createStandInWeather } from '../../stand-ins/standInWeather';
import { type DevicePlace, placeDevice } from './deviceLocation';

// The router's test library swaps in a Reanimated that lacks hooks which the lists use. The real one runs here.
jest.dontMock('react-native-reanimated');

let uninstall = async () => {};
afterEach(() => uninstall());

function install() {
  const folder = mkdtempSync(join(tmpdir(), 'ceilo-native-'));
  const databases = createNodeDatabases(folder);
  const opened = jest.spyOn(databases, 'open').mock.results;
  uninstall = async () => {
    for (const { value } of opened) await (await value).close();
    rmSync(folder, { recursive: true, force: true });
    await AsyncStorage.clear();
  };
  return databases;
}

type Setup = Partial<Services> & { location?: DevicePlace };

export async function openApp(route: string, { location = 'denied', ...overrides }: Setup = {}) {
  placeDevice(location);
  const services: Services = {
    weather: createStandInWeather(fixedReports),
    MapView: ListMap,
    databases: install(),
    openSystemSettings: async () => {},
    ...overrides,
  };
  renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}
