import { expect, test } from 'vitest';
import { spokenVerdict } from '../../../core/category/verdict';
import { briefRoute } from '../../../core/route/briefing';
import { IFR, MVFR, observed, site, VFR, weatherOf } from '../map/builders';

const sites = [site('FROM'), site('AWOS'), site('FARM', 0, 0, { reportChance: 5 }), site('DEST')];
const route = { waypoints: [sites[0], sites[3]], passings: sites.map((each) => ({ site: each })) };

function brief(answers, failed = false) {
  const { listed, worst, headline, count } = briefRoute(route, weatherOf(answers), failed);
  return [
    `${headline}: ${spokenVerdict(worst)}`,
    count.text,
    listed.map((passing) => passing.site.icao).join(' '),
  ];
}

const FINE = { FROM: VFR, AWOS: VFR, FARM: null, DEST: VFR };

test('a fine route says so, and leaves out the fields that do not report', () => {
  expect(brief(FINE)).toEqual([
    'Worst on the way: VFR',
    '3 airports · none stale or unknown',
    'FROM AWOS DEST',
  ]);
});

test('the worst counts even when stale, and a silent destination is unknown', () => {
  expect(brief({ FROM: MVFR, AWOS: observed(VFR, 4), FARM: observed(IFR, 2), DEST: null })).toEqual([
    'Worst on the way, at FARM: IFR, stale',
    '4 airports · 1 stale · 2 unknown',
    'FROM AWOS FARM DEST',
  ]);
});

test('hazards and partial reports are counted under a VFR headline', () => {
  const [, count] = brief({
    ...FINE,
    AWOS: '24020G35KT 9999 FEW040 15/08 Q1015',
    DEST: '24010KT 9999 15/08 Q1015',
  });
  expect(count).toBe('3 airports · 1 partial · 1 with hazards');
});

test('VFR is not announced while any airport is still to answer', () => {
  expect(brief({ FROM: VFR, AWOS: VFR, DEST: VFR })[0]).toBe('Checking the weather on the way…: Loading');
});

test('after a failure, cached VFR is no all-clear, and cached IFR is still told', () => {
  expect(brief(FINE, true)[0]).toBe('Could not check the whole way: Not loaded');
  expect(brief({ AWOS: IFR }, true)).toEqual([
    'Worst known, and there may be worse: IFR',
    '3 airports · 2 unknown',
    'FROM AWOS DEST',
  ]);
});

test('a route on which nothing reports has no category', () => {
  expect(brief({ FROM: null, AWOS: null, FARM: null, DEST: null })[0]).toBe(
    'No weather known on the way: Unknown',
  );
});
