// The flight categories and the limits that separate them.
import { type CategoryColor, NO_DATA_COLOR, type SwatchColor, SWATCHES } from './swatches';

/** Best first. */
export const FLIGHT_CATEGORIES = ['VFR', 'MVFR', 'IFR', 'LIFR'] as const;
export type FlightCategory = (typeof FLIGHT_CATEGORIES)[number];
export type Category = FlightCategory | 'UNKNOWN';

/** Higher is worse. */
export const SEVERITY: Record<Category, number> = { UNKNOWN: 0, VFR: 1, MVFR: 2, IFR: 3, LIFR: 4 };

/** The limits at which a category begins: VFR above both, MVFR at or below either, IFR and LIFR below either. */
export interface CategoryRule {
  minCeilingFt: number;
  minVisibilitySm: number;
  color: SwatchColor;
}

/** How a value stands to the limit of the category that it falls in. */
export const RELATIONS: Record<FlightCategory, string> = {
  VFR: 'above',
  MVFR: 'at or below',
  IFR: 'below',
  LIFR: 'below',
};

export type CategoryRules = Record<FlightCategory, CategoryRule>;

export const STANDARD_RULES: CategoryRules = {
  VFR: { minCeilingFt: 3000, minVisibilitySm: 5, color: SWATCHES.green },
  MVFR: { minCeilingFt: 3000, minVisibilitySm: 5, color: SWATCHES.blue },
  IFR: { minCeilingFt: 1000, minVisibilitySm: 3, color: SWATCHES.red },
  LIFR: { minCeilingFt: 500, minVisibilitySm: 1, color: SWATCHES.magenta },
};

export function categoryColor(category: Category, rules: CategoryRules): CategoryColor {
  return category === 'UNKNOWN' ? NO_DATA_COLOR : rules[category].color;
}
