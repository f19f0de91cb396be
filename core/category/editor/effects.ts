// What a set of rules would do to the airports that the user follows.
import type { Latest } from '../../reports/types';
import type { CategoryRules } from '../rules';
import { metarVerdict, type Observation, type Verdict } from '../verdict';

export interface Effect {
  icao: string;
  report: Observation;
  before: Verdict;
  after: Verdict;
  changed: boolean;
}

interface Comparison {
  saved: CategoryRules;
  draft: CategoryRules;
  now: number;
}

/** In the order of `codes`, leaving out airports whose weather is missing or too old to rate. */
export function effectsOn(
  codes: readonly string[],
  latest: ReadonlyMap<string, Latest<Observation>>,
  { saved, draft, now }: Comparison,
): Effect[] {
  return codes.flatMap((icao) => {
    const report = latest.get(icao)?.report;
    if (!report) return [];
    const before = metarVerdict(report, saved, now);
    const after = metarVerdict(report, draft, now);
    return before.gap && after.gap
      ? []
      : { icao, report, before, after, changed: before.category !== after.category };
  });
}
