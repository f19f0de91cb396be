// Holds the splash until fonts and preferences are in, then gives the screens their theme and their data.
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RuntimeContext } from '../../state/runtime';
import type { Services } from '../../state/services';
import { useStartup } from '../../state/useStartup';
import { AppearanceContext, FONT_ASSETS, space, themedStyles } from '../../theme';
import { ReadFailedCard } from '../StateCard';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

function Started({ services, children }: AppProvidersProps): ReactElement {
  const styles = useStyles();
  const startup = useStartup(services);
  // Without its fonts the app is still readable, in the system's.
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const settled = startup.state !== 'starting' && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (settled) hideSplash();
  }, [settled]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      {settled && startup.state === 'ready' && (
        <RuntimeContext value={startup.runtime}>
          <QueryClientProvider client={startup.runtime.queryClient}>{children}</QueryClientProvider>
        </RuntimeContext>
      )}
      {settled && startup.state === 'failed' && (
        <View style={styles.failure}>
          <ReadFailedCard what="your settings" onRetry={startup.retry} />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

export function AppProviders(props: AppProvidersProps): ReactElement {
  return (
    <AppearanceContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <Started {...props} />
    </AppearanceContext>
  );
}

const useStyles = themedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
  failure: { flex: 1, justifyContent: 'center', padding: space.lg },
}));
