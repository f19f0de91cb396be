// The airports within the frame, whether or not thinning left them a marker.
import { uniqBy } from 'es-toolkit';
import { areaOf, within } from './area';
import { type Candidates, matching, worstFirst } from './choose';
import { filtersWeather, type MapFilter } from './filter';
import type { MapWeather } from './outlook';
import type { MapSite } from './sites';
import type { Tally } from './tally';
import type { Viewport } from './types';

interface View {
  viewport: Viewport;
  candidates: Candidates;
  filter: MapFilter;
  weather: MapWeather;
}

function ofChosenTypes({
  viewport,
  candidates: { pool, corridor, favourites, pinned },
  filter,
}: View): MapSite[] {
  const sites = within(areaOf(viewport), pool.concat(corridor, favourites, pinned));
  return uniqBy(sites, ({ icao }) => icao).filter(({ type }) => filter.types.includes(type));
}

/** The filter's matches, worst weather first. */
export function listView(view: View): MapSite[] {
  return worstFirst(matching(ofChosenTypes(view), view.filter, view.weather), view.weather);
}

export function tallyView(view: View, drawn: readonly MapSite[]): Omit<Tally, 'byZoom'> {
  const { viewport, filter, weather } = view;
  const sites = ofChosenTypes(view);
  return {
    shown: matching(within(areaOf(viewport), drawn), filter, weather).length,
    matches: matching(sites, filter, weather).length,
    rated: filtersWeather(filter)
      ? sites.filter(({ icao }) => !weather.outlookOf(icao).verdict.gap).length
      : null,
  };
}
