// Rules, weather and units for the tests of flight categories.
import fc from 'fast-check';
import { fieldUnits } from '../../../core/category/editor/fieldUnits';
import { FLIGHT_CATEGORIES, STANDARD_RULES } from '../../../core/category/rules';
import { DEFAULT_SETTINGS } from '../../../core/settings/settings';
import { metresToSm } from '../../../core/units/convert';
import { createFormat } from '../../../core/units/format';

const METRIC_SETTINGS = { ...DEFAULT_SETTINGS, altUnit: 'm', visUnit: 'km' };
export const IMPERIAL = fieldUnits(DEFAULT_SETTINGS);
export const METRIC = fieldUnits(METRIC_SETTINGS);
export const imperialFormat = createFormat(DEFAULT_SETTINGS);
export const metricFormat = createFormat(METRIC_SETTINGS);

/** Each list runs from VFR to LIFR. */
export const rulesOf = ({ ceilings = [3000, 3000, 1000, 500], visibilities = [5, 5, 3, 1] }) =>
  Object.fromEntries(
    FLIGHT_CATEGORIES.map((category, row) => [
      category,
      { ...STANDARD_RULES[category], minCeilingFt: ceilings[row], minVisibilitySm: visibilities[row] },
    ]),
  );

const descending = (limit) =>
  fc.tuple(fc.uniqueArray(limit, { minLength: 4, maxLength: 4 }), fc.boolean()).map(([limits, oneLine]) => {
    const [VFR, MVFR, ...rest] = [...limits].sort((a, b) => b - a);
    return [VFR, oneLine ? VFR : MVFR, ...rest];
  });

const anyBaseFt = fc.nat(200).map((hundreds) => hundreds * 100);
const anyVisibilitySm = fc.oneof(
  fc.nat(160).map((sixteenths) => sixteenths / 16),
  fc.nat(1000).map((hundredths) => hundredths / 100),
  fc.nat(16_093).map(metresToSm),
);

export const anyRules = fc
  .record({
    ceilings: descending(fc.oneof(anyBaseFt, fc.nat(20_000))),
    visibilities: descending(anyVisibilitySm),
  })
  .map(rulesOf);

export const anyUnits = fc
  .record({ altUnit: fc.constantFrom('ft', 'm'), visUnit: fc.constantFrom('SM', 'km') })
  .map(fieldUnits);

export const anyConditions = fc.record({
  layers: fc.array(
    fc.record({
      cover: fc.constantFrom('FEW', 'SCT', 'BKN', 'OVC', 'VV', null),
      baseFtAgl: fc.option(anyBaseFt),
      type: fc.constant('none'),
    }),
    { maxLength: 3 },
  ),
  clearSky: fc.constantFrom(null, null, 'CLR', 'NSC'),
  visibilitySm: fc.option(anyVisibilitySm),
  visibilityBound: fc.constantFrom('exact', 'exact', 'orMore', 'lessThan'),
});
