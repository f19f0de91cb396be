// The one function that turns a ceiling and a visibility into a flight category.
import type { Sky, Visibility } from '../reports/types';
import { ceilingOf } from './ceiling';
import type { Category, CategoryRules, FlightCategory } from './rules';

export interface Rating {
  category: Category;
  /** Ceiling or visibility is missing or only an upper bound, so the true category may be worse. */
  partial: boolean;
}

/** The least that a report says when visibility is unrestricted: `P6SM`. */
const UNRESTRICTED_SM = 6;
const JUST_UNDER_SM = 1e-6;

/** Visibility as it is compared with a limit. Unrestricted or missing visibility passes every limit. */
export function comparedVisibilitySm({ visibilitySm, visibilityBound }: Visibility): number {
  if (visibilitySm === null) return Infinity;
  if (visibilityBound === 'lessThan') return visibilitySm - JUST_UNDER_SM;
  return visibilityBound === 'orMore' && visibilitySm >= UNRESTRICTED_SM ? Infinity : visibilitySm;
}

export function categoryAt(ceilingFt: number, visibilitySm: number, rules: CategoryRules): FlightCategory {
  const { VFR, IFR, LIFR } = rules;
  if (ceilingFt < LIFR.minCeilingFt || visibilitySm < LIFR.minVisibilitySm) return 'LIFR';
  if (ceilingFt < IFR.minCeilingFt || visibilitySm < IFR.minVisibilitySm) return 'IFR';
  return ceilingFt > VFR.minCeilingFt && visibilitySm > VFR.minVisibilitySm ? 'VFR' : 'MVFR';
}

export function rate(conditions: Sky & Visibility, rules: CategoryRules): Rating {
  const { visibilitySm, visibilityBound } = conditions;
  const ceiling = ceilingOf(conditions);
  const category = categoryAt(ceiling.ft, comparedVisibilitySm(conditions), rules);
  // An upper bound on the ceiling can show that the weather is poor, but never that it is good.
  if (category === 'VFR' && !ceiling.known && visibilitySm === null)
    return { category: 'UNKNOWN', partial: false };
  const complete = ceiling.known && visibilitySm !== null && visibilityBound !== 'lessThan';
  return { category, partial: !complete && category !== 'LIFR' };
}
