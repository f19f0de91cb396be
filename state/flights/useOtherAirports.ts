// The airports at the other end of some flights, by code. One that the database lacks is left out.
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { uniq } from 'es-toolkit';
import { airportsByStationCode } from '../../core/airports/lookup';
import type { Airport } from '../../core/airports/types';
import type { FlightMovement } from '../../core/flights/types';
import { useRuntime } from '../runtime';

export function useOtherAirports(
  movements: readonly FlightMovement[],
): ReadonlyMap<string, Airport> | undefined {
  const { airports } = useRuntime();
  const codes = uniq(movements.map(({ otherIcao }) => otherIcao)).sort();
  return useQuery({
    queryKey: ['otherAirports', codes],
    queryFn: () => airportsByStationCode(airports, codes),
    placeholderData: keepPreviousData,
  }).data;
}
