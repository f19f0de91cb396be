// The weather along a route: which airports to list, and the headline over them.
import { maxBy } from 'es-toolkit';
import { gapVerdict, type Verdict } from '../category/verdict';
import { gravityOf, isUnanswered, type MapWeather } from '../map/outlook';
import { LIKELY_PERCENT } from '../map/sites';
import { counted, type Coverage, type Statement } from '../map/tally';
import type { Passing } from './corridor';
import type { Route } from './planRoute';

export interface Briefing {
  /** The waypoints and the airports that report, in flying order. */
  listed: Passing[];
  worst: Verdict;
  headline: string;
  /** "14 airports · 1 stale · 2 unknown" */
  count: Statement;
}

function listedPassings({ passings, waypoints }: Route, weather: MapWeather): Passing[] {
  return passings.filter(({ site }) => {
    const { verdict, hasReport } = weather.outlookOf(site.icao);
    const reports = isUnanswered(verdict) ? site.reportChance >= LIKELY_PERCENT : hasReport;
    return reports || waypoints.some(({ icao }) => icao === site.icao);
  });
}

function heading(worst: Verdict | undefined, coverage: Coverage): Pick<Briefing, 'worst' | 'headline'> {
  if (coverage === 'complete')
    return worst
      ? { worst, headline: 'Worst on the way' }
      : { worst: gapVerdict('unrated'), headline: 'No weather known on the way' };
  // Poor weather is worth telling at once. Good weather is not, while worse may be missing.
  if (worst && worst.category !== 'VFR') return { worst, headline: 'Worst known, and there may be worse' };
  return coverage === 'loading'
    ? { worst: gapVerdict('loading'), headline: 'Checking the weather on the way…' }
    : { worst: gapVerdict('notLoaded'), headline: 'Could not check the whole way' };
}

export function briefRoute(route: Route, weather: MapWeather, failed: boolean): Briefing {
  const listed = listedPassings(route, weather);
  const outlooks = listed.map(({ site }) => weather.outlookOf(site.icao));
  const rated = outlooks.filter(({ verdict }) => !verdict.gap);
  const doubts = Object.entries({
    stale: rated.filter(({ verdict }) => verdict.stale).length,
    partial: rated.filter(({ verdict }) => verdict.partial).length,
    unknown: listed.length - rated.length,
    'with hazards': outlooks.filter(({ hazards }) => hazards.length > 0).length,
  }).flatMap(([word, count]) => (count > 0 ? `${count} ${word}` : []));
  const waiting = route.passings.some(({ site }) => isUnanswered(weather.outlookOf(site.icao).verdict));
  return {
    listed,
    ...heading(maxBy(rated, gravityOf)?.verdict, failed ? 'failed' : waiting ? 'loading' : 'complete'),
    count: {
      text: [
        counted(listed.length, 'airport'),
        ...(doubts.length > 0 ? doubts : ['none stale or unknown']),
      ].join(' · '),
      caution: doubts.length > 0,
    },
  };
}
