// The Nearby screen's list and weather for one centre.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { nearbyAirports } from '../../core/airports/nearby';
import type { Airport, NearbyAirport } from '../../core/airports/types';
import type { Position } from '../../core/geo/greatCircle';
import { RANGE_KM } from '../../core/nearby/area';
import { listed, MAX_LISTED, type NearbyFilter } from '../../core/nearby/listing';
import { bestNearby, type Reporting, reportingAmong } from '../../core/nearby/reporting';
import type { MetarReport } from '../../core/reports/types';
import { useRuntime } from '../runtime';
import { useNow } from '../useNow';
import { type NearestMetar, useNearestMetar } from './useNearestReporting';

export interface Nearby {
  /** Null until the airports have been read. */
  rows: NearbyAirport[] | null;
  readFailed: boolean;
  weather: NearestMetar;
  /** The report that best tells the weather at the centre, which may be the centre's own. */
  lead: Reporting<MetarReport> | null;
  retry(): unknown;
}

export function useNearby(centre: Position | Airport, filter: NearbyFilter): Nearby {
  const { airports, queryClient } = useRuntime();
  const now = useNow();
  const own = 'icao' in centre ? centre : null;
  // The quick answer, which is painted before the hundreds of the whole area are read.
  const closest = useQuery({
    queryKey: ['nearby', 'closest', centre.lat, centre.lon],
    // One more, since the centre may be among them.
    queryFn: () => nearbyAirports(airports, centre, { radiusKm: RANGE_KM, limit: MAX_LISTED + 1 }),
    select: (found) => found.filter(({ airport }) => airport.icao !== own?.icao),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const weather = useNearestMetar(centre);
  const { around, reporting, latest } = weather;
  const atCentre = own ? reportingAmong([{ airport: own, distanceKm: 0, bearingDeg: 0 }], latest, now) : [];
  const candidates = filter.withWeather ? around && reporting : closest.data;
  return {
    rows: candidates ? listed(candidates, filter.radiusKm) : null,
    readFailed: closest.isError || (around === null && weather.status === 'failed'),
    weather,
    lead: bestNearby([...atCentre, ...reporting], now),
    retry: () => queryClient.invalidateQueries({ queryKey: ['nearby'] }),
  };
}
