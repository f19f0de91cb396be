// How many airports in view match the filter, in words.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { areaOf } from '../../core/map/area';
import { filtersWeather } from '../../core/map/filter';
import { tallyView } from '../../core/map/inView';
import { createMapWeather } from '../../core/map/outlook';
import { admitAll } from '../../core/map/plan';
import { readPool } from '../../core/map/pool';
import { countSites } from '../../core/map/sites';
import { describeTally, type Statement } from '../../core/map/tally';
import { useRuntime } from '../runtime';
import { useCached } from '../weather/useCached';
import type { Scene } from './useScene';

/** Counts again with every report, which it takes to tell good weather from none. Null until they are read. */
function useFullTally({ view, drawn, moment }: Scene, enabled: boolean): ReturnType<typeof tallyView> | null {
  const { data, isFetching } = useCached({
    subject: 'metar',
    key: 'map reports',
    read: (runtime) => readPool(runtime, { sites: 'reporting', kind: 'metar' }),
    enabled,
  });
  const weather = useMemo(() => createMapWeather(compact([data?.stored]), moment), [data, moment]);
  return useMemo(
    () =>
      enabled && view && !isFetching
        ? tallyView({ ...view, weather, candidates: { ...view.candidates, pool: data?.sites ?? [] } }, drawn)
        : null,
    [enabled, view, isFetching, weather, data, drawn],
  );
}

export function useTally(scene: Scene): Statement | null {
  const { view, filter, drawn, coverage, step } = scene;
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
  const recount = scene.sieved && coverage === 'complete' && tally?.matches === 0;
  const full = useFullTally(scene, recount);
  const matches = byWeather ? tally?.matches : ofTypes;
  if (!tally || view?.filter !== filter || matches === undefined) return null;
  // Without a map there is only the list, which holds every match.
  const shown = services.MapView ? tally.shown : tally.matches;
  return describeTally(
    {
      rated: (full ?? tally).rated,
      shown,
      matches,
      byZoom: scene.lacksSmallForecasts || (byWeather && view.plan.moreOnZoom),
    },
    recount && !full ? 'loading' : coverage,
    step === 0 ? 'report' : 'forecast',
  );
}
