// Takes the map to where the device is.
import { CrosshairIcon } from 'phosphor-react-native/src/icons/Crosshair';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Position } from '../../core/geo/greatCircle';
import type { DeviceLocation } from '../../state/location/useDeviceLocation';
import { useShowToast } from '../../state/toast';
import { space } from '../../theme';
import { IconButton } from '../IconButton';

interface LocateButtonProps {
  device: DeviceLocation;
  onFound(position: Position): void;
}

export function LocateButton({ device, onFound }: LocateButtonProps): ReactElement {
  const showToast = useShowToast();
  const [busy, setBusy] = useState(false);
  const locate = async (): Promise<void> => {
    setBusy(true);
    const position = await device.locate();
    setBusy(false);
    if (position) onFound(position);
    else showToast({ message: 'Could not find your position. Try again in the open.' });
  };
  return (
    <IconButton
      floating
      icon={CrosshairIcon}
      label="Locate me"
      busy={busy}
      onPress={locate}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginVertical: space.xs } });
