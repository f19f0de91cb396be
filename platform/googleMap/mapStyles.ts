// Google's base map in the app's colours, without the shops, sights and signs that would compete with markers.
import { mapValues } from 'es-toolkit';
import type { MapStyleElement } from 'react-native-maps';
import { MAP_COLORS } from '../../theme/mapColors';

function paint(featureType: string, elementType: string, color: string): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function show(featureType: string, elementType: string, visibility: 'on' | 'off'): MapStyleElement {
  return { featureType, elementType, stylers: [{ visibility }] };
}

/** A later rule overrides an earlier one. */
export const MAP_STYLES = mapValues(MAP_COLORS, (colors) => [
  paint('all', 'geometry', colors.land),
  paint('all', 'labels.text.fill', colors.label),
  paint('all', 'labels.text.stroke', colors.land),
  paint('water', 'geometry', colors.sea),
  paint('water', 'labels.text.stroke', colors.sea),
  paint('administrative', 'geometry.stroke', colors.border),
  paint('road', 'geometry', colors.road),
  paint('transit.station.airport', 'geometry', colors.airfield),
  show('all', 'labels.icon', 'off'),
  show('poi', 'all', 'off'),
  show('road', 'labels', 'off'),
  show('administrative.neighborhood', 'all', 'off'),
  show('administrative.land_parcel', 'all', 'off'),
  show('transit', 'all', 'off'),
  show('transit.station.airport', 'geometry', 'on'),
]);
