// Chooses the airports to draw: filter, rank, thin, then add those that are always drawn.
import { groupBy, uniqBy } from 'es-toolkit';
import type { AirportType } from '../airports/types';
import { SEVERITY } from '../category/rules';
import { areaOf, widened, within } from './area';
import { filtersTypes, filtersWeather, type MapFilter, matchesWeather } from './filter';
import { gravityOf, type MapWeather } from './outlook';
import { MAX_MARKERS, OVERSCAN_POINTS, type Plan } from './plan';
import type { MapSite } from './sites';
import { clearOf, REACH_IN_SPACINGS, thin } from './thin';
import type { Viewport } from './types';

export interface Candidates {
  /** Most important first. */
  pool: readonly MapSite[];
  /** Along the route: drawn at any zoom if they report, and before the rest. */
  corridor: readonly MapSite[];
  /** Never thinned away, though a filter hides them. */
  favourites: readonly MapSite[];
  /** Drawn whatever the filter: the selected airport and the route's waypoints. */
  pinned: readonly MapSite[];
}

export interface View {
  viewport: Viewport;
  plan: Plan;
  filter: MapFilter;
  candidates: Candidates;
  weather: MapWeather;
}

export function ofChosenTypes(sites: readonly MapSite[], filter: MapFilter): readonly MapSite[] {
  return filtersTypes(filter) ? sites.filter(({ type }) => filter.types.includes(type)) : sites;
}

export function matching(sites: readonly MapSite[], { filter, weather }: View): readonly MapSite[] {
  const ofTypes = ofChosenTypes(sites, filter);
  return filtersWeather(filter)
    ? ofTypes.filter(({ icao }) => matchesWeather(filter, weather.outlookOf(icao)))
    : ofTypes;
}

/** Highest first, and equals keep their order. Scores are small whole numbers, so buckets beat a sort. */
function byScore(sites: readonly MapSite[], scoreOf: (site: MapSite) => number): MapSite[] {
  const buckets: MapSite[][] = [];
  sites.forEach((site) => (buckets[scoreOf(site)] ??= []).push(site));
  return buckets.reduce((lower, higher) => higher.concat(lower), []);
}

export function worstFirst(sites: readonly MapSite[], weather: MapWeather): MapSite[] {
  return byScore(sites, ({ icao }) => gravityOf(weather.outlookOf(icao)));
}

const SIZE_SCORES: Record<AirportType, number> = {
  large: 2 * SEVERITY.LIFR,
  medium: SEVERITY.LIFR,
  small: 0,
  heliport: 0,
  seaplane: 0,
};

/**
 * Reporting before silent, then by size, then the worse category, so that a green marker never hides its equal in fog.
 * An airport that is likely to report counts as VFR until it has, so that most answers move no marker.
 */
function reportingFirst(sites: readonly MapSite[], weather: MapWeather): MapSite[] {
  return byScore(sites, (site) => {
    const { verdict, reporting = weather.expects(site) } = weather.outlookOf(site.icao);
    return reporting ? SIZE_SCORES[site.type] + (SEVERITY[verdict.category] || SEVERITY.VFR) : 0;
  });
}

/** Those that `certain` leaves room for. Worse weather may overlap them by half, or a grey waypoint would hide its fog. */
function uncovered(
  sites: readonly MapSite[],
  certain: readonly MapSite[],
  { plan: { spacing }, weather }: View,
): MapSite[] {
  const severityOf = ({ icao }: MapSite): number =>
    SEVERITY[weather.outlookOf(icao).verdict.category] || SEVERITY.VFR;
  return Object.values(groupBy(clearOf(certain, sites, spacing / 2), severityOf)).flatMap((equals) => {
    const noBetter = certain.filter((site) => severityOf(site) >= severityOf(equals[0]!));
    return clearOf(noBetter, equals, spacing);
  });
}

/** In order of importance, so that markers that stay keep their order. */
export function chooseSites(view: View): MapSite[] {
  const { viewport, filter, candidates, weather } = view;
  const { spacing } = view.plan;
  const drawn = areaOf(viewport, OVERSCAN_POINTS);
  const reach = widened(drawn, REACH_IN_SPACINGS * spacing);
  const onTheWay = matching(within(reach, candidates.corridor), view).filter(
    ({ icao }) => weather.outlookOf(icao).reporting,
  );
  const others = matching(within(reach, candidates.pool), view);
  const rank = filtersWeather(filter) ? worstFirst : reportingFirst;
  // An airport that is in both lists crowds out its own second entry.
  const kept = thin(worstFirst(onTheWay, weather).concat(rank(others, weather)), spacing);

  // These only cover their neighbours, so starring or selecting an airport moves nothing else.
  const certain = uniqBy(candidates.pinned.concat(matching(candidates.favourites, view)), ({ icao }) => icao);
  const sites = within(drawn, certain).concat(uncovered(within(drawn, kept), certain, view));
  return sites.slice(0, MAX_MARKERS).sort((a, b) => a.rank - b.rank);
}
