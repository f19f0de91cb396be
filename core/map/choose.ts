// Chooses the airports to draw: filter, rank, thin, then add those that are always drawn.
import { partition, uniqBy } from 'es-toolkit';
import { areaOf, widened, within } from './area';
import { filtersWeather, type MapFilter, matchesWeather } from './filter';
import { gravityOf, type MapWeather } from './outlook';
import { MAX_MARKERS, OVERSCAN_POINTS, type Plan } from './plan';
import { LIKELY_PERCENT, type MapSite } from './sites';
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

export interface Ranking {
  /** The first has the best claim to a marker. */
  contenders: readonly MapSite[];
  certain: readonly MapSite[];
}

export function matching(sites: readonly MapSite[], filter: MapFilter, weather: MapWeather): MapSite[] {
  const byWeather = filtersWeather(filter);
  return sites.filter(
    ({ icao, type }) =>
      filter.types.includes(type) && (!byWeather || matchesWeather(filter, weather.outlookOf(icao))),
  );
}

/** Equal weather keeps its order. There are few degrees of it, so buckets beat a sort. */
export function worstFirst(sites: readonly MapSite[], weather: MapWeather): MapSite[] {
  const byGravity: MapSite[][] = [];
  sites.forEach((site) => (byGravity[gravityOf(weather.outlookOf(site.icao))] ??= []).push(site));
  return byGravity.reduce((better, worse) => worse.concat(better), []);
}

/** An answer that bears out the guess changes no airport's place. */
function reportingFirst(sites: readonly MapSite[], weather: MapWeather): MapSite[] {
  const [reporting, silent] = partition(
    sites,
    ({ icao, reportChance }) => weather.reports(icao) ?? reportChance >= LIKELY_PERCENT,
  );
  return reporting.concat(silent);
}

export function rankSites(
  { pool, corridor, favourites, pinned }: Candidates,
  filter: MapFilter,
  weather: MapWeather,
): Ranking {
  const onTheWay = matching(corridor, filter, weather).filter(({ icao }) => weather.reports(icao));
  const rank = filtersWeather(filter) ? worstFirst : reportingFirst;
  return {
    // An airport that is in both lists crowds out its own second entry.
    contenders: worstFirst(onTheWay, weather).concat(rank(matching(pool, filter, weather), weather)),
    certain: uniqBy(pinned.concat(matching(favourites, filter, weather)), ({ icao }) => icao),
  };
}

/** In order of importance, so that markers that stay keep their order. */
export function chooseSites(
  { contenders, certain }: Ranking,
  viewport: Viewport,
  { spacing }: Plan,
): MapSite[] {
  const drawn = areaOf(viewport, OVERSCAN_POINTS);
  const kept = thin(within(widened(drawn, REACH_IN_SPACINGS * spacing), contenders), spacing);
  // The certain ones only cover their neighbours, so starring or selecting an airport moves nothing else.
  const sites = within(drawn, certain).concat(clearOf(certain, within(drawn, kept), spacing));
  return sites.slice(0, MAX_MARKERS).sort((a, b) => a.rank - b.rank);
}
