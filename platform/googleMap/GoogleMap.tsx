// The phone's map: Google's, through react-native-maps. It draws the view and nothing else.
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type LatLng, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { SIGN_IMAGES } from '../../assets/markers';
import type { Position } from '../../core/geo/greatCircle';
import { tappedMarker } from '../../core/map/tappedMarker';
import { type MapMarker, MARKER_SIZES } from '../../core/map/types';
import type { MapProps } from '../../state/services';
import { size, useAppearance } from '../../theme';
import { MAP_COLORS, ROUTE_WIDTH_POINTS } from '../../theme/mapColors';
import type { Sign } from '../../ui/map/markerDrawing';
import { markerImage, markerLevel, SIGN_LEVEL } from '../../ui/map/markerImages';
import { toLatLng } from './latLng';
import { MAP_STYLES } from './mapStyles';
import { Pin } from './Pin';
import { useBatchedMarkers } from './useBatchedMarkers';
import { useGoogleCamera } from './useGoogleCamera';

const AirportPin = memo(function AirportPin({ marker }: { marker: MapMarker }): ReactElement {
  const level = markerLevel(marker);
  return (
    <Pin
      key={level}
      id={marker.icao}
      position={marker}
      image={markerImage(marker)}
      size={MARKER_SIZES[marker.type]}
      level={level}
    />
  );
});

function SignPin({ sign, position }: { sign: Sign; position: Position }): ReactElement {
  const image = SIGN_IMAGES[sign][useAppearance()];
  return <Pin id={sign} position={position} image={image} size={size.target} level={SIGN_LEVEL} />;
}

export function GoogleMap(props: MapProps): ReactElement {
  const { route, userPosition, onMarkerPress, onBackgroundPress } = props;
  const appearance = useAppearance();
  const { camera, cameraProps } = useGoogleCamera(props);
  const markers = useBatchedMarkers(props.markers);
  const selected = markers.find((marker) => marker.selected);
  const routeLine = useMemo(() => route.map(toLatLng), [route]);

  function pressAt({ latitude: lat, longitude: lon }: LatLng): void {
    const marker = tappedMarker(markers, { lat, lon }, camera.current.zoom);
    if (marker) onMarkerPress(marker.icao);
    else onBackgroundPress();
  }

  return (
    <MapView
      {...cameraProps}
      provider={PROVIDER_GOOGLE}
      testID="map"
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[appearance]}
      // Android reads this only once, so Google's own dark scheme stays off and the style does the work.
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      showsBuildings={false}
      onMarkerPress={({ nativeEvent }) => pressAt(nativeEvent.coordinate)}
      // A marker's press also bubbles up to here.
      onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && pressAt(nativeEvent.coordinate)}
    >
      {routeLine.length > 0 && (
        <Polyline
          geodesic
          coordinates={routeLine}
          strokeColor={MAP_COLORS[appearance].route}
          strokeWidth={ROUTE_WIDTH_POINTS}
        />
      )}
      {userPosition && <SignPin sign="user" position={userPosition} />}
      {selected && <SignPin sign="halo" position={selected} />}
      {markers.map((marker) => (
        <AirportPin key={marker.icao} marker={marker} />
      ))}
    </MapView>
  );
}
