// What the map says of each airport at one time: observed now, or forecast for later.
import { ceilingOf } from '../category/ceiling';
import { type CategoryRules, SEVERITY } from '../category/rules';
import { type Gap, gapVerdict, metarVerdict, ratedVerdict, type Verdict } from '../category/verdict';
import { type Forecast, forecastAt } from '../reports/forecast';
import { type Hazard, hazardsOf } from '../reports/hazards';
import type { Sky, Visibility } from '../reports/types';
import type { Format } from '../units/format';
import { LIKELY_PERCENT, type MapSite, TAF_TYPES } from './sites';
import {
  type LeanMetar,
  type LeanTaf,
  type ReportKind,
  type StoredWeather,
  withPeriods,
} from './storedWeather';

export interface Outlook {
  verdict: Verdict;
  hazards: readonly Hazard[];
  /** What was rated. */
  conditions?: Sky & Visibility;
  /** The cache holds a report, however old or empty. */
  hasReport: boolean;
  /** That report is in force now. Undefined until the source has answered for the airport. */
  reporting?: boolean;
}

export interface MapWeather {
  outlookOf(icao: string): Outlook;
  /** Whether an airport is likely to have this kind of report: a guess, for before the source has answered. */
  expects(site: MapSite): boolean;
}

export interface Moment {
  now: number;
  /** Null for the present. */
  forecastTime: number | null;
  rules: CategoryRules;
}

export const kindAt = ({ forecastTime }: Moment): ReportKind => (forecastTime === null ? 'metar' : 'taf');

const gapOutlook = (gap: Gap, reporting?: boolean): Outlook => ({
  verdict: gapVerdict(gap),
  hazards: [],
  hasReport: false,
  reporting,
});

export const isUnanswered = ({ gap }: Verdict): boolean => gap === 'loading' || gap === 'notLoaded';

/** Higher is worse: by category, then with hazards, then fresh before stale. */
export function gravityOf({ verdict, hazards }: Outlook): number {
  return SEVERITY[verdict.category] * 4 + (hazards.length > 0 ? 2 : 0) + (verdict.stale ? 0 : 1);
}

/** "Ceiling 400 ft · 2 SM", or "Visibility 2 SM" under no ceiling. */
export function describeLimits({ conditions }: Outlook, format: Format): string {
  if (!conditions) return '';
  const { visibilitySm, visibilityBound } = conditions;
  const visibility = format.visibility(visibilitySm, visibilityBound).text;
  return ceilingOf(conditions).ft === Infinity
    ? `Visibility ${visibility}`
    : `Ceiling ${format.ceiling(conditions).text} · ${visibility}`;
}

export function forecastVerdict(forecast: Forecast | null): Verdict {
  return forecast ? ratedVerdict(forecast.worst.rating) : gapVerdict('noForecast');
}

function forecastOutlook(taf: LeanTaf, { now, forecastTime, rules }: Moment): Outlook {
  const forecast = forecastAt(withPeriods(taf), forecastTime ?? now, rules);
  return {
    verdict: forecastVerdict(forecast),
    hazards: forecast?.hazards ?? [],
    conditions: forecast?.worst.period,
    hasReport: true,
    reporting: taf.status === 'decoded' && taf.validTo > now,
  };
}

function observedOutlook(metar: LeanMetar, { now, rules }: Moment): Outlook {
  const verdict = metarVerdict(metar, rules, now);
  const reporting = metar.status === 'decoded' && verdict.gap !== 'tooOld';
  return {
    verdict,
    hazards: reporting ? hazardsOf(metar) : [],
    conditions: reporting ? metar : undefined,
    hasReport: true,
    reporting,
  };
}

/** Rates each airport when it is first asked about. */
export function createMapWeather(reads: readonly StoredWeather[], moment: Moment): MapWeather {
  const kind = kindAt(moment);
  // A read of the other kind lingers while the scrubber leaves or reaches Now, and must colour nothing.
  const stored = reads.filter((read) => read.kind === kind);
  const silent = gapOutlook(kind === 'metar' ? 'noReport' : 'noForecast', false);
  const unanswered = gapOutlook('loading');
  const outlooks = new Map<string, Outlook>();

  function look(icao: string): Outlook {
    let outlook = unanswered;
    for (let index = 0; index < stored.length; index++) {
      const { reports, askedAt } = stored[index]!;
      const report = reports.get(icao);
      if (report)
        return 'periods' in report ? forecastOutlook(report, moment) : observedOutlook(report, moment);
      if (askedAt.has(icao)) outlook = silent;
    }
    return outlook;
  }

  return {
    expects: ({ type, reportChance }) =>
      reportChance >= LIKELY_PERCENT && (kind === 'metar' || type in TAF_TYPES),
    outlookOf(icao) {
      let outlook = outlooks.get(icao);
      if (!outlook) outlooks.set(icao, (outlook = look(icao)));
      return outlook;
    },
  };
}

/** The same weather after a failed refresh: what is missing is no longer on its way. */
export function givenUp(weather: MapWeather): MapWeather {
  const notLoaded = gapOutlook('notLoaded');
  return {
    ...weather,
    outlookOf(icao) {
      const outlook = weather.outlookOf(icao);
      return outlook.verdict.gap === 'loading' ? notLoaded : outlook;
    },
  };
}
