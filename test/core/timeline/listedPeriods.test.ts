import { expect, test } from 'vitest';
import { STANDARD_RULES } from '../../../core/category/rules';
import { listedPeriods } from '../../../core/timeline/listedPeriods';
import { march, taf } from '../reports/builders';

const listed = (groups, now = march(15, 12)) => listedPeriods(taf(groups), STANDARD_RULES, now);
const BUSY = '9999 BKN008 BECMG 1514/1516 SCT020 TEMPO 1518/1520 4000 RA FM160300 CAVOK';

test.each([
  ['before the TAF begins', march(15, 11), []],
  ['at first', march(15, 12), [0]],
  ['while an improvement is under way', march(15, 15), [0, 1]],
  ['during a TEMPO after the change', march(15, 19), [1, 2]],
  ['after an FM', march(16, 3), [3]],
  ['once the TAF has expired', march(16, 18), []],
])('knows which periods are in force %s', (_, now, expected) => {
  expect(listed(BUSY, now).flatMap(({ inForce }, index) => (inForce ? index : []))).toEqual(expected);
});

test('claims no end for an FM that a BECMG alters', () => {
  expect(listed(BUSY).map(({ openEnded }) => openEnded)).toEqual([true, false, false, false]);
});

test('a TEMPO that outlasts good weather is rated with the low cloud that comes under it', () => {
  expect(listed('9999 SCT030 TEMPO 1512/1522 27020G35KT BECMG 1516/1518 BKN006')[1]).toMatchObject({
    temporary: true,
    rating: { category: 'IFR' },
    period: { gustKt: 35, from: march(15, 12), to: march(15, 22) },
  });
});

test('a TEMPO keeps its own rating beside a worse one, and is listed even if dated after the TAF', () => {
  const periods = listed(
    '9999 SCT030 TEMPO 1512/1518 BKN020 PROB30 1512/1518 0200 FG TEMPO 1620/1622 BKN008',
  );
  expect(periods.map(({ rating }) => rating.category)).toEqual(['VFR', 'MVFR', 'LIFR', 'IFR']);
});
