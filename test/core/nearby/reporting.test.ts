import { describe, expect, test } from 'vitest';
import { type AnyReport, bestNearby, firstUncheckedKm, reportingAmong } from '../../../core/nearby/reporting';
import { decodeMetar } from '../../../core/reports/decode/decodeMetar';
import { decodeTaf } from '../../../core/reports/decode/decodeTaf';
import { contextAt, march } from '../reports/builders';
import { neighbour } from './neighbours';

const NOW = march(10, 12);
const context = contextAt(NOW);
const metar = (text: string) => decodeMetar(`XAAA ${text}`, context);
const taf = (text: string) => decodeTaf(`TAF XAAA ${text}`, context);

const FINE = '24008KT 9999 SCT030 12/06 Q1015';
const fresh = metar(`101030Z ${FINE}`);
const stale = metar(`101029Z ${FINE}`);

/** Takes each report by its distance in km, and gives the distance of the one chosen. */
function chosenKm(reports: Record<number, AnyReport | null>) {
  const around = Object.keys(reports).map((km) => neighbour(Number(km), { icao: km }));
  const latest = new Map(Object.entries(reports).map(([km, report]) => [km, { report, askedAt: NOW }]));
  return bestNearby(reportingAmong(around, latest, NOW), NOW)?.distanceKm ?? null;
}

describe('the nearest METAR', () => {
  test.each([
    ['no report', null],
    ['a NIL report', metar('101150Z NIL')],
    ['an undecodable report', metar('101150Z OUT OF ORDER')],
    ['a report over three hours old', metar(`100859Z ${FINE}`)],
  ])('is never at an airport with %s', (_, report) => {
    expect(chosenKm({ 5: report, 190: stale })).toBe(190);
    expect(chosenKm({ 5: report })).toBeNull();
  });

  test('is the closer of two fresh ones', () => {
    expect(chosenKm({ 10: fresh, 11: metar(`101155Z ${FINE}`) })).toBe(10);
  });

  test('is not stale when a fresh one is about as near', () => {
    expect(chosenKm({ 10: stale, 20: stale, 50: fresh })).toBe(50);
  });

  test('is stale when the first fresh one is much further', () => {
    expect(chosenKm({ 10: stale, 51: fresh })).toBe(10);
  });

  test('tells of the sky or the visibility when one about as near does', () => {
    expect(chosenKm({ 10: metar('101150Z AUTO 24008KT 12/06 Q1015'), 25: fresh })).toBe(25);
  });
});

test("yesterday's answer does not vouch that an airport has no report today", () => {
  const around = [5, 20, 90].map((km) => neighbour(km, { icao: `${km}` }));
  const asked = (...times: number[]) =>
    new Map(times.map((askedAt, index) => [around[index]!.airport.icao, { report: null, askedAt }]));
  expect(firstUncheckedKm(around, asked(NOW, march(9, 12), NOW), NOW)).toBe(20);
  expect(firstUncheckedKm(around, asked(NOW, NOW), NOW)).toBe(90);
  expect(firstUncheckedKm(around, asked(NOW, NOW, NOW), NOW)).toBe(Infinity);
});

describe('the nearest TAF', () => {
  const inForce = taf('101100Z 1012/1112 24008KT 9999 SCT030');

  test.each([
    ['ended', '100200Z 1003/1012 24008KT 9999 SCT030'],
    ['been cancelled', '101100Z 1012/1112 CNL'],
    ['no content', '101100Z NIL'],
  ])('is never one that has %s', (_, text) => {
    expect(chosenKm({ 5: taf(text), 150: inForce })).toBe(150);
  });

  test('is in force when one about as near is', () => {
    expect(chosenKm({ 5: taf('101100Z 1015/1024 24008KT 9999 SCT030'), 30: inForce })).toBe(30);
  });
});
