// The Google adapter, down to the native views and commands of react-native-maps.
import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { SWATCHES } from '../../core/category/swatches';
import type { MapMarker } from '../../core/map/types';
import { GoogleMap } from '../../platform/googleMap/GoogleMap';
import type { MapHandle, MapProps } from '../../state/services';
import { type Appearance, AppearanceContext } from '../../theme';
import { MAP_COLORS } from '../../theme/mapColors';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('react-native-maps', () => {
  // The library asks as it loads whether Google's views are in the build.
  jest.requireActual<typeof import('react-native')>('react-native').UIManager.hasViewManagerConfig = () =>
    true;
  return jest.requireActual('react-native-maps');
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const FRAME = { width: 384, height: 800 };
const setCamera = jest.spyOn(MapView.prototype, 'setCamera');
const animateCamera = jest.spyOn(MapView.prototype, 'animateCamera');
const markerRenders = jest.spyOn(Marker.prototype, 'render');

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

function airport(icao: string, more: Partial<MapMarker> = {}): MapMarker {
  return {
    icao,
    lat: 0,
    lon: 0,
    type: 'small',
    color: SWATCHES.green,
    hollow: false,
    selected: false,
    label: icao,
    ...more,
  };
}

const send = (event: string, nativeEvent = {}) =>
  fireEvent(screen.getByTestId('map'), event, { nativeEvent });
const pins = () => screen.UNSAFE_queryAllByType(Marker);
const pinIds = () => pins().map(({ props }) => props.identifier);
const pin = (id: string) => pins().find(({ props }) => props.identifier === id)!;
const nextFrame = () => act(() => void jest.runOnlyPendingTimers());

function mount(initial: Partial<MapProps> = {}, { ready = true } = {}) {
  const props = {
    ref: createRef<MapHandle>(),
    onRest: jest.fn(),
    onMarkerPress: jest.fn(),
    onBackgroundPress: jest.fn(),
  };
  const tree = (changed: Partial<MapProps> = {}, appearance: Appearance = 'light') => (
    <AppearanceContext value={appearance}>
      <GoogleMap
        initialCamera={{ lat: 0, lon: 0, zoom: 5 }}
        markers={[]}
        route={[]}
        userPosition={null}
        bottomInset={0}
        {...props}
        {...initial}
        {...changed}
      />
    </AppearanceContext>
  );
  render(tree());
  send('layout', { layout: FRAME });
  if (ready) send('mapReady');
  return { ...props, update: (...changes: Parameters<typeof tree>) => screen.rerender(tree(...changes)) };
}

test('reports its first view even if Google never loads', () => {
  const { onRest } = mount({}, { ready: false });
  expect(onRest.mock.calls).toEqual([[{ lat: 0, lon: 0, zoom: 5, ...FRAME }]]);
});

if (Platform.OS === 'android')
  test('draws a marker as a childless image that tracks nothing', () => {
    mount({ markers: [airport('KSFO')] });
    expect(pin('KSFO').props).toMatchObject({ image: expect.anything(), tracksViewChanges: false });
    expect(pin('KSFO').props.children).toBeUndefined();
  });
else
  test('draws a marker as one image child, tracked only until it has loaded', () => {
    mount({ markers: [airport('KSFO')] });
    const picture = pin('KSFO').findByType(Image);
    expect(picture.props.style).toEqual({ width: 20, height: 20 });
    expect(pin('KSFO').props.image).toBeUndefined();
    expect(pin('KSFO').props.tracksViewChanges).toBe(true);
    fireEvent(picture, 'load');
    expect(pin('KSFO').props.tracksViewChanges).toBe(false);
  });

test('adds many markers over several frames, and removes them at once', () => {
  const markers = Array.from({ length: 150 }, (_, index) => airport(`K${100 + index}`));
  const { update } = mount({ markers });
  expect(pins()).toHaveLength(60);
  nextFrame();
  nextFrame();
  expect(pins()).toHaveLength(150);
  update({ markers: markers.slice(-2) });
  expect(pinIds()).toEqual(['K248', 'K249']);
});

test('after a pan, renders only the markers that changed and keeps the rest in order', () => {
  const [kept, alsoKept] = [airport('KOAK'), airport('KSFO')];
  const { update } = mount({ markers: [kept, alsoKept, airport('KPAO'), airport('KHWD')] });
  nextFrame();
  markerRenders.mockClear();
  update({ markers: [alsoKept, airport('KSJC'), airport('KPAO', { color: SWATCHES.red }), kept] });
  nextFrame();
  expect(markerRenders.mock.contexts.map((marker: any) => marker.props.identifier)).toEqual(['KPAO', 'KSJC']);
  expect(pinIds()).toEqual(['KOAK', 'KPAO', 'KSFO', 'KSJC']);
});

test('puts the selected airport on top, in a halo, and the user underneath', () => {
  mount({
    markers: [airport('KOAK'), airport('KSFO', { lat: 3, selected: true })],
    userPosition: { lat: 1, lon: 2 },
  });
  expect(pin('halo').props.coordinate).toEqual({ latitude: 3, longitude: 0 });
  expect(pin('KSFO').props.zIndex).toBeGreaterThan(pin('KOAK').props.zIndex);
  expect(pin('KOAK').props.zIndex).toBeGreaterThan(pin('user').props.zIndex);
});

test('counts a tap on or beside a marker once, and any other as the background', () => {
  const { onMarkerPress, onBackgroundPress } = mount({
    markers: [airport('KOAK'), airport('KSFO', { lon: 1.5 })],
  });
  const onMarker = { action: 'marker-press', coordinate: { latitude: 0, longitude: 0 } };
  send('markerPress', onMarker);
  send('press', onMarker);
  send('press', { action: 'press', coordinate: { latitude: 0, longitude: 0.8 } });
  expect(onBackgroundPress).not.toHaveBeenCalled();
  send('press', { action: 'press', coordinate: { latitude: 2, longitude: 0 } });
  expect(onMarkerPress.mock.calls).toEqual([['KOAK'], ['KSFO']]);
  expect(onBackgroundPress).toHaveBeenCalledTimes(1);
});

test("reads this platform's region across the date line", () => {
  const { onRest } = mount();
  const span =
    Platform.OS === 'ios'
      ? { longitude: 190, longitudeDelta: 67.5 }
      : { longitude: -170, longitudeDelta: -292.5 };
  send('regionChangeComplete', { region: { latitude: 0, latitudeDelta: 114.65, ...span } });
  expect(onRest).toHaveBeenLastCalledWith({ lat: expect.closeTo(0, 1), lon: -170, zoom: 3, ...FRAME });
});

test('flies to a camera, or jumps there under Reduce Motion', () => {
  const { ref, update } = mount();
  ref.current!.moveTo({ lat: 0, lon: 20, zoom: 7 });
  jest.mocked(useReducedMotion).mockReturnValue(true);
  update();
  ref.current!.moveTo({ lat: 0, lon: 30, zoom: 8 });
  expect(animateCamera.mock.calls).toEqual([
    [{ center: { latitude: 0, longitude: 20 }, zoom: 7 }, { duration: 400 }],
  ]);
  expect(setCamera).toHaveBeenLastCalledWith({ center: { latitude: 0, longitude: 30 }, zoom: 8 });
});

test('makes a move that was asked for before Google was ready', () => {
  const { ref } = mount({}, { ready: false });
  ref.current!.moveTo({ lat: 0, lon: 20, zoom: 7 });
  send('mapReady');
  expect(setCamera.mock.calls).toEqual([[{ center: { latitude: 0, longitude: 20 }, zoom: 7 }]]);
});

test('holds the view still when the panel grows, but never fights a drag', () => {
  const { update } = mount();
  update({ bottomInset: 200 });
  expect(screen.getByTestId('map').props.mapPadding.bottom).toBe(200);
  // 100 points north of the equator at zoom 5.
  expect(setCamera).toHaveBeenLastCalledWith({
    center: { latitude: expect.closeTo(4.39), longitude: 0 },
    zoom: 5,
  });
  setCamera.mockClear();
  send('regionChangeStart', { isGesture: true });
  update({ bottomInset: 300 });
  expect(setCamera).not.toHaveBeenCalled();
});

test('restyles the map and its route when the appearance changes', () => {
  const { update } = mount({
    route: [
      { lat: 50, lon: 179 },
      { lat: 51, lon: -179 },
    ],
  });
  update({}, 'dark');
  expect(screen.getByTestId('map').props.customMapStyleString).toContain(MAP_COLORS.dark.sea);
  expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
    geodesic: true,
    strokeColor: MAP_COLORS.dark.route,
  });
});
