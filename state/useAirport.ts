// One airport, by any of its codes.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { findAirport } from '../core/airports/lookup';
import type { Airport } from '../core/airports/types';
import { useRuntime } from './runtime';
import { useFavourites } from './user/useFavourites';

export function useAirport(code: string): UseQueryResult<Airport | null> {
  const { airports } = useRuntime();
  const favourite = useFavourites().data?.find(({ icao }) => icao === code);
  return useQuery({
    queryKey: ['airport', code],
    queryFn: () => findAirport(airports, code),
    initialData: favourite?.airport ?? undefined,
  });
}
