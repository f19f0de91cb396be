// The airports within the frame, whether or not thinning left them a marker.
import { uniqBy } from 'es-toolkit';
import { areaOf, within } from './area';
import { matching, ofChosenTypes, type View, worstFirst } from './choose';
import { filtersWeather } from './filter';
import type { MapSite } from './sites';
import type { Tally } from './tally';

function inFrame({ viewport, candidates: { pool, corridor, favourites, pinned } }: View): MapSite[] {
  return uniqBy(within(areaOf(viewport), pool.concat(corridor, favourites, pinned)), ({ icao }) => icao);
}

/** The filter's matches, worst weather first. */
export function listView(view: View): MapSite[] {
  return worstFirst(matching(inFrame(view), view), view.weather);
}

export function tallyView(view: View, drawn: readonly MapSite[]): Omit<Tally, 'byZoom'> {
  const { viewport, filter, weather } = view;
  const sites = ofChosenTypes(inFrame(view), filter);
  return {
    shown: matching(within(areaOf(viewport), drawn), view).length,
    matches: matching(sites, view).length,
    rated: filtersWeather(filter)
      ? sites.filter(({ icao }) => !weather.outlookOf(icao).verdict.gap).length
      : null,
  };
}
