// The weather along a route: which airports to list, and the headline over them.
import { maxBy } from 'es-toolkit';
import { gapVerdict, type Verdict } from '../category/verdict';
import { gravityOf, isUnanswered, type MapWeather } from '../map/outlook';
import { counted, type Coverage, type Statement } from '../map/tally';
import type { Format } from '../units/format';
import { type Passing, SAME_KM } from './corridor';
import type { Route } from './planRoute';

interface Briefing {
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
    const reports = isUnanswered(verdict) ? weather.expects(site) : hasReport;
    return reports || waypoints.some(({ icao }) => icao === site.icao);
  });
}

/** `worstAt` holds the airports with the worst category, in flying order. */
function heading(
  worst: Verdict | undefined,
  worstAt: string[],
  coverage: Coverage,
): Pick<Briefing, 'worst' | 'headline'> {
  if (worst && worst.category !== 'VFR') {
    const where = worstAt.length > 2 ? `${worstAt[0]} and ${worstAt.length - 1} more` : worstAt.join(' and ');
    // Poor weather is worth telling at once. Good weather is not, while worse may be missing.
    return {
      worst,
      headline:
        coverage === 'complete' ? `Worst on the way, at ${where}` : 'Worst known, and there may be worse',
    };
  }
  if (coverage === 'loading')
    return { worst: gapVerdict('loading'), headline: 'Checking the weather on the way…' };
  if (coverage === 'failed')
    return { worst: gapVerdict('notLoaded'), headline: 'Could not check the whole way' };
  return worst
    ? { worst, headline: 'Worst on the way' }
    : { worst: gapVerdict('unrated'), headline: 'No weather known on the way' };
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
  const worst = maxBy(rated, gravityOf)?.verdict;
  const worstAt = listed.flatMap(({ site }, index) =>
    outlooks[index]!.verdict.category === worst?.category ? site.icao : [],
  );
  const waiting = route.passings.some(({ site }) => isUnanswered(weather.outlookOf(site.icao).verdict));
  return {
    listed,
    ...heading(worst, worstAt, failed ? 'failed' : waiting ? 'loading' : 'complete'),
    count: {
      text: [
        counted(listed.length, 'airport'),
        ...(doubts.length > 0 ? doubts : ['none stale or unknown']),
      ].join(' · '),
      caution: doubts.length > 0,
    },
  };
}

/** "Departure", "80 km along, 12 km off", or "8 km from KPAO" beyond either end. */
export function describePlace(
  { site, alongKm, offKm }: Passing,
  { waypoints, lengthKm }: Route,
  format: Format,
): string {
  const [along, off] = [format.distance(alongKm).text, format.distance(offKm).text];
  const stop = waypoints.findIndex(({ icao }) => icao === site.icao);
  if (stop === 0) return 'Departure';
  if (stop > 0) return `${along} · ${stop === waypoints.length - 1 ? 'Destination' : 'Waypoint'}`;
  if (alongKm < SAME_KM) return `${off} from ${waypoints[0]!.icao}`;
  if (alongKm > lengthKm - SAME_KM) return `${off} from ${waypoints.at(-1)!.icao}`;
  return `${along} along, ${off} off`;
}
