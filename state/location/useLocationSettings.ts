// The ways to the system's own controls for location.
import { noop } from 'es-toolkit';
import { enableNetworkProviderAsync } from 'expo-location';
import { Platform } from 'react-native';
import { useRuntime } from '../runtime';
import { useShowToast } from '../toast';

interface LocationSettings {
  open(): void;
  /** Only Android has a dialog that switches location on. */
  switchOn: (() => void) | null;
}

// It rejects when the user declines, which needs no answer.
const switchOn = Platform.OS === 'android' ? () => void enableNetworkProviderAsync().catch(noop) : null;

export function useLocationSettings(): LocationSettings {
  const { services } = useRuntime();
  const showToast = useShowToast();
  const explain = (): void =>
    showToast({ message: 'Could not open the settings. Open them from the home screen.' });
  return { open: () => void services.openSystemSettings().catch(explain), switchOn };
}
