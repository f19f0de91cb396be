// Reading the regions that Google's map reports on each platform.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latAt, mercatorY, worldPoints, wrapLongitude } from '../../../core/map/mercator';
import { cameraOfRegion, lowestZoom, paddedTarget } from '../../../core/map/region';
import type { Camera } from '../../../core/map/types';

const FRAME = { width: 390, height: 844 };

/** What react-native-maps reports when Google's camera is aimed at `target`. */
function reportedRegion(platform: string, target: Camera, bottomInset: number) {
  const world = worldPoints(target.zoom);
  const [north, south] = [-1, 1].map((side) =>
    latAt(mercatorY(target.lat) + (side * (FRAME.height - bottomInset)) / 2 / world),
  );
  const span = (FRAME.width / world) * 360;
  const [west, east] = [-1, 1].map((side) => wrapLongitude(target.lon + (side * span) / 2));
  return {
    latitude: (north + south) / 2,
    latitudeDelta: north - south,
    ...(platform === 'iOS'
      ? { longitude: west + span / 2, longitudeDelta: span }
      : { longitude: target.lon, longitudeDelta: east - west }),
  };
}

const between = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
const cameras = fc.record({
  lat: between(-80, 65),
  lon: fc.oneof(between(-180, 180), between(179, 181).map(wrapLongitude)),
  zoom: between(3, 16),
});

test.each(['iOS', 'Android'])('a camera sent to %s comes back the same, whatever the padding', (platform) => {
  fc.assert(
    fc.property(cameras, between(0, 500), (camera, inset) => {
      const region = reportedRegion(platform, { ...camera, ...paddedTarget(camera, inset) }, inset);
      const { lat, lon, zoom } = cameraOfRegion(region, FRAME);
      expect(lat).toBeCloseTo(camera.lat, 5);
      expect(wrapLongitude(lon - camera.lon)).toBeCloseTo(0, 5);
      expect(Math.abs(lon)).toBeLessThanOrEqual(180);
      expect(zoom).toBeCloseTo(camera.zoom, 5);
    }),
  );
});

test.each([320, 430, 1366])('a frame %i points wide never shows half the world', (width) => {
  expect(width / worldPoints(lowestZoom(width))).toBeLessThan(0.5);
});
