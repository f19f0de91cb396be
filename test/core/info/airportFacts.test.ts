import { expect, test } from 'vitest';
import { findAirport } from '../../../core/airports/lookup';
import { airportFacts, frequencyLine, runwayLine } from '../../../core/info/airportFacts';
import { inDecimalDegrees, inDegreesAndMinutes } from '../../../core/info/coordinates';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { createFormat } from '../../../core/units/format';
import { openBundledAirports } from '../../stand-ins/nodeDatabase';

const db = openBundledAirports();
const metric = createFormat({ ...DEFAULT_SETTINGS, altUnit: 'm' });

test.each([
  [51.4706, -0.4619, '51.4706° N, 0.4619° W', 'N51°28.24′ W000°27.71′'],
  [-90, 0, '90.0000° S, 0.0000° E', 'S90°00.00′ E000°00.00′'],
  [-8.99999, 179.05, '9.0000° S, 179.0500° E', 'S09°00.00′ E179°03.00′'],
])('writes %s, %s both ways', (lat, lon, decimal, minutes) => {
  expect(inDecimalDegrees({ lat, lon })).toBe(decimal);
  expect(inDegreesAndMinutes({ lat, lon })).toBe(minutes);
});

test('an unknown elevation is not sea level, and an unknown city says so', async () => {
  const airport = (await findAirport(db, 'EHAM'))!;
  const facts = (changes: object) =>
    Object.fromEntries(
      airportFacts({ ...airport, ...changes }, metric).map(({ label, value }) => [label, value]),
    );
  expect(facts({ elevationFt: null, city: null })).toMatchObject({ Elevation: 'Unknown', City: 'Unknown' });
  expect(facts({ elevationFt: 0 })).toMatchObject({ Elevation: '0 m', Country: 'Netherlands' });
});

test('no frequency in the database is rounded on screen', async () => {
  const all = await db.all<{ mhz: number }>('SELECT DISTINCT khz / 1000.0 AS mhz FROM frequency');
  const shown = all.map(({ mhz }) => Number(frequencyLine({ kind: 'TWR', label: '', mhz }).figure.value));
  expect(shown).toEqual(all.map(({ mhz }) => mhz));
});

test.each([
  ['TWR', 'North Tower', 118.705, 'Tower', 'North Tower', '118.705 MHz'],
  ['GND', 'GROUND', 121.9, 'Ground', '', '121.90 MHz'],
  ['GND', 'GND', 121.9, 'Ground', '', '121.90 MHz'],
  ['GND', 'GND/CLNC DEL', 121.7, 'Ground', 'GND/CLNC DEL', '121.70 MHz'],
  ['DEL', 'CLNC DEL', 135.05, 'Delivery', '', '135.05 MHz'],
  ['CTAF', 'CTAF', 122.9, 'CTAF', '', '122.90 MHz'],
  ['ATIS', 'Atis', 128, 'ATIS', '', '128.00 MHz'],
] as const)('a %s frequency labelled "%s" says each name once', (kind, label, mhz, title, detail, text) => {
  expect(frequencyLine({ kind, label, mhz })).toMatchObject({ title, detail, figure: { text } });
});

test('a runway says what is known of it and no more', () => {
  expect(
    runwayLine({ name: '09/27', lengthFt: 10_000, widthFt: 148, surface: 'asphalt', lighted: true }, metric),
  ).toMatchObject({ title: '09/27', detail: 'Asphalt · 45 m wide · Lighted', figure: { text: '3,048 m' } });
  expect(
    runwayLine({ name: null, lengthFt: null, widthFt: null, surface: null, lighted: false }, metric),
  ).toMatchObject({ title: 'Unnamed', detail: '', figure: { text: '–' } });
});
