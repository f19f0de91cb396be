import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findAirport } from '../../../core/airports/lookup';
import { areaOf, project, within } from '../../../core/map/area';
import { cameraFitting, cameraUncovering, WORLD_CAMERA } from '../../../core/map/camera';
import { countryCamera } from '../../../core/map/countryCamera';
import { linkedCamera, readMapLink } from '../../../core/map/link';
import { worldPoints } from '../../../core/map/mercator';
import { legLine } from '../../../core/route/corridor';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const db = openBundledAirports();
const frame = { width: 390, height: 844, top: 70, bottom: 400 };

function showsAll(camera, positions) {
  const area = areaOf({ ...camera, ...frame });
  const points = worldPoints(camera.zoom);
  const clear = {
    ...area,
    north: area.north + frame.top / points,
    south: area.south - frame.bottom / points,
  };
  return within(clear, positions.map(project)).length === positions.length;
}

test('any great circle is fitted between the controls', () => {
  const places = fc.record({
    lat: fc.integer({ min: -60, max: 80 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(places, places, (from, to) =>
      showsAll(cameraFitting(legLine(from, to), frame), legLine(from, to)),
    ),
  );
});

test('a hop across the date line is fitted closely, not the long way round', () => {
  expect(
    cameraFitting(
      [
        { lat: -17, lon: 179 },
        { lat: -17, lon: -179 },
      ],
      frame,
    ).zoom,
  ).toBeGreaterThan(7);
});

test('the map moves to uncover an airport under the callout, and for no other', () => {
  const camera = { lat: 50, lon: 8, zoom: 8 };
  const covered = { lat: 49, lon: 8.2 };
  expect(showsAll(cameraUncovering(covered, camera, frame), [covered])).toBe(true);
  expect(cameraUncovering({ lat: 50.5, lon: 8 }, camera, frame)).toBeNull();
  expect(cameraUncovering({ lat: 40, lon: 8 }, camera, frame)).toBeNull();
});

test.each([
  ['US', 'KDEN', 2],
  ['GB', 'EGSS', 4.5],
  ['DE', 'EDDF', 4],
  ['FJ', 'NFNA', 5],
  ['SG', 'WSSS', 7],
])('%s opens on its mainland', async (country, code, leastZoom) => {
  const camera = await countryCamera(db, country, frame);
  expect(showsAll(camera, [await findAirport(db, code)])).toBe(true);
  expect(camera.zoom).toBeGreaterThan(leastZoom);
});

test('an unknown country opens on the world', async () => {
  expect(await countryCamera(db, null, frame)).toEqual(WORLD_CAMERA);
});

describe('a link', () => {
  const present = { lat: 1, lon: 2, zoom: 3 };

  test.each([
    [
      { lat: '37.6', lon: '-122.4', zoom: '0' },
      { lat: 37.6, lon: -122.4, zoom: 0 },
    ],
    [
      { lat: ' 50,5', lon: '190' },
      { lat: 50.5, lon: -170, zoom: 8 },
    ],
    [
      { lat: '0', lon: '0', zoom: '99' },
      { lat: 0, lon: 0, zoom: 8 },
    ],
    [
      { lat: '91', lon: '8', zoom: '6' },
      { ...present, zoom: 6 },
    ],
    [{ lat: '50' }, present],
    [{ lat: '', lon: '', zoom: '' }, present],
    [{ lat: 'NaN', lon: 'Infinity', zoom: '0x10' }, present],
  ])('with %j leads to %j', (params, camera) => {
    expect(linkedCamera(readMapLink(params), present)).toEqual(camera);
  });

  test('names an airport in any case, and nothing that is not a code', () => {
    expect(['ksfo ', 'KSFO; --', ''].map((airport) => readMapLink({ airport }).airport)).toEqual([
      'KSFO',
      null,
      null,
    ]);
  });
});
