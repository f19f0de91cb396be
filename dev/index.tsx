// The browser's entry point: hands the app stand-ins for what only a phone has.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import type { Services } from '../state/services';
import { App } from '../ui/shell/App';
import { databasesFor } from './databases';
import { LeafletMap } from './map/LeafletMap';
import { OneTab } from './OneTab';
import { Ribbon } from './Ribbon';
import { honourScrollLocks } from './scrollLocks';
import { chosenWeather } from './weatherChoice';

honourScrollLocks();

const { name, source, ribbon } = chosenWeather();

const services: Services = {
  weather: source,
  MapView: LeafletMap,
  databases: databasesFor(name),
  openSystemSettings: async () => window.alert("In a browser, allow location in this site's settings."),
};

registerRootComponent(() => (
  <View style={{ flex: 1 }}>
    {ribbon !== null && <Ribbon text={ribbon} />}
    <OneTab>
      <App services={services} />
    </OneTab>
  </View>
));
