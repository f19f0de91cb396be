// The range of ceiling and of visibility that each category covers, in words.
import type { Format } from '../units/format';
import { type CategoryRules, FLIGHT_CATEGORIES, type FlightCategory, STANDARD_RULES } from './rules';

export interface Band {
  ceiling: string;
  visibility: string;
}

/** MVFR reaches up to VFR's limit, whatever its own, because there is never a gap between them. */
function describeRange(category: FlightCategory, limitOf: (category: FlightCategory) => string): string {
  switch (category) {
    case 'VFR':
      return `above ${limitOf('VFR')}`;
    case 'MVFR':
      return `${limitOf('IFR')} to ${limitOf('VFR')}`;
    case 'IFR':
      return `${limitOf('LIFR')} to under ${limitOf('IFR')}`;
    case 'LIFR':
      return `under ${limitOf('LIFR')}`;
  }
}

/** "500 ft to under 1,000 ft". VFR needs both ranges; either one is enough for the other categories. */
export function describeBand(category: FlightCategory, rules: CategoryRules, format: Format): Band {
  return {
    ceiling: describeRange(category, (name) => format.height(rules[name].minCeilingFt).text),
    visibility: describeRange(category, (name) => format.visibilityLimit(rules[name].minVisibilitySm).text),
  };
}

/** Colours alone do not make rules custom. */
export function hasCustomLimits(rules: CategoryRules): boolean {
  return FLIGHT_CATEGORIES.some(
    (category) =>
      rules[category].minCeilingFt !== STANDARD_RULES[category].minCeilingFt ||
      rules[category].minVisibilitySm !== STANDARD_RULES[category].minVisibilitySm,
  );
}
