// How many airports in view match the filter, in words.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { areaOf } from '../../core/map/area';
import { filtersWeather } from '../../core/map/filter';
import { tallyView } from '../../core/map/inView';
import { admitAll } from '../../core/map/plan';
import { countSites } from '../../core/map/sites';
import { describeTally, type Statement } from '../../core/map/tally';
import { useRuntime } from '../runtime';
import type { Scene } from './useScene';

export function useTally({ view, filter, drawn, coverage, step }: Scene): Statement | null {
  const { airports, services } = useRuntime();
  const byWeather = filtersWeather(filter);
  // The pool holds only what this zoom could draw, so a filter by type alone is counted in the database.
  const { data: ofTypes } = useQuery({
    queryKey: ['map', 'count', view?.viewport, filter.types],
    queryFn: () => countSites(airports, { area: areaOf(view!.viewport), admission: admitAll(filter.types) }),
    enabled: view !== null && !byWeather,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const tally = useMemo(() => view && tallyView(view, drawn), [view, drawn]);
  const matches = byWeather ? tally?.matches : ofTypes;
  if (!tally || view?.filter !== filter || matches === undefined) return null;
  // Without a map there is only the list, which holds every match.
  const shown = services.MapView ? tally.shown : tally.matches;
  return describeTally(
    { ...tally, shown, matches, byZoom: byWeather && view.plan.moreOnZoom },
    coverage,
    step === 0 ? 'report' : 'forecast',
  );
}
