// An airport's frequencies and runways.
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Facilities, facilitiesOf } from '../core/airports/facilities';
import { useRuntime } from './runtime';

export function useFacilities(icao: string): UseQueryResult<Facilities> {
  const { airports } = useRuntime();
  return useQuery({ queryKey: ['facilities', icao], queryFn: () => facilitiesOf(airports, icao) });
}
