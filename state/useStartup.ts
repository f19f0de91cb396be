// Starts the runtime and loads what the first screen cannot be drawn without.
import { memoize, noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { followDevice } from './device';
import { createRuntime, type Runtime } from './runtime';
import type { Services } from './services';
import { FAVOURITES } from './user/useFavourites';
import { RULES } from './user/useRules';
import { userValueQuery } from './user/userValue';
import { SETTINGS } from './user/useSettings';
import { preloadCached } from './weather/useCached';
import { latestQuery } from './weather/useLatest';

type Startup =
  { state: 'starting' } | { state: 'failed'; retry(): void } | { state: 'ready'; runtime: Runtime };

/**
 * Android mounts the app anew within one process, as when the text size changes. expo-sqlite would give a second
 * runtime the first one's connections, and destroy them when the first is collected.
 */
const runtimeOf = memoize(createRuntime);

async function loadDashboard(runtime: Runtime): Promise<void> {
  const favourites = await runtime.queryClient.ensureQueryData(userValueQuery(FAVOURITES, runtime));
  await preloadCached(latestQuery('metar', favourites), runtime);
}

async function loadFirstScreen(runtime: Runtime): Promise<Runtime> {
  const { queryClient } = runtime;
  await Promise.all([
    queryClient.ensureQueryData(userValueQuery(SETTINGS, runtime)),
    queryClient.ensureQueryData(userValueQuery(RULES, runtime)),
    // If this fails, the Dashboard says so and the other screens still open.
    loadDashboard(runtime).catch(noop),
  ]);
  return runtime;
}

export function useStartup(services: Services): Startup {
  const [startup, setStartup] = useState<Startup>({ state: 'starting' });

  useEffect(() => followDevice(), []);
  useEffect(() => {
    function attempt(): void {
      runtimeOf(services)
        .then(loadFirstScreen)
        .then(
          (runtime) => setStartup({ state: 'ready', runtime }),
          () => setStartup({ state: 'failed', retry: attempt }),
        );
    }
    attempt();
  }, [services]);

  return startup;
}
