// The whole app, as both entry points mount it.
import { ExpoRoot, SplashScreen } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from '../../state/services';
import { AppProviders } from './AppProviders';

void SplashScreen.preventAutoHideAsync();

const routes = require.context('../../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
