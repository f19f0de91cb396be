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

export function useTally({
  viewport,
  plan,
  filter,
  candidates,
  weather,
  drawn,
  coverage,
  step,
}: Scene): Statement | null {
  const { airports } = useRuntime();
  const byWeather = filtersWeather(filter);
  // The pool holds only what this zoom could draw, so a filter by type alone is counted in the database.
  const { data: ofTypes } = useQuery({
    queryKey: ['map', 'count', viewport, filter.types],
    queryFn: () => countSites(airports, { area: areaOf(viewport!), admission: admitAll(filter.types) }),
    enabled: viewport !== null && !byWeather,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const tally = useMemo(
    () => viewport && tallyView({ viewport, candidates, filter, weather }, drawn),
    [viewport, candidates, filter, weather, drawn],
  );
  const matches = byWeather ? tally?.matches : ofTypes;
  if (!tally || matches === undefined) return null;
  return describeTally(
    { ...tally, matches, byZoom: byWeather && !!plan?.moreOnZoom },
    coverage,
    step === 0 ? 'report' : 'forecast',
  );
}
