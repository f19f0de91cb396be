import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { compassPoint } from '../../../core/units/compass';
import { metresToSm } from '../../../core/units/convert';
import { createFormat } from '../../../core/units/format';
import { filedMetar } from '../scratchStorage';

const formatWith = (settings = {}) => createFormat({ ...DEFAULT_SETTINGS, ...settings });
const report = (body) => filedMetar('KSFO', Date.UTC(2027, 0, 5), body);

test.each([
  ['temperature', 20, { tempUnit: 'F' }, '68 °F'],
  ['temperature', -0.2, {}, '0 °C'],
  ['temperature', -40, { tempUnit: 'F' }, '−40 °F'],
  ['speed', 10, { windUnit: 'km/h' }, '19 km/h'],
  ['speed', 10, { windUnit: 'm/s' }, '5 m/s'],
  ['height', 25_000, {}, '25,000 ft'],
  ['height', -1266, {}, '−1,266 ft'],
  ['height', 0, {}, '0 ft'],
  ['height', null, {}, '–'],
  ['height', 1000, { altUnit: 'm' }, '305 m'],
  ['pressure', 1013.25, { pressureUnit: 'inHg' }, '29.92 inHg'],
  ['pressure', 1013.25, {}, '1013 hPa'],
  ['distance', 185.2, { distUnit: 'NM' }, '100 NM'],
  ['distance', 4, { distUnit: 'mi' }, '2.5 mi'],
])('%s %s with %o is %s', (kind, value, settings, text) => {
  expect(formatWith(settings)[kind](value).text).toBe(text);
});

test.each([
  ['1 3/4SM', '1 3/4 SM', '2,800 m'],
  ['1/16SM', '1/16 SM', '100 m'],
  ['M1/4SM', '<1/4 SM', '<400 m'],
  ['10SM', '10+ SM', '16+ km'],
  ['9999', '6+ SM', '10+ km'],
  ['4800', '2.9 SM', '4,800 m'],
  ['1600', '0.99 SM', '1,600 m'],
  ['5000', '3.1 SM', '5 km'],
  ['20KM', '12 SM', '20 km'],
])('visibility %s is %s or %s, never more than was reported', (group, miles, metric) => {
  const { visibilitySm, visibilityBound } = report(`24010KT ${group} NSC`);
  expect(formatWith().visibility(visibilitySm, visibilityBound).text).toBe(miles);
  expect(formatWith({ visUnit: 'km' }).visibility(visibilitySm, visibilityBound).text).toBe(metric);
});

test.each([
  [3, '4,828 m'],
  [5, '8,047 m'],
  [metresToSm(7500), '7.5 km'],
])('a limit of %s SM is %s', (sm, text) => {
  expect(formatWith({ visUnit: 'km' }).visibilityLimit(sm).text).toBe(text);
});

test('every reportable visibility and altimeter setting shows as it was reported', () => {
  const format = formatWith({ visUnit: 'km', pressureUnit: 'inHg' });
  for (let metres = 0; metres < 5000; metres += metres < 800 ? 50 : 100) {
    expect(format.visibility(metresToSm(metres)).value.replace(',', '')).toBe(String(metres));
  }
  fc.assert(
    fc.property(fc.integer({ min: 2800, max: 3150 }), (setting) => {
      expect(format.pressure(report(`10SM CLR A${setting}`).altimeterHpa).value).toBe(
        (setting / 100).toFixed(2),
      );
    }),
  );
});

test.each([
  ['00000KT CLR', 'Calm', 'None'],
  ['VRB03KT OVC000', 'VRB 3 kt', '0 ft'],
  ['36012G25KT BKN/// OVC020', '360° 12G25 kt', '≤2,000 ft'],
  ['/////KT 9999', '–', '–'],
])('%s has wind %s and ceiling %s', (body, wind, ceiling) => {
  expect([formatWith().wind(report(body)).text, formatWith().ceiling(report(body)).text]).toEqual([
    wind,
    ceiling,
  ]);
});

test('directions round to the nearest compass point, on both sides of north', () => {
  expect([0, 22, 23, 240, 338, 360].map(compassPoint)).toEqual([
    'north',
    'north',
    'north-east',
    'south-west',
    'north',
    'north',
  ]);
});
