// A position as react-native-maps spells it.
import type { LatLng } from 'react-native-maps';
import type { Position } from '../../core/geo/greatCircle';

export const toLatLng = ({ lat, lon }: Position): LatLng => ({ latitude: lat, longitude: lon });
