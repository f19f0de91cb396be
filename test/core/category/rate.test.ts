import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ceilingOf } from '../../../core/category/ceiling';
import { comparedVisibilitySm, rate } from '../../../core/category/rate';
import { SEVERITY, STANDARD_RULES } from '../../../core/category/rules';
import { metarVerdict, ratedVerdict, spokenVerdict, verdictName } from '../../../core/category/verdict';
import { MINUTE_MS } from '../../../core/time/durations';
import { layer, metar } from '../reports/builders';
import { anyConditions, anyRules, rulesOf } from './builders';

const badge = (groups, rules = STANDARD_RULES) =>
  verdictName(ratedVerdict(rate(metar(`24010KT ${groups} 10/08 Q1010`), rules)));
const weather = (ceilingFt, visibilitySm) => ({
  layers: [layer('OVC', ceilingFt)],
  clearSky: null,
  visibilitySm,
  visibilityBound: 'exact',
});

describe('the standard rules', () => {
  it.each([
    ['10SM OVC031', 'VFR', '10SM OVC030', 'MVFR'],
    ['10SM BKN010', 'MVFR', '10SM BKN009', 'IFR'],
    ['10SM VV005', 'IFR', '10SM VV004', 'LIFR'],
    ['6SM CLR', 'VFR', '5SM CLR', 'MVFR'],
    ['3SM CLR', 'MVFR', '2 3/4SM CLR', 'IFR'],
    ['1SM CLR', 'IFR', '7/8SM CLR', 'LIFR'],
    ['1SM CLR', 'IFR', 'M1SM CLR', 'LIFR'],
    ['9000 NSC', 'VFR', '8000 NSC', 'MVFR'],
    ['4900 NSC', 'MVFR', '4800 NSC', 'IFR'],
    ['1700 NSC', 'IFR', '1600 NSC', 'LIFR'],
  ])('rate %s as %s, and %s as %s', (better, betterName, worse, worseName) => {
    expect([badge(better), badge(worse)]).toEqual([betterName, worseName]);
  });

  it.each([
    ['take the worse of ceiling and visibility', '1/2SM OVC020', 'LIFR'],
    ['see no ceiling in few or scattered clouds', '9999 FEW001 SCT002', 'VFR'],
    ['take the lowest ceiling, in whatever order', '9999 OVC040 BKN008', 'IFR'],
    ['count a ceiling on the ground', '9999 OVC000', 'LIFR'],
    ['doubt a report without a sky', '9999', 'VFR?'],
    ['doubt a report without visibility', 'BKN020', 'MVFR?'],
    ['doubt an unmeasured vertical visibility', '3000 VV///', 'IFR?'],
    ['doubt an unmeasured layer under the ceiling', '9999 BKN/// OVC020', 'MVFR?'],
    ['doubt a layer of unknown cover', '9999 ///008', 'VFR?'],
    ['doubt a layer of unknown cover under the ceiling, in whatever order', '9999 BKN040 ///008CB', 'VFR?'],
    ['trust a ceiling with unknown layers only above it', '9999 BKN020 OVC/// ///040', 'MVFR'],
    ['have no doubt once it is LIFR', '0200 VV///', 'LIFR'],
    ['rate nothing without ceiling or visibility', '////', 'Unknown'],
    ['never rate VFR on an upper bound alone', 'BKN/// OVC080', 'Unknown'],
    ['rate LIFR on an upper bound alone', 'BKN/// OVC003', 'LIFR'],
  ])('%s', (_, groups, name) => expect(badge(groups)).toBe(name));
});

describe('custom rules', () => {
  it.each(['9999 NSC', 'CAVOK', 'P6SM SKC', '10SM CLR'])('let %s pass any visibility limit', (groups) => {
    expect(badge(groups, rulesOf({ visibilities: [10, 10, 9, 8] }))).toBe('VFR');
  });

  it('doubt a "less than" visibility that may be under a lower limit', () => {
    expect(badge('M1/4SM OVC020', rulesOf({ visibilities: [5, 5, 3, 1 / 8] }))).toBe('IFR?');
  });

  it('change category exactly at each limit', () => {
    fc.assert(
      fc.property(anyRules, (rules) => {
        const sides = (property, step, at) =>
          [
            rules.VFR[property] + step,
            rules.VFR[property],
            rules.MVFR[property],
            rules.IFR[property],
            rules.IFR[property] - step,
            rules.LIFR[property],
            rules.LIFR[property] - step,
          ].map((value) => rate(at(value), rules).category);
        const expected = ['VFR', 'MVFR', 'MVFR', 'MVFR', 'IFR', 'IFR', 'LIFR'];
        expect(sides('minCeilingFt', 1, (ft) => weather(ft, 50))).toEqual(expected);
        expect(sides('minVisibilitySm', 1e-11, (sm) => weather(30_000, sm))).toEqual(expected);
      }),
    );
  });

  it('put every rated report in exactly one band, which is its category', () => {
    fc.assert(
      fc.property(anyRules, anyConditions, (rules, conditions) => {
        const { category } = rate(conditions, rules);
        if (category === 'UNKNOWN')
          return void expect([conditions.visibilitySm, ceilingOf(conditions).known]).toEqual([null, false]);
        const bandsOf = (value, property) => {
          const [vfr, ifr, lifr] = ['VFR', 'IFR', 'LIFR'].map((name) => rules[name][property]);
          const holds = {
            VFR: value > vfr,
            MVFR: value >= ifr && value <= vfr,
            IFR: value >= lifr && value < ifr,
            LIFR: value < lifr,
          };
          return Object.keys(holds).filter((name) => holds[name]);
        };
        const bands = [
          ...bandsOf(ceilingOf(conditions).ft, 'minCeilingFt'),
          ...bandsOf(comparedVisibilitySm(conditions), 'minVisibilitySm'),
        ];
        expect(bands).toHaveLength(2);
        expect(SEVERITY[category]).toBe(Math.max(...bands.map((name) => SEVERITY[name])));
      }),
      { numRuns: 2000 },
    );
  });

  it('never rate worse weather better', () => {
    fc.assert(
      fc.property(
        anyRules,
        anyConditions,
        fc.nat(100),
        fc.option(fc.nat(200)),
        (rules, conditions, percent, extraLayer) => {
          const lowered = (value) => value && (value * percent) / 101;
          const layers = conditions.layers.map((each) => ({ ...each, baseFtAgl: lowered(each.baseFtAgl) }));
          if (extraLayer !== null) layers.push(layer('BKN', extraLayer * 100));
          const worse = rate(
            { ...conditions, layers, visibilitySm: lowered(conditions.visibilitySm) },
            rules,
          );
          const before = rate(conditions, rules);
          expect(SEVERITY[worse.category]).toBeGreaterThanOrEqual(SEVERITY[before.category]);
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe('a verdict', () => {
  const report = metar('24010KT 9999 10/08 Q1010');
  const after = (minutes) => metarVerdict(report, STANDARD_RULES, report.observedAt + minutes * MINUTE_MS);

  it('turns stale after 90 minutes and grey after 3 hours', () => {
    expect([90, 91, 180, 181].map((minutes) => spokenVerdict(after(minutes)))).toEqual([
      'VFR, partial report',
      'VFR, partial report, stale',
      'VFR, partial report, stale',
      'Too old',
    ]);
  });

  it.each([null, metar('NIL')])('says when there is no report', (none) => {
    expect(verdictName(metarVerdict(none, STANDARD_RULES, report.observedAt))).toBe('No report');
  });
});
