// Where the device is, or why that is not known. The position lives in memory only.
import { type QueryFunctionContext, useMutation, useQuery } from '@tanstack/react-query';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import type { Position } from '../../core/geo/greatCircle';
import { SECOND_MS } from '../../core/time/durations';
import { readAccess, readFreshPosition, readRecentPosition } from './readLocation';

type LocationStatus = 'asking' | 'denied' | 'off' | 'locating' | 'noFix' | 'located';

export interface DeviceLocation {
  status: LocationStatus;
  /** The app has permission, and location is switched on. */
  granted: boolean;
  position: Position | null;
  /** Starts a fresh fix. Resolves at once to a recent position, or else to the fix, or to null without one. */
  locate(): Promise<Position | null>;
}

/** Android's quick settings switch location on without the app leaving the foreground. */
const RECHECK_BLOCKED_MS = 2 * SECOND_MS;

async function askIfNeeded(): Promise<void> {
  if (!(await getForegroundPermissionsAsync()).granted) await requestForegroundPermissionsAsync();
}

async function recentThenFresh({ client, queryKey }: QueryFunctionContext): Promise<Position | null> {
  const fresh = readFreshPosition();
  const recent = await readRecentPosition();
  // Also when null: the fix from before a journey must not stand in for this one.
  client.setQueryData(queryKey, recent);
  return (await fresh) ?? recent;
}

/** With `ask`, each opening of the screen asks for a missing permission. Without, no dialog ever shows. */
export function useDeviceLocation({ ask }: { ask: boolean }): DeviceLocation {
  const focused = useIsFocused();
  // Both are read again whenever the screen opens or the app returns to the foreground.
  const access = useQuery({
    queryKey: ['location', 'access'],
    queryFn: readAccess,
    enabled: focused,
    staleTime: 0,
    refetchInterval: ({ state }) => ask && state.data !== 'granted' && RECHECK_BLOCKED_MS,
  });
  const granted = access.data === 'granted';
  const fix = useQuery({
    queryKey: ['location', 'fix'],
    queryFn: recentThenFresh,
    enabled: focused && granted,
    staleTime: 0,
  });

  const { mutate: prompt, status: promptStatus } = useMutation({
    mutationFn: askIfNeeded,
    onSettled: () => access.refetch(),
  });
  // Follows navigation and not AppState, which Android's dialog itself changes.
  useEffect(() => {
    if (ask && focused) prompt();
  }, [ask, focused, prompt]);

  const { refetch } = fix;
  const locate = useCallback(async () => {
    // In a browser, asking for a position is itself a prompt.
    if (!granted) return null;
    const fresh = refetch({ cancelRefetch: false });
    return (await readRecentPosition()) ?? (await fresh).data ?? null;
  }, [granted, refetch]);

  const position = (granted && fix.data) || null;

  function status(): LocationStatus {
    if (position) return 'located';
    switch (access.data) {
      case undefined:
        return access.errorUpdateCount > 0 ? 'off' : 'locating';
      case 'granted':
        return fix.isPending || fix.isFetching ? 'locating' : 'noFix';
      case 'undetermined':
        return promptStatus === 'idle' || promptStatus === 'pending' ? 'asking' : 'denied';
      default:
        return access.data;
    }
  }

  return { status: status(), granted, position, locate };
}
