// The airports within the frame, whether or not thinning left them a marker.
import { uniqBy } from 'es-toolkit';
import { ceilingOf } from '../category/ceiling';
import { comparedVisibilitySm } from '../category/rate';
import { STANDARD_RULES } from '../category/rules';
import type { Sky, Visibility } from '../reports/types';
import { areaOf, within } from './area';
import { matching, ofChosenTypes, type View, worstFirst } from './choose';
import { filtersWeather } from './filter';
import type { MapSite } from './sites';
import type { Tally } from './tally';

function inFrame({ viewport, candidates: { pool, corridor, favourites, pinned } }: View): MapSite[] {
  return uniqBy(within(areaOf(viewport), pool.concat(corridor, favourites, pinned)), ({ icao }) => icao);
}

/** The lower of ceiling and visibility, each as a share of where LIFR begins. */
function headroom(conditions: Sky & Visibility): number {
  const { minCeilingFt, minVisibilitySm } = STANDARD_RULES.LIFR;
  return Math.min(
    ceilingOf(conditions).ft / minCeilingFt,
    comparedVisibilitySm(conditions) / minVisibilitySm,
  );
}

/** The filter's matches by category, then hazards, then how low ceiling or visibility is. VFR goes by importance. */
export function listView(view: View): MapSite[] {
  const entries = matching(inFrame(view), view).map((site) => {
    const { verdict, conditions } = view.weather.outlookOf(site.icao);
    return { site, room: conditions && verdict.category !== 'VFR' ? headroom(conditions) : Infinity };
  });
  // Infinity less itself is a tie.
  const tightestFirst = entries.sort((a, b) => a.room - b.room || 0).map(({ site }) => site);
  return worstFirst(tightestFirst, view.weather);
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
