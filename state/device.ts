// Tells React Query when the app is in the foreground and when the device has a connection.
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** Returns the function that stops following. */
export function followDevice(): () => void {
  // By default NetInfo probes a Google address. Whether NOAA answers is the only reachability that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetInfo();
    appState.remove();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
