import { compact } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dotsOf } from '../../../core/category/editor/dots';
import { effectsOn } from '../../../core/category/editor/effects';
import { scalesFor, ticksOf, zonesOf } from '../../../core/category/editor/zones';
import { PRESETS } from '../../../core/category/presets';
import { categoryAt } from '../../../core/category/rate';
import { STANDARD_RULES } from '../../../core/category/rules';
import { march, metar } from '../reports/builders';
import { anyConditions, anyRules, rulesOf } from './builders';

const PLOT = { width: 270, height: 130 };
const NOW = march(15, 12);
const LOWERED_IFR = rulesOf({ ceilings: [3000, 3000, 700, 500] });

function effects(reports, draft, now = NOW) {
  const latest = new Map(Object.entries(reports).map(([icao, report]) => [icao, { report }]));
  return effectsOn([...latest.keys(), 'NONE'], latest, { saved: STANDARD_RULES, draft, now });
}

/** For an outline of level and upright sides: inside when an odd number of them lie to the right. */
const contains = (outline, { x, y }) =>
  outline.filter((from, index) => from.x > x && from.y > y !== outline.at(index - 1).y > y).length % 2 === 1;

describe('zones', () => {
  it('hold each weather in the one that it is rated as, also while limits are out of order', () => {
    const four = (limit) => fc.array(limit, { minLength: 4, maxLength: 4 });
    const unordered = fc
      .record({ ceilings: four(fc.nat(20_000)), visibilities: four(fc.nat(10)) })
      .map(rulesOf);
    fc.assert(
      fc.property(fc.oneof(anyRules, unordered), fc.nat(25_000), fc.nat(120), (rules, wholeFt, tenthsSm) => {
        const [ft, sm] = [wholeFt + 0.5, tenthsSm / 10 + 1e-7];
        const scales = scalesFor(rules, PLOT);
        const point = { x: scales.visibility(sm), y: scales.ceiling(ft) };
        const holding = zonesOf(rules, PLOT).filter(({ outline }) => contains(outline, point));
        expect(holding.map(({ category }) => category)).toEqual([categoryAt(ft, sm, rules)]);
      }),
      { numRuns: 1000 },
    );
  });

  it.each(PRESETS)('are all named under the $name preset', ({ rules }) => {
    expect(compact(zonesOf(rules, PLOT).map(({ nameBox }) => nameBox))).toHaveLength(4);
  });

  it('are all ticked under the standard rules, and drop a tick that would touch another', () => {
    const ticked = (rules) => ticksOf(rules, 'ceiling', PLOT).map(({ value }) => value);
    expect(ticked(STANDARD_RULES)).toEqual([1000, 3000, 500, Infinity]);
    expect(ticked(LOWERED_IFR)).toEqual([700, 3000, Infinity]);
  });
});

describe('favourites', () => {
  const reports = {
    EGLL: metar('24010KT CAVOK'),
    KLAX: metar('24010KT 10SM CLR'),
    KSFO: metar('24010KT 10SM BKN008'),
    KTRK: metar('24010KT 10SM'),
    LOWS: metar('NIL'),
  };

  it('are compared only while their weather can be rated', () => {
    expect(
      effects(reports, LOWERED_IFR).map(({ icao, after, changed }) => [icao, after.category, changed]),
    ).toEqual([
      ['EGLL', 'VFR', false],
      ['KLAX', 'VFR', false],
      ['KSFO', 'MVFR', true],
      ['KTRK', 'VFR', false],
    ]);
    expect(effects(reports, LOWERED_IFR, march(15, 16))).toEqual([]);
  });

  it('share a dot in the same weather, and have none without a ceiling report', () => {
    expect(dotsOf(effects(reports, LOWERED_IFR), LOWERED_IFR, PLOT, []).map(({ label }) => label)).toEqual([
      'KSFO',
      'EGLL +1',
    ]);
  });

  it('stay in the plot, with no two codes on top of each other', () => {
    fc.assert(
      fc.property(anyRules, fc.array(anyConditions, { minLength: 20, maxLength: 50 }), (rules, weathers) => {
        const many = Object.fromEntries(
          weathers.map((each, index) => [`K${100 + index}`, { ...each, status: 'decoded', observedAt: NOW }]),
        );
        const dots = dotsOf(effects(many, rules), rules, PLOT, []);
        const boxes = compact(dots.map(({ labelBox }) => labelBox));
        const inPlot = ({ x, y, width = 0, height = 0 }) =>
          x >= 0 && y >= 0 && x + width <= PLOT.width && y + height <= PLOT.height;
        const before = (a, b) => a.x + a.width <= b.x || a.y + a.height <= b.y;
        expect([...dots, ...boxes].every(inPlot)).toBe(true);
        expect(boxes.every((a) => boxes.every((b) => a === b || before(a, b) || before(b, a)))).toBe(true);
      }),
    );
  });
});
