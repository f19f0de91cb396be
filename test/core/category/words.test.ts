import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { describeBand, hasCustomLimits } from '../../../core/category/bands';
import { explainRating } from '../../../core/category/explain';
import { COLOR_BLIND_PALETTE, withPalette } from '../../../core/category/presets';
import { rate } from '../../../core/category/rate';
import { FLIGHT_CATEGORIES, STANDARD_RULES } from '../../../core/category/rules';
import { metresToSm } from '../../../core/units/convert';
import { metar } from '../reports/builders';
import { anyConditions, anyRules, imperialFormat, metricFormat, rulesOf } from './builders';

const explain = (groups, limits = {}, format = imperialFormat) =>
  explainRating(metar(`24010KT ${groups} 10/08 Q1010`), rulesOf(limits), format);

describe('the cause of a category', () => {
  it.each([
    ['10SM BKN008', 'IFR: ceiling 800 ft is below 1,000 ft'],
    ['2SM BKN020', 'IFR: visibility 2 SM is below 3 SM'],
    ['4800 NSC', 'IFR: visibility 2.9 SM is below 3 SM'],
    ['M1/4SM VV001', 'LIFR: ceiling 100 ft is below 500 ft, and visibility <1/4 SM is below 1 SM'],
    ['10SM OVC030', 'MVFR: ceiling 3,000 ft is at or below 3,000 ft'],
    ['10SM FEW020', 'VFR: no ceiling, visibility 10+ SM'],
    ['7SM BKN045', 'VFR: ceiling 4,500 ft, visibility 7 SM'],
    ['10SM', 'VFR: visibility 10+ SM'],
    ['////', 'No category: neither ceiling nor visibility was reported'],
  ])('of %s is "%s"', (groups, cause) => expect(explain(groups).cause).toBe(cause));

  it('is the VFR limit for a ceiling between that and a lower MVFR limit', () => {
    expect(explain('10SM BKN040', { ceilings: [5000, 3000, 1000, 500] }).cause).toBe(
      'MVFR: ceiling 4,000 ft is at or below 5,000 ft',
    );
  });

  it('does not set two figures that round alike against each other', () => {
    const eightKm = metresToSm(8000);
    expect(explain('10SM BKN010', { ceilings: [3000, 3000, 1001, 500] }, metricFormat).cause).toBe(
      'IFR: ceiling is just below 305 m',
    );
    expect(explain('5SM SKC', { visibilities: [eightKm, eightKm, 3, 1] }, metricFormat).cause).toBe(
      'VFR: no ceiling, visibility 8 km',
    );
  });

  it('is always given, with a warning exactly when the rating is partial', () => {
    fc.assert(
      fc.property(
        anyRules,
        anyConditions,
        fc.constantFrom(imperialFormat, metricFormat),
        (rules, conditions, format) => {
          const { category, partial } = rate(conditions, rules);
          const { cause, caveats } = explainRating(conditions, rules, format);
          expect(cause).toMatch(
            category === 'UNKNOWN'
              ? /^No category/
              : new RegExp(`^${category}: (no ceiling|ceiling|visibility)`),
          );
          expect(cause).not.toMatch(
            /NaN|Infinity|undefined|(?:ceiling|visibility) (.+) is (above|below) \1(,|$)/,
          );
          expect(caveats.includes('Conditions may be worse.')).toBe(partial);
        },
      ),
      { numRuns: 2000 },
    );
  });
});

describe('what a report leaves open', () => {
  it.each([
    ['CAVOK', {}, ''],
    ['9999', {}, 'The ceiling was not reported. Conditions may be worse.'],
    ['BKN020', {}, 'Visibility was not reported. Conditions may be worse.'],
    ['9999 BKN/// OVC020', {}, 'A lower cloud layer was not fully reported. Conditions may be worse.'],
    ['0100 VV///', {}, 'The ceiling was not reported.'],
    [
      'CAVOK',
      { ceilings: [6000, 6000, 1000, 500] },
      'CAVOK vouches for the sky only up to 5,000 ft; your limit is 6,000 ft.',
    ],
    ['10SM CLR', { ceilings: [12_000, 6000, 1000, 500] }, ''],
    [
      '10SM CLR',
      { ceilings: [13_000, 6000, 1000, 500] },
      'CLR vouches for the sky only up to 12,000 ft; your limit is 13,000 ft.',
    ],
    ['10SM SKC', { ceilings: [20_000, 6000, 1000, 500] }, ''],
    [
      'P6SM SKC',
      { visibilities: [8, 8, 3, 1] },
      'The report vouches for visibility only up to 6 SM; your limit is 8 SM.',
    ],
  ])('is said of %s under %j', (groups, limits, words) =>
    expect(explain(groups, limits).caveats.join(' ')).toBe(words),
  );

  it('is not claimed to be above the limit', () => {
    expect(explain('P6SM SKC', { visibilities: [8, 8, 3, 1] }).cause).toBe(
      'VFR: no ceiling, visibility 6+ SM',
    );
  });
});

describe('bands', () => {
  it('read as the standard definitions', () => {
    expect(
      FLIGHT_CATEGORIES.map((category) => describeBand(category, STANDARD_RULES, imperialFormat)),
    ).toEqual([
      { ceiling: 'above 3,000 ft', visibility: 'above 5 SM' },
      { ceiling: '1,000 ft to 3,000 ft', visibility: '3 SM to 5 SM' },
      { ceiling: '500 ft to under 1,000 ft', visibility: '1 SM to under 3 SM' },
      { ceiling: 'under 500 ft', visibility: 'under 1 SM' },
    ]);
  });

  it('leave no gap under a raised VFR, and name no range under zero', () => {
    const rules = rulesOf({ ceilings: [5000, 3000, 1000, 0] });
    expect(describeBand('MVFR', rules, metricFormat).ceiling).toBe('305 m to 1,524 m');
    expect(describeBand('LIFR', rules, metricFormat).ceiling).toBe('not used');
  });

  it('are custom for a changed limit, but not for a changed colour', () => {
    expect(hasCustomLimits(rulesOf({ visibilities: [5, 5, 3, 0.5] }))).toBe(true);
    expect(hasCustomLimits(withPalette(STANDARD_RULES, COLOR_BLIND_PALETTE))).toBe(false);
  });
});
