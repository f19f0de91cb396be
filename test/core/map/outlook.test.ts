import { expect, test } from 'vitest';
import { STANDARD_RULES } from '../../../core/category/rules';
import { NO_DATA_COLOR, SWATCHES } from '../../../core/category/swatches';
import { describeBasis, forecastTimeAt } from '../../../core/map/forecastTime';
import { createMarkerMaker } from '../../../core/map/markers';
import { createMapWeather, givenUp } from '../../../core/map/outlook';
import { forecastAt } from '../../../core/reports/forecast';
import { march, taf } from '../reports/builders';
import { IFR, momentAt, observed, site, stored, VFR, weatherOf } from './builders';

const field = site('EGPF');
const markerIn = (weather, time = null) => createMarkerMaker()([field], weather, momentAt(time), null)[0];

test.each([
  [IFR, 'IFR', SWATCHES.red, false],
  [observed(IFR, 2), 'IFR, stale', SWATCHES.red, true],
  ['24010KT 9999 15/08 Q1015', 'VFR, partial report', SWATCHES.green, true],
  [observed(IFR, 4), 'Too old', NO_DATA_COLOR, false],
  [null, 'No report', NO_DATA_COLOR, false],
])('marker %# says and shows its verdict', (answer, words, color, hollow) => {
  expect(markerIn(weatherOf({ EGPF: answer }))).toMatchObject({
    label: `EGPF, EGPF Field, ${words}`,
    color,
    hollow,
  });
});

test('after a failure, what is cached stands and the rest is no longer loading', () => {
  expect(markerIn(givenUp(weatherOf({ EGPF: IFR }))).label).toMatch(/IFR$/);
  expect(markerIn(givenUp(weatherOf({}))).label).toMatch(/Not loaded$/);
});

test('a marker is made anew only when its weather, colour or selection changes', () => {
  const make = createMarkerMaker();
  const lime = {
    ...momentAt(),
    rules: { ...STANDARD_RULES, VFR: { ...STANDARD_RULES.VFR, color: SWATCHES.lime } },
  };
  const markers = [
    [IFR, momentAt(), null],
    [IFR, momentAt(), 'KSFO'],
    [VFR, momentAt(), null],
    [VFR, lime, null],
    [VFR, lime, 'EGPF'],
  ].map(([groups, moment, selected]) => make([field], weatherOf({ EGPF: groups }), moment, selected)[0]);
  expect(markers.map((marker) => markers.indexOf(marker))).toEqual([0, 0, 2, 3, 4]);
});

const CHANGEABLE =
  '24010KT 9999 FEW040 TEMPO 1514/1516 BKN008 PROB30 1518/1520 0400 FG PROB40 TEMPO 1521/1523 BKN020 TEMPO 1523/1524 24015G25KT';

test.each([
  [23, 'forecast VFR', 'VFR prevailing, and in the TEMPO'],
  [13, 'forecast VFR', 'VFR prevailing'],
  [15, 'forecast IFR', 'IFR at times (TEMPO), otherwise VFR'],
  [19, 'forecast LIFR', '30% chance of LIFR (PROB30), otherwise VFR'],
  [22, 'forecast MVFR', '40% chance of MVFR (PROB40 TEMPO), otherwise VFR'],
])('at %s:00 a marker takes the worst in force, %s, and the callout says which', (hour, words, basis) => {
  const time = march(15, hour);
  expect(markerIn(weatherOf({ EGPF: CHANGEABLE }, time), time).label).toBe(`EGPF, EGPF Field, ${words}`);
  expect(describeBasis(forecastAt(taf(CHANGEABLE), time, STANDARD_RULES))).toBe(basis);
});

test('a time beyond the TAF is grey', () => {
  const time = march(16, 18);
  expect(markerIn(weatherOf({ EGPF: CHANGEABLE }, time), time).color).toBe(NO_DATA_COLOR);
});

test('a METAR never colours a forecast, nor a TAF the present', () => {
  const later = momentAt(march(15, 15));
  expect(markerIn(createMapWeather([stored({ EGPF: VFR })], later)).color).toBe(NO_DATA_COLOR);
  expect(markerIn(createMapWeather([stored({ EGPF: CHANGEABLE }, 'taf')], momentAt())).color).toBe(
    NO_DATA_COLOR,
  );
});

test('the scrubber steps from the present through the coming whole hours', () => {
  expect([0, 1, 24].map((step) => forecastTimeAt(step, march(15, 12, 40)))).toEqual([
    null,
    march(15, 13),
    march(16, 12),
  ]);
});
