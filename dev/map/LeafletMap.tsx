// The browser's map: Leaflet over offline outlines, with the same markers as the phone's.
import 'leaflet/dist/leaflet.css';
import './map.css';
import type { Map as Leaflet } from 'leaflet';
import { type ReactElement, useEffect, useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { longitudeNear } from '../../core/map/mercator';
import type { MapProps } from '../../state/services';
import { font, space, useAppearance } from '../../theme';
import { MAP_COLORS } from '../../theme/mapColors';
import { createMap } from './createMap';
import { LandLayer } from './LandLayer';
import { type Outlines, worldOutlines } from './outlines';
import { Overlays } from './Overlays';

/** The land lets the first markers go ahead of it, for at most this long. */
const LAND_WAIT_MS = 400;

export function LeafletMap({ ref, ...props }: MapProps): ReactElement {
  const { markers, route, userPosition, bottomInset } = props;
  const appearance = useAppearance();
  const colors = MAP_COLORS[appearance];
  const selected = markers.find((marker) => marker.selected);
  const [outlines, setOutlines] = useState<Outlines | null>(null);
  const element = useRef<HTMLDivElement>(null);
  const map = useRef<Leaflet>(null);
  const overlays = useRef<Overlays>(null);
  const latest = useRef(props);

  useLayoutEffect(() => {
    latest.current = props;
  });

  useLayoutEffect(() => {
    const created = createMap(element.current!, () => latest.current);
    map.current = created;
    overlays.current = new Overlays(created, (icao) => latest.current.onMarkerPress(icao));
    return () => void created.remove();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      moveTo({ lat, lon, zoom }) {
        const leaflet = map.current!;
        const target = { lat, lng: longitudeNear(lon, leaflet.getCenter().lng) };
        // Leaflet times a flight by Date, so none would end with the clock held at the time of a recording.
        leaflet.setView(target, zoom, { animate: false });
      },
    }),
    [],
  );

  const hasMarkers = markers.length > 0;
  useEffect(() => {
    const wait = setTimeout(() => setOutlines(worldOutlines()), hasMarkers ? 0 : LAND_WAIT_MS);
    return () => clearTimeout(wait);
  }, [hasMarkers]);

  useEffect(() => {
    if (!outlines) return;
    const land = new LandLayer(outlines, colors).addTo(map.current!);
    return () => void land.remove();
  }, [outlines, colors]);

  useLayoutEffect(() => overlays.current!.showMarkers(markers), [markers]);
  useEffect(() => overlays.current!.showRoute(route, appearance), [route, appearance]);
  useEffect(() => {
    if (selected) return overlays.current!.showSign('halo', selected, appearance);
  }, [selected, appearance]);
  useEffect(() => {
    if (userPosition) return overlays.current!.showSign('user', userPosition, appearance);
  }, [userPosition, appearance]);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.sea }]}>
      <div ref={element} role="group" aria-label="Map of airports" data-testid="map" />
      <Text style={[styles.credit, { bottom: bottomInset + space.xs, color: colors.label }]}>
        Natural Earth
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    left: space.lg,
    fontFamily: font.regular,
    fontSize: 10,
    pointerEvents: 'none',
  },
});
