// Why the device's position is not known, and what to do about it.
import { GpsSlashIcon } from 'phosphor-react-native/src/icons/GpsSlash';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import type { ReactElement } from 'react';
import type { DeviceLocation } from '../../state/location/useDeviceLocation';
import { useLocationSettings } from '../../state/location/useLocationSettings';
import { Button } from '../Button';
import { LoadingCard, StateCard } from '../StateCard';

const PURPOSE =
  'Ceilo uses your location to list the airports around you. Your position stays on this device.';

const EXPLANATIONS = {
  asking: { icon: NavigationArrowIcon, title: 'Location permission needed', message: PURPOSE },
  denied: {
    icon: NavigationArrowIcon,
    title: 'Location permission denied',
    message: `${PURPOSE} Allow it in the system settings, or look around any airport.`,
  },
  off: {
    icon: GpsSlashIcon,
    title: 'Location is switched off',
    message: 'Switch on location services for this device, or look around any airport.',
  },
  noFix: {
    icon: GpsSlashIcon,
    title: 'Could not find your position',
    message: 'Try again near a window or outdoors, or look around any airport.',
  },
};

interface LocationCardProps {
  location: DeviceLocation;
  onChooseAirport(): void;
}

export function LocationCard({
  location: { status, locate },
  onChooseAirport,
}: LocationCardProps): ReactElement {
  const { open, switchOn } = useLocationSettings();
  if (status === 'locating' || status === 'located') return <LoadingCard label="Finding your position" />;

  function remedy(): { label: string; onPress(): unknown } {
    if (status === 'noFix') return { label: 'Retry', onPress: locate };
    if (status === 'off' && switchOn) return { label: 'Switch on location', onPress: switchOn };
    return { label: 'Open settings', onPress: open };
  }

  return (
    <StateCard {...EXPLANATIONS[status]}>
      <Button kind="primary" {...remedy()} />
      <Button label="Choose an airport" onPress={onChooseAirport} />
    </StateCard>
  );
}
