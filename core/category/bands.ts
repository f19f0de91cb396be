// The range of ceiling and of visibility that each category covers, in words.
import type { Format } from '../units/format';
import { limitOf, type Measure, sameLimits } from './limits';
import { type CategoryRules, type FlightCategory, STANDARD_RULES } from './rules';

const EMPTY_RANGE = 'not used';

export const limitText = (limit: number, measure: Measure, format: Format): string =>
  (measure === 'ceiling' ? format.height(limit) : format.visibilityLimit(limit)).text;

/** MVFR reaches up to VFR's limit, whatever its own, because there is never a gap between them. */
function describeRange(
  category: FlightCategory,
  measure: Measure,
  rules: CategoryRules,
  format: Format,
): string {
  const limit = (name: FlightCategory): number => limitOf(rules, name, measure);
  const text = (name: FlightCategory): string => limitText(limit(name), measure, format);
  switch (category) {
    case 'VFR':
      return `above ${text('VFR')}`;
    case 'MVFR':
      return limit('IFR') <= limit('VFR') ? `${text('IFR')} to ${text('VFR')}` : EMPTY_RANGE;
    case 'IFR':
      return limit('LIFR') < limit('IFR') ? `${text('LIFR')} to under ${text('IFR')}` : EMPTY_RANGE;
    case 'LIFR':
      return limit('LIFR') > 0 ? `under ${text('LIFR')}` : EMPTY_RANGE;
  }
}

/** "500 ft to under 1,000 ft". VFR needs both ranges; either one is enough for the other categories. */
export function describeBand(
  category: FlightCategory,
  rules: CategoryRules,
  format: Format,
): Record<Measure, string> {
  return {
    ceiling: describeRange(category, 'ceiling', rules, format),
    visibility: describeRange(category, 'visibility', rules, format),
  };
}

/** Colours alone do not make rules custom. */
export const hasCustomLimits = (rules: CategoryRules): boolean => !sameLimits(rules, STANDARD_RULES);
