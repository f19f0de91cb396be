// What the user has set on the map. None of it outlives the app, so a launch never hides an airport or shows a forecast.
import type { Route } from '../route/planRoute';
import { type MapFilter, NO_FILTER } from './filter';
import type { MapSite } from './sites';

export interface Controls {
  filter: MapFilter;
  route: Route | null;
  /** Its callout takes the panel's place. */
  selected: MapSite | null;
  /** The scrubber's step. Null while it is put away. */
  step: number | null;
  panel: 'list' | 'route' | null;
  sheet: 'legend' | 'filter' | 'route' | null;
}

export const NO_CONTROLS: Controls = {
  filter: NO_FILTER,
  route: null,
  selected: null,
  step: null,
  panel: null,
  sheet: null,
};

/** What going back closes. Null when there is nothing; a sheet closes itself. */
export function stepBack({ selected, panel, step }: Controls): Partial<Controls> | null {
  if (selected) return { selected: null };
  if (panel) return { panel: null };
  return step === null ? null : { step: null };
}
