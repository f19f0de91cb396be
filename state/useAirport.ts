// One airport, by any of its codes.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { findAirport } from '../core/airports/lookup';
import type { Airport } from '../core/airports/types';
import { useRuntime } from './runtime';

export function useAirport(code: string): UseQueryResult<Airport | null> {
  const { airports } = useRuntime();
  return useQuery({ queryKey: ['airport', code], queryFn: () => findAirport(airports, code) });
}
