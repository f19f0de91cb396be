// Mounts the whole app at a route, on real SQLite files, the list map and the fixed reports.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from '@jest/globals';
import { renderRouter, screen } from 'expo-router/testing-library';
import type { Services } from '../../../state/services';
import { AppProviders } from '../../../ui/shell/AppProviders';
import { fixedReports } from '../../stand-ins/fixedReports';
import { ListMap } from '../../stand-ins/ListMap';
import { createNodeDatabases } from '../../stand-ins/nodeDatabases';
import { createStandInWeather } from '../../stand-ins/standInWeather';

const folder = mkdtempSync(join(tmpdir(), 'ceilo-native-'));
afterAll(() => rmSync(folder, { recursive: true }));

export async function openApp(route: string, overrides: Partial<Services> = {}) {
  const services: Services = {
    weather: createStandInWeather(fixedReports),
    MapView: ListMap,
    databases: createNodeDatabases(mkdtempSync(join(folder, 'app-'))),
    openSystemSettings: async () => {},
    ...overrides,
  };
  renderRouter('app', {
    initialUrl: route,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await screen.findByLabelText('Sections');
}
