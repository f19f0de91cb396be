// A picture centred on a place, put on the map in the way that each platform needs.
import { type ReactElement, useState } from 'react';
import { Image, type ImageRequireSource, Platform } from 'react-native';
import { type MapMarkerProps, Marker } from 'react-native-maps';
import type { Position } from '../../core/geo/greatCircle';
import { toLatLng } from './latLng';

interface PinProps {
  id: string;
  position: Position;
  image: ImageRequireSource;
  size: number;
  /** Android reads it only once, so a pin whose level changes needs a new key. */
  level: number;
}

const CENTRE = { x: 0.5, y: 0.5 };

function placement({ id, position, level }: Omit<PinProps, 'image' | 'size'>): MapMarkerProps {
  return { identifier: id, coordinate: toLatLng(position), anchor: CENTRE, zIndex: level };
}

/** Child views are slow here, while markers with the same `image` share one bitmap. */
function AndroidPin({ image, ...pin }: PinProps): ReactElement {
  return <Marker {...placement(pin)} image={image} tracksViewChanges={false} />;
}

/**
 * `image` loads through React Native's old bridge, which is gone, so the picture is a child view.
 * A tappable marker would recentre the map: its taps are left to the map instead.
 */
function IosPin({ image, size, ...pin }: PinProps): ReactElement {
  const [loadedImage, setLoadedImage] = useState<ImageRequireSource | null>(null);
  return (
    <Marker {...placement(pin)} tappable={false} tracksViewChanges={loadedImage !== image}>
      <Image source={image} style={{ width: size, height: size }} onLoad={() => setLoadedImage(image)} />
    </Marker>
  );
}

export const Pin = Platform.OS === 'ios' ? IosPin : AndroidPin;
