// The Nearby screen's list and weather for one centre.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { nearbyAirports } from '../../core/airports/nearby';
import type { NearbyAirport } from '../../core/airports/types';
import { RANGE_KM } from '../../core/nearby/area';
import { listed, MAX_LISTED, type NearbyFilter } from '../../core/nearby/listing';
import { useRuntime } from '../runtime';
import { type Centre, type NearestMetar, useNearestMetar } from './useNearestReporting';

export interface Nearby {
  /** Null until the airports have been read. */
  rows: NearbyAirport[] | null;
  readFailed: boolean;
  weather: NearestMetar;
  retry(): unknown;
}

export function useNearby(centre: Centre, filter: NearbyFilter): Nearby {
  const { airports, queryClient } = useRuntime();
  // The quick answer, which is painted before the hundreds of the whole area are read.
  const closest = useQuery({
    queryKey: ['nearby', 'closest', centre.lat, centre.lon],
    // One more, since the centre may be among them.
    queryFn: () => nearbyAirports(airports, centre, { radiusKm: RANGE_KM, limit: MAX_LISTED + 1 }),
    select: (found) => found.filter(({ airport }) => airport.icao !== centre.icao),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const weather = useNearestMetar(centre);
  const { around, reporting } = weather;
  const unfiltered = filter.hideHeliports ? around : closest.data;
  const candidates = filter.withWeather ? around && reporting : unfiltered;
  return {
    rows: candidates ? listed(candidates, filter) : null,
    readFailed: closest.isError || (around === null && weather.status === 'failed'),
    weather,
    retry: () => queryClient.invalidateQueries({ queryKey: ['nearby'] }),
  };
}
