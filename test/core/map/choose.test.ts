import { describe, expect, test } from 'vitest';
import { chooseSites } from '../../../core/map/choose';
import { NO_FILTER } from '../../../core/map/filter';
import { listView, tallyView } from '../../../core/map/inView';
import { MAX_MARKERS } from '../../../core/map/plan';
import { codes, IFR, LIFR, MVFR, observed, ONLY_POOR, site, VFR, viewOf } from './builders';

const hub = site('HUBB');
const neighbour = site('NEXT', 0.1, 0.1);
const strip = site('STRP', 0.2, 0, { type: 'small', reportChance: 5 });
const far = site('FARR', 10, 10);
const pool = [hub, neighbour, strip, far];
const chosen = (view) => codes(chooseSites(viewOf({ pool, ...view })));

describe('of airports too close to be told apart', () => {
  test('the most important is drawn until an answer is known', () => {
    expect(chosen({})).toEqual(['HUBB', 'FARR']);
  });

  test('one that is likely to report comes before a more important one that is not', () => {
    expect(chosen({ pool: [{ ...hub, reportChance: 38 }, neighbour] })).toEqual(['NEXT']);
  });

  test.each([
    ['no report', null],
    ['a NIL report', 'NIL'],
    ['a report of four hours ago', observed(VFR, 4)],
  ])('one with %s gives way to one that reports', (_, answer) => {
    expect(chosen({ answers: { HUBB: answer, NEXT: null, STRP: VFR } })).toEqual(['STRP', 'FARR']);
  });

  test('a cached report does not displace a likely one that is still loading', () => {
    expect(chosen({ answers: { NEXT: VFR } })).toEqual(['HUBB', 'FARR']);
  });

  test('worse weather is drawn among airports of one size, but a strip does not displace a hub', () => {
    expect(chosen({ answers: { HUBB: VFR, NEXT: MVFR, STRP: LIFR } })).toEqual(['NEXT', 'FARR']);
  });

  test('a weather filter keeps the worst', () => {
    expect(chosen({ filter: ONLY_POOR, answers: { HUBB: VFR, NEXT: IFR, STRP: LIFR, FARR: MVFR } })).toEqual([
      'STRP',
    ]);
  });

  test('favourites and the selected airport are all drawn, in place of the others', () => {
    expect(chosen({ favourites: [strip, neighbour], pinned: [neighbour] })).toEqual(['NEXT', 'STRP', 'FARR']);
  });

  test('the worst along the route is drawn, even where the zoom leaves its type out', () => {
    const answers = { HUBB: VFR, NEXT: MVFR, STRP: IFR };
    expect(chosen({ pool: [hub, neighbour], corridor: [neighbour, strip], answers })).toEqual(['STRP']);
  });
});

test.each([
  ['MVFR', 'no report', { NEAR: MVFR, HUBB: null }, ['HUBB', 'NEAR']],
  ['IFR', 'VFR', { NEAR: IFR, HUBB: VFR }, ['HUBB', 'NEAR']],
  ['IFR', 'IFR', { NEAR: IFR, HUBB: IFR }, ['HUBB']],
  ['VFR', 'no report', { NEAR: VFR, HUBB: null }, ['HUBB']],
])('a waypoint hides only weather that is no worse: %s beside %s', (_, __, answers, drawn) => {
  expect(chosen({ pool: [hub, site('NEAR', 0, 2)], pinned: [hub], answers })).toEqual(drawn);
});

test('a filter hides a favourite that does not match, but not the selected airport', () => {
  expect(
    chosen({ filter: ONLY_POOR, favourites: [hub], pinned: [far], answers: { HUBB: VFR, FARR: VFR } }),
  ).toEqual(['FARR']);
});

test('"Only hazards" finds a thunderstorm in VFR, and not one of four hours ago', () => {
  const storm = '24010KT 9999 TS FEW040CB 25/18 Q1010';
  const answers = { HUBB: LIFR, STRP: storm, FARR: observed(storm, 4) };
  expect(chosen({ filter: { ...NO_FILTER, onlyHazards: true }, answers })).toEqual(['STRP']);
});

test('the cap holds against airports packed as tightly as the spacing allows, and spares the selected one', () => {
  const stepDeg = (29.2 * 360) / (256 * 2 ** 8);
  const lattice = Array.from({ length: 1600 }, (_, index) =>
    site(
      `L${index}`,
      (Math.floor(index / 40) - 20) * stepDeg * 0.87,
      ((index % 40) - 20 + (Math.floor(index / 40) % 2) / 2) * stepDeg,
    ),
  );
  const answers = Object.fromEntries(lattice.map(({ icao }) => [icao, IFR]));
  const drawn = chosen({
    pool: lattice,
    pinned: [site('LAST')],
    answers,
    filter: ONLY_POOR,
    camera: { zoom: 8 },
  });
  expect(drawn).toHaveLength(MAX_MARKERS);
  expect(drawn).toContain('LAST');
});

test('the list and the count take in the airports that thinning hides, and none outside the frame', () => {
  const answers = { HUBB: VFR, NEXT: IFR, STRP: LIFR, FARR: null, AWAY: LIFR };
  const given = { pool: [...pool, site('AWAY', 0, 90)], favourites: [hub], answers };
  expect(codes(listView(viewOf(given)))).toEqual(['STRP', 'NEXT', 'HUBB', 'FARR']);
  const filtered = viewOf({ ...given, filter: ONLY_POOR });
  expect(tallyView(filtered, chooseSites(filtered))).toEqual({ shown: 1, matches: 2, rated: 3 });
});

test('within a category, the list starts with the thickest weather', () => {
  const answers = {
    HUBB: '24010KT 9999 OVC004',
    NEXT: '00000KT 0050 FG VV001',
    STRP: LIFR,
    FARR: '24010KT CAVOK',
  };
  expect(codes(listView(viewOf({ pool, answers })))).toEqual(['NEXT', 'STRP', 'HUBB', 'FARR']);
});
