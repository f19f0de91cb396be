// What the map says of each airport at one time: observed now, or forecast for later.
import { ceilingOf } from '../category/ceiling';
import { type CategoryRules, SEVERITY } from '../category/rules';
import { type Gap, gapVerdict, metarVerdict, ratedVerdict, type Verdict } from '../category/verdict';
import { type Forecast, forecastAt } from '../reports/forecast';
import { freshnessOf } from '../reports/freshness';
import { type Hazard, hazardsOf } from '../reports/hazards';
import type { Sky, Visibility } from '../reports/types';
import type { Format } from '../units/format';
import { type LeanMetar, type LeanTaf, type StoredWeather, withPeriods } from './storedWeather';

export interface Outlook {
  verdict: Verdict;
  hazards: readonly Hazard[];
  /** What was rated. */
  conditions: (Sky & Visibility) | null;
}

export interface MapWeather {
  /** Whether the airport has a report in force. Undefined until the source has answered for it. */
  reports(icao: string): boolean | undefined;
  /** Whether the cache holds any report of it, however old or empty. */
  hasReport(icao: string): boolean;
  outlookOf(icao: string): Outlook;
}

export interface Moment {
  now: number;
  /** Null for the present. */
  forecastTime: number | null;
  rules: CategoryRules;
}

const gapOutlook = (gap: Gap): Outlook => ({ verdict: gapVerdict(gap), hazards: [], conditions: null });

export const isUnanswered = ({ gap }: Verdict): boolean => gap === 'loading' || gap === 'notLoaded';

/** Higher is worse: by category, then with hazards, then fresh before stale. */
export function gravityOf({ verdict, hazards }: Outlook): number {
  return SEVERITY[verdict.category] * 4 + (hazards.length > 0 ? 2 : 0) + (verdict.stale ? 0 : 1);
}

/** "400 ft · 2 SM": the ceiling, if there is one, and the visibility. */
export function describeLimits({ conditions }: Outlook, format: Format): string {
  if (!conditions) return '';
  const { visibilitySm, visibilityBound } = conditions;
  const ceiling = ceilingOf(conditions).ft === Infinity ? [] : [format.ceiling(conditions).text];
  return ceiling
    .concat(visibilitySm === null ? [] : format.visibility(visibilitySm, visibilityBound).text)
    .join(' · ');
}

export function forecastOutlook(forecast: Forecast | null): Outlook {
  return forecast
    ? {
        verdict: ratedVerdict(forecast.worst.rating),
        hazards: forecast.hazards,
        conditions: forecast.worst.period,
      }
    : gapOutlook('noForecast');
}

function outlookFrom(report: LeanMetar | LeanTaf, { now, forecastTime, rules }: Moment): Outlook {
  if ('periods' in report)
    return forecastOutlook(forecastAt(withPeriods(report), forecastTime ?? now, rules));
  const verdict = metarVerdict(report, rules, now);
  return verdict.gap === 'tooOld'
    ? gapOutlook('tooOld')
    : { verdict, hazards: hazardsOf(report), conditions: report };
}

/** Rates each airport when it is first asked about. */
export function createMapWeather(reads: readonly StoredWeather[], moment: Moment): MapWeather {
  const kind = moment.forecastTime === null ? 'metar' : 'taf';
  // A read of the other kind lingers while the scrubber leaves or reaches Now, and must colour nothing.
  const stored = reads.filter((read) => read.kind === kind);
  const silent = gapOutlook(kind === 'metar' ? 'noReport' : 'noForecast');
  const unanswered = gapOutlook('loading');
  const outlooks = new Map<string, Outlook>();

  /** Null when the source has answered without one. */
  function reportOf(icao: string): LeanMetar | LeanTaf | null | undefined {
    let answered = false;
    for (let index = 0; index < stored.length; index++) {
      const { reports, askedAt } = stored[index]!;
      const report = reports.get(icao);
      if (report) return report;
      answered ||= askedAt.has(icao);
    }
    return answered ? null : undefined;
  }

  return {
    reports(icao) {
      const report = reportOf(icao);
      if (report === undefined) return undefined;
      if (report?.status !== 'decoded') return false;
      return 'periods' in report
        ? report.validTo > moment.now
        : freshnessOf(report.observedAt, moment.now) !== 'tooOld';
    },
    hasReport: (icao) => Boolean(reportOf(icao)),
    outlookOf(icao) {
      let outlook = outlooks.get(icao);
      if (!outlook) {
        const report = reportOf(icao);
        outlook = report ? outlookFrom(report, moment) : report === null ? silent : unanswered;
        outlooks.set(icao, outlook);
      }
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
