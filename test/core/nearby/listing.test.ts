import { expect, test } from 'vitest';
import { nearbyAirports } from '../../../core/airports/nearby';
import { listed } from '../../../core/nearby/listing';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const BRUSSELS = { lat: 50.85, lon: 4.35 };
const around = await nearbyAirports(openBundledAirports(), BRUSSELS, { radiusKm: 200 });

test('lists the 20 closest', () => {
  expect(listed(around, 200)).toEqual(around.slice(0, 20));
});

test('the radius includes its edge and nothing beyond', () => {
  const rows = [49.9, 50, 50.1].map((distanceKm) => ({ ...around[0]!, distanceKm }));
  expect(listed(rows, 50)).toEqual(rows.slice(0, 2));
});
