// Says in words why conditions have their category, and what the report leaves open.
import { compact } from 'es-toolkit';
import type { ClearSky, Sky, Visibility } from '../reports/types';
import type { Format } from '../units/format';
import { limitText } from './bands';
import { ceilingOf } from './ceiling';
import { limitOf, type Measure } from './limits';
import { categoryAt, comparedVisibilitySm, rate } from './rate';
import { type CategoryRules, type FlightCategory, RELATIONS } from './rules';

interface Explanation {
  /** "IFR: ceiling 800 ft is below 1,000 ft", or "VFR: no ceiling, visibility 10+ SM". */
  cause: string;
  /** What was not reported, or is not vouched for as far as the user's limits. */
  caveats: string[];
}

interface Rated {
  category: FlightCategory;
  rules: CategoryRules;
  format: Format;
}

export const CLEAR_UP_TO_FT: Partial<Record<ClearSky, number>> = {
  CAVOK: 5000,
  NSC: 5000,
  NCD: 5000,
  CLR: 12_000,
};

/** The limit that puts a value in its category. Between a raised VFR limit and MVFR's own, it is VFR's. */
function decidingLimit(value: number, measure: Measure, { category, rules }: Rated): number {
  const own = limitOf(rules, category, measure);
  return value > own ? limitOf(rules, 'VFR', measure) : own;
}

/** Good weather is only stated. Any other is set against the limit that it misses. */
function describeMeasure(measure: Measure, value: number, shown: string, rated: Rated): string {
  const { category, format } = rated;
  if (category === 'VFR') return `${measure} ${shown}`;
  const limit = limitText(decidingLimit(value, measure, rated), measure, format);
  const relation = `${RELATIONS[category]} ${limit}`;
  // Rounding must not have the figures contradict the words: "305 m is below 305 m".
  return shown === limit && category !== 'MVFR'
    ? `${measure} is just ${relation}`
    : `${measure} ${shown} is ${relation}`;
}

function ceilingCause(sky: Sky, rated: Rated): string | null {
  const { category, rules, format } = rated;
  const { ft, known } = ceilingOf(sky);
  if (categoryAt(ft, Infinity, rules) !== category || (category === 'VFR' && !known)) return null;
  return ft === Infinity ? 'no ceiling' : describeMeasure('ceiling', ft, format.ceiling(sky).text, rated);
}

function visibilityCause(visibility: Visibility, rated: Rated): string | null {
  const { category, rules, format } = rated;
  const { visibilitySm, visibilityBound } = visibility;
  const comparedSm = comparedVisibilitySm(visibility);
  if (visibilitySm === null || categoryAt(Infinity, comparedSm, rules) !== category) return null;
  const shown = format.visibility(visibilitySm, visibilityBound).text;
  return describeMeasure('visibility', comparedSm, shown, rated);
}

function skyCaveat(sky: Sky, { rules: { VFR }, format }: Rated): string | null {
  const { ft, known } = ceilingOf(sky);
  if (!known)
    return ft === Infinity ? 'The ceiling was not reported.' : 'A lower cloud layer was not fully reported.';
  const clearUpToFt = sky.clearSky && ft === Infinity && CLEAR_UP_TO_FT[sky.clearSky];
  if (!clearUpToFt || VFR.minCeilingFt <= clearUpToFt) return null;
  return `${sky.clearSky} vouches for the sky only up to ${format.height(clearUpToFt).text}; your limit is ${format.height(VFR.minCeilingFt).text}.`;
}

function visibilityCaveat(
  { visibilitySm, visibilityBound }: Visibility,
  { rules: { VFR }, format }: Rated,
): string | null {
  if (visibilitySm === null) return 'Visibility was not reported.';
  if (visibilityBound !== 'orMore' || VFR.minVisibilitySm <= visibilitySm) return null;
  return `The report vouches for visibility only up to ${format.visibility(visibilitySm).text}; your limit is ${format.visibilityLimit(VFR.minVisibilitySm).text}.`;
}

export function explainRating(
  conditions: Sky & Visibility,
  rules: CategoryRules,
  format: Format,
): Explanation {
  const { category, partial } = rate(conditions, rules);
  if (category === 'UNKNOWN')
    return { cause: 'No category: neither ceiling nor visibility was reported', caveats: [] };
  const rated = { category, rules, format };
  const causes = compact([ceilingCause(conditions, rated), visibilityCause(conditions, rated)]);
  return {
    cause: `${category}: ${causes.join(category === 'VFR' ? ', ' : ', and ')}`,
    caveats: compact([
      skyCaveat(conditions, rated),
      visibilityCaveat(conditions, rated),
      partial && 'Conditions may be worse.',
    ]),
  };
}
