import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STANDARD_RULES } from '../../../core/category/rules';
import { forecastAt } from '../../../core/reports/forecast';
import { MINUTE_MS } from '../../../core/time/durations';
import { tafTimeline } from '../../../core/timeline/tafTimeline';
import { timelineLayout } from '../../../core/timeline/timelineLayout';
import { periodGroup, timeGroup } from '../../stand-ins/reportTimes';
import { march, taf } from '../reports/builders';

const timeline = (groups, rules = STANDARD_RULES) => tafTimeline(taf(groups), rules);
const categories = (spans) => spans.map(({ from, to, value }) => [value.category, from, to]);

test('an FM changes the category to the minute, and one that keeps it makes no new bar', () => {
  const { prevailing } = timeline('9999 BKN008 FM151430 9999 FEW030 FM152000 20010KT CAVOK');
  expect(categories(prevailing)).toEqual([
    ['IFR', march(15, 12), march(15, 14, 30)],
    ['VFR', march(15, 14, 30), march(16, 18)],
  ]);
});

test('a BECMG worsens from the start of its window and improves only at the end', () => {
  const { prevailing } = timeline('9999 FEW030 BECMG 1514/1516 BKN004 BECMG 1520/1522 SCT020');
  expect(categories(prevailing)[1]).toEqual(['LIFR', march(15, 14), march(15, 22)]);
});

test('where temporary changes overlap the worse shows, and the hazards of both', () => {
  const { temporary, hazards } = timeline(
    '9999 FEW030 TEMPO 1514/1520 TSRA BKN020CB PROB30 1516/1518 0300 FG',
  );
  expect(temporary.map(({ value }) => value.category)).toEqual(['MVFR', 'LIFR', 'MVFR']);
  expect(hazards).toEqual([{ from: march(15, 14), to: march(15, 20), value: ['thunderstorm'] }]);
});

test("follows the user's rules", () => {
  const rules = { ...STANDARD_RULES, IFR: { ...STANDARD_RULES.IFR, minCeilingFt: 700 } };
  expect(categories(timeline('9999 BKN008', rules).prevailing)).toEqual([
    ['MVFR', march(15, 12), march(16, 18)],
  ]);
});

test('agrees with the forecast at every minute, however the changes overlap or stray outside the TAF', () => {
  const change = fc
    .tuple(
      fc.constantFrom('FM', 'BECMG', 'TEMPO', 'PROB40'),
      fc.integer({ min: 0, max: 46 * 60 }),
      fc.integer({ min: 1, max: 9 }),
      fc.constantFrom('0400 FG', 'BKN008', '6000 TSRA', 'CAVOK', '27020G35KT', 'VV///'),
    )
    .map(([kind, minute, hours, weather]) => {
      const from = march(15, 0, minute);
      const when =
        kind === 'FM' ? timeGroup(from).slice(0, -1) : ` ${periodGroup(from, march(15, hours, minute))}`;
      return `${kind}${when} ${weather}`;
    });
  fc.assert(
    fc.property(fc.array(change, { maxLength: 6 }), fc.nat(30 * 60 - 1), (changes, minute) => {
      const report = taf(`20010KT 9999 SCT030 ${changes.join(' ')}`);
      const time = report.validFrom + minute * MINUTE_MS;
      const at = (spans) => spans.find(({ from, to }) => from <= time && time < to)?.value;
      const { prevailing, temporary, hazards } = tafTimeline(report, STANDARD_RULES);
      const forecast = forecastAt(report, time, STANDARD_RULES);
      expect([at(prevailing), at(temporary), at(hazards) ?? []]).toEqual([
        forecast?.prevailing.rating,
        forecast?.temporary?.rating,
        forecast?.hazards,
      ]);
    }),
  );
});

test('marks now before and during a TAF, with its flag inside the drawing, but not after it', () => {
  const layoutAt = (now) => timelineLayout(taf('CAVOK'), timeline('CAVOK'), now, 300);
  expect(layoutAt(march(15, 11))).toMatchObject({
    scale: { from: march(15, 11) },
    nowMark: { flag: { x: 0 } },
  });
  expect(layoutAt(march(16, 3)).nowMark?.x).toBe(150);
  expect(layoutAt(march(16, 18)).nowMark).toBeNull();
});
