// The phone's entry point: hands the app the real services.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { createNoaaSource, NOAA_ORIGIN } from './core/sources/noaa/noaaSource';
import { version } from './package.json';
import { expoDatabases } from './platform/expoDatabases';
import { GoogleMap } from './platform/googleMap/GoogleMap';
import { hasMapKey } from './platform/googleMap/hasMapKey';
import type { Services } from './state/services';
import { App } from './ui/shell/App';

const services: Services = {
  weather: createNoaaSource({ origin: NOAA_ORIGIN, userAgent: `Ceilo/${version}` }),
  MapView: hasMapKey() ? GoogleMap : null,
  databases: expoDatabases,
  openSystemSettings: openSettings,
};

registerRootComponent(() => <App services={services} />);
