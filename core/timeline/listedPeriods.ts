// A TAF's periods as they are listed: each rated, and placed against the present.
import { maxBy } from 'es-toolkit';
import { rate } from '../category/rate';
import { type CategoryRules, SEVERITY } from '../category/rules';
import { isLasting } from '../reports/decode/tafTimings';
import { forecastAt, type RatedPeriod } from '../reports/forecast';
import type { TafPeriod, TafReport } from '../reports/types';
import { spansOf } from './spans';
import { forecastSpans } from './tafTimeline';

export interface ListedPeriod extends RatedPeriod {
  temporary: boolean;
  inForce: boolean;
  /** An FM that a BECMG alters does not hold until its written end. */
  openEnded: boolean;
}

function listLasting(period: TafPeriod, taf: TafReport, rules: CategoryRules, now: number): ListedPeriod {
  const { change, from, to } = period;
  const prevailing = forecastAt(taf, now, rules)?.prevailing.period;
  const prevails = prevailing?.change === change && prevailing.from === from && prevailing.to === to;
  const underWay = prevailing !== undefined && change === 'BECMG' && from <= now && now < to;
  const alters = (other: TafPeriod): boolean =>
    other.change === 'BECMG' && other.from < to && other.to > from;
  return {
    period,
    rating: rate(period, rules),
    temporary: false,
    inForce: prevails || underWay,
    openEnded: change === 'FM' && taf.periods.some(alters),
  };
}

/** What a temporary change inherits can alter while it runs, so it is listed at its worst. */
function listTemporary(period: TafPeriod, taf: TafReport, rules: CategoryRules, now: number): ListedPeriod {
  const alone = { ...taf, periods: taf.periods.filter((other) => other === period || isLasting(other)) };
  const stages = spansOf(forecastSpans(alone, rules), ({ temporary }) => temporary);
  const worst = maxBy(stages, ({ value }) => SEVERITY[value.rating.category]);
  return {
    ...(worst?.value ?? { period, rating: rate(period, rules) }),
    temporary: true,
    inForce: stages.some(({ from, to }) => from <= now && now < to),
    openEnded: false,
  };
}

/** In written order. */
export function listedPeriods(taf: TafReport, rules: CategoryRules, now: number): ListedPeriod[] {
  return taf.periods.map((period) =>
    (isLasting(period) ? listLasting : listTemporary)(period, taf, rules, now),
  );
}
