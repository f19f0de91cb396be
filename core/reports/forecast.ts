// What a TAF forecasts for one moment: the one answer for the timeline, the map and the route.
import { ceilingOf } from '../category/ceiling';
import { comparedVisibilitySm, rate, type Rating } from '../category/rate';
import { type CategoryRules, SEVERITY } from '../category/rules';
import { DAY_MS } from '../time/durations';
import { type Hazard, hazardsOf } from './hazards';
import { inherit, isUnsure } from './inherit';
import type { TafPeriod, TafReport } from './types';

export interface RatedPeriod {
  /** Filled in from what prevails at the time asked for, so it may be a copy of the TAF's own period. */
  period: TafPeriod;
  rating: Rating;
}

export interface Forecast {
  /** Within a BECMG window, the worse side of the change. */
  prevailing: RatedPeriod;
  /** The worst TEMPO or PROB in force, which may be better than what prevails. */
  temporary: RatedPeriod | null;
  /** One of the other two. */
  worst: RatedPeriod;
  /** Of everything in force, since a thunderstorm need not be in the period with the worst rating. */
  hazards: Hazard[];
}

/** Not knowing is worse than VFR, so that a gap in a forecast never shows as good weather. */
function gravity({ category, partial }: Rating): number {
  return category === 'UNKNOWN' ? SEVERITY.VFR + 0.75 : SEVERITY[category] + (partial ? 0.5 : 0);
}

/** Between equal ratings, hazards decide, then ceiling, visibility and wind. Infinity less itself is a tie. */
function isWorse({ period, rating }: RatedPeriod, than: RatedPeriod): boolean {
  const other = than.period;
  const margin =
    gravity(rating) - gravity(than.rating) ||
    hazardsOf(period).length - hazardsOf(other).length ||
    ceilingOf(other).ft - ceilingOf(period).ft ||
    comparedVisibilitySm(other) - comparedVisibilitySm(period) ||
    (period.gustKt ?? period.windKt ?? 0) - (other.gustKt ?? other.windKt ?? 0);
  return margin > 0;
}

function worseOf(held: RatedPeriod | null, period: TafPeriod, rules: CategoryRules): RatedPeriod {
  const rated = { period, rating: rate(period, rules) };
  return held === null || isWorse(rated, held) ? rated : held;
}

function latestFm(periods: TafPeriod[], time: number): TafPeriod | null {
  let latest: TafPeriod | null = null;
  for (const period of periods) {
    if (period.change === 'FM' && period.from <= time && (!latest || period.from >= latest.from))
      latest = period;
  }
  return latest;
}

/** Every state that may prevail: more than one while a BECMG is under way, or after two have overlapped. */
function possibleStates(
  { periods, validFrom }: TafReport,
  fm: TafPeriod,
  time: number,
): [TafPeriod, ...TafPeriod[]] {
  const finished: TafPeriod[] = [];
  const underWay: TafPeriod[] = [];
  let followsFm = false;
  let inTurn = true;
  for (const period of periods) {
    followsFm ||= period === fm;
    if (period.change !== 'BECMG' || period.from > time) continue;
    const end = isUnsure(period, validFrom) ? Infinity : period.to;
    // An FM supersedes the changes that came before it.
    if (period.from < fm.from && !(followsFm && end > fm.from)) continue;
    if (end > time) underWay.push(period);
    else {
      inTurn &&= period.from >= (finished.at(-1)?.to ?? -Infinity);
      finished.push(period);
    }
  }

  const after = (changes: TafPeriod[]): TafPeriod =>
    changes.reduce((state, next) => inherit(next, state), fm);
  // Of overlapping changes, the last to begin and the last to end each have a claim to the last word.
  const states: [TafPeriod, ...TafPeriod[]] = inTurn
    ? [after(finished)]
    : [
        after(finished.sort((a, b) => a.from - b.from || a.to - b.to)),
        after(finished.reverse().sort((a, b) => a.to - b.to)),
      ];
  for (const change of underWay) states.push(inherit(change, states[0]));
  return states;
}

function isPassing({ change, from, to }: TafPeriod, time: number, validFrom: number): boolean {
  if (change === 'FM' || change === 'BECMG') return false;
  // A window that closed before its TAF began was written with the day before.
  const slip = to < validFrom ? DAY_MS : 0;
  return from + slip <= time && time < to + slip;
}

function hazardsAmong(periods: TafPeriod[]): Hazard[] {
  const wx: string[] = [];
  let gustKt = 0;
  for (const period of periods) {
    wx.push(...period.wx);
    gustKt = Math.max(gustKt, period.gustKt ?? 0);
  }
  return hazardsOf({ wx, gustKt });
}

/** Null outside the TAF's validity, which includes its start but not its end, and when it forecasts nothing. */
export function forecastAt(taf: TafReport, time: number, rules: CategoryRules): Forecast | null {
  if (taf.status !== 'decoded' || time < taf.validFrom || time >= taf.validTo) return null;
  const fm = latestFm(taf.periods, time);
  if (fm === null) return null;

  const states = possibleStates(taf, fm, time);
  let prevailing = worseOf(null, states[0], rules);
  for (const state of states.slice(1)) prevailing = worseOf(prevailing, state, rules);

  let temporary: RatedPeriod | null = null;
  const passing = taf.periods.filter((period) => isPassing(period, time, taf.validFrom));
  for (const period of passing) {
    for (const state of states) temporary = worseOf(temporary, inherit(period, state), rules);
  }
  const worst = temporary && isWorse(temporary, prevailing) ? temporary : prevailing;
  return { prevailing, temporary, worst, hazards: hazardsAmong(passing.concat(states)) };
}
