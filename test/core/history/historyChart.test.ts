import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STANDARD_RULES } from '../../../core/category/rules';
import { historyChart } from '../../../core/history/historyChart';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { HOUR_MS } from '../../../core/time/durations';
import { createFormat } from '../../../core/units/format';
import { march, metar } from '../reports/builders';

const NOW = march(15, 12);
const ago = (hours) => NOW - hours * HOUR_MS;

/** `reports` are pairs of hours ago and groups, newest first. */
function chart(reports, rules = STANDARD_RULES) {
  const drawn = historyChart(
    reports.map(([hours, groups]) => ({ ...metar(groups), observedAt: ago(hours) })),
    { width: 326, now: NOW, rules, format: createFormat(DEFAULT_SETTINGS) },
  );
  return { ...drawn, ceiling: drawn.panels[0]!, visibility: drawn.panels[1]! };
}
const levels = (path: string) => Array.from(path.matchAll(/ ([\d.]+)h/g), ([, y]) => Number(y));
const tickY = (panel, text) => panel.ticks.find(({ label }) => label === text).y;

test('hourly reports leave no gap', () => {
  const { reported, hasGaps } = chart(range(48).map((hour) => [hour + 0.2, 'CAVOK']));
  expect(reported).toHaveLength(1);
  expect(hasGaps).toBe(false);
});

test('a report holds until it is stale, and no line crosses the gap after it', () => {
  const { reported, ceiling, hasGaps } = chart([
    [2, '9999 BKN020'],
    [10, '9999 BKN004'],
  ]);
  expect(reported).toMatchObject([
    { from: ago(10), to: ago(8.5) },
    { from: ago(2), to: ago(0.5) },
  ]);
  expect(ceiling.trace.risers).toBe('');
  expect(hasGaps).toBe(true);
});

test.each(['NIL', 'UNDER REPAIR'])('%s ends the report before it and draws nothing', (groups) => {
  expect(
    chart([
      [1, groups],
      [2, 'CAVOK'],
    ]).ratings,
  ).toMatchObject([{ from: ago(2), to: ago(1) }]);
});

test('an unlimited ceiling is dotted in a row of its own, above the highest that was measured', () => {
  const { ceiling } = chart([
    [1, '9999 FEW020'],
    [2, '9999 BKN250'],
  ]);
  expect(levels(ceiling.trace.bounded)).toEqual([tickY(ceiling, 'None')]);
  expect(levels(ceiling.trace.exact)).toEqual([tickY(ceiling, '25,000 ft')]);
  expect(tickY(ceiling, 'None')).toBeLessThan(tickY(ceiling, '25,000 ft') - 11);
});

test('a ceiling that was not reported is not drawn as unlimited', () => {
  const { ceiling, ratings } = chart([[1, '9999 BKN///']]);
  expect(ceiling.trace).toEqual({ exact: '', bounded: '', risers: '' });
  expect(ratings[0]?.value).toEqual({ category: 'VFR', partial: true });
});

test('"or more" is dotted at the figure that it vouches for', () => {
  const { visibility } = chart([
    [1, '9999 FEW020'],
    [2, '3SM FEW020'],
  ]);
  expect(levels(visibility.trace.bounded)).toEqual([tickY(visibility, '6+ SM')]);
  expect(levels(visibility.trace.exact)).toEqual([tickY(visibility, '3 SM')]);
});

test('a limit of zero leaves its category without a zone', () => {
  const rules = { ...STANDARD_RULES, LIFR: { ...STANDARD_RULES.LIFR, minCeilingFt: 0 } };
  const { ceiling } = chart([[1, '9999 OVC000']], rules);
  expect(ceiling.zones.map(({ category }) => category)).toEqual(['IFR', 'MVFR', 'VFR']);
  expect(levels(ceiling.trace.exact)).toEqual([ceiling.bottom]);
});

test("any ceiling lies in the zone of its category, by the user's rules", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.nat(40), fc.nat(400)),
      fc.integer({ min: 3000, max: 20_000 }),
      (hundreds, vfrFt) => {
        const rules = { ...STANDARD_RULES, VFR: { ...STANDARD_RULES.VFR, minCeilingFt: vfrFt } };
        const { ceiling, ratings } = chart([[1, `9999 OVC${String(hundreds).padStart(3, '0')}`]], rules);
        const { y, height } = ceiling.zones.find(({ category }) => category === ratings[0]?.value.category)!;
        const [level] = levels(ceiling.trace.exact);
        expect(level).toBeGreaterThanOrEqual(y);
        expect(level).toBeLessThanOrEqual(y + height);
      },
    ),
  );
});

test('a screen reader hears the lowest readings, and of any gap', () => {
  expect(
    chart([
      [1, '1/2SM BKN020'],
      [20, '9999 VV002'],
    ]).description,
  ).toBe(
    'Chart of ceiling and visibility over the last 48 hours. Lowest ceiling 200 ft, at 14 Mar 16:00 UTC. ' +
      'Lowest visibility 1/2 SM, at 11:00 UTC. Part of that time has no report.',
  );
});
