// Says in words why conditions have their category, and what the report leaves open.
import type { ClearSky, Sky, Visibility } from '../reports/types';
import type { Format } from '../units/format';
import { ceilingOf } from './ceiling';
import { categoryAt, comparedVisibilitySm, rate } from './rate';
import type { CategoryRules, FlightCategory } from './rules';

export interface Explanation {
  /** "IFR: ceiling 800 ft is below 1,000 ft" */
  cause: string;
  /** What was not reported, or is not vouched for as far as the user's limits. */
  caveats: string[];
}

type Conditions = Sky & Visibility;

const RELATIONS: Record<FlightCategory, string> = {
  VFR: 'above',
  MVFR: 'at or below',
  IFR: 'below',
  LIFR: 'below',
};
const CLEAR_UP_TO_FT: Partial<Record<ClearSky, number>> = { CAVOK: 5000, NSC: 5000, NCD: 5000, CLR: 12_000 };

/** The limit that puts a value in its category. Between a raised VFR limit and MVFR's own, it is VFR's. */
function decidingLimit(
  value: number,
  category: FlightCategory,
  limitOf: (category: FlightCategory) => number,
): number {
  return limitOf(category === 'MVFR' && value > limitOf('MVFR') ? 'VFR' : category);
}

function causes(
  conditions: Conditions,
  category: FlightCategory,
  rules: CategoryRules,
  format: Format,
): string[] {
  const ceiling = ceilingOf(conditions);
  const visibilitySm = comparedVisibilitySm(conditions);
  const found: string[] = [];
  if (ceiling.ft === Infinity) {
    if (ceiling.known && category === 'VFR') found.push('no ceiling');
  } else if (categoryAt(ceiling.ft, Infinity, rules) === category && (ceiling.known || category !== 'VFR')) {
    const limit = format.height(decidingLimit(ceiling.ft, category, (name) => rules[name].minCeilingFt));
    found.push(`ceiling ${format.ceiling(conditions).text} is ${RELATIONS[category]} ${limit.text}`);
  }
  if (conditions.visibilitySm !== null && categoryAt(Infinity, visibilitySm, rules) === category) {
    const reported = `visibility ${format.visibility(conditions.visibilitySm, conditions.visibilityBound).text}`;
    const limitSm = decidingLimit(visibilitySm, category, (name) => rules[name].minVisibilitySm);
    const beyondReport = visibilitySm === Infinity && limitSm >= conditions.visibilitySm;
    found.push(
      beyondReport
        ? reported
        : `${reported} is ${RELATIONS[category]} ${format.visibilityLimit(limitSm).text}`,
    );
  }
  return found;
}

function caveats(conditions: Conditions, { VFR }: CategoryRules, format: Format): string[] {
  const { visibilitySm, visibilityBound, clearSky, layers } = conditions;
  const clearUpToFt = clearSky && layers.length === 0 ? CLEAR_UP_TO_FT[clearSky] : undefined;
  const found: string[] = [];
  if (!ceilingOf(conditions).known) found.push('The ceiling was not reported.');
  if (visibilitySm === null) found.push('Visibility was not reported.');
  if (clearUpToFt && VFR.minCeilingFt > clearUpToFt) {
    found.push(
      `${clearSky} vouches for the sky only up to ${format.height(clearUpToFt).text}; your limit is ${format.height(VFR.minCeilingFt).text}.`,
    );
  }
  if (visibilitySm !== null && visibilityBound === 'orMore' && VFR.minVisibilitySm > visibilitySm) {
    found.push(
      `The report vouches for visibility only up to ${format.visibility(visibilitySm).text}; your limit is ${format.visibilityLimit(VFR.minVisibilitySm).text}.`,
    );
  }
  return found;
}

export function explainRating(conditions: Conditions, rules: CategoryRules, format: Format): Explanation {
  const { category, partial } = rate(conditions, rules);
  if (category === 'UNKNOWN')
    return { cause: 'No category: neither ceiling nor visibility was reported', caveats: [] };
  const reasons = causes(conditions, category, rules, format).join(', and ') || 'no low cloud was measured';
  const open = caveats(conditions, rules, format);
  return {
    cause: `${category}: ${reasons}`,
    caveats: partial ? [...open, 'Conditions may be worse.'] : open,
  };
}
