// The eight limits of a set of rules, and what makes them and its colours valid.
import { type CategoryRules, FLIGHT_CATEGORIES, type FlightCategory } from './rules';

export const MEASURES = ['ceiling', 'visibility'] as const;
export type Measure = (typeof MEASURES)[number];

/** In feet and statute miles. The least is 0. */
export const MAX_LIMIT: Record<Measure, number> = { ceiling: 20_000, visibility: 10 };

const PROPERTIES = { ceiling: 'minCeilingFt', visibility: 'minVisibilitySm' } as const;

export const limitOf = (rules: CategoryRules, category: FlightCategory, measure: Measure): number =>
  rules[category][PROPERTIES[measure]];

export function withLimit(
  rules: CategoryRules,
  category: FlightCategory,
  measure: Measure,
  limit: number,
): CategoryRules {
  return { ...rules, [category]: { ...rules[category], [PROPERTIES[measure]]: limit } };
}

function everyLimit(holds: (category: FlightCategory, measure: Measure) => boolean): boolean {
  return FLIGHT_CATEGORIES.every((category) => MEASURES.every((measure) => holds(category, measure)));
}

export function sameLimits(one: CategoryRules, other: CategoryRules): boolean {
  return everyLimit((...place) => limitOf(one, ...place) === limitOf(other, ...place));
}

export const inRange = (limit: number, measure: Measure): boolean =>
  Number.isFinite(limit) && limit >= 0 && limit <= MAX_LIMIT[measure];

export interface Neighbours {
  better: FlightCategory;
  worse: FlightCategory;
  /** VFR and MVFR may share a limit, as the two sides of one line. */
  mayMeet: boolean;
}

const NEIGHBOURS: Neighbours[] = [
  { better: 'VFR', worse: 'MVFR', mayMeet: true },
  { better: 'MVFR', worse: 'IFR', mayMeet: false },
  { better: 'IFR', worse: 'LIFR', mayMeet: false },
];

/** The pairs that break VFR ≥ MVFR > IFR > LIFR. */
export function outOfOrder(rules: CategoryRules, measure: Measure): Neighbours[] {
  return NEIGHBOURS.filter(({ better, worse, mayMeet }) => {
    const room = limitOf(rules, better, measure) - limitOf(rules, worse, measure);
    return mayMeet ? room < 0 : room <= 0;
  });
}

export function hasValidLimits(rules: CategoryRules): boolean {
  return (
    everyLimit((category, measure) => inRange(limitOf(rules, category, measure), measure)) &&
    MEASURES.every((measure) => outOfOrder(rules, measure).length === 0)
  );
}

export function othersOfSameColor(rules: CategoryRules, category: FlightCategory): FlightCategory[] {
  return FLIGHT_CATEGORIES.filter(
    (other) => other !== category && rules[other].color === rules[category].color,
  );
}
