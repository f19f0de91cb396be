// An airport's marker away from the map, as in the legend. It is drawn as vectors, to be sharp at any size.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { MARKER_SIZES, type MarkerLook } from '../../core/map/types';
import { markerSvg } from './markerDrawing';

interface MarkerIconProps {
  look: MarkerLook;
  size?: number;
}

export function MarkerIcon({ look, size = MARKER_SIZES[look.type] }: MarkerIconProps): ReactElement {
  return (
    <View aria-hidden>
      <SvgXml xml={markerSvg(look)} width={size} height={size} />
    </View>
  );
}
